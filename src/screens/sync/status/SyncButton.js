import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/ui/Button';
import { useAppStore, useStoreActions } from '../../../contexts/StoresContext';
import { useBusyAction } from '../../../hooks/useBusyAction';

/** The main action for `status`. */
export function SyncButton({ drive, status }) {
  const navigation = useNavigation();
  const provider = useAppStore('sync', (state) => state.provider);
  const { connectDrive, syncNow } = useStoreActions('sync');
  const [reconnectDrive, isReconnecting] = useBusyAction(() => connectDrive(provider));
  const [startSync, isSyncRequested] = useBusyAction(() => syncNow());

  if (status.kind === 'paused') {
    return (
      <Button label="See plans" onPress={() => navigation.navigate('Plans', { feature: 'sync' })} />
    );
  }
  if (status.kind === 'revoked') {
    return (
      <Button
        label={`Reconnect ${drive.name}`}
        icon={drive.icon}
        isBusy={isReconnecting}
        onPress={reconnectDrive}
      />
    );
  }
  return (
    <Button
      label="Sync now"
      icon="sync"
      isBusy={isSyncRequested || status.kind === 'syncing'}
      onPress={startSync}
    />
  );
}
