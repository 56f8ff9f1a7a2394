import { deleteArrangementData } from '../arrangements/deleteArrangementData.js';
import { deleteMemberData } from '../members/deleteMemberData.js';
import { deleteQueryResults } from '../shared/bulkWrites.js';
import { deleteTeachingData } from '../teaching/deleteTeachingData.js';
import { writeDeletionMarker } from './deletionMarker.js';

// Collections whose documents name their owner in `userId`. Deleting a purchase releases it.
const OWNED_COLLECTIONS = ['lessonProgress', 'passkeys', 'passkeyChallenges', 'purchases'];

function listQueries({ uid, email, phoneNumber }, firestore) {
  return [
    ...OWNED_COLLECTIONS.map((name) => firestore.collection(name).where('userId', '==', uid)),
    ...[email, phoneNumber]
      .filter(Boolean)
      .map((destination) =>
        firestore.collection('signInCodes').where('destination', '==', destination),
      ),
  ];
}

/**
 * Removes everything that the server holds for `user`, and can be repeated after a failure. The
 * marker comes first so that nothing is written meanwhile, and the login last so that the user can retry.
 */
export async function deleteAccountData(user, services) {
  const { firestore, auth } = services;
  await writeDeletionMarker(user.uid, services);
  await deleteTeachingData(user.uid, services);
  await deleteArrangementData(user.uid, services);
  await deleteMemberData(user.uid, services);
  await deleteQueryResults(...listQueries(user, firestore));
  await firestore.collection('entitlements').doc(user.uid).delete();

  try {
    await auth.deleteUser(user.uid);
  } catch (error) {
    // A concurrent call deleted the login first.
    if (error.code !== 'auth/user-not-found') throw error;
  }
}
