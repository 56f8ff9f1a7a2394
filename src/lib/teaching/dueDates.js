import { differenceInCalendarDays, format, isSameYear, isValid, parseISO } from 'date-fns';

// A due date is a calendar day, "YYYY-MM-DD", so it is the same day in every time zone. Such strings
// compare in calendar order. `todayId` is the device's current day (getDayId).

const DUE_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const RELATIVE_DAY_NAMES = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };

export const isDueDate = (text) => DUE_DATE_PATTERN.test(text) && isValid(parseISO(text));

/** An assignment is overdue from the day after its due date until it is completed. */
export const isOverdue = ({ dueDate, status }, todayId) =>
  status !== 'completed' && dueDate !== null && dueDate < todayId;

/** Returns "today", "tomorrow", "yesterday", "Fri 15 Jan" or, in another year, "15 Jan 2028". */
export function formatDay(day, todayId) {
  const [date, todayDate] = [parseISO(day), parseISO(todayId)];
  return (
    RELATIVE_DAY_NAMES[differenceInCalendarDays(date, todayDate)] ??
    format(date, isSameYear(date, todayDate) ? 'EEE d MMM' : 'd MMM yyyy')
  );
}

/** Returns "Due tomorrow", "Was due Fri 8 Jan" or, for a null `dueDate`, "No due date". */
export function describeDueDate(dueDate, todayId) {
  if (dueDate === null) return 'No due date';
  return `${dueDate < todayId ? 'Was due' : 'Due'} ${formatDay(dueDate, todayId)}`;
}

// Sorts after every due date.
const NO_DUE_DATE = '9999';

/** Orders due dates from the earliest, with null last. */
export function compareDueDates(a, b) {
  const [firstDay, secondDay] = [a ?? NO_DUE_DATE, b ?? NO_DUE_DATE];
  return Number(firstDay > secondDay) - Number(firstDay < secondDay);
}
