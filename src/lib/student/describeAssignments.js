import { joinDetails } from '../format';
import { describeDueDate, isOverdue } from '../teaching/dueDates';
import { isCompleted } from '../teaching/results';

/** Returns the status of an `assignment` from applyLocalProgress in the student's words. */
export function describeStatus({ status, bestScore, isResultPending }) {
  const delivery = isResultPending && 'Not sent yet';
  if (status === 'completed') return joinDetails(`Passed with ${bestScore}%`, delivery);
  if (bestScore !== null) return joinDetails(`Best so far ${bestScore}%`, delivery);
  return status === 'in_progress' ? 'Started' : 'Not started';
}

/** Returns "Done", "Was due yesterday", "Due tomorrow" or "No due date". */
export function describeDeadline(assignment, todayId) {
  if (isCompleted(assignment)) return 'Done';
  return describeDueDate(assignment.dueDate, todayId);
}

/** Returns a line such as "3 to do · 1 overdue" for one teacher's `assignments`. */
export function describeWorkload(assignments, todayId) {
  if (assignments.length === 0) return 'No assignments yet';
  const openCount = assignments.filter((assignment) => !isCompleted(assignment)).length;
  const overdueCount = assignments.filter((assignment) => isOverdue(assignment, todayId)).length;
  if (openCount === 0) return 'All done';
  return joinDetails(`${openCount} to do`, overdueCount > 0 && `${overdueCount} overdue`);
}
