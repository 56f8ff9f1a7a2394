export const getArrangements = ({ firestore }) => firestore.collection('arrangements');

/** One `{ ownerId, sharedAt }` for the first share of each arrangement id. It outlives an unshare. */
export const getIdReservations = ({ firestore }) => firestore.collection('arrangementIds');

/** One `{ followerId, ownerId, arrangementId, createdAt }` for each arrangement in a Following feed. */
export const getFeedItems = ({ firestore }) => firestore.collection('feedItems');

/**
 * One `{ arrangementId, ownerId, copierId, contentHash, sharedAt }` for each arrangement and copier. It
 * outlives an unshare. `sharedAt` is the `createdAt` of the share whose `copies` includes it.
 */
export const getCopyRecords = ({ firestore }) => firestore.collection('arrangementCopies');

/** One `{ reporterId, targetType, targetId, ownerId, reason, createdAt }` for each reporter and target. */
export const getReports = ({ firestore }) => firestore.collection('reports');

/** Whether the `copies` of the `arrangement` snapshot includes the `copyRecord` snapshot. */
export const isCopyCounted = (copyRecord, arrangement) =>
  copyRecord.exists &&
  arrangement.exists &&
  copyRecord.get('sharedAt').isEqual(arrangement.get('createdAt'));
