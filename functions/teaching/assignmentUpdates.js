import { FieldValue } from 'firebase-admin/firestore';
import { isBuiltInLesson } from '../shared/builtInLessons.js';
import { readResult, UNSTARTED_RESULT } from './assignmentResults.js';

/**
 * Returns the reference of the published lesson `lessonId`, or null. It is read outside any transaction,
 * since the read locks of a whole class would deadlock on it. If it is deleted meanwhile, the commit fails.
 */
export async function findLessonReference(lessonId, { firestore }) {
  if (isBuiltInLesson(lessonId)) return null;
  const [snapshot] = await firestore.getAll(firestore.collection('lessons').doc(lessonId), {
    fieldMask: ['authorId'],
  });
  return snapshot.exists ? snapshot.ref : null;
}

/**
 * Reads what the assignment `snapshot` should hold for `userId`, which is null unless its student has
 * joined. Returns a function that writes it, since a transaction must read before it writes.
 */
export async function prepareAssignmentUpdate(transaction, { snapshot, userId }, services) {
  const assignment = snapshot.data();
  const { lessonId } = assignment;
  const result = userId && (await readResult(transaction, { userId, lessonId }, services));
  const isNewReader = userId && assignment.studentUserId !== userId;
  const lessonReference = isNewReader && (await findLessonReference(lessonId, services));
  const changedEntries = Object.entries({
    ...UNSTARTED_RESULT,
    ...assignment,
    ...result,
    studentUserId: userId,
  }).filter(([field, value]) => assignment[field] !== value);

  return () => {
    if (changedEntries.length > 0)
      transaction.update(snapshot.ref, Object.fromEntries(changedEntries));
    if (lessonReference)
      transaction.update(lessonReference, { readerIds: FieldValue.arrayUnion(userId) });
  };
}
