import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { z } from 'zod';
import { createRange } from '../../numbers';

const DAYS_PER_WEEK = 7;

/** A local calendar day such as "2027-01-10". Day ids sort in chronological order. */
export const dayIdSchema = z.iso.date();
export const practiceDaySchema = z.object({ id: dayIdSchema });

/** Returns the id of the day that contains `date` in the device's time zone. */
export const getDayId = (date) => lightFormat(date, 'yyyy-MM-dd');

export const shiftDayId = (dayId, dayCount) => getDayId(addDays(parseISO(dayId), dayCount));

function countDaysEndingOn(dayIds, lastDayId) {
  let dayCount = 0;
  while (dayIds.has(shiftDayId(lastDayId, -dayCount))) dayCount += 1;
  return dayCount;
}

/** Counts the consecutive days of the Set `dayIds` that end today, or yesterday if today is not in it. */
export function getCurrentStreak(dayIds, todayId) {
  return countDaysEndingOn(dayIds, dayIds.has(todayId) ? todayId : shiftDayId(todayId, -1));
}

export function getLongestStreak(dayIds) {
  const lastDayIds = Array.from(dayIds).filter((dayId) => !dayIds.has(shiftDayId(dayId, 1)));
  return Math.max(0, ...lastDayIds.map((dayId) => countDaysEndingOn(dayIds, dayId)));
}

/** Returns `weekCount` arrays of day ids from Monday to Sunday. The last one contains `todayId`. */
export function listRecentWeeks(todayId, weekCount) {
  const mondayId = getDayId(startOfISOWeek(parseISO(todayId)));
  return createRange(1 - weekCount, 0).map((weekOffset) =>
    createRange(0, DAYS_PER_WEEK - 1).map((dayIndex) =>
      shiftDayId(mondayId, weekOffset * DAYS_PER_WEEK + dayIndex),
    ),
  );
}
