import { UserFacingError } from '../../lib/errors';

async function rejectAsUnavailable() {
  throw new UserFacingError(
    'store-unavailable',
    'The store is unavailable right now. Your plan and your songs are not affected.',
  );
}

/**
 * The Billing interface for a build without a store binding.
 *
 * - getProducts() resolves to `{ tier, price, period }[]`; `period` is "month", "year" or null.
 * - purchase(tier) resolves to `{ status, entitlement }`; `status` is purchased, pending or cancelled.
 * - restore() and getEntitlement() resolve to an Entitlement (lib/plans/entitlements.js).
 *
 * Each rejects with a UserFacingError if the store fails or cannot be reached.
 */
export const unavailableBilling = {
  getProducts: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  getEntitlement: rejectAsUnavailable,
};
