import { useState } from 'react';
import { CardList } from '../../../components/ui/Card';
import { EmptyView } from '../../../components/ui/EmptyView';
import { ListRow } from '../../../components/ui/ListRow';
import { LoadingIndicator } from '../../../components/ui/LoadingIndicator';
import { Notice } from '../../../components/ui/Notice';
import { Column } from '../../../components/ui/Stack';
import { DRIVE_PROVIDERS, DRIVES } from '../../../constants/drives';
import { useStoreActions } from '../../../contexts/StoresContext';
import { useBusyAction } from '../../../hooks/useBusyAction';

export function DriveSetup() {
  const { connectDrive, isDriveConfigured } = useStoreActions('sync');
  const [selectedProvider, setSelectedProvider] = useState(null);
  const [startConnection, isConnecting] = useBusyAction((provider) => {
    setSelectedProvider(provider);
    return connectDrive(provider);
  });

  function renderProvider(provider) {
    const { name, icon, color, location } = DRIVES[provider];
    if (!isDriveConfigured(provider)) {
      return (
        <ListRow
          key={provider}
          icon={icon}
          iconColor="textMuted"
          title={name}
          titleColor="textSecondary"
          subtitle="Not set up in this version of Strumcue"
        />
      );
    }
    return (
      <ListRow
        key={provider}
        icon={icon}
        iconColor={color}
        title={`Connect ${name}`}
        subtitle={`Saves to ${location}`}
        onPress={() => startConnection(provider)}
      />
    );
  }

  return (
    <Column gap="md">
      <EmptyView
        icon="cloud-outline"
        title="Your songs on every device"
        message="Connect the same drive on each one. Songs, setlists, loops and timing follow."
      />
      <CardList>{DRIVE_PROVIDERS.map(renderProvider)}</CardList>
      {isConnecting && (
        <LoadingIndicator label={`Connecting to ${DRIVES[selectedProvider].name}…`} />
      )}
      {!DRIVE_PROVIDERS.some(isDriveConfigured) && (
        <Notice message="Until sync is set up, use Export all in Settings to move your songs to another device." />
      )}
    </Column>
  );
}
