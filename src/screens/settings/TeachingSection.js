import { CardList } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { LoadingIndicator } from '../../components/ui/LoadingIndicator';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { useStoreActions } from '../../contexts/StoresContext';
import { useBusyAction } from '../../hooks/useBusyAction';
import { useRemoteQuery } from '../../hooks/useRemoteQuery';
import { useTeachingRecords } from '../../hooks/useTeachingRecords';
import { formatCount } from '../../lib/format';
import { getRosterQuery } from '../../lib/teaching/queries';

function ExportRow() {
  const { results, records } = useTeachingRecords();
  const { shareRecords } = useStoreActions('teaching');
  const [startExport] = useBusyAction(() => shareRecords(records));

  if (results.some(({ status }) => status === 'loading'))
    return <LoadingIndicator label="Loading your records" />;
  if (!records) {
    return (
      <ListRow
        icon="cloud-offline-outline"
        iconColor="warning"
        title="Your records could not be loaded"
        subtitle="Check your connection, then tap to try again"
        onPress={() => results.forEach(({ retry }) => retry())}
      />
    );
  }
  const contents = `${formatCount(records.students.length, 'student')} and their results`;
  const isCurrent = results.every(({ status }) => status === 'ready');
  return (
    <ListRow
      icon="grid-outline"
      iconColor="violet"
      title="Export teaching records"
      subtitle={`${contents}, ${isCurrent ? 'as a spreadsheet' : 'as last seen on this device'}`}
      onPress={() => startExport()}
    />
  );
}

/** Appears on any plan for an account that has, or has had, students. */
export function TeachingSection() {
  const { documents: students } = useRemoteQuery(getRosterQuery);
  if (!students?.length) return null;
  return (
    <>
      <SectionLabel label="Teaching" />
      <CardList>
        <ExportRow />
      </CardList>
    </>
  );
}
