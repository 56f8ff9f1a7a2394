import { useEffect } from 'react';
import { AccountGate } from '../../components/remote/AccountGate';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useServices } from '../../contexts/ServicesContext';
import { useAppStore, useStoreActions } from '../../contexts/StoresContext';
import { useUid } from '../../hooks/useRemoteQuery';
import { AcceptStep } from './AcceptStep';
import { CodeStep } from './CodeStep';
import { SignInStep } from './SignInStep';

function CurrentStep() {
  const { serverLoader } = useServices();
  const uid = useUid();
  const { code, preview, errorMessage } = useAppStore('invite', (invite) => invite);
  if (!serverLoader.isConfigured) return <AccountGate icon="easel" title="Join a teacher" />;
  if (preview) return <AcceptStep {...preview} />;
  if (uid === null && code !== null && errorMessage === null) return <SignInStep code={code} />;
  return <CodeStep key={code} />;
}

export function JoinScreen({ navigation }) {
  const { discardInvite } = useStoreActions('invite');
  useEffect(
    () => navigation.addListener('beforeRemove', discardInvite),
    [navigation, discardInvite],
  );
  return (
    <Screen>
      <ScreenHeader isModal />
      <CurrentStep />
    </Screen>
  );
}
