import { ConfirmSheet } from '../../../components/ui/ConfirmSheet';
import { useStoreActions } from '../../../contexts/StoresContext';
import { useRunAction } from '../../../hooks/useRunAction';
import { formatCount } from '../../../lib/format';
import { describeDueDate } from '../../../lib/teaching/dueDates';
import { DueDateSheet } from '../common/DueDateSheet';

/**
 * The sheets that change the due date of `assignments` of one lesson, or withdraw them. Their names
 * for `getSheetProps` (useSheetGroup) are "dueDate" and "withdrawal".
 */
export function AssignmentSheets({ lessonTitle, assignments, todayId, getSheetProps }) {
  const { changeDueDate, withdrawAssignments } = useStoreActions('teaching');
  const { showToast } = useStoreActions('toasts');
  const runAction = useRunAction();
  const recipients =
    assignments.length === 1
      ? assignments[0].student.displayName
      : `${formatCount(assignments.length, 'student')} who haven’t passed`;
  const dueDates = new Set(assignments.map(({ dueDate }) => dueDate));

  async function saveDueDate(dueDate) {
    await changeDueDate(lessonTitle, assignments, dueDate);
    showToast({ message: describeDueDate(dueDate, todayId) });
  }

  async function confirmWithdrawal() {
    await withdrawAssignments(lessonTitle, assignments);
    showToast({ message: `Withdrew “${lessonTitle}”` });
  }

  return (
    <>
      <DueDateSheet
        subtitle={`For ${recipients}`}
        value={dueDates.size === 1 ? assignments[0].dueDate : undefined}
        todayId={todayId}
        onChange={(dueDate) => runAction(() => saveDueDate(dueDate))}
        {...getSheetProps('dueDate')}
      />
      <ConfirmSheet
        title={`Withdraw “${lessonTitle}”?`}
        message={`It is no longer assigned to ${recipients}, and their scores for it leave your records. You can assign it again.`}
        confirmLabel="Withdraw lesson"
        onConfirm={() => runAction(confirmWithdrawal)}
        {...getSheetProps('withdrawal')}
      />
    </>
  );
}
