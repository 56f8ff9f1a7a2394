import { FieldValue } from 'firebase-admin/firestore';
import { findLessonReference, prepareAssignmentUpdate } from './assignmentUpdates.js';

/** Derives an assignment's server fields, and its student's access to the lesson, from the current documents. */
function reconcileAssignment({ studentId, lessonId }, services) {
  const { firestore } = services;
  return firestore.runTransaction(async (transaction) => {
    const student = await transaction.get(firestore.collection('students').doc(studentId));
    const snapshot = await transaction.get(
      firestore.collection('assignments').doc(`${studentId}_${lessonId}`),
    );
    const userId = student.get('userId') ?? null;

    if (snapshot.exists) {
      const writeUpdate = await prepareAssignmentUpdate(
        transaction,
        { snapshot, userId },
        services,
      );
      writeUpdate();
    } else if (userId) {
      // A user joins a teacher at most once, so no other assignment grants this lesson.
      const lessonReference = await findLessonReference(lessonId, services);
      if (lessonReference)
        transaction.update(lessonReference, { readerIds: FieldValue.arrayRemove(userId) });
    }
  });
}

export async function syncAssignment({ before, after }, services) {
  // An update is either the server's own or a new dueDate, on which no other field depends.
  if (before && after) return;
  await reconcileAssignment(after ?? before, services);
}

/** Copies progress onto the assignments of that lesson. Progress in any other lesson reaches no teacher. */
export async function copyLessonResult({ after }, services) {
  if (!after) return;
  const { docs } = await services.firestore
    .collection('assignments')
    .where('studentUserId', '==', after.userId)
    .where('lessonId', '==', after.lessonId)
    .get();
  for (const snapshot of docs) await reconcileAssignment(snapshot.data(), services);
}

/** Restores the readers of a lesson that was deleted and published again while it was assigned. */
export async function restoreLessonReaders({ id, before }, { firestore }) {
  if (before) return;
  const reference = firestore.collection('lessons').doc(id);
  await firestore.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(
      firestore.collection('assignments').where('lessonId', '==', id),
    );
    const readerIds = docs.map((assignment) => assignment.get('studentUserId')).filter(Boolean);
    if (readerIds.length > 0 && (await transaction.get(reference)).exists)
      transaction.update(reference, { readerIds: FieldValue.arrayUnion(...readerIds) });
  });
}
