import { format } from 'date-fns/format';
import { formatCount } from '../format';

const STATUSES = {
  paused: {
    title: 'Sync is paused',
    icon: 'pause',
    color: 'warning',
    message: 'Sync needs the Pro plan or above. Nothing was deleted, here or on your drive.',
  },
  revoked: {
    title: 'Reconnect needed',
    icon: 'key',
    color: 'error',
    message:
      'Strumcue no longer has access to your drive. Your changes are safe on this device until you reconnect.',
  },
  error: { title: 'Sync failed', icon: 'alert', color: 'error' },
  offline: {
    title: 'Offline',
    icon: 'cloud-offline',
    color: 'warning',
    message: 'Keep playing and editing. Your changes will sync when you are back online.',
  },
  syncing: {
    title: 'Syncing…',
    icon: 'sync',
    color: 'accentText',
    message: 'You can keep using the app.',
  },
  queued: {
    title: 'Waiting to sync',
    icon: 'cloud-upload',
    color: 'accentText',
    message: 'Your latest changes are saved on this device.',
  },
  synced: {
    title: 'Up to date',
    icon: 'cloud-done',
    color: 'success',
    message: 'Changes sync by themselves, a moment after you make them.',
  },
};

function getStatusKind({ isAllowed, status, error, queuedCount, isQueueStale, lastSyncAt }) {
  if (!isAllowed) return 'paused';
  if (status === 'error' && error.code === 'drive-revoked') return 'revoked';
  if (status !== 'idle') return status;
  return queuedCount > 0 || isQueueStale || lastSyncAt === null ? 'queued' : 'synced';
}

/**
 * Returns `{ kind, title, message, icon, color }` for the state of the sync store with a connected
 * drive. `isAllowed` is whether the plan has the feature; `kind` is a key of STATUSES.
 */
export function describeSyncStatus(state) {
  const kind = getStatusKind(state);
  return { kind, message: state.error?.message, ...STATUSES[kind] };
}

/** formatQueuedCount(2) returns "2 changes waiting". */
export const formatQueuedCount = (count) => `${formatCount(count, 'change')} waiting`;

/** Returns an absolute local time such as "11 Jan 2027, 9:05 PM", which never becomes stale. */
export const formatSyncTime = (timestampMs) => format(timestampMs, 'd MMM yyyy, h:mm\u00a0a');
