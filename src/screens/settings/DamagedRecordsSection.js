import { CardList } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { useServices } from '../../contexts/ServicesContext';
import { useAppStore, useStoreActions } from '../../contexts/StoresContext';
import { useBusyAction } from '../../hooks/useBusyAction';
import { formatCount } from '../../lib/format';

/** Lets the user recover the text of records that failed validation. */
export function DamagedRecordsSection() {
  const { clipboard } = useServices();
  const { showToast } = useStoreActions('toasts');
  const records = useAppStore('startup', (startup) => startup.damagedRecords);
  const [copyRecords] = useBusyAction(async () => {
    await clipboard.writeText(records.join('\n\n'));
    showToast({ message: 'Copied' });
  });
  if (records.length === 0) return null;
  return (
    <>
      <SectionLabel label="Kept aside" />
      <CardList>
        <ListRow
          icon="alert-circle"
          iconColor="warning"
          title={`Copy ${formatCount(records.length, 'unreadable item')}`}
          subtitle="Strumcue could not read this saved data and kept it unchanged. Copy it to recover the text."
          trailing={<Icon name="copy-outline" color="textMuted" />}
          onPress={copyRecords}
        />
      </CardList>
    </>
  );
}
