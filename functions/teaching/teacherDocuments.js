import { drainQuery } from '../shared/bulkWrites.js';

// Students come first: without them, no assignment can be created and no code accepted.
const TEACHER_FIELDS_BY_COLLECTION = {
  students: 'teacherId',
  invites: 'teacherId',
  assignments: 'teacherId',
  lessons: 'authorId',
};

/** Returns `{ query, teacherField }` for each collection that holds documents of `teacherId`. */
export const listTeacherQueries = (teacherId, { firestore }) =>
  Object.entries(TEACHER_FIELDS_BY_COLLECTION).map(([name, teacherField]) => ({
    query: firestore.collection(name).where(teacherField, '==', teacherId),
    teacherField,
  }));

/** Makes `targetUserId` the teacher of everything that `sourceUserId` teaches. */
export async function transferRoster(sourceUserId, targetUserId, services) {
  for (const { query, teacherField } of listTeacherQueries(sourceUserId, services))
    await drainQuery(query, (batch, reference) =>
      batch.update(reference, { [teacherField]: targetUserId }),
    );
}
