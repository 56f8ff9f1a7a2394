import { compareDueDates, isOverdue } from './dueDates';
import { getLessonTitle } from './lessonCatalog';
import { countDailyPasses, isCompleted, listUnfinished, summarizeResults } from './results';
import { getStudentStatus } from './studentStatus';

const collator = new Intl.Collator('en', { numeric: true });

export const compareStudentNames = (a, b) => collator.compare(a.displayName, b.displayName);

/** Orders unfinished assignments by due date, before the finished ones with the latest first. */
export function compareAssignments(a, b) {
  if (isCompleted(a) !== isCompleted(b)) return isCompleted(a) ? 1 : -1;
  return isCompleted(a) ? b.completedAt - a.completedAt : compareDueDates(a.dueDate, b.dueDate);
}

function groupByField(items, fieldName) {
  const itemsByValue = new Map();
  for (const item of items) {
    if (!itemsByValue.has(item[fieldName])) itemsByValue.set(item[fieldName], []);
    itemsByValue.get(item[fieldName]).push(item);
  }
  return itemsByValue;
}

function createLessonGroup(lessonId, assignments) {
  const unfinishedAssignments = listUnfinished(assignments);
  return {
    id: lessonId,
    title: assignments[0].lessonTitle,
    assignments,
    results: summarizeResults(assignments),
    isFinished: unfinishedAssignments.length === 0,
    /** The distinct due dates of the unfinished assignments, earliest first. */
    dueDates: Array.from(new Set(unfinishedAssignments.map(({ dueDate }) => dueDate))).sort(
      compareDueDates,
    ),
    lastAssignedAt: Math.max(...assignments.map(({ createdAt }) => createdAt)),
  };
}

const compareLessonGroups = (a, b) =>
  a.isFinished - b.isFinished ||
  compareDueDates(a.dueDates[0], b.dueDates[0]) ||
  b.lastAssignedAt - a.lastAssignedAt;

const compareStudents = (a, b) =>
  a.status.rank - b.status.rank ||
  b.results.overdueCount - a.results.overdueCount ||
  compareStudentNames(a.student, b.student);

/**
 * Derives what the Teach screens show from the teacher's documents and lesson `catalog`. Each
 * assignment gains `student`, `lessonTitle` and `isOverdue`. A student who has not joined or has
 * left cannot work, so has nothing overdue and is not part of `results` and `passCounts`.
 */
export function buildDashboard({ students, assignments: documents, catalog }, { todayId, nowMs }) {
  const documentsByStudentId = groupByField(documents, 'studentId');
  const summaries = students
    .map((student) => {
      const assignments = (documentsByStudentId.get(student.id) ?? []).map((document) => ({
        ...document,
        student,
        lessonTitle: getLessonTitle(catalog, document.lessonId),
        isOverdue: student.status === 'joined' && isOverdue(document, todayId),
      }));
      const status = getStudentStatus(student, assignments, nowMs);
      return {
        id: student.id,
        student,
        assignments,
        status,
        results: summarizeResults(assignments),
      };
    })
    .sort(compareStudents);

  const currentSummaries = summaries.filter(({ student }) => student.status !== 'removed');
  const currentAssignments = currentSummaries.flatMap(({ assignments }) => assignments);
  const joinedAssignments = currentAssignments.filter(({ student }) => student.status === 'joined');
  const lessonGroups = Array.from(
    groupByField(currentAssignments, 'lessonId'),
    ([lessonId, assignments]) => createLessonGroup(lessonId, assignments),
  ).sort(compareLessonGroups);
  const [newestStudent] = [...students].sort((a, b) => b.createdAt - a.createdAt);

  return {
    todayId,
    catalog,
    /** The name that the teacher gave last, or null before the first student. */
    teacherName: newestStudent?.teacherName ?? null,
    currentSummaries,
    formerSummaries: summaries.filter(({ student }) => student.status === 'removed'),
    summariesById: new Map(summaries.map((summary) => [summary.id, summary])),
    lessonGroups,
    lessonGroupsById: new Map(lessonGroups.map((group) => [group.id, group])),
    results: summarizeResults(joinedAssignments),
    passCounts: countDailyPasses(joinedAssignments, nowMs),
  };
}

export const listStudentNames = ({ currentSummaries }) =>
  currentSummaries.map(({ student }) => student.displayName);

/** Returns the list sections of the unfinished and the passed `assignments`. */
export function listAssignmentSections(assignments) {
  const sortedAssignments = [...assignments].sort(
    (a, b) => compareAssignments(a, b) || compareStudentNames(a.student, b.student),
  );
  return [
    { id: 'unfinished', label: 'Not passed yet', items: listUnfinished(sortedAssignments) },
    { id: 'passed', label: 'Passed', items: sortedAssignments.filter(isCompleted) },
  ];
}
