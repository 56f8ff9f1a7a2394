import { FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod';
import { assertNotDeleted, requireUser } from '../accounts/callers.js';
import { checkRateLimit } from '../shared/rateLimits.js';
import { createRefusal, parseRequest } from '../shared/refusals.js';
import { prepareAssignmentUpdate } from './assignmentUpdates.js';
import { isInviteCode } from './inviteCodes.js';

const requestSchema = z.object({ code: z.string().max(64).toUpperCase() });

/** Returns `{ studentSnapshot }` if `userId` can use `code` or has joined with it, and otherwise `{ reason }`. */
async function resolveCode(transaction, { code, userId }, { firestore, getNowMs }) {
  if (!isInviteCode(code)) return { reason: 'invite-unknown' };
  const invite = (await transaction.get(firestore.collection('invites').doc(code))).data();
  if (!invite) return { reason: 'invite-unknown' };
  const studentSnapshot = await transaction.get(
    firestore.collection('students').doc(invite.studentId),
  );
  const student = studentSnapshot.data();

  if (!student) return { reason: 'invite-unknown' };
  if (student.userId === userId) return { studentSnapshot };
  if (invite.userId !== null) return { reason: 'invite-used' };
  if (student.inviteCode !== code || student.inviteExpiresAt <= getNowMs())
    return { reason: 'invite-expired' };
  return { studentSnapshot };
}

async function assertCanJoin(transaction, { teacherId, userId }, { firestore }) {
  if (teacherId === userId)
    throw createRefusal('invite-own', `uid ${userId} is the teacher of this invite`);
  const joinedStudents = await transaction.get(
    firestore
      .collection('students')
      .where('userId', '==', userId)
      .where('teacherId', '==', teacherId)
      .select(),
  );
  if (!joinedStudents.empty)
    throw createRefusal('already-joined', `uid ${userId} has already joined this teacher`);
}

/**
 * Runs `handleInvite(transaction, { code, userId, studentSnapshot })` for a usable code. The limits
 * are checked in the same transaction, so that parallel guesses cannot exceed them.
 */
async function runWithInvite({ data, caller, ipAddress }, services, handleInvite) {
  const { uid: userId } = await requireUser(caller, services);
  const { code } = parseRequest(requestSchema, data);

  const outcome = await services.firestore.runTransaction(async (transaction) => {
    const increments = [
      await checkRateLimit(
        transaction,
        { limitName: 'inviteGuessesPerUser', subject: userId },
        services,
      ),
      await checkRateLimit(
        transaction,
        { limitName: 'inviteGuessesPerAddress', subject: ipAddress },
        services,
      ),
    ];
    const { studentSnapshot, reason } = await resolveCode(transaction, { code, userId }, services);
    if (reason) {
      increments.forEach((incrementCounter) => incrementCounter());
      // Throwing here would roll the counters back.
      return { reason };
    }
    const { status, teacherId } = studentSnapshot.data();
    if (status === 'invited') await assertCanJoin(transaction, { teacherId, userId }, services);
    return { response: await handleInvite(transaction, { code, userId, studentSnapshot }) };
  });
  if (outcome.reason) throw createRefusal(outcome.reason, `uid ${userId} cannot use code ${code}`);
  return outcome.response;
}

/** Grants `userId` the student's assignments and lessons, and copies earlier results, in one commit. */
async function joinStudent(transaction, { code, userId, studentSnapshot }, services) {
  const { firestore, getNowMs } = services;
  await assertNotDeleted(transaction, userId, services);
  const { docs } = await transaction.get(
    firestore.collection('assignments').where('studentId', '==', studentSnapshot.id),
  );
  const updates = await Promise.all(
    docs.map((snapshot) => prepareAssignmentUpdate(transaction, { snapshot, userId }, services)),
  );

  updates.forEach((writeUpdate) => writeUpdate());
  transaction.update(studentSnapshot.ref, {
    status: 'joined',
    userId,
    joinedAt: getNowMs(),
    inviteCode: null,
    inviteExpiresAt: null,
  });
  // A used invite has no TTL: after a removal it is the only link from the account to its results.
  transaction.update(firestore.collection('invites').doc(code), {
    userId,
    deleteAt: FieldValue.delete(),
  });
}

export const previewInvite = (request, services) =>
  runWithInvite(request, services, (transaction, { studentSnapshot }) => ({
    teacherName: studentSnapshot.get('teacherName'),
    studentName: studentSnapshot.get('displayName'),
  }));

export const acceptInvite = (request, services) =>
  runWithInvite(request, services, async (transaction, invite) => {
    const { status, teacherName } = invite.studentSnapshot.data();
    if (status === 'invited') await joinStudent(transaction, invite, services);
    return { studentId: invite.studentSnapshot.id, teacherName };
  });
