import { FieldValue } from 'firebase-admin/firestore';
import { getMarkerReference } from '../accounts/deletionMarker.js';
import { getProfileReference } from './profiles.js';

// The ledger holds one `{ userId, points, copierId }` for each award. Its id names the cause, so a cause
// is awarded once, and a profile's `points` is the sum of its user's awards.
const LEDGER_COLLECTION = 'pointAwards';
const LESSON_POINTS = 10;
const COPY_POINTS = 5;

export const getLedger = ({ firestore }) => firestore.collection(LEDGER_COLLECTION);

const getLessonAwardReference = ({ userId, lessonId }, services) =>
  getLedger(services).doc(`lesson_${userId}_${lessonId}`);

/**
 * Adds the award for a copy to `writer`, a transaction or a batch. It reads nothing, so concurrent
 * copiers do not contend. The commit fails if the award exists or `ownerId` has no profile.
 */
export function addCopyAward(writer, { arrangementId, ownerId, copierId }, services) {
  const awardReference = getLedger(services).doc(`copy_${arrangementId}_${copierId}`);
  writer.create(awardReference, { userId: ownerId, points: COPY_POINTS, copierId });
  writer.update(getProfileReference(ownerId, services), {
    points: FieldValue.increment(COPY_POINTS),
  });
}

/** Awards a passed lesson unless it is already awarded or the account is deleted. */
export async function addLessonAward(transaction, { userId, lessonId }, services) {
  const [award, profile, deletionMarker] = await transaction.getAll(
    getLessonAwardReference({ userId, lessonId }, services),
    getProfileReference(userId, services),
    getMarkerReference(userId, services),
  );
  if (award.exists || deletionMarker.exists) return;
  transaction.create(award.ref, { userId, points: LESSON_POINTS, copierId: null });
  // claimHandle sums the ledger for a user who has no profile yet.
  if (profile.exists)
    transaction.update(profile.ref, { points: FieldValue.increment(LESSON_POINTS) });
}

export async function sumPoints(transaction, userId, services) {
  const { docs } = await transaction.get(getLedger(services).where('userId', '==', userId));
  return docs.reduce((sum, award) => sum + award.get('points'), 0);
}

/** Deletes an award and subtracts it from its user's profile. */
export function revokeAward(awardReference, services) {
  return services.firestore.runTransaction(async (transaction) => {
    const award = (await transaction.get(awardReference)).data();
    if (!award) return;
    const profile = await transaction.get(getProfileReference(award.userId, services));
    transaction.delete(awardReference);
    if (profile.exists)
      transaction.update(profile.ref, { points: FieldValue.increment(-award.points) });
  });
}
