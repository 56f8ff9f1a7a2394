import { useShallow } from 'zustand/react/shallow';
import { DRIVES } from '../constants/drives';
import { useAppStore } from '../contexts/StoresContext';
import { hasFeature } from '../lib/plans/entitlements';
import { describeSyncStatus } from '../lib/sync/describeSyncStatus';

/**
 * Returns whether the plan `isAllowed` to sync, the connected `drive` (an entry of DRIVES) and its
 * `status` (describeSyncStatus). Both are null without a connected drive.
 */
export function useSyncStatus() {
  const isAllowed = useAppStore('plan', ({ tier }) => hasFeature(tier, 'sync'));
  const drive = useAppStore('sync', ({ provider }) => DRIVES[provider] ?? null);
  const status = useAppStore(
    'sync',
    useShallow((state) => drive && describeSyncStatus({ ...state, isAllowed })),
  );
  return { isAllowed, drive, status };
}
