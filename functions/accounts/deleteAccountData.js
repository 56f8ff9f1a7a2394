import { deleteArrangementData } from '../arrangements/deleteArrangementData.js';
import { deleteMemberData } from '../members/deleteMemberData.js';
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

  const snapshots = await Promise.all(
    listQueries(user, firestore).map((query) => query.select().get()),
  );
  const batch = firestore.batch();
  snapshots.flatMap(({ docs }) => docs).forEach(({ ref }) => batch.delete(ref));
  batch.delete(firestore.collection('entitlements').doc(user.uid));
  await batch.commit();

  try {
    await auth.deleteUser(user.uid);
  } catch (error) {
    // A concurrent call deleted the login first.
    if (error.code !== 'auth/user-not-found') throw error;
  }
}
