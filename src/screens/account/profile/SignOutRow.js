import { useState } from 'react';
import { ConfirmSheet } from '../../../components/ui/ConfirmSheet';
import { ListRow } from '../../../components/ui/ListRow';
import { useAppStore, useStoreActions } from '../../../contexts/StoresContext';
import { useBusyAction } from '../../../hooks/useBusyAction';
import { describeSignOut } from '../../../lib/account/describeSignOut';
import { isPending } from '../../../lib/remote/writes';

export function SignOutRow() {
  const { signOut } = useStoreActions('account');
  const lessonCount = useAppStore('progressSync', ({ queuedCount }) => queuedCount);
  const changeCount = useAppStore('outbox', ({ entries }) => entries.filter(isPending).length);
  const [startSignOut] = useBusyAction(signOut);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow icon="log-out-outline" title="Sign out" onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isVisible={isConfirming}
        title="Sign out?"
        message={describeSignOut({ lessonCount, changeCount })}
        confirmLabel="Sign out"
        onConfirm={startSignOut}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
