import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { EmptyView } from '../../../components/ui/EmptyView';
import { ScreenBody } from '../../../components/ui/Screen';
import { SplitPanes } from '../../../components/ui/SplitPanes';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { formatNumber, joinDetails } from '../../../lib/format';
import {
  describeGroupDueDates,
  describePassCount,
} from '../../../lib/teaching/describeAssignments';
import { AssignFooter } from '../common/AssignFooter';
import { GroupedList } from '../common/GroupedList';
import { LessonMark } from '../common/LessonMark';
import { RecordRow } from '../common/RecordRow';
import { CompletionRing } from '../common/ResultFigures';
import { LessonGroupDetails } from './LessonGroupDetails';

export function AssignmentsPane({ dashboard, onAddStudent }) {
  const navigation = useNavigation();
  const { isSplit } = useWindowLayout();
  const { lessonGroups, lessonGroupsById, todayId } = dashboard;
  const [selectedId, setSelectedId] = useState(lessonGroups[0]?.id);

  if (lessonGroups.length === 0) {
    const action =
      dashboard.currentSummaries.length > 0
        ? {
            label: 'Assign a lesson',
            icon: 'add',
            onPress: () => navigation.navigate('ChooseLesson', {}),
          }
        : { label: 'Add a student', icon: 'person-add-outline', onPress: onAddStudent };
    return (
      <ScreenBody>
        <EmptyView
          icon="calendar-outline"
          color="violet"
          title="Nothing assigned yet"
          message="Give your students a lesson and a due date, then see here who has passed it."
          action={{ ...action, variant: 'filled' }}
        />
      </ScreenBody>
    );
  }

  const selectedGroup = isSplit && (lessonGroupsById.get(selectedId) ?? lessonGroups[0]);
  const sections = [
    {
      id: 'open',
      label: 'In progress',
      items: lessonGroups.filter(({ isFinished }) => !isFinished),
    },
    {
      id: 'finished',
      label: 'Finished',
      items: lessonGroups.filter(({ isFinished }) => isFinished),
    },
  ];
  const openGroup = (lessonId) =>
    isSplit ? setSelectedId(lessonId) : navigation.navigate('LessonAssignments', { lessonId });

  function renderGroup(group) {
    const { results } = group;
    const isLate = results.overdueCount > 0;
    const dueText = isLate
      ? `${formatNumber(results.overdueCount)} overdue`
      : !group.isFinished && describeGroupDueDates(group, todayId);
    return (
      <RecordRow
        testID="lesson-group-row"
        leading={<LessonMark entry={dashboard.catalog.get(group.id)} />}
        title={group.title}
        detail={joinDetails(describePassCount(results), dueText)}
        detailColor={isLate ? 'error' : undefined}
        trailing={<CompletionRing ratio={results.completionRatio} />}
        isSelected={group === selectedGroup}
        onPress={() => openGroup(group.id)}
      />
    );
  }

  return (
    <SplitPanes
      secondPane={
        selectedGroup && (
          <LessonGroupDetails
            key={selectedGroup.id}
            dashboard={dashboard}
            group={selectedGroup}
            isPane
          />
        )
      }
    >
      <GroupedList sections={sections} renderItem={renderGroup} />
      <AssignFooter />
    </SplitPanes>
  );
}
