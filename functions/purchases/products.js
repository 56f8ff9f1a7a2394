/** The products of both stores, in ascending order of tier. */
const PRODUCTS = [
  { productId: 'strumcue_pro_monthly', tier: 'pro', isSubscription: true },
  { productId: 'strumcue_premium_monthly', tier: 'premium', isSubscription: true },
  { productId: 'strumcue_lifetime', tier: 'lifetime', isSubscription: false },
];

export const findProduct = (productId) =>
  PRODUCTS.find((product) => product.productId === productId);

const getRank = ({ productId }) => PRODUCTS.indexOf(findProduct(productId));

/** Returns "expired" for an active purchase whose `expiresAt` has passed, and otherwise its status. */
export const getCurrentStatus = ({ status, expiresAt }, nowMs) =>
  status === 'active' && expiresAt !== null && expiresAt <= nowMs ? 'expired' : status;

/** Returns the Entitlement of the highest active purchase; within one tier, of the longest. */
export function deriveEntitlement(purchases, nowMs) {
  const [best] = purchases
    .filter((purchase) => getCurrentStatus(purchase, nowMs) === 'active')
    .sort((a, b) => getRank(b) - getRank(a) || b.expiresAt - a.expiresAt);
  return best
    ? { tier: findProduct(best.productId).tier, expiresAt: best.expiresAt }
    : { tier: 'free', expiresAt: null };
}
