import { computeKeyedHash } from '../shared/hashes.js';
import { transferRoster } from '../teaching/teacherDocuments.js';
import { isSessionRevoked } from './callers.js';
import { deleteAccountData } from './deleteAccountData.js';
import { findUser } from './findUser.js';
import { assertEnabled } from './issueCustomToken.js';

const DUPLICATE_USER_CODES = [
  'auth/email-already-exists',
  'auth/phone-number-already-exists',
  'auth/uid-already-exists',
];
const UID_LENGTH = 28;

async function findOrCreateUser(identifier, properties, services) {
  const user = await findUser(identifier, services);
  if (user) return user;
  try {
    return await services.auth.createUser({ ...identifier, ...properties });
  } catch (error) {
    if (!DUPLICATE_USER_CODES.includes(error.code)) throw error;
    // A concurrent request created the account.
    return findUser(identifier, services);
  }
}

async function copyLessonProgress(sourceUserId, targetUserId, { firestore }) {
  const collection = firestore.collection('lessonProgress');
  const { docs } = await collection.where('userId', '==', sourceUserId).get();
  const batch = firestore.batch();
  for (const progress of docs.map((snapshot) => snapshot.data())) {
    batch.set(collection.doc(`${targetUserId}_${progress.lessonId}`), {
      ...progress,
      userId: targetUserId,
    });
  }
  await batch.commit();
}

/**
 * Whoever chose the password of `user` never proved its address, and holds ID tokens that cannot be
 * revoked at once. A new uid locks them out. Progress and the roster are kept, as they are usually the
 * owner's. Joined teachers are not: they would receive results that the owner never agreed to share.
 */
async function replaceUnverifiedUser(user, services) {
  // The uid is derived, so that a repeat after a failure finds the roster that has already moved.
  const uid = computeKeyedHash(services.config.hashKey, ['replacement-uid', user.uid]).slice(
    0,
    UID_LENGTH,
  );
  await findOrCreateUser({ uid }, {}, services);
  await copyLessonProgress(user.uid, uid, services);
  await transferRoster(user.uid, uid, services);
  await deleteAccountData(user, services);
  return services.auth.updateUser(uid, { email: user.email, emailVerified: true });
}

/** Returns the user for an `email` whose ownership was just proven by `caller`, who may be null. */
export async function claimEmailAccount(email, caller, services) {
  const user = await findOrCreateUser({ email }, { emailVerified: true }, services);
  if (user.emailVerified) return user;
  assertEnabled(user);
  const isCallersAccount = caller?.uid === user.uid && !isSessionRevoked(caller, user);
  return isCallersAccount
    ? services.auth.updateUser(user.uid, { emailVerified: true })
    : replaceUnverifiedUser(user, services);
}

/** Returns the user for a `phoneNumber` whose ownership was just proven. */
export const claimPhoneAccount = (phoneNumber, services) =>
  findOrCreateUser({ phoneNumber }, {}, services);
