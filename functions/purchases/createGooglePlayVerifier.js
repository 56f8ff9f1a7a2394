import { findProduct } from './products.js';

// 410 is the response for a subscription that expired more than 60 days ago.
const UNKNOWN_TOKEN_STATUS_CODES = [400, 404, 410];
// URL parsing resolves these path segments even when they are percent-encoded.
const DOT_SEGMENTS = ['.', '..'];
// A cancelled subscription runs until its expiry. Every other state grants nothing.
const STATUSES_BY_SUBSCRIPTION_STATE = {
  SUBSCRIPTION_STATE_ACTIVE: 'active',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'active',
  SUBSCRIPTION_STATE_CANCELED: 'active',
  SUBSCRIPTION_STATE_PENDING: 'pending',
};
const STATUSES_BY_PURCHASE_STATE = { 0: 'active', 1: 'refunded', 2: 'pending' };

function describeSubscription({ subscriptionState, lineItems = [], linkedPurchaseToken }) {
  // A deferred plan change lists the next product too, without an expiry until it starts.
  const [currentItem] = lineItems
    .filter(({ expiryTime }) => expiryTime)
    .sort((a, b) => Date.parse(b.expiryTime) - Date.parse(a.expiryTime));
  const isAbandoned = subscriptionState === 'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED';
  return {
    status: STATUSES_BY_SUBSCRIPTION_STATE[subscriptionState] ?? 'expired',
    productId: currentItem?.productId,
    expiresAt: Date.parse(currentItem?.expiryTime),
    // An upgrade that was never paid for leaves the previous subscription running.
    replacedPurchaseId: isAbandoned ? undefined : linkedPurchaseToken,
  };
}

// The response may omit productId; Google Play then has matched the token to the one in the path.
const describeOneTimePurchase = ({ purchaseState, productId }, requestedProductId) => ({
  status: STATUSES_BY_PURCHASE_STATE[purchaseState] ?? 'invalid',
  productId: productId ?? requestedProductId,
  expiresAt: null,
});

/** Returns a store verifier (see checkProof.js) for the Google Play Developer API at `baseUrl`. */
export function createGooglePlayVerifier({ packageName, baseUrl, getAccessToken }) {
  const purchasesUrl = `${baseUrl}/androidpublisher/v3/applications/${packageName}/purchases`;

  return async ({ productId, token }) => {
    const product = findProduct(productId);
    if (!product || DOT_SEGMENTS.includes(token)) return { status: 'invalid' };

    const resource = product.isSubscription ? 'subscriptionsv2' : `products/${product.productId}`;
    const response = await fetch(
      `${purchasesUrl}/${resource}/tokens/${encodeURIComponent(token)}`,
      {
        headers: { Authorization: `Bearer ${await getAccessToken()}` },
      },
    );
    if (UNKNOWN_TOKEN_STATUS_CODES.includes(response.status)) return { status: 'invalid' };
    if (!response.ok)
      throw new Error(`Google Play returned status ${response.status} for ${resource}`);

    const purchase = await response.json();
    const state = product.isSubscription
      ? describeSubscription(purchase)
      : describeOneTimePurchase(purchase, productId);
    return { ...state, purchaseId: token };
  };
}
