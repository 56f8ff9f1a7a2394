import { AppText } from '../../components/ui/AppText';
import { Card, FeaturedCard } from '../../components/ui/Card';
import { IconCircle } from '../../components/ui/IconCircle';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SegmentedProgress } from '../../components/ui/SegmentedProgress';
import { Column, Row } from '../../components/ui/Stack';
import { COURSE_UNITS } from '../../constants/curriculum';
import { useAppStore } from '../../contexts/StoresContext';
import { formatCount, formatNumber, joinDetails } from '../../lib/format';
import { listUnitEntries, summarizeEntries } from '../../lib/learning/progress/lessonProgress';
import { getLongestStreak } from '../../lib/learning/progress/practiceDays';
import { SplitBody } from './common/SplitBody';
import { StatCard } from './common/StatCard';
import { getUnitColor } from './common/unitColors';
import { useCourseEntries } from './hooks/useLessons';
import { usePoints } from './hooks/usePoints';
import { useStreak } from './hooks/useStreak';
import { PracticeCalendar } from './progress/PracticeCalendar';

function StreakCard() {
  const streak = useStreak();
  const dayIds = useAppStore('practiceDays', (state) => state.dayIds);
  return (
    <FeaturedCard>
      <Row gap="lg">
        <IconCircle name={streak > 0 ? 'flame' : 'flame-outline'} color="warning" isLarge />
        <Column isFlexible>
          <AppText variant="overline" color="warning">
            Streak
          </AppText>
          <AppText variant="display">{formatCount(streak, 'day')}</AppText>
          <AppText variant="caption" color="textSecondary">
            {dayIds.size > 0
              ? `Longest: ${formatCount(getLongestStreak(dayIds), 'day')}`
              : 'A few minutes a day is all it takes'}
          </AppText>
        </Column>
      </Row>
    </FeaturedCard>
  );
}

function UnitProgress({ unit, entries }) {
  const { doneCount, lessonCount, averageScore } = summarizeEntries(listUnitEntries(unit, entries));
  return (
    <Column gap="sm">
      <Row align="flex-end" gap="sm">
        <Column isFlexible>
          <AppText
            variant="overline"
            color={getUnitColor(unit.number)}
          >{`Unit ${unit.number} · ${unit.subject}`}</AppText>
          <AppText variant="bodyStrong">{unit.title}</AppText>
        </Column>
        <AppText variant="caption" color="textSecondary" isTabular>
          {joinDetails(averageScore !== null && `${averageScore}%`, `${doneCount}/${lessonCount}`)}
        </AppText>
      </Row>
      <SegmentedProgress
        accessibilityLabel={`Unit ${unit.number}`}
        value={doneCount}
        total={lessonCount}
      />
    </Column>
  );
}

export function ProgressScreen() {
  const entries = useCourseEntries();
  const { doneCount, lessonCount, averageScore, attemptCount } = summarizeEntries(entries);
  const points = usePoints();
  const stats = [
    { label: 'Lessons', value: `${doneCount}/${lessonCount}` },
    { label: 'Average', value: averageScore === null ? '–' : `${averageScore}%`, color: 'success' },
    points === null
      ? { label: 'Attempts', value: attemptCount, color: 'accentText' }
      : { label: 'Points', value: formatNumber(points), color: 'accentText' },
  ];
  return (
    <Screen>
      <ScreenHeader title="Your progress" />
      <SplitBody
        isTopAligned
        lead={
          <Column gap="md">
            <StreakCard />
            <StatCard stats={stats} />
            <PracticeCalendar />
          </Column>
        }
      >
        <Card>
          <Column gap="xl">
            {COURSE_UNITS.map((unit) => (
              <UnitProgress key={unit.number} unit={unit} entries={entries} />
            ))}
          </Column>
        </Card>
      </SplitBody>
    </Screen>
  );
}
