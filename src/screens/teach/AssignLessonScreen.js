import { EmptyView } from '../../components/ui/EmptyView';
import { Screen, ScreenBody } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { isAssignable } from '../../lib/teaching/lessonCatalog';
import { AssignForm } from './assign/AssignForm';
import { DashboardGate } from './common/DashboardGate';
import { useDashboard } from './hooks/useDashboard';

/** Assigns `route.params.lessonId`. The student `route.params.studentId`, if given, starts selected. */
export function AssignLessonScreen({ route }) {
  const { lessonId, studentId } = route.params;
  const { results, dashboard } = useDashboard();
  const entry = dashboard?.catalog.get(lessonId);
  return (
    <Screen>
      <ScreenHeader title="Assign a lesson" />
      <DashboardGate results={results} dashboard={dashboard}>
        {() =>
          isAssignable(entry) ? (
            <AssignForm dashboard={dashboard} entry={entry} initialStudentId={studentId} />
          ) : (
            <ScreenBody>
              <EmptyView
                icon="trash-outline"
                title="This lesson was deleted"
                message="Go back and choose another one."
              />
            </ScreenBody>
          )
        }
      </DashboardGate>
    </Screen>
  );
}
