import { useNavigation } from '@react-navigation/native';
import { ConnectionNotice } from '../../../components/remote/ConnectionNotice';
import { Avatar } from '../../../components/ui/Avatar';
import { CardList } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { useAppStore } from '../../../contexts/StoresContext';
import { joinDetails } from '../../../lib/format';
import { listEnrollmentAssignments } from '../../../lib/student/assignments';
import { describeWorkload } from '../../../lib/student/describeAssignments';
import { isCompleted } from '../../../lib/teaching/results';
import { useAssignments } from '../hooks/useAssignments';
import { useTodayId } from '../../../hooks/useTodayId';
import { AssignmentRow } from '../teachers/AssignmentRow';
import { useStudentResults } from '../teachers/useStudentResults';

const MAX_ASSIGNMENT_COUNT = 2;

function TeacherCard({ teacherName, assignments }) {
  const navigation = useNavigation();
  const todayId = useTodayId();
  const nextAssignments = assignments
    .filter((assignment) => !isCompleted(assignment))
    .slice(0, MAX_ASSIGNMENT_COUNT);
  return (
    <CardList>
      <ListRow
        leading={<Avatar name={teacherName} />}
        title={teacherName}
        subtitle={joinDetails('Your teacher', describeWorkload(assignments, todayId))}
        onPress={() => navigation.navigate('Teachers')}
      />
      {nextAssignments.map((assignment) => (
        <AssignmentRow key={assignment.id} assignment={assignment} todayId={todayId} />
      ))}
    </CardList>
  );
}

/** A card for each teacher with the assignments that are due first. Nothing without a teacher. */
export function TeacherCards() {
  const enrollments = useAppStore('enrollments', (state) => state.enrollments);
  const assignments = useAssignments();
  const results = useStudentResults();
  if (enrollments.length === 0) return null;
  return (
    <>
      <ConnectionNotice results={results} />
      {enrollments.map((enrollment) => (
        <TeacherCard
          key={enrollment.id}
          teacherName={enrollment.teacherName}
          assignments={listEnrollmentAssignments(enrollment, assignments)}
        />
      ))}
    </>
  );
}
