import { useNavigation } from '@react-navigation/native';
import { ConnectionNotice } from '../../components/remote/ConnectionNotice';
import { RemoteContent } from '../../components/remote/RemoteContent';
import { Button } from '../../components/ui/Button';
import { EmptyView } from '../../components/ui/EmptyView';
import { Screen, ScreenBody } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Column } from '../../components/ui/Stack';
import { useServices } from '../../contexts/ServicesContext';
import { useAppStore } from '../../contexts/StoresContext';
import { useUid } from '../../hooks/useRemoteQuery';
import { useTodayId } from '../../hooks/useTodayId';
import { listEnrollmentAssignments } from '../../lib/student/assignments';
import { SplitBody } from './common/SplitBody';
import { useAssignments } from './hooks/useAssignments';
import { AssignmentSections } from './teachers/AssignmentSections';
import { TeacherSummary } from './teachers/TeacherSummary';
import { useStudentResults } from './teachers/useStudentResults';

function JoinOffer() {
  const navigation = useNavigation();
  return (
    <EmptyView
      icon="easel"
      color="accentSecondaryText"
      title="Learning with a teacher?"
      message="Join with their link or code, and the lessons they assign appear in Learn. It’s free on every plan."
      action={{
        label: 'Join a teacher',
        variant: 'filled',
        onPress: () => navigation.navigate('Join'),
      }}
    />
  );
}

function SignedOutBody() {
  const navigation = useNavigation();
  const { serverLoader } = useServices();
  return (
    <ScreenBody>
      <JoinOffer />
      {serverLoader.isConfigured && (
        <Button
          label="Already joined? Sign in"
          variant="plain"
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
    </ScreenBody>
  );
}

function SignedInBody() {
  const navigation = useNavigation();
  const enrollments = useAppStore('enrollments', (state) => state.enrollments);
  const assignments = useAssignments();
  const results = useStudentResults();
  const todayId = useTodayId();
  const notice = <ConnectionNotice results={results} />;

  if (enrollments.length === 0 || results.some(({ documents }) => documents === null)) {
    return (
      <RemoteContent results={results} subject="your teachers">
        {() => (
          <ScreenBody>
            {notice}
            <JoinOffer />
          </ScreenBody>
        )}
      </RemoteContent>
    );
  }
  const lead = (
    <Column gap="md">
      {notice}
      {enrollments.map((enrollment) => (
        <TeacherSummary
          key={enrollment.id}
          enrollment={enrollment}
          assignments={listEnrollmentAssignments(enrollment, assignments)}
          todayId={todayId}
        />
      ))}
      <Button
        label="Join another teacher"
        icon="add"
        variant="tinted"
        isCompact
        onPress={() => navigation.navigate('Join')}
      />
    </Column>
  );
  return (
    <SplitBody isTopAligned lead={lead}>
      <AssignmentSections
        assignments={assignments}
        todayId={todayId}
        showsTeacher={enrollments.length > 1}
      />
    </SplitBody>
  );
}

export function TeachersScreen() {
  const uid = useUid();
  return (
    <Screen>
      <ScreenHeader title="Your teachers" />
      {uid === null ? <SignedOutBody /> : <SignedInBody />}
    </Screen>
  );
}
