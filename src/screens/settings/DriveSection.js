import { useNavigation } from '@react-navigation/native';
import { Badge } from '../../components/ui/Badge';
import { CardList } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { useAppStore } from '../../contexts/StoresContext';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { joinDetails } from '../../lib/format';
import { formatQueuedCount, formatSyncTime } from '../../lib/sync/describeSyncStatus';

function ConnectedDriveRow({ drive, status }) {
  const navigation = useNavigation();
  const queuedCount = useAppStore('sync', (state) => state.queuedCount);
  const lastSyncAt = useAppStore('sync', (state) => state.lastSyncAt);
  return (
    <ListRow
      icon={status.icon}
      iconColor={status.color}
      title={drive.name}
      subtitle={joinDetails(
        status.title,
        queuedCount > 0 && formatQueuedCount(queuedCount),
        status.kind === 'synced' && formatSyncTime(lastSyncAt),
      )}
      onPress={() => navigation.navigate('Sync')}
    />
  );
}

export function DriveSection() {
  const navigation = useNavigation();
  const { isAllowed, drive, status } = useSyncStatus();
  const openSetup = () =>
    isAllowed ? navigation.navigate('Sync') : navigation.navigate('Plans', { feature: 'sync' });
  return (
    <>
      <SectionLabel label="Cloud drive" />
      <CardList>
        {drive ? (
          <ConnectedDriveRow drive={drive} status={status} />
        ) : (
          <ListRow
            icon="cloud-outline"
            title="Connect a drive"
            subtitle="Dropbox or Google Drive"
            trailing={
              isAllowed ? undefined : <Badge label="Pro" icon="lock-closed" color="warning" />
            }
            onPress={openSetup}
          />
        )}
      </CardList>
    </>
  );
}
