import { deleteQueryResults } from '../shared/bulkWrites.js';
import { revokeStudent } from './removal.js';
import { listTeacherQueries } from './teacherDocuments.js';

/** Each teacher, past or present, keeps only the roster entry that they wrote, with status "removed". */
async function deleteStudentData(userId, services) {
  const { firestore } = services;
  const { docs: invites } = await firestore
    .collection('invites')
    .where('userId', '==', userId)
    .get();
  for (const invite of invites) {
    const studentId = invite.get('studentId');
    await revokeStudent({ studentId, userId, role: 'student' }, services);
    await deleteQueryResults(
      firestore.collection('assignments').where('studentId', '==', studentId),
    );
    // The invite is deleted last, so that a repeat after a failure finds the student again.
    await invite.ref.delete();
  }
}

export async function deleteTeachingData(userId, services) {
  await deleteStudentData(userId, services);
  for (const { query } of listTeacherQueries(userId, services)) await deleteQueryResults(query);
}
