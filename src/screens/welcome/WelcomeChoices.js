import { useNavigation } from '@react-navigation/native';
import { SongCover } from '../../components/music/SongCover';
import { Button } from '../../components/ui/Button';
import { CardList } from '../../components/ui/Card';
import { IconCircle } from '../../components/ui/IconCircle';
import { ListRow } from '../../components/ui/ListRow';
import { Column } from '../../components/ui/Stack';
import { COURSE_LESSONS } from '../../constants/curriculum';
import { sizes } from '../../constants/tokens';
import { useFirstSong } from '../../hooks/useFirstSong';

export function WelcomeChoices() {
  const navigation = useNavigation();
  const firstSong = useFirstSong();

  function startFirstLesson() {
    navigation.popTo('Tabs', { screen: 'Learn' });
    navigation.navigate('Lesson', { lessonId: COURSE_LESSONS[0].id });
  }

  return (
    <Column gap="md">
      <Button label="Start lesson 1" icon="school" onPress={startFirstLesson} />
      <CardList>
        <ListRow
          leading={<SongCover title={firstSong.title} size={sizes.iconCircle} />}
          title="Play a first song"
          subtitle={firstSong.title}
          onPress={firstSong.playSong}
        />
        <ListRow
          leading={<IconCircle name="download-outline" color="accentSecondaryText" />}
          title="Import a song"
          subtitle="ChordPro, text or PDF"
          onPress={() => navigation.navigate('Import')}
        />
      </CardList>
    </Column>
  );
}
