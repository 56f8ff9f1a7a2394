import { useState } from 'react';
import { Icon } from '../../components/ui/Icon';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SearchField } from '../../components/ui/SearchField';
import { SplitPanes } from '../../components/ui/SplitPanes';
import { useWindowLayout } from '../../hooks/useWindowLayout';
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
import { NoOwnLessonsView } from './lessons/NoOwnLessonsView';

/** The first step of an assignment. With `route.params.studentId` it shows that student's results. */
export function ChooseLessonScreen({ route, navigation }) {
  const { studentId } = route.params;
  const { results, dashboard } = useDashboard();
  const { isSplit } = useWindowLayout();
  const [searchText, setSearchText] = useState('');
  const summary = dashboard?.summariesById.get(studentId);

  function describeLesson(lessonId) {
    if (!summary) return describeLessonUse(dashboard.lessonGroupsById.get(lessonId));
    const assignment = summary.assignments.find((candidate) => candidate.lessonId === lessonId);
    return assignment && describeAssignment(assignment, dashboard.todayId).text;
  }

  function createNextSection(catalog) {
    const assignedLessonIds = summary
      ? summary.assignments.map(({ lessonId }) => lessonId)
      : dashboard.lessonGroups.map(({ id }) => id);
    return createNextLessonSection(catalog, assignedLessonIds);
  }

  // popTo replaces this screen if the form is not open beneath it.
  const chooseLesson = (lessonId) => navigation.popTo('AssignLesson', { lessonId, studentId });

  const renderLesson = (entry) => (
    <LessonRow
      entry={entry}
      assignmentText={describeLesson(entry.id)}
      trailing={<Icon name="chevron-forward" color="textMuted" />}
      onPress={() => chooseLesson(entry.id)}
    />
  );
  const renderSearchableList = (sections, searchLabel) => (
    <GroupedList
      sections={sections}
      header={<SearchField label={searchLabel} value={searchText} onChangeText={setSearchText} />}
      emptyView={<NoMatchView noun="lessons" onClear={() => setSearchText('')} />}
      renderItem={renderLesson}
    />
  );

  function renderLessons({ catalog }) {
    const courseSections = listCourseSections(catalog, searchText);
    if (isSplit) {
      return (
        <SplitPanes secondPane={renderSearchableList(courseSections, 'Search the course')}>
          <GroupedList
            sections={[createNextSection(catalog), createOwnSection(catalog)]}
            emptyView={<NoOwnLessonsView />}
            renderItem={renderLesson}
          />
        </SplitPanes>
      );
    }
    const sections = [createOwnSection(catalog, searchText), ...courseSections];
    if (searchText === '') sections.unshift(createNextSection(catalog));
    return renderSearchableList(sections, 'Search lessons');
  }

  return (
    <Screen>
      <ScreenHeader
        title="Choose a lesson"
        subtitle={summary && `For ${summary.student.displayName}`}
      />
      <DashboardGate results={results} dashboard={dashboard}>
        {renderLessons}
      </DashboardGate>
    </Screen>
  );
}
