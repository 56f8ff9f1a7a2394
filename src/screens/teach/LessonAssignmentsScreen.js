import { EmptyView } from '../../components/ui/EmptyView';
import { Screen, ScreenBody } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { describePassCount } from '../../lib/teaching/describeAssignments';
import { getLessonTitle } from '../../lib/teaching/lessonCatalog';
import { LessonGroupDetails } from './assignments/LessonGroupDetails';
import { DashboardGate } from './common/DashboardGate';
import { useDashboard } from './hooks/useDashboard';

export function LessonAssignmentsScreen({ route, navigation }) {
  const { lessonId } = route.params;
  const { results, dashboard } = useDashboard();
  const group = dashboard?.lessonGroupsById.get(lessonId);
  return (
    <Screen>
      <ScreenHeader
        title={dashboard ? getLessonTitle(dashboard.catalog, lessonId) : 'Assignments'}
        subtitle={group && describePassCount(group.results)}
      />
      <DashboardGate results={results} dashboard={dashboard}>
        {() =>
          group ? (
            <LessonGroupDetails dashboard={dashboard} group={group} />
          ) : (
            <ScreenBody>
              <EmptyView
                icon="calendar-outline"
                color="violet"
                title="Not assigned to anyone"
                message="None of your students has this lesson now."
                action={{ label: 'Back to assignments', onPress: () => navigation.goBack() }}
              />
            </ScreenBody>
          )
        }
      </DashboardGate>
    </Screen>
  );
}
