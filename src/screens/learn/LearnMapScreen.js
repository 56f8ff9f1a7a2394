import { useMemo } from 'react';
import { FlatList, ScrollView } from 'react-native';
import { Screen } from '../../components/ui/Screen';
import { SplitPanes } from '../../components/ui/SplitPanes';
import { TabHeader } from '../../components/ui/TabHeader';
import { COURSE_UNITS } from '../../constants/curriculum';
import { spacingScale } from '../../constants/tokens';
import { useSheet } from '../../hooks/useSheet';
import { useStableCallback } from '../../hooks/useStableCallback';
import { useStyles } from '../../hooks/useStyles';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { listMapItems } from '../../lib/learning/progress/lessonProgress';
import { useCourseEntries } from './hooks/useLessons';
import { LessonRow } from './map/LessonRow';
import { LockedLessonSheet } from './map/LockedLessonSheet';
import { MapOverview } from './map/MapOverview';
import { UnitHeading } from './map/UnitHeading';

// Fills the first screen of a phone. The list renders the other rows in later batches.
const INITIAL_ROW_COUNT = 9;

const getItemKey = (item) => item.key;

export function LearnMapScreen({ navigation }) {
  const styles = useStyles(createStyles);
  const { isSplit } = useWindowLayout();
  const entries = useCourseEntries();
  const items = useMemo(() => listMapItems(COURSE_UNITS, entries), [entries]);
  const currentEntry = entries.find(({ state }) => state === 'open');
  const lockedSheet = useSheet();

  const openLesson = ({ lesson }) => navigation.navigate('Lesson', { lessonId: lesson.id });
  const handlePressEntry = useStableCallback((entry) =>
    entry.state === 'locked' ? lockedSheet.openSheet(entry) : openLesson(entry),
  );
  const renderItem = ({ item }) =>
    item.type === 'unit' ? (
      <UnitHeading {...item.summary} unit={item.unit} />
    ) : (
      <LessonRow
        entry={item.entry}
        currentNumber={currentEntry?.number}
        isFirst={item.isFirst}
        isLast={item.isLast}
        onPress={handlePressEntry}
      />
    );
  const overview = (
    <MapOverview entries={entries} currentEntry={currentEntry} onOpenLesson={openLesson} />
  );
  const map = (
    <FlatList
      data={items}
      keyExtractor={getItemKey}
      initialNumToRender={INITIAL_ROW_COUNT}
      renderItem={renderItem}
      ListHeaderComponent={isSplit ? null : overview}
      contentContainerStyle={styles.content}
    />
  );

  return (
    <Screen hasBottomBar>
      <TabHeader title="Learn" />
      <SplitPanes secondPane={isSplit && map}>
        {isSplit ? <ScrollView contentContainerStyle={styles.content}>{overview}</ScrollView> : map}
      </SplitPanes>
      {lockedSheet.subject && currentEntry && (
        <LockedLessonSheet
          entry={lockedSheet.subject}
          currentEntry={currentEntry}
          {...lockedSheet.sheetProps}
        />
      )}
    </Screen>
  );
}

const createStyles = ({ gutter }) => ({
  content: {
    paddingHorizontal: gutter,
    paddingTop: spacingScale.xs,
    paddingBottom: spacingScale.xl,
  },
});
