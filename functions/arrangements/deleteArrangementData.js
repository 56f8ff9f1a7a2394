import { FieldValue } from 'firebase-admin/firestore';
import { deleteQueryResults, listReferences } from '../shared/bulkWrites.js';
import { runInChunks } from '../shared/runInChunks.js';
import {
  getArrangements,
  getCopyRecords,
  getFeedItems,
  getIdReservations,
  getReports,
  isCopyCounted,
} from './references.js';

function removeCopy(copyReference, services) {
  return services.firestore.runTransaction(async (transaction) => {
    const copyRecord = await transaction.get(copyReference);
    if (!copyRecord.exists) return;
    const arrangement = await transaction.get(
      getArrangements(services).doc(copyRecord.get('arrangementId')),
    );
    if (isCopyCounted(copyRecord, arrangement))
      transaction.update(arrangement.ref, { copies: FieldValue.increment(-1) });
    transaction.delete(copyReference);
  });
}

/**
 * Removes the shares, id reservations, feed items, reports and copy records of `userId`, and takes its
 * copies out of other users' `copies`. It can be repeated. deleteMemberData revokes their points.
 */
export async function deleteArrangementData(userId, services) {
  // The arrangements go first: without them, nobody can add a copy record or a feed item.
  await deleteQueryResults(
    getArrangements(services).where('ownerId', '==', userId),
    getCopyRecords(services).where('ownerId', '==', userId),
    getFeedItems(services).where('ownerId', '==', userId),
    getFeedItems(services).where('followerId', '==', userId),
    getReports(services).where('ownerId', '==', userId),
    getReports(services).where('reporterId', '==', userId),
    getIdReservations(services).where('ownerId', '==', userId),
  );
  await runInChunks(
    await listReferences(getCopyRecords(services).where('copierId', '==', userId)),
    (reference) => removeCopy(reference, services),
  );
}
