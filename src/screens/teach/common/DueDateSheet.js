import { BottomSheet } from '../../../components/ui/BottomSheet';
import { ChoiceGrid } from '../../../components/ui/ChoiceGrid';
import { listQuickDueDates } from '../../../lib/teaching/calendar';
import { CalendarPicker } from './CalendarPicker';

/** Quick choices and a calendar. `value` is a due date, null for none, or undefined if it is mixed. */
export function DueDateChoices({ value, todayId, onChange }) {
  return (
    <>
      <ChoiceGrid
        accessibilityLabel="Quick due dates"
        options={listQuickDueDates(todayId)}
        value={value}
        columnCount={2}
        onChange={onChange}
      />
      <CalendarPicker value={value} todayId={todayId} onChange={onChange} />
    </>
  );
}

/** Closes as soon as a date is chosen. */
export function DueDateSheet({ value, todayId, onChange, onClose, ...sheetProps }) {
  function chooseDate(dueDate) {
    onChange(dueDate);
    onClose();
  }
  return (
    <BottomSheet title="Due date" onClose={onClose} {...sheetProps}>
      <DueDateChoices value={value} todayId={todayId} onChange={chooseDate} />
    </BottomSheet>
  );
}
