import { useState } from 'react';
import { ConfirmSheet } from '../../../components/ui/ConfirmSheet';
import { ListRow } from '../../../components/ui/ListRow';
import { useAppStore, useStoreActions } from '../../../contexts/StoresContext';
import { useBusyAction } from '../../../hooks/useBusyAction';
import { formatCount } from '../../../lib/format';

const MESSAGE =
  'Your songs and setlists stay on this device. Your lesson progress comes back when you sign in again.';

export function SignOutRow() {
  const { signOut } = useStoreActions('account');
  const queuedCount = useAppStore('progressSync', (sync) => sync.queuedCount);
  const [startSignOut] = useBusyAction(signOut);
  const [isConfirming, setIsConfirming] = useState(false);
  const queueWarning = ` Progress in ${formatCount(queuedCount, 'lesson')} has not synced yet, and will when you next sign in here.`;
  return (
    <>
      <ListRow icon="log-out-outline" title="Sign out" onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isVisible={isConfirming}
        title="Sign out?"
        message={queuedCount > 0 ? MESSAGE + queueWarning : MESSAGE}
        confirmLabel="Sign out"
        onConfirm={startSignOut}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
