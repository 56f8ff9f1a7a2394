import { randomUUID } from 'node:crypto';
import { getAdminFirestore } from '../../../../dev/backend/adminFirestore';
import { callFunction, signInWithPassword } from '../../../../dev/backend/backendClient';
import { createAccountWithPlan } from '../../../../dev/backend/seedTestLogins';
import { createLesson } from '../../support/documentFixtures';
import { createEmail, createProgress, PREMIUM } from '../../support/serverFixtures';

// This test goes through the Functions emulator, and so covers the wiring of the triggers.

const firestore = getAdminFirestore();

async function createSession(productId) {
  const login = { email: createEmail(), password: 'chosen-password', productId };
  return { uid: await createAccountWithPlan(login), idToken: await signInWithPassword(login) };
}

/** Resolves with the data of `reference` once `isExpected(data)` is true. */
const waitForDocument = (reference, isExpected) =>
  new Promise((resolve, reject) => {
    const unsubscribe = reference.onSnapshot((snapshot) => {
      if (!isExpected(snapshot.data())) return;
      unsubscribe();
      resolve(snapshot.data());
    }, reject);
  });

afterAll(() => firestore.terminate());

it("grants an assigned lesson and copies the student's pass", async () => {
  const [teacher, learner] = await Promise.all([createSession(PREMIUM), createSession(null)]);
  const studentId = randomUUID();
  await callFunction(
    'addStudent',
    { studentId, displayName: 'Leo', teacherName: 'Maya' },
    teacher.idToken,
  );
  const { inviteCode } = await callFunction('renewInvite', { studentId }, teacher.idToken);
  await callFunction('acceptInvite', { code: inviteCode }, learner.idToken);

  const lessonId = `${teacher.uid}_1`;
  const lessonReference = firestore.doc(`lessons/${lessonId}`);
  const assignmentReference = firestore.doc(`assignments/${studentId}_${lessonId}`);
  await lessonReference.set(createLesson({ authorId: teacher.uid }));
  await assignmentReference.set({
    teacherId: teacher.uid,
    studentId,
    lessonId,
    dueDate: null,
    createdAt: new Date(),
  });
  await waitForDocument(lessonReference, ({ readerIds }) => readerIds?.includes(learner.uid));
  await firestore
    .doc(`lessonProgress/${learner.uid}_${lessonId}`)
    .set(createProgress(learner.uid, { lessonId, bestScore: 100 }));

  expect(
    await waitForDocument(assignmentReference, ({ status }) => status === 'completed'),
  ).toMatchObject({ studentUserId: learner.uid, bestScore: 100 });
});
