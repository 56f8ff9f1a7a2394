import { useAppStore } from '../../../contexts/StoresContext';
import { hasFeature } from '../../../lib/plans/entitlements';

export const useHasCommunity = () =>
  useAppStore('plan', ({ tier }) => hasFeature(tier, 'community'));
