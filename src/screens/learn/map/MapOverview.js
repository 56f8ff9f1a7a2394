import { useNavigation } from '@react-navigation/native';
import { Column } from '../../../components/ui/Stack';
import { useAppearance } from '../../../contexts/AppearanceContext';
import { useAppStore } from '../../../contexts/StoresContext';
import { formatCount } from '../../../lib/format';
import { IconCard } from '../common/IconCard';
import { useDueItems } from '../hooks/useDueItems';
import { PracticeCalendar } from '../progress/PracticeCalendar';
import { ContinueCard } from './ContinueCard';
import { FirstSongCard } from './FirstSongCard';
import { MapShortcuts } from './MapShortcuts';
import { TeacherCards } from './TeacherCards';

const FIRST_SONG_LESSON_NUMBER = 3;

/** Everything on the map apart from the lessons. */
export function MapOverview(continueProps) {
  const navigation = useNavigation();
  const { isTablet } = useAppearance();
  const dueCount = useDueItems().length;
  const hasSongs = useAppStore('songs', ({ songs }) => songs.length > 0);
  const isReadyForSong = continueProps.entries[FIRST_SONG_LESSON_NUMBER - 1].state === 'done';
  return (
    <Column gap="md">
      <ContinueCard {...continueProps} />
      <TeacherCards />
      {dueCount > 0 && (
        <IconCard
          icon="refresh"
          color="rose"
          overline="Daily review"
          title={`${formatCount(dueCount, 'question')} to revisit`}
          onPress={() => navigation.navigate('Review')}
        />
      )}
      {isReadyForSong && !hasSongs && <FirstSongCard />}
      <MapShortcuts />
      {isTablet && <PracticeCalendar />}
    </Column>
  );
}
