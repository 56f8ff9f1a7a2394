import { differenceInCalendarDays, parseISO } from 'date-fns';
import { formatCount, joinDetails } from '../format';
import { getDayId } from '../learning/progress/practiceDays';
import { describeDueDate, formatDay } from './dueDates';
import { formatCompletion, formatScore, isCompleted } from './results';

const formatAttempts = (count) => count > 0 && `${count} ${count === 1 ? 'try' : 'tries'}`;

/** Returns `{ text, color, icon, iconColor }` for an assignment of the dashboard. */
export function describeAssignment(assignment, todayId) {
  const { student, status, dueDate, completedAt, isOverdue } = assignment;
  const attemptsText = formatAttempts(assignment.attempts);
  if (isCompleted(assignment)) {
    const passText =
      completedAt === null ? 'Passed' : `Passed ${formatDay(getDayId(completedAt), todayId)}`;
    return {
      text: joinDetails(passText, attemptsText),
      color: 'textSecondary',
      icon: 'checkmark',
      iconColor: 'success',
    };
  }
  if (isOverdue) {
    const dayCount = differenceInCalendarDays(parseISO(todayId), parseISO(dueDate));
    const text = joinDetails(`${formatCount(dayCount, 'day')} overdue`, attemptsText);
    return { text, color: 'error', icon: 'alert', iconColor: 'error' };
  }
  const dueText = dueDate && describeDueDate(dueDate, todayId);
  if (status === 'in_progress') {
    const text = joinDetails(attemptsText || 'Started', dueText);
    return { text, color: 'textSecondary', icon: 'play', iconColor: 'accentText' };
  }
  const text = joinDetails(
    student.status === 'invited' ? 'Not joined yet' : 'Not started',
    dueText,
  );
  return { text, color: 'textSecondary', icon: 'time-outline', iconColor: 'textSecondary' };
}

/** Describes when the unfinished assignments of a dashboard's lesson group are due. */
export function describeGroupDueDates({ isFinished, dueDates }, todayId) {
  if (isFinished) return 'Everyone has passed';
  const text = describeDueDate(dueDates[0], todayId);
  return dueDates.length > 1 ? `${text}, later for some` : text;
}

export const describePassCount = ({ completedCount, assignmentCount }) =>
  `${completedCount} of ${assignmentCount} passed`;

/** Returns undefined for a lesson that has no `group` because it is not assigned. */
export const describeLessonUse = (group) =>
  group && `Assigned · ${describePassCount(group.results)}`;

/** Describes the totals of summarizeResults for a screen reader. */
export function describeResults({ completionRatio, averageScore }) {
  if (completionRatio === null) return 'nothing assigned';
  const completionText = `${formatCompletion(completionRatio)} done`;
  return averageScore === null
    ? completionText
    : `${completionText}, average score ${formatScore(averageScore)}`;
}
