import { FieldPath } from 'firebase-admin/firestore';
import { getMarkerReference } from '../accounts/deletionMarker.js';
import { getArrangements, getFeedItems } from './references.js';

const CHUNK_SIZE = 200;
const BACKFILL_COUNT = 30;

function setFeedItem(transaction, { followerId, arrangement }, services) {
  transaction.set(getFeedItems(services).doc(`${followerId}_${arrangement.id}`), {
    followerId,
    ownerId: arrangement.get('ownerId'),
    arrangementId: arrangement.id,
    createdAt: arrangement.get('createdAt'),
  });
}

/** Deletes the feed items that match `query` for as long as `sourceReference` has no document. */
async function removeFeedItems(query, sourceReference, { firestore }) {
  let removedCount;
  do {
    removedCount = await firestore.runTransaction(async (transaction) => {
      if ((await transaction.get(sourceReference)).exists) return 0;
      const { docs } = await transaction.get(query.select().limit(CHUNK_SIZE));
      docs.forEach(({ ref }) => transaction.delete(ref));
      return docs.length;
    });
  } while (removedCount === CHUNK_SIZE);
}

async function addToFollowerFeeds(arrangementReference, services) {
  let follows = [];
  do {
    const lastFollow = follows.at(-1);
    follows = await services.firestore.runTransaction(async (transaction) => {
      const arrangement = await transaction.get(arrangementReference);
      if (!arrangement.exists) return [];
      const query = services.firestore
        .collection('follows')
        .where('followeeId', '==', arrangement.get('ownerId'))
        .orderBy(FieldPath.documentId())
        .limit(CHUNK_SIZE);
      const { docs } = await transaction.get(lastFollow ? query.startAfter(lastFollow) : query);
      for (const follow of docs)
        setFeedItem(transaction, { followerId: follow.get('followerId'), arrangement }, services);
      return docs;
    });
  } while (follows.length === CHUNK_SIZE);
}

function backfillFeed(followReference, { followerId, followeeId }, services) {
  return services.firestore.runTransaction(async (transaction) => {
    const [follow, deletionMarker] = await transaction.getAll(
      followReference,
      getMarkerReference(followerId, services),
    );
    if (!follow.exists || deletionMarker.exists) return;
    const { docs } = await transaction.get(
      getArrangements(services)
        .where('ownerId', '==', followeeId)
        .orderBy('createdAt', 'desc')
        .limit(BACKFILL_COUNT)
        .select('ownerId', 'createdAt'),
    );
    docs.forEach((arrangement) => setFeedItem(transaction, { followerId, arrangement }, services));
  });
}

// Both handlers check the current document before each write, so an outdated event changes nothing.

export async function fanOutArrangement({ id, before, after }, services) {
  const reference = getArrangements(services).doc(id);
  if (!before) await addToFollowerFeeds(reference, services);
  if (!after)
    await removeFeedItems(
      getFeedItems(services).where('arrangementId', '==', id),
      reference,
      services,
    );
}

export async function fanOutFollow({ id, before, after }, services) {
  const reference = services.firestore.collection('follows').doc(id);
  if (after) return backfillFeed(reference, after, services);
  const query = getFeedItems(services)
    .where('followerId', '==', before.followerId)
    .where('ownerId', '==', before.followeeId);
  return removeFeedItems(query, reference, services);
}
