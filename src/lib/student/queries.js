import { assignmentSchema, lessonDocumentSchema, studentSchema } from '../teaching/schemas';

/** The user's entries in their teachers' rosters, one for each teacher. */
export const getEnrollmentsQuery = (uid) => ({
  collection: 'students',
  schema: studentSchema,
  where: [['userId', '==', uid]],
  cacheName: 'enrollments',
});

export const getReceivedAssignmentsQuery = (uid) => ({
  collection: 'assignments',
  schema: assignmentSchema,
  where: [['studentUserId', '==', uid]],
  cacheName: 'receivedAssignments',
});

export const getReceivedLessonsQuery = (uid) => ({
  collection: 'lessons',
  schema: lessonDocumentSchema,
  where: [['readerIds', 'array-contains', uid]],
  cacheName: 'receivedLessons',
});

export const listStudentQueries = (uid) => [
  getEnrollmentsQuery(uid),
  getReceivedAssignmentsQuery(uid),
  getReceivedLessonsQuery(uid),
];
