import { FieldValue } from 'firebase-admin/firestore';
import { requireUser } from '../accounts/callers.js';
import { parseRequest } from '../shared/refusals.js';
import { studentRequestSchema } from './roster.js';

const USER_FIELDS_BY_ROLE = { teacher: 'teacherId', student: 'userId' };

async function listReadableLessons(transaction, { userId, teacherId }, firestore) {
  if (userId === null) return [];
  const { docs } = await transaction.get(
    firestore.collection('lessons').where('readerIds', 'array-contains', userId).select('authorId'),
  );
  return docs.filter((lesson) => lesson.get('authorId') === teacherId);
}

/**
 * Ends the invite or the access of `studentId` in one commit, if `userId` has `role` ("teacher" or
 * "student") in it. Every transaction that grants access reads the student, so none can undo this.
 */
export function revokeStudent({ studentId, userId, role }, { firestore }) {
  const reference = firestore.collection('students').doc(studentId);
  return firestore.runTransaction(async (transaction) => {
    const student = (await transaction.get(reference)).data();
    if (student?.[USER_FIELDS_BY_ROLE[role]] !== userId || student.status === 'removed') return;
    const assignments = await transaction.get(
      firestore.collection('assignments').where('studentId', '==', studentId).select(),
    );
    const lessons = await listReadableLessons(transaction, student, firestore);

    transaction.update(reference, {
      status: 'removed',
      removedBy: role,
      userId: null,
      inviteCode: null,
      inviteExpiresAt: null,
    });
    for (const { ref } of assignments.docs) transaction.update(ref, { studentUserId: null });
    for (const { ref } of lessons)
      transaction.update(ref, { readerIds: FieldValue.arrayRemove(student.userId) });
  });
}

async function handleRemoval({ data, caller }, role, services) {
  const { uid } = await requireUser(caller, services);
  const { studentId } = parseRequest(studentRequestSchema, data);
  await revokeStudent({ studentId, userId: uid, role }, services);
  return {};
}

export const removeStudent = (request, services) => handleRemoval(request, 'teacher', services);

export const leaveTeacher = (request, services) => handleRemoval(request, 'student', services);
