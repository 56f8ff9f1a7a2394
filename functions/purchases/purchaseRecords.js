import { assertNotDeleted } from '../accounts/callers.js';
import { getMarkerReference } from '../accounts/deletionMarker.js';
import { DAY_MS } from '../shared/durations.js';
import { deriveEntitlement } from './products.js';

export const RECHECK_INTERVAL_MS = DAY_MS;
// Both stores retry a failed renewal for up to 60 days.
const BILLING_RETRY_MS = 60 * DAY_MS;

/** Returns when to ask the store again, or null. The rules end a plan at `expiresAt`, when it usually renews. */
function getRecheckTime({ status, expiresAt, checkedAt, isReplaced }) {
  const nextDayMs = checkedAt + RECHECK_INTERVAL_MS;
  if (status === 'active') return Math.min(nextDayMs, expiresAt ?? Infinity);
  const canRenew = status === 'expired' && !isReplaced && checkedAt < expiresAt + BILLING_RETRY_MS;
  return canRenew ? nextDayMs : null;
}

export const createPurchaseQuery = (userId, { firestore }) =>
  firestore.collection('purchases').where('userId', '==', userId);

async function readPurchases(transaction, userId, services) {
  const { docs } = await transaction.get(createPurchaseQuery(userId, services));
  return docs.map((snapshot) => snapshot.data());
}

function writeEntitlement(transaction, userId, purchases, { firestore, getNowMs }) {
  const entitlement = deriveEntitlement(purchases, getNowMs());
  const reference = firestore.collection('entitlements').doc(userId);
  transaction.set(reference, { ...entitlement, updatedAt: getNowMs() });
  return entitlement;
}

/**
 * Stores `getRecord(storedRecord)` as the purchase `id`, with its owner's Entitlement in the same
 * transaction, and returns it. A record whose owner is being deleted is stored unbound.
 */
function updatePurchase(id, getRecord, services) {
  const reference = services.firestore.collection('purchases').doc(id);
  return services.firestore.runTransaction(async (transaction) => {
    const record = getRecord((await transaction.get(reference)).data());
    const isBound =
      record.userId !== null &&
      !(await transaction.get(getMarkerReference(record.userId, services))).exists;
    if (isBound) {
      const purchases = await readPurchases(transaction, record.userId, services);
      const otherPurchases = purchases.filter((purchase) => purchase.id !== id);
      writeEntitlement(transaction, record.userId, [...otherPurchases, record], services);
    }
    const storedRecord = {
      ...record,
      userId: isBound ? record.userId : null,
      recheckAt: isBound ? getRecheckTime(record) : null,
    };
    transaction.set(reference, storedRecord);
    return storedRecord;
  });
}

// Google Play can still report the token that an upgrade replaced as active.
const retirePurchase = (id, services) =>
  updatePurchase(
    id,
    (stored) => ({ id, userId: null, ...stored, status: 'expired', isReplaced: true }),
    services,
  );

/**
 * Records a purchase from `checkProof` and returns the stored record. An active purchase without an
 * owner is bound to `userId`, which is null for a signed-out caller.
 */
export async function recordPurchase({ replacedId, ...purchase }, userId, services) {
  if (replacedId) await retirePurchase(replacedId, services);
  return updatePurchase(
    purchase.id,
    (stored) => {
      const isOutdated = stored?.isReplaced || stored?.checkedAt > purchase.checkedAt;
      const state = isOutdated ? stored : purchase;
      return { ...state, userId: stored?.userId ?? (state.status === 'active' ? userId : null) };
    },
    services,
  );
}

/** Writes and returns the Entitlement that the recorded purchases of `userId` give now. */
export function refreshEntitlement(userId, services) {
  return services.firestore.runTransaction(async (transaction) => {
    await assertNotDeleted(transaction, userId, services);
    const purchases = await readPurchases(transaction, userId, services);
    return writeEntitlement(transaction, userId, purchases, services);
  });
}
