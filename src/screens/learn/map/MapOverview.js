import { useNavigation } from '@react-navigation/native';
import { Column } from '../../../components/ui/Stack';
import { useAppearance } from '../../../contexts/AppearanceContext';
import { formatCount } from '../../../lib/format';
import { IconCard } from '../common/IconCard';
import { useDueItems } from '../hooks/useDueItems';
import { PracticeCalendar } from '../progress/PracticeCalendar';
import { ContinueCard } from './ContinueCard';
import { MapShortcuts } from './MapShortcuts';
import { TeacherCards } from './TeacherCards';

/** Everything on the map apart from the lessons. */
export function MapOverview(continueProps) {
  const navigation = useNavigation();
  const { isTablet } = useAppearance();
  const dueCount = useDueItems().length;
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
      <MapShortcuts />
      {isTablet && <PracticeCalendar />}
    </Column>
  );
}
