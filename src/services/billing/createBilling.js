import { runWithTimeout } from '../../lib/account/runWithTimeout';
import { FREE_ENTITLEMENT } from '../../lib/plans/entitlements';
import { createBillingError } from './billingErrors';
import { PRODUCT_IDS_BY_TIER } from './products';
import { unavailableBilling } from './unavailableBilling';

const MAX_PROOF_COUNT = 10;
const RECORDED_STATUSES = ['active', 'expired', 'refunded', 'bound-elsewhere'];

const rejectAs = (code) => (cause) => {
  throw createBillingError(code, cause);
};

/**
 * The Billing interface on `storeClient` (docs/accounts.md) and the server.
 *
 * - getProducts() resolves to `{ tier, price, period }[]`; `period` is "month", "year" or null.
 * - purchase(tier) resolves to `{ status, entitlement }`; `status` is purchased, pending or cancelled.
 * - restore({ isSignedIn }) and getEntitlement({ isSignedIn }) resolve to an Entitlement. While the
 *   user is signed in, it covers the whole account.
 * - observePurchases(onChange), which is optional, reports a purchase that completes later.
 *
 * Each rejects with an error of billingErrors.js.
 */
export function createBilling({ storeClient, serverLoader }) {
  if (!storeClient || !serverLoader.isConfigured) return unavailableBilling;

  const queryStore = (runQuery) => runWithTimeout(runQuery).catch(rejectAs('store-unavailable'));

  // An unfinished purchase stays in the store's list, so the next submission finishes it.
  const finishPurchase = (proof) =>
    storeClient
      .finishPurchase(proof)
      .catch((error) =>
        console.warn(`finishPurchase failed for productId ${proof.productId}`, error),
      );

  /** Resolves to `{ entitlement, statuses }`, with one status for each submitted proof. */
  async function submitProofs(allProofs) {
    const proofs = allProofs.slice(0, MAX_PROOF_COUNT);
    const { entitlement, results } = await runWithTimeout(() =>
      serverLoader.getServer().callFunction('verifyPurchases', { proofs }),
    ).catch(rejectAs('verification-failed'));
    const statuses = results.map(({ status }) => status);
    await Promise.all(
      proofs
        .filter((proof, index) => RECORDED_STATUSES.includes(statuses[index]))
        .map(finishPurchase),
    );
    if (statuses.includes('unavailable')) throw createBillingError('verification-failed');
    return { entitlement, statuses };
  }

  async function submitOwnedPurchases({ isSignedIn }) {
    const proofs = await queryStore(() => storeClient.listPurchases());
    if (proofs.length === 0 && !isSignedIn) return { entitlement: FREE_ENTITLEMENT, statuses: [] };
    return submitProofs(proofs);
  }

  return {
    async getProducts() {
      const products = await queryStore(() =>
        storeClient.getProducts(Object.values(PRODUCT_IDS_BY_TIER)),
      );
      if (products.length === 0) throw createBillingError('store-unavailable');
      return products.map(({ productId, price, period }) => ({
        tier: Object.keys(PRODUCT_IDS_BY_TIER).find(
          (tier) => PRODUCT_IDS_BY_TIER[tier] === productId,
        ),
        price,
        period,
      }));
    },

    async purchase(tier) {
      // No timeout: the user is in the store's payment sheet.
      const { status, proof } = await storeClient
        .purchase(PRODUCT_IDS_BY_TIER[tier])
        .catch(rejectAs('purchase-failed'));
      if (status !== 'purchased') return { status, entitlement: null };
      // Plans sells only a tier above the current one, so this proof alone decides the Entitlement.
      const {
        entitlement,
        statuses: [proofStatus],
      } = await submitProofs([proof]);
      if (proofStatus === 'active') return { status, entitlement };
      if (proofStatus === 'pending') return { status: 'pending', entitlement: null };
      throw createBillingError(
        proofStatus === 'bound-elsewhere' ? proofStatus : 'purchase-rejected',
      );
    },

    async restore(session) {
      const { entitlement, statuses } = await submitOwnedPurchases(session);
      if (entitlement.tier === 'free' && statuses.includes('bound-elsewhere'))
        throw createBillingError('bound-elsewhere');
      return entitlement;
    },

    getEntitlement: async (session) => (await submitOwnedPurchases(session)).entitlement,
    observePurchases: (onChange) => storeClient.observePurchases(onChange),
  };
}
