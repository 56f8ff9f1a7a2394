import { listReferences } from '../shared/bulkWrites.js';
import { runInChunks } from '../shared/runInChunks.js';
import { removeFollow } from './follows.js';
import { getLedger, revokeAward } from './points.js';
import { getHandleReference, getProfileReference } from './profiles.js';

function deleteProfile(userId, services) {
  return services.firestore.runTransaction(async (transaction) => {
    const profile = await transaction.get(getProfileReference(userId, services));
    if (!profile.exists) return;
    transaction.delete(getHandleReference(profile.get('handle'), services));
    transaction.delete(profile.ref);
  });
}

/**
 * Removes the community records of `userId`, and takes its follows and copies out of other users'
 * followers and points. Each step is atomic, so a repetition after a failure corrects nothing twice.
 */
export async function deleteMemberData(userId, services) {
  const follows = services.firestore.collection('follows');
  const blocks = services.firestore.collection('blocks');
  const ledger = getLedger(services);

  // Without the profile, nobody can add a follow or a copy award for this user.
  await deleteProfile(userId, services);

  await runInChunks(await listReferences(follows.where('followerId', '==', userId)), ({ id }) =>
    removeFollow({ followId: id }, services),
  );
  // Several awards can belong to one profile, for which parallel transactions would contend.
  for (const reference of await listReferences(ledger.where('copierId', '==', userId)))
    await revokeAward(reference, services);

  for (const query of [
    follows.where('followeeId', '==', userId),
    blocks.where('userId', '==', userId),
    blocks.where('blockedId', '==', userId),
    ledger.where('userId', '==', userId),
  ]) {
    await runInChunks(await listReferences(query), (reference) => reference.delete());
  }
}
