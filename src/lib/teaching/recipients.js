import { compareStudentNames } from './dashboard';

/**
 * Splits the dashboard's current students, by name, into those `available` for `lessonId` and those
 * who are `assigned` it already. The latter gain that `assignment`. `firstStudentId` is listed first.
 */
export function splitRecipients({ currentSummaries, lessonGroupsById }, lessonId, firstStudentId) {
  const assignments = lessonGroupsById.get(lessonId)?.assignments ?? [];
  const assignmentsByStudentId = new Map(
    assignments.map((assignment) => [assignment.studentId, assignment]),
  );
  const summaries = currentSummaries
    .map((summary) => ({ ...summary, assignment: assignmentsByStudentId.get(summary.id) }))
    .sort(
      (a, b) =>
        (b.id === firstStudentId) - (a.id === firstStudentId) ||
        compareStudentNames(a.student, b.student),
    );
  return {
    available: summaries.filter(({ assignment }) => !assignment),
    assigned: summaries.filter(({ assignment }) => assignment),
  };
}

/** Returns a Set with `studentId` if it is given, or else with the id of the only student. */
export function getInitialSelection({ currentSummaries }, studentId) {
  if (studentId) return new Set([studentId]);
  return new Set(currentSummaries.length === 1 ? [currentSummaries[0].id] : []);
}
