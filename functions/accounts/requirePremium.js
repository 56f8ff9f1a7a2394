import { createRefusal } from '../shared/refusals.js';
import { requireUser } from './callers.js';

const PREMIUM_TIERS = ['premium', 'lifetime'];

/** Returns the caller's user if its Entitlement grants teaching and community, as the rules decide it. */
export async function requirePremium(caller, services) {
  const user = await requireUser(caller, services);
  const snapshot = await services.firestore.collection('entitlements').doc(user.uid).get();
  const { tier, expiresAt } = snapshot.data() ?? {};
  if (!PREMIUM_TIERS.includes(tier) || (expiresAt !== null && expiresAt <= services.getNowMs()))
    throw createRefusal('premium-required', `uid ${user.uid} has no active Premium entitlement`);
  return user;
}
