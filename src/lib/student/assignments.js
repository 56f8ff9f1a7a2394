import { COURSE_LESSONS } from '../../constants/curriculum';
import { EMPTY_PROGRESS, isLessonDone } from '../learning/progress/lessonProgress';
import { compareDueDates } from '../teaching/dueDates';
import { parseSharedLesson } from '../teaching/sharedLessons';

const UNKNOWN_LESSON_TITLE = 'Lesson not available yet';

const courseLessonsById = new Map(COURSE_LESSONS.map((lesson) => [lesson.id, lesson]));
const lessonsByDocument = new WeakMap();

function parseLessonOnce(document) {
  if (!lessonsByDocument.has(document))
    lessonsByDocument.set(document, parseSharedLesson(document));
  return lessonsByDocument.get(document);
}

function resolveLesson(lessonId, document) {
  const lesson = document ? parseLessonOnce(document) : (courseLessonsById.get(lessonId) ?? null);
  return {
    lesson,
    title: (lesson ?? document)?.title ?? UNKNOWN_LESSON_TITLE,
    isLessonMalformed: Boolean(document) && lesson === null,
  };
}

/**
 * Adds `teacherName`, `title`, `lesson` (null if missing or malformed) and `isLessonMalformed` to each
 * of `assignments`. The three queries update separately, so one without an enrollment is omitted.
 */
export function resolveAssignments({ enrollments, assignments, lessonDocuments }) {
  const enrollmentsById = new Map(enrollments.map((enrollment) => [enrollment.id, enrollment]));
  const documentsById = new Map(lessonDocuments.map((document) => [document.id, document]));
  return assignments
    .filter(({ studentId }) => enrollmentsById.has(studentId))
    .map((assignment) => ({
      ...assignment,
      ...resolveLesson(assignment.lessonId, documentsById.get(assignment.lessonId)),
      teacherName: enrollmentsById.get(assignment.studentId).teacherName,
    }));
}

function getStatus({ status }, progress) {
  if (status === 'completed' || isLessonDone(progress)) return 'completed';
  return progress.attempts > 0 || progress.pageIndex > 0 ? 'in_progress' : status;
}

/** Returns `assignment` with this device's `progress`. `isResultPending` is true until the server has it. */
export function applyLocalProgress(assignment, progress = EMPTY_PROGRESS) {
  return {
    ...assignment,
    status: getStatus(assignment, progress),
    bestScore:
      progress.attempts > 0
        ? Math.max(progress.bestScore, assignment.bestScore ?? 0)
        : assignment.bestScore,
    isResultPending: progress.attempts > assignment.attempts,
  };
}

/** Returns `assignments` with the earliest due date first, then in the order of their creation. */
export const sortByDueDate = (assignments) =>
  [...assignments].sort(
    (a, b) => compareDueDates(a.dueDate, b.dueDate) || a.createdAt - b.createdAt,
  );

export const listEnrollmentAssignments = (enrollment, assignments) =>
  assignments.filter(({ studentId }) => studentId === enrollment.id);
