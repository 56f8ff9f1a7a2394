import { Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';
import { assertNotDeleted } from '../accounts/callers.js';
import { requirePremium } from '../accounts/requirePremium.js';
import { createNameSchema } from '../shared/nameSchema.js';
import { createRefusal, parseRequest } from '../shared/refusals.js';
import { createInvite } from './inviteCodes.js';

export const MAX_STUDENT_COUNT = 500;
const MAX_NAME_LENGTH = 60;

export const studentRequestSchema = z.object({ studentId: z.guid() });

const addRequestSchema = studentRequestSchema.extend({
  displayName: createNameSchema(MAX_NAME_LENGTH),
  teacherName: createNameSchema(MAX_NAME_LENGTH),
});

const createUnknownStudentRefusal = (studentId, teacherId) =>
  createRefusal(
    'student-unknown',
    `studentId ${studentId} is not on the roster of uid ${teacherId}`,
  );

async function assertRosterNotFull(transaction, teacherId, { firestore }) {
  const snapshot = await transaction.get(
    firestore
      .collection('students')
      .where('teacherId', '==', teacherId)
      .where('status', 'in', ['invited', 'joined'])
      .count(),
  );
  if (snapshot.data().count >= MAX_STUDENT_COUNT)
    throw createRefusal(
      'roster-full',
      `The roster of uid ${teacherId} has the maximum of ${MAX_STUDENT_COUNT} students`,
    );
}

/** The client chooses `studentId`, so a repeated request changes nothing. */
export async function addStudent({ data, caller }, services) {
  const { uid: teacherId } = await requirePremium(caller, services);
  const { studentId, displayName, teacherName } = parseRequest(addRequestSchema, data);
  const reference = services.firestore.collection('students').doc(studentId);

  await services.firestore.runTransaction(async (transaction) => {
    await assertNotDeleted(transaction, teacherId, services);
    const storedStudent = (await transaction.get(reference)).data();
    if (storedStudent?.teacherId === teacherId) return;
    if (storedStudent) throw createUnknownStudentRefusal(studentId, teacherId);
    await assertRosterNotFull(transaction, teacherId, services);

    const inviteFields = await createInvite(transaction, { studentId, teacherId }, services);
    transaction.create(reference, {
      teacherId,
      teacherName,
      displayName,
      status: 'invited',
      userId: null,
      ...inviteFields,
      createdAt: Timestamp.fromMillis(services.getNowMs()),
      joinedAt: null,
      removedBy: null,
    });
  });
  return {};
}

export async function renewInvite({ data, caller }, services) {
  const { uid: teacherId } = await requirePremium(caller, services);
  const { studentId } = parseRequest(studentRequestSchema, data);
  const reference = services.firestore.collection('students').doc(studentId);

  return services.firestore.runTransaction(async (transaction) => {
    await assertNotDeleted(transaction, teacherId, services);
    const student = (await transaction.get(reference)).data();
    if (student?.teacherId !== teacherId || student.status === 'removed')
      throw createUnknownStudentRefusal(studentId, teacherId);
    if (student.status === 'joined')
      throw createRefusal('already-joined', `studentId ${studentId} has status "joined"`);

    const inviteFields = await createInvite(transaction, { studentId, teacherId }, services);
    transaction.update(reference, inviteFields);
    return inviteFields;
  });
}
