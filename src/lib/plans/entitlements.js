import { z } from 'zod';
import { PLANS, TIERS } from '../../constants/plans';
import { PlanLimitError } from '../errors';

/** `expiresAt` is in milliseconds since the Unix epoch. Caps follow from the tier (PLANS). */
export const entitlementSchema = z.object({
  tier: z.enum(TIERS),
  expiresAt: z.number().nullable(),
});

export const FREE_ENTITLEMENT = { tier: 'free', expiresAt: null };

export function getActiveTier({ tier, expiresAt }, nowMs) {
  return expiresAt !== null && expiresAt <= nowMs ? 'free' : tier;
}

export const hasFeature = (tier, feature) => PLANS[tier].features.includes(feature);

/** Throws a PlanLimitError if `tier` cannot hold `songCount` songs. */
export function assertSongCapacity(tier, songCount) {
  const { name, songCap } = PLANS[tier];
  if (songCount <= songCap) return;
  throw new PlanLimitError(`The ${name} plan holds ${songCap} songs.`, { songCount });
}

/** Throws a PlanLimitError if `tier` cannot hold `setlistCount` setlists. */
export function assertSetlistCapacity(tier, setlistCount) {
  const { name, setlistCap } = PLANS[tier];
  if (setlistCount <= setlistCap) return;
  throw new PlanLimitError(`The ${name} plan holds ${setlistCap} setlists.`, { setlistCount });
}

export const isHigherTier = (tier, otherTier) => TIERS.indexOf(tier) > TIERS.indexOf(otherTier);

/** Returns the lowest tier above `currentTier` that has `feature` and holds both counts. */
export function recommendTier(currentTier, { feature, songCount = 0, setlistCount = 0 }) {
  const isSufficient = (tier) =>
    (!feature || hasFeature(tier, feature)) &&
    PLANS[tier].songCap >= songCount &&
    PLANS[tier].setlistCap >= setlistCount;
  return TIERS.find((tier) => isHigherTier(tier, currentTier) && isSufficient(tier)) ?? currentTier;
}
