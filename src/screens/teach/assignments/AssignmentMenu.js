import { ActionSheet } from '../../../components/ui/ActionSheet';
import { useSheetGroup } from '../../../hooks/useSheetGroup';
import { describeDueDate } from '../../../lib/teaching/dueDates';
import { isCompleted } from '../../../lib/teaching/results';
import { AssignmentSheets } from './AssignmentSheets';

/** The actions of one assignment. It links to the student if `onOpenStudent` is given. */
export function AssignmentMenu({ assignment, todayId, onOpenStudent, ...sheetProps }) {
  const { openSheet, getSheetProps } = useSheetGroup();
  const { student, lessonTitle, dueDate } = assignment;
  const actions = [
    !isCompleted(assignment) && {
      label: 'Change due date',
      subtitle: describeDueDate(dueDate, todayId),
      icon: 'calendar-outline',
      onPress: () => openSheet('dueDate'),
    },
    onOpenStudent && {
      label: 'See all their lessons',
      icon: 'person-outline',
      onPress: onOpenStudent,
    },
    {
      label: 'Withdraw',
      icon: 'close-circle-outline',
      isDestructive: true,
      onPress: () => openSheet('withdrawal'),
    },
  ];
  return (
    <>
      <ActionSheet
        title={lessonTitle}
        subtitle={student.displayName}
        actions={actions}
        {...sheetProps}
      />
      <AssignmentSheets
        lessonTitle={lessonTitle}
        assignments={[assignment]}
        todayId={todayId}
        getSheetProps={getSheetProps}
      />
    </>
  );
}
