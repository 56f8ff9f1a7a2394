import { randomInt } from 'node:crypto';
import { DAY_MS } from '../shared/durations.js';

// Omits 0, O, 1 and I, which are misread as each other.
const CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
const CODE_LENGTH = 8;
const CODE_PATTERN = new RegExp(`^[${CODE_ALPHABET}]{${CODE_LENGTH}}$`);
const INVITE_LIFETIME_MS = 14 * DAY_MS;
// Until its TTL deletion, an unused code is refused as expired instead of unknown.
const UNUSED_INVITE_RETENTION_MS = 180 * DAY_MS;

export const isInviteCode = (text) => CODE_PATTERN.test(text);

const generateCode = () =>
  Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join(
    '',
  );

async function findUnusedReference(transaction, firestore) {
  const snapshot = await transaction.get(firestore.collection('invites').doc(generateCode()));
  return snapshot.exists ? findUnusedReference(transaction, firestore) : snapshot.ref;
}

/**
 * Stores a new code and returns the fields for its student. A code is valid only while it is the
 * student's `inviteCode`. This reads and then writes, so it must follow the other reads of `transaction`.
 */
export async function createInvite(transaction, { studentId, teacherId }, { firestore, getNowMs }) {
  const reference = await findUnusedReference(transaction, firestore);
  const nowMs = getNowMs();
  transaction.create(reference, {
    studentId,
    teacherId,
    userId: null,
    deleteAt: new Date(nowMs + UNUSED_INVITE_RETENTION_MS),
  });
  return { inviteCode: reference.id, inviteExpiresAt: nowMs + INVITE_LIFETIME_MS };
}
