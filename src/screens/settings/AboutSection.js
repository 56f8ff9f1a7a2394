import { CardList } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { useServices } from '../../contexts/ServicesContext';
import { useSyncStatus } from '../../hooks/useSyncStatus';

export function AboutSection() {
  const { appVersion } = useServices();
  const { drive } = useSyncStatus();
  return (
    <>
      <SectionLabel label="About" />
      <CardList>
        <ListRow
          icon="lock-closed"
          iconColor="success"
          title={
            drive
              ? `Your songs stay on your devices and your ${drive.name}`
              : 'Your songs stay on this device'
          }
          subtitle="They are part of your device’s own backup. No account is needed."
        />
        <ListRow icon="musical-notes" title="Strumcue" subtitle={`Version ${appVersion}`} />
      </CardList>
    </>
  );
}
