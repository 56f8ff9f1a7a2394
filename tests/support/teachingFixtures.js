import { COURSE_LESSONS } from '../../src/constants/curriculum';
import { getDayId } from '../../src/lib/learning/progress/practiceDays';
import { buildDashboard } from '../../src/lib/teaching/dashboard';
import { createLessonCatalog } from '../../src/lib/teaching/lessonCatalog';
import { assignmentSchema, studentSchema } from '../../src/lib/teaching/schemas';
import { createLessonFields, getSharedLessonId } from '../../src/lib/teaching/sharedLessons';

export const TEACHER_ID = 'teacher';
export const NOW_MS = new Date(2027, 0, 11, 12).getTime();

/** Returns a joined student whose id is `displayName`. */
export const createStudent = (displayName, fields) =>
  studentSchema.parse({
    id: displayName,
    teacherId: TEACHER_ID,
    teacherName: 'Maya',
    displayName,
    status: 'joined',
    createdAt: NOW_MS,
    joinedAt: NOW_MS,
    ...fields,
  });

/** Returns an assignment of the course's lesson at `lessonIndex`. */
export function createAssignment(studentId, lessonIndex, fields) {
  const lessonId = COURSE_LESSONS[lessonIndex].id;
  return assignmentSchema.parse({
    id: `${studentId}_${lessonId}`,
    teacherId: TEACHER_ID,
    studentId,
    lessonId,
    createdAt: NOW_MS,
    ...fields,
  });
}

export const createPass = (bestScore, completedAt = NOW_MS) => ({
  status: 'completed',
  bestScore,
  attempts: 1,
  completedAt,
  lastActivityAt: completedAt,
});

export const createLessonDocument = (lesson, fields) => ({
  id: getSharedLessonId(TEACHER_ID, lesson.id),
  authorId: TEACHER_ID,
  ...createLessonFields(lesson),
  updatedAt: 1,
  ...fields,
});

/** Returns the dashboard at NOW_MS. */
export function createDashboard(students, assignments = []) {
  const catalog = createLessonCatalog({
    uid: TEACHER_ID,
    ownRecordsById: new Map(),
    documents: [],
  });
  return buildDashboard(
    { students, assignments, catalog },
    { todayId: getDayId(NOW_MS), nowMs: NOW_MS },
  );
}
