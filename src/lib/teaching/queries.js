import { assignmentSchema, lessonDocumentSchema, studentSchema } from './schemas';

// These three queries are all that a teacher reads, whatever the size of the roster.

export const getRosterQuery = (uid) => ({
  collection: 'students',
  schema: studentSchema,
  where: [['teacherId', '==', uid]],
  cacheName: 'roster',
});

export const getRosterAssignmentsQuery = (uid) => ({
  collection: 'assignments',
  schema: assignmentSchema,
  where: [['teacherId', '==', uid]],
  cacheName: 'rosterAssignments',
});

export const getPublishedLessonsQuery = (uid) => ({
  collection: 'lessons',
  schema: lessonDocumentSchema,
  where: [['authorId', '==', uid]],
  cacheName: 'publishedLessons',
});
