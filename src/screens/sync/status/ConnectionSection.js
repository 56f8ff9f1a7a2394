import { useState } from 'react';
import { CardList } from '../../../components/ui/Card';
import { ConfirmSheet } from '../../../components/ui/ConfirmSheet';
import { ListRow } from '../../../components/ui/ListRow';
import { SectionLabel } from '../../../components/ui/SectionLabel';
import { useAppStore, useStoreActions } from '../../../contexts/StoresContext';
import { useBusyAction } from '../../../hooks/useBusyAction';
import { formatCount } from '../../../lib/format';

export function ConnectionSection({ drive }) {
  const { disconnectDrive } = useStoreActions('sync');
  const queuedCount = useAppStore('sync', (state) => state.queuedCount);
  const [startDisconnection] = useBusyAction(() => disconnectDrive());
  const [isConfirming, setIsConfirming] = useState(false);
  const queueWarning =
    queuedCount > 0
      ? ` ${formatCount(queuedCount, 'change')} will stay only on this device until you connect again.`
      : '';
  return (
    <>
      <SectionLabel label="Your drive" />
      <CardList>
        <ListRow
          icon={drive.icon}
          iconColor={drive.color}
          title={drive.location}
          subtitle="Edit a song’s .cho file on a computer, and the change shows up here."
        />
        <ListRow
          icon="unlink"
          iconColor="rose"
          title="Disconnect"
          subtitle="Stop syncing or switch drives"
          onPress={() => setIsConfirming(true)}
        />
      </CardList>
      <ConfirmSheet
        isVisible={isConfirming}
        title={`Disconnect ${drive.name}?`}
        message={`Nothing is deleted, here or on your drive.${queueWarning}`}
        confirmLabel={`Disconnect ${drive.name}`}
        onConfirm={startDisconnection}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
