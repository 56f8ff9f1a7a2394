import { SummaryBody } from '../../../components/SummaryLayout';
import { AppText } from '../../../components/ui/AppText';
import { Card, Divider } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { Screen } from '../../../components/ui/Screen';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { Column } from '../../../components/ui/Stack';
import { useAppStore } from '../../../contexts/StoresContext';
import { useSyncStatus } from '../../../hooks/useSyncStatus';

const DEVICE_CONTENTS = {
  'Your library':
    'Songs, setlists, loops and backing tracks. Tracks leave only in an export that you make.',
  'Your learning': 'Lesson progress, your streak and the lessons that you write.',
  'The microphone': 'It is heard for tuning and answers, and never recorded.',
};
const DRIVE_CONTENTS = {
  'Songs and setlists':
    'As plain files in a Strumcue folder, with their loops and timing. They go straight to your drive, and we cannot read them.',
};
const SERVER_CONTENTS = {
  'Your account':
    'Your e-mail address or phone number, passkeys, plan and lesson progress. A purchase is checked there even without an account.',
  Teaching:
    'Students’ names, assignments, results and assigned lessons. Only the teacher and that student see them.',
  Community:
    'Your handle, profile, points, follows and the arrangements that you share, which other members see. Blocks and reports are private.',
};

function LocationCard({ contents, ...rowProps }) {
  return (
    <Card>
      <ListRow {...rowProps} />
      <Divider />
      {Object.entries(contents).map(([name, description]) => (
        <Column key={name} accessible>
          <AppText variant="captionStrong">{name}</AppText>
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        </Column>
      ))}
    </Card>
  );
}

export function StorageLocationsScreen() {
  const { drive } = useSyncStatus();
  const isSignedIn = useAppStore('account', ({ account }) => Boolean(account));
  const deviceCard = (
    <LocationCard
      icon="phone-portrait-outline"
      iconColor="success"
      title="On this device"
      subtitle="Works offline, with no account"
      contents={DEVICE_CONTENTS}
    />
  );
  return (
    <Screen>
      <ScreenHeader title="What is stored where" />
      <SummaryBody summary={deviceCard}>
        <LocationCard
          icon="cloud-outline"
          title="On your cloud drive"
          subtitle={drive ? `${drive.name} is connected` : 'Only if you connect one'}
          contents={DRIVE_CONTENTS}
        />
        <LocationCard
          icon="server-outline"
          iconColor="violet"
          title="On Strumcue’s server"
          subtitle={isSignedIn ? 'You are signed in' : 'Only if you sign in or buy a plan'}
          contents={SERVER_CONTENTS}
        />
        <AppText variant="caption" color="textSecondary" align="center">
          Deleting your account removes your data from the server. Your songs stay on your device
          and your drive.
        </AppText>
      </SummaryBody>
    </Screen>
  );
}
