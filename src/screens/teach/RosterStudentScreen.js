import { EmptyView } from '../../components/ui/EmptyView';
import { Screen, ScreenBody } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { DashboardGate } from './common/DashboardGate';
import { useDashboard } from './hooks/useDashboard';
import { StudentDetails } from './students/StudentDetails';
import { StudentOptions } from './students/StudentOptions';

export function RosterStudentScreen({ route, navigation }) {
  const { results, dashboard } = useDashboard();
  const summary = dashboard?.summariesById.get(route.params.studentId);
  return (
    <Screen>
      <ScreenHeader title={summary?.student.displayName ?? 'Student'}>
        {summary && summary.student.status !== 'removed' && (
          <StudentOptions
            dashboard={dashboard}
            student={summary.student}
            onRemoved={() => navigation.goBack()}
          />
        )}
      </ScreenHeader>
      <DashboardGate results={results} dashboard={dashboard}>
        {() =>
          summary ? (
            <StudentDetails dashboard={dashboard} summary={summary} />
          ) : (
            <ScreenBody>
              <EmptyView
                icon="person-outline"
                title="This student is not on your roster"
                message="Go back to see your students."
              />
            </ScreenBody>
          )
        }
      </DashboardGate>
    </Screen>
  );
}
