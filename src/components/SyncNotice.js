import { useNavigation } from '@react-navigation/native';
import { useAppStore } from '../contexts/StoresContext';
import { useSyncStatus } from '../hooks/useSyncStatus';
import { formatCount } from '../lib/format';
import { Notice } from './ui/Notice';

/** Reports the sync states that only the user can resolve: lost access, a full drive and conflicts. */
export function SyncNotice() {
  const navigation = useNavigation();
  const { drive, status } = useSyncStatus();
  const isDriveFull = useAppStore('sync', ({ error }) => error?.code === 'drive-full');
  const conflicts = useAppStore('sync', (state) => state.conflicts);
  const openSync = () => navigation.navigate('Sync');
  const openConflicts = () =>
    conflicts.length === 1
      ? navigation.navigate('SyncConflict', { conflictId: conflicts[0].id })
      : openSync();

  return (
    <>
      {status?.kind === 'revoked' && (
        <Notice
          tone="error"
          icon="key"
          message={`${drive.name} stopped syncing. Your changes are safe here.`}
          action={{ label: 'Reconnect', onPress: openSync }}
        />
      )}
      {status?.kind === 'error' && isDriveFull && (
        <Notice
          tone="error"
          icon="cloud"
          message={`Your ${drive.name} is full. Your changes are safe here.`}
          action={{ label: 'Details', onPress: openSync }}
        />
      )}
      {conflicts.length > 0 && (
        <Notice
          tone="warning"
          icon="git-compare"
          message={`${formatCount(conflicts.length, 'song')} changed in two places. Both versions were kept.`}
          action={{ label: 'Compare', onPress: openConflicts }}
        />
      )}
    </>
  );
}
