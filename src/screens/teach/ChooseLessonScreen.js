import { useState } from 'react';
import { Icon } from '../../components/ui/Icon';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SearchField } from '../../components/ui/SearchField';
import { describeAssignment, describeLessonUse } from '../../lib/teaching/describeAssignments';
import {
  createNextLessonSection,
  createOwnSection,
  listCourseSections,
} from '../../lib/teaching/lessonSections';
import { DashboardGate } from './common/DashboardGate';
import { GroupedList } from './common/GroupedList';
import { NoMatchView } from './common/NoMatchView';
import { useDashboard } from './hooks/useDashboard';
import { LessonRow } from './lessons/LessonRow';

/** The first step of an assignment. With `route.params.studentId` it shows that student's results. */
export function ChooseLessonScreen({ route, navigation }) {
  const { studentId } = route.params;
  const { results, dashboard } = useDashboard();
  const [searchText, setSearchText] = useState('');
  const summary = dashboard?.summariesById.get(studentId);

  function describeLesson(lessonId) {
    if (!summary) return describeLessonUse(dashboard.lessonGroupsById.get(lessonId));
    const assignment = summary.assignments.find((candidate) => candidate.lessonId === lessonId);
    return assignment && describeAssignment(assignment, dashboard.todayId).text;
  }

  function listSections(catalog) {
    const sections = [
      createOwnSection(catalog, searchText),
      ...listCourseSections(catalog, searchText),
    ];
    if (searchText !== '') return sections;
    const assignedLessonIds = summary
      ? summary.assignments.map(({ lessonId }) => lessonId)
      : dashboard.lessonGroups.map(({ id }) => id);
    return [createNextLessonSection(catalog, assignedLessonIds), ...sections];
  }

  // popTo replaces this screen if the form is not open beneath it.
  const chooseLesson = (lessonId) => navigation.popTo('AssignLesson', { lessonId, studentId });

  return (
    <Screen>
      <ScreenHeader
        title="Choose a lesson"
        subtitle={summary && `For ${summary.student.displayName}`}
      />
      <DashboardGate results={results} dashboard={dashboard}>
        {({ catalog }) => (
          <GroupedList
            sections={listSections(catalog)}
            header={
              <SearchField label="Search lessons" value={searchText} onChangeText={setSearchText} />
            }
            emptyView={<NoMatchView noun="lessons" onClear={() => setSearchText('')} />}
            renderItem={(entry) => (
              <LessonRow
                entry={entry}
                assignmentText={describeLesson(entry.id)}
                trailing={<Icon name="chevron-forward" color="textMuted" />}
                onPress={() => chooseLesson(entry.id)}
              />
            )}
          />
        )}
      </DashboardGate>
    </Screen>
  );
}
