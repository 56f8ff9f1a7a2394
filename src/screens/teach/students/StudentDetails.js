import { useNavigation } from '@react-navigation/native';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Card, FeaturedCard } from '../../../components/ui/Card';
import { EmptyView } from '../../../components/ui/EmptyView';
import { Notice } from '../../../components/ui/Notice';
import { useSheet } from '../../../hooks/useSheet';
import { joinDetails } from '../../../lib/format';
import { listAssignmentSections } from '../../../lib/teaching/dashboard';
import { describePassCount } from '../../../lib/teaching/describeAssignments';
import { getInviteActionLabel } from '../../../lib/teaching/studentStatus';
import { AssignmentMenu } from '../assignments/AssignmentMenu';
import { AssignmentRow } from '../assignments/AssignmentRow';
import { AssignFooter } from '../common/AssignFooter';
import { GroupedList } from '../common/GroupedList';
import { PaneHeader } from '../common/PaneHeader';
import { ResultStatistics } from '../common/ResultFigures';
import { StudentAvatar } from '../common/StudentAvatar';
import { InviteSheet } from './InviteSheet';
import { StudentOptions } from './StudentOptions';

/** A student's results and assignments. With `isPane` it stands beside the roster and has its own title. */
export function StudentDetails({ dashboard, summary, isPane = false }) {
  const navigation = useNavigation();
  const menu = useSheet();
  const invite = useSheet();
  const { student, status, results } = summary;
  const isCurrent = student.status !== 'removed';
  const SummaryCard = isPane ? Card : FeaturedCard;

  const header = (
    <>
      {isPane && (
        <PaneHeader leading={<StudentAvatar student={student} />} title={student.displayName}>
          {isCurrent && <StudentOptions dashboard={dashboard} student={student} />}
        </PaneHeader>
      )}
      {student.status === 'invited' ? (
        <Notice
          tone={status.kind === 'inviteExpired' ? 'warning' : 'info'}
          icon="mail"
          message={`${status.text}. Lessons you assign wait until they join.`}
          action={{ label: getInviteActionLabel(status), onPress: () => invite.openSheet() }}
        />
      ) : (
        <SummaryCard>
          <ResultStatistics results={results} />
          <AppText variant="captionStrong" color={status.color} align="center">
            {joinDetails(status.text, results.assignmentCount > 0 && describePassCount(results))}
          </AppText>
        </SummaryCard>
      )}
      {isPane && isCurrent && (
        <Button
          label="Assign to this student"
          icon="add"
          variant="tinted"
          isCompact
          onPress={() => navigation.navigate('ChooseLesson', { studentId: student.id })}
        />
      )}
    </>
  );

  return (
    <>
      <GroupedList
        sections={listAssignmentSections(summary.assignments)}
        header={header}
        emptyView={
          <EmptyView
            icon="book-outline"
            color="violet"
            title="Nothing assigned"
            message={
              isCurrent
                ? 'Pick a lesson from the course, or one of your own. You see results only for lessons you assign.'
                : 'This student has no results in your records.'
            }
          />
        }
        renderItem={(assignment) => (
          <AssignmentRow
            assignment={assignment}
            title={assignment.lessonTitle}
            todayId={dashboard.todayId}
            onPress={isCurrent ? () => menu.openSheet(assignment) : undefined}
          />
        )}
      />
      {!isPane && isCurrent && <AssignFooter studentId={student.id} />}
      {menu.subject && (
        <AssignmentMenu
          assignment={menu.subject}
          todayId={dashboard.todayId}
          {...menu.sheetProps}
        />
      )}
      <InviteSheet student={student} {...invite.sheetProps} />
    </>
  );
}
