import { useAppStore, useStoreActions } from '../../contexts/StoresContext';
import { useRunAction } from '../../hooks/useRunAction';
import { useSheet } from '../../hooks/useSheet';
import { formatCount } from '../../lib/format';
import { isPending } from '../../lib/remote/writes';
import { ActionSheet } from '../ui/ActionSheet';
import { Notice } from '../ui/Notice';

function describeConnection({ isOffline, pendingCount }) {
  if (!isOffline) return 'This could not be updated. It may be out of date.';
  if (pendingCount === 0) return 'You’re offline. This may be out of date.';
  return `You’re offline. ${formatCount(pendingCount, 'change')} will be sent when you’re back.`;
}

/** Says when `results` (useRemoteQuery) show old data, and when a change is waiting or was refused. */
export function ConnectionNotice({ results = [], style }) {
  const { retryEntry, discardEntry, sendEntries } = useStoreActions('outbox');
  const entries = useAppStore('outbox', (outbox) => outbox.entries);
  const isOutboxOffline = useAppStore('outbox', (outbox) => outbox.isOffline);
  const runAction = useRunAction();
  const { subject: reviewedEntry, openSheet, sheetProps } = useSheet();

  const refusedEntry = entries.find((entry) => !isPending(entry));
  const pendingCount = entries.filter(isPending).length;
  const staleResults = results.filter(
    ({ documents, status }) => documents !== null && ['offline', 'failed'].includes(status),
  );
  const isOffline =
    (isOutboxOffline && pendingCount > 0) ||
    staleResults.some(({ status }) => status === 'offline');

  function retryConnection() {
    sendEntries();
    staleResults.forEach((result) => result.retry());
  }

  return (
    <>
      {(isOffline || staleResults.length > 0) && (
        <Notice
          tone="warning"
          icon="cloud-offline"
          message={describeConnection({ isOffline, pendingCount })}
          action={{ label: 'Retry', onPress: retryConnection }}
          style={style}
        />
      )}
      {refusedEntry && (
        <Notice
          tone="error"
          message={`Not saved: ${refusedEntry.label}. ${refusedEntry.errorMessage}`}
          action={{ label: 'Review', onPress: () => openSheet(refusedEntry) }}
          style={style}
        />
      )}
      {reviewedEntry && (
        <ActionSheet
          {...sheetProps}
          title={reviewedEntry.label}
          actions={[
            {
              label: 'Try again',
              icon: 'refresh',
              onPress: () => runAction(() => retryEntry(reviewedEntry.id)),
            },
            {
              label: 'Discard this change',
              icon: 'trash-outline',
              isDestructive: true,
              onPress: () => runAction(() => discardEntry(reviewedEntry.id)),
            },
          ]}
        />
      )}
    </>
  );
}
