import { addDays } from 'date-fns';
import { randomUUID } from 'node:crypto';
import { getAdminFirestore } from '../../dev/backend/adminFirestore';
import { getDayId } from '../../src/lib/learning/progress/practiceDays';
import { createRange } from '../../src/lib/numbers';
import { createPremiumLogin } from './accountFixtures';
import { createAssignment, createPass, createStudent } from './teachingFixtures';

const BATCH_SIZE = 500;

/** Returns the current time of day, `dayCount` days from today. */
export const getShiftedTimeMs = (dayCount) => addDays(Date.now(), dayCount).getTime();

export const getShiftedDayId = (dayCount) => getDayId(getShiftedTimeMs(dayCount));

/** Returns the fields of an invited student whose code expires in `dayCount` days. */
export const createInviteFields = (dayCount) => ({
  status: 'invited',
  joinedAt: null,
  inviteCode: 'K7MQ4XRD',
  inviteExpiresAt: getShiftedTimeMs(dayCount),
});

/** Returns `studentCount` students for seedTeacher, who have passed varying shares of `lessonCount` lessons. */
export const generateStudents = (studentCount, lessonCount) =>
  createRange(1, studentCount).map((number) => ({
    displayName: `Student ${number}`,
    assignments: createRange(0, lessonCount - 1).map((index) => ({
      dueDate: getShiftedDayId(index - lessonCount + 5),
      ...(index < lessonCount - (number % 7) &&
        createPass(80 + (number % 21), getShiftedTimeMs(-((index + number) % 20)))),
    })),
  }));

/**
 * Creates a Premium login with `students` and returns it. A student holds document fields, and the
 * fields of their `assignments` in the order of the course.
 */
export async function seedTeacher(students) {
  const login = await createPremiumLogin();
  const firestore = getAdminFirestore();
  const joinedAt = getShiftedTimeMs(-21);
  const writes = [];
  const addWrite = (collection, { id, ...fields }) =>
    writes.push([
      firestore.doc(`${collection}/${id}`),
      { ...fields, teacherId: login.uid, createdAt: new Date(joinedAt) },
    ]);

  for (const { displayName, assignments = [], ...fields } of students) {
    const id = randomUUID();
    const userId = fields.status === undefined ? `user-${id}` : null;
    addWrite('students', createStudent(displayName, { id, userId, joinedAt, ...fields }));
    assignments.forEach((result, index) =>
      addWrite('assignments', createAssignment(id, index, { studentUserId: userId, ...result })),
    );
  }
  while (writes.length > 0) {
    const batch = firestore.batch();
    for (const [reference, fields] of writes.splice(0, BATCH_SIZE)) batch.set(reference, fields);
    await batch.commit();
  }
  return login;
}

/** Ends the plan of `login` on the server. */
export async function expirePremium({ uid }) {
  const firestore = getAdminFirestore();
  const { docs } = await firestore.collection('purchases').where('userId', '==', uid).get();
  await Promise.all(docs.map(({ ref }) => ref.delete()));
  await firestore
    .doc(`entitlements/${uid}`)
    .update({ tier: 'premium', expiresAt: getShiftedTimeMs(-1) });
}
