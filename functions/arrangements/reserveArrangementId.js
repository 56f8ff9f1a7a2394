import { getMarkerReference } from '../accounts/deletionMarker.js';
import { getArrangements, getIdReservations } from './references.js';

/**
 * Reserves an arrangement's id for the user who shared it first. The rules refuse a reserved id to
 * everyone else. An arrangement that another user created before this event ran is deleted.
 */
export async function reserveArrangementId({ id, before, after }, services) {
  // An update changes neither ownerId nor createdAt.
  if (before && after) return;
  const { ownerId, createdAt } = after ?? before;
  await services.firestore.runTransaction(async (transaction) => {
    const [reservation, arrangement, deletionMarker] = await transaction.getAll(
      getIdReservations(services).doc(id),
      getArrangements(services).doc(id),
      getMarkerReference(ownerId, services),
    );
    if (deletionMarker.exists) return;
    const isFirstShare =
      !reservation.exists || createdAt.toMillis() < reservation.get('sharedAt').toMillis();
    if (isFirstShare) transaction.set(reservation.ref, { ownerId, sharedAt: createdAt });
    const firstOwnerId = isFirstShare ? ownerId : reservation.get('ownerId');
    if (arrangement.exists && arrangement.get('ownerId') !== firstOwnerId)
      transaction.delete(arrangement.ref);
  });
}
