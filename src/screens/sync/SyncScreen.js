import { Screen, ScreenBody, ScreenFooter } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { ConflictList } from './status/ConflictList';
import { ConnectionSection } from './status/ConnectionSection';
import { DriveSetup } from './status/DriveSetup';
import { ProblemList } from './status/ProblemList';
import { StatusCard } from './status/StatusCard';
import { SyncButton } from './status/SyncButton';

export function SyncScreen() {
  const { drive, status } = useSyncStatus();
  return (
    <Screen>
      <ScreenHeader title="Cloud drive" />
      {drive ? (
        <>
          <ScreenBody>
            <StatusCard drive={drive} status={status} />
            <ConflictList />
            <ProblemList />
            <ConnectionSection drive={drive} />
          </ScreenBody>
          <ScreenFooter>
            <SyncButton drive={drive} status={status} />
          </ScreenFooter>
        </>
      ) : (
        <ScreenBody>
          <DriveSetup />
          <ConflictList />
        </ScreenBody>
      )}
    </Screen>
  );
}
