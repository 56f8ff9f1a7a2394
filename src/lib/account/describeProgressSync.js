import { formatCount } from '../format';

/** Returns `{ icon, color, label }` for the state of the progressSync store. */
export function describeProgressSync({ status, queuedCount }) {
  if (status === 'synced')
    return { icon: 'cloud-done-outline', color: 'success', label: 'Up to date' };
  if (status === 'syncing') return { icon: 'sync-outline', color: 'accentText', label: 'Syncing…' };
  return {
    icon: 'cloud-offline-outline',
    color: 'warning',
    label:
      queuedCount > 0
        ? `Offline. ${formatCount(queuedCount, 'lesson')} will sync later.`
        : 'Offline. Syncs when you reconnect.',
  };
}
