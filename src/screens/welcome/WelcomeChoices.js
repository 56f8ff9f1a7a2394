import { useNavigation } from '@react-navigation/native';
import { SongCover } from '../../components/music/SongCover';
import { Button } from '../../components/ui/Button';
import { CardList } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Column } from '../../components/ui/Stack';
import { COURSE_LESSONS } from '../../constants/curriculum';
import { SAMPLE_SONGS } from '../../constants/sampleSongs';
import { sizes } from '../../constants/tokens';
import { useStoreActions } from '../../contexts/StoresContext';
import { useBusyAction } from '../../hooks/useBusyAction';
import { importCharts } from '../../lib/chart/importCharts';

export function WelcomeChoices() {
  const navigation = useNavigation();
  const { addSongs } = useStoreActions('songs');
  const [sampleDraft] = importCharts(SAMPLE_SONGS[0]);
  const [playSample] = useBusyAction(async () => {
    const [song] = await addSongs([sampleDraft]);
    navigation.navigate('Studio', { songId: song.id });
  });

  function startFirstLesson() {
    navigation.popTo('Tabs', { screen: 'Learn' });
    navigation.navigate('Lesson', { lessonId: COURSE_LESSONS[0].id });
  }

  return (
    <Column gap="md">
      <Button label="Start lesson 1" icon="school" onPress={startFirstLesson} />
      <CardList>
        <ListRow
          leading={<SongCover title={sampleDraft.title} size={sizes.iconCircle} />}
          title="Play a first song"
          subtitle={sampleDraft.title}
          onPress={playSample}
        />
        <ListRow
          icon="download-outline"
          iconColor="accentSecondaryText"
          title="Import a song"
          subtitle="ChordPro, text or PDF"
          onPress={() => navigation.navigate('Import')}
        />
      </CardList>
    </Column>
  );
}
