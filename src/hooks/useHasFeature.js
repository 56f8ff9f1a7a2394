import { useAppStore } from '../contexts/StoresContext';
import { hasFeature } from '../lib/plans/entitlements';

/** Returns whether the current plan includes `feature`. */
export const useHasFeature = (feature) =>
  useAppStore('plan', ({ tier }) => hasFeature(tier, feature));
