import { FREE_ENTITLEMENT, getActiveTier, isHigherTier } from '../plans/entitlements';

/** Returns the highest of `entitlements` that has not expired at `nowMs`, or FREE_ENTITLEMENT. */
export const selectEntitlement = (entitlements, nowMs) =>
  entitlements.reduce(
    (highest, entitlement) =>
      isHigherTier(getActiveTier(entitlement, nowMs), highest.tier) ? entitlement : highest,
    FREE_ENTITLEMENT,
  );
