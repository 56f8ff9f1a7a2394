import { getProfileReference } from './profiles.js';

const getFollows = ({ firestore }) => firestore.collection('follows');

/**
 * Counts the followers of `followeeId`, and returns a function that stores the count less its argument
 * `removedCount`. Unlike an increment, a recount is exact under repeated and reordered events.
 */
async function prepareRecount(transaction, followeeId, services) {
  const profile = await transaction.get(getProfileReference(followeeId, services));
  const aggregate = await transaction.get(
    getFollows(services).where('followeeId', '==', followeeId).count(),
  );
  return function storeCount(removedCount) {
    const followers = aggregate.data().count - removedCount;
    if (profile.exists && profile.get('followers') !== followers)
      transaction.update(profile.ref, { followers });
  };
}

export async function countFollowers({ before, after }, services) {
  const { followeeId } = after ?? before;
  await services.firestore.runTransaction(async (transaction) => {
    const storeCount = await prepareRecount(transaction, followeeId, services);
    storeCount(0);
  });
}

/** Deletes a follow, unless it was created after `maxCreatedAtMs`, and corrects the followee's count. */
export function removeFollow({ followId, maxCreatedAtMs = Infinity }, services) {
  return services.firestore.runTransaction(async (transaction) => {
    const follow = await transaction.get(getFollows(services).doc(followId));
    if (!follow.exists || follow.get('createdAt').toMillis() > maxCreatedAtMs) return;
    const storeCount = await prepareRecount(transaction, follow.get('followeeId'), services);
    transaction.delete(follow.ref);
    storeCount(1);
  });
}

/** Ends the follows in both directions. One that began after the block was lifted survives a late event. */
export async function applyBlock({ after: block }, services) {
  if (!block) return;
  const { userId, blockedId, createdAt } = block;
  for (const followId of [`${userId}_${blockedId}`, `${blockedId}_${userId}`])
    await removeFollow({ followId, maxCreatedAtMs: createdAt.toMillis() }, services);
}
