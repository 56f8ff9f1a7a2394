import { SummaryBody } from '../../components/SummaryLayout';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { ConflictList } from './status/ConflictList';
import { ConnectionSection } from './status/ConnectionSection';
import { DriveSetup } from './status/DriveSetup';
import { ProblemList } from './status/ProblemList';
import { StatusCard } from './status/StatusCard';
import { SyncButton } from './status/SyncButton';
import { SyncExplanation } from './status/SyncExplanation';

export function SyncScreen() {
  const { drive, status } = useSyncStatus();
  return (
    <Screen>
      <ScreenHeader title="Cloud drive" />
      {drive ? (
        <SummaryBody
          summary={<StatusCard drive={drive} status={status} />}
          actions={<SyncButton drive={drive} status={status} />}
        >
          <ConflictList />
          <ProblemList />
          <ConnectionSection drive={drive} />
        </SummaryBody>
      ) : (
        <SummaryBody summary={<DriveSetup />}>
          <SyncExplanation />
          <ConflictList />
        </SummaryBody>
      )}
    </Screen>
  );
}
