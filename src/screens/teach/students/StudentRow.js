import { Button } from '../../../components/ui/Button';
import { describeResults } from '../../../lib/teaching/describeAssignments';
import { getInviteActionLabel } from '../../../lib/teaching/studentStatus';
import { RecordRow } from '../common/RecordRow';
import { CompletionRing, ScoreText } from '../common/ResultFigures';
import { StudentAvatar } from '../common/StudentAvatar';

export function StudentRow({ summary: { student, status, results }, onShowInvite, ...rowProps }) {
  const name = student.displayName;
  const isInvited = student.status === 'invited';
  const inviteLabel = getInviteActionLabel(status);
  const figures = (
    <>
      <CompletionRing ratio={results.completionRatio} />
      <ScoreText score={results.averageScore} />
    </>
  );
  return (
    <RecordRow
      testID="student-row"
      leading={<StudentAvatar student={student} />}
      title={name}
      detail={status.text}
      detailColor={status.color}
      trailing={!isInvited && figures}
      valueText={!isInvited && describeResults(results)}
      action={
        isInvited && (
          <Button
            label={inviteLabel}
            accessibilityLabel={`${inviteLabel} for ${name}`}
            variant="plain"
            isCompact
            onPress={onShowInvite}
          />
        )
      }
      {...rowProps}
    />
  );
}
