import { randomUUID } from 'node:crypto';
import { Timestamp } from 'firebase-admin/firestore';
import { getAdminFirestore } from '../../dev/backend/adminFirestore';
import { callFunction, signInWithPassword } from '../../dev/backend/backendClient';
import { getDayId, shiftDayId } from '../../src/lib/learning/progress/practiceDays';
import { createLessonFields, getSharedLessonId } from '../../src/lib/teaching/sharedLessons';
import { createPremiumLogin } from './accountFixtures';
import { expect } from './AppPage';

const GUESSING_TIMEOUT_MS = 60000;

/** Creates a teacher with one invited student, and returns what that teacher can do on the server. */
export async function createInvitingTeacher(teacherName = 'Maya Okafor') {
  const firestore = getAdminFirestore();
  const login = await createPremiumLogin();
  const idToken = await signInWithPassword(login);
  const studentId = randomUUID();
  await callFunction('addStudent', { studentId, displayName: 'Sam', teacherName }, idToken);
  const studentReference = firestore.doc(`students/${studentId}`);
  const code = (await studentReference.get()).get('inviteCode');
  const getAssignmentReference = (lessonId) =>
    firestore.doc(`assignments/${studentId}_${lessonId}`);

  const assignLesson = (lessonId, dueInDays) =>
    getAssignmentReference(lessonId).set({
      teacherId: login.uid,
      studentId,
      lessonId,
      dueDate: dueInDays === undefined ? null : shiftDayId(getDayId(Date.now()), dueInDays),
      createdAt: Timestamp.now(),
    });

  return {
    login,
    code,
    assignLesson,

    /** Resolves to `lesson` with its shared id. `fields` replace those of its document. */
    async assignOwnLesson(lesson, { dueInDays, ...fields } = {}) {
      const id = getSharedLessonId(login.uid, randomUUID());
      await firestore
        .doc(`lessons/${id}`)
        .set({ ...createLessonFields(lesson), authorId: login.uid, updatedAt: 1, ...fields });
      await assignLesson(id, dueInDays);
      return { ...lesson, id };
    },

    acceptInviteAs: async (studentLogin) =>
      callFunction('acceptInvite', { code }, await signInWithPassword(studentLogin)),
    expireInvite: () => studentReference.update({ inviteExpiresAt: 1 }),
    removeStudent: () => callFunction('removeStudent', { studentId }, idToken),
    readStudent: async () => (await studentReference.get()).data(),
    readAssignment: async (lessonId) => (await getAssignmentReference(lessonId).get()).data(),
  };
}

/** Sends unknown codes for `login` until the server limits it. A call that fails otherwise is not counted. */
export async function exhaustInviteGuesses(login) {
  const idToken = await signInWithPassword(login);
  const sendGuess = () =>
    callFunction('previewInvite', { code: 'ZZZZZZZZ' }, idToken).catch(
      ({ details }) => details?.reason,
    );
  await expect
    .poll(sendGuess, { intervals: [0], timeout: GUESSING_TIMEOUT_MS })
    .toBe('rate-limited');
}
