import {
  addMonths,
  eachDayOfInterval,
  endOfMonth,
  getISODay,
  parseISO,
  startOfMonth,
} from 'date-fns';
import { daysInWeek } from 'date-fns/constants';
import { getDayId, shiftDayId } from '../learning/progress/practiceDays';
import { createRange } from '../numbers';

export const getDefaultDueDate = (todayId) => shiftDayId(todayId, daysInWeek);

export const listQuickDueDates = (todayId) => [
  { label: 'Tomorrow', value: shiftDayId(todayId, 1) },
  { label: 'In a week', value: shiftDayId(todayId, daysInWeek) },
  { label: 'In two weeks', value: shiftDayId(todayId, 2 * daysInWeek) },
  { label: 'No due date', value: null },
];

/** Returns the first day of the month that is `monthCount` months after that of `dayId`. */
export const getMonthStartId = (dayId, monthCount = 0) =>
  getDayId(addMonths(startOfMonth(parseISO(dayId)), monthCount));

// The most that a month spans. A fixed count keeps the month buttons from moving.
const WEEK_COUNT = 6;

/** Returns six weeks, from Monday, of the day ids of a month. Days of other months are null. */
export function listMonthWeeks(monthStartId) {
  const start = parseISO(monthStartId);
  const dayIds = eachDayOfInterval({ start, end: endOfMonth(start) }).map(getDayId);
  const leadingDayCount = getISODay(start) - 1;
  return createRange(0, WEEK_COUNT - 1).map((weekIndex) =>
    createRange(0, daysInWeek - 1).map(
      (dayIndex) => dayIds[weekIndex * daysInWeek + dayIndex - leadingDayCount] ?? null,
    ),
  );
}
