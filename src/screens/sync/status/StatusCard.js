import { AppText } from '../../../components/ui/AppText';
import { FeaturedCard } from '../../../components/ui/Card';
import { IconCircle } from '../../../components/ui/IconCircle';
import { ProgressRing } from '../../../components/ui/ProgressRing';
import { Column, FLEXIBLE, Row } from '../../../components/ui/Stack';
import { sizes, spacingScale } from '../../../constants/tokens';
import { useAppStore } from '../../../contexts/StoresContext';
import { formatCount, formatNumber, formatPercent } from '../../../lib/format';
import { formatSyncTime } from '../../../lib/sync/describeSyncStatus';

function describeQueue(queuedCount, isQueueStale) {
  if (queuedCount > 0) return formatCount(queuedCount, 'change');
  return isQueueStale ? 'Counting…' : 'Nothing';
}

function DetailRow({ label, value }) {
  return (
    <Row gap="md">
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <AppText variant="captionStrong" align="right" isTabular style={FLEXIBLE}>
        {value}
      </AppText>
    </Row>
  );
}

function TransferRing({ completedCount, totalCount }) {
  const ratio = completedCount / totalCount;
  return (
    <ProgressRing ratio={ratio} diameter={2 * sizes.iconCircle} thickness={spacingScale.sm}>
      <AppText variant="bodyStrong" isTabular>
        {formatPercent(ratio)}
      </AppText>
    </ProgressRing>
  );
}

export function StatusCard({ drive, status }) {
  const progress = useAppStore('sync', (state) => state.progress);
  const queuedCount = useAppStore('sync', (state) => state.queuedCount);
  const isQueueStale = useAppStore('sync', (state) => state.isQueueStale);
  const lastSyncAt = useAppStore('sync', (state) => state.lastSyncAt);
  const isTransferring = progress?.totalCount > 0;
  return (
    <FeaturedCard>
      <Row gap="lg">
        {isTransferring ? (
          <TransferRing {...progress} />
        ) : (
          <IconCircle name={status.icon} color={status.color} isLarge />
        )}
        <Column isFlexible role="status">
          <AppText variant="overline" color="accentText">
            {drive.name}
          </AppText>
          <AppText testID="sync-status" aria-live="polite" variant="title">
            {status.title}
          </AppText>
        </Column>
      </Row>
      <AppText color="textSecondary">
        {isTransferring
          ? `${formatNumber(progress.completedCount)} of ${formatNumber(progress.totalCount)} done. `
          : ''}
        {status.message}
      </AppText>
      <Column gap="xs">
        <DetailRow
          label="Last sync"
          value={lastSyncAt === null ? 'Not yet' : formatSyncTime(lastSyncAt)}
        />
        <DetailRow label="Waiting to upload" value={describeQueue(queuedCount, isQueueStale)} />
      </Column>
    </FeaturedCard>
  );
}
