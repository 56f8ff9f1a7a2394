import * as logger from 'firebase-functions/logger';
import { computeDocumentId } from '../shared/hashes.js';
import { findProduct, getCurrentStatus } from './products.js';

// The app stops waiting after 15 s, and Apple's client has no timeout of its own.
const STORE_TIMEOUT_MS = 8000;
const RECORDED_STATUSES = ['active', 'expired', 'refunded'];

function limitDuration(promise, timeoutMs) {
  let timer;
  const timeout = new Promise((resolve, reject) => {
    timer = setTimeout(() => reject(new Error(`No response within ${timeoutMs} ms`)), timeoutMs);
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
}

async function readStoreState(proof, { storeVerifiers }) {
  const verifyProof = storeVerifiers.get(proof.store);
  if (!verifyProof) return { status: 'invalid' };
  try {
    return await limitDuration(verifyProof(proof), STORE_TIMEOUT_MS);
  } catch (error) {
    logger.warn('Store verification failed', { store: proof.store, cause: error.message });
    return { status: 'unavailable' };
  }
}

/**
 * Asks the store of `proof` for its current state. Returns `{ status, purchase }`, where `purchase`
 * is null unless there is a state to record.
 *
 * A store verifier takes the proof and returns `{ status }` for "invalid" and "pending", and
 * otherwise `{ status, purchaseId, productId, expiresAt, replacedPurchaseId? }`. It throws if the
 * store gives no answer.
 */
export async function checkProof(proof, services) {
  const checkedAt = services.getNowMs();
  const state = await readStoreState(proof, services);
  if (!RECORDED_STATUSES.includes(state.status)) return { status: state.status, purchase: null };

  const { purchaseId, replacedPurchaseId, productId, expiresAt } = state;
  const product = findProduct(productId);
  // Without this check a subscription that lacks an expiry would never end.
  if (!product || (product.isSubscription && !Number.isFinite(expiresAt))) {
    return { status: 'invalid', purchase: null };
  }
  const status = getCurrentStatus(state, checkedAt);
  return {
    status,
    purchase: {
      id: computeDocumentId(proof.store, purchaseId),
      replacedId: replacedPurchaseId ? computeDocumentId(proof.store, replacedPurchaseId) : null,
      proof,
      productId,
      status,
      expiresAt,
      checkedAt,
    },
  };
}
