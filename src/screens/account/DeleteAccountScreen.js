import { useState } from 'react';
import { Button } from '../../components/ui/Button';
import { CardList } from '../../components/ui/Card';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { useStoreActions } from '../../contexts/StoresContext';
import { getAccountName } from '../../lib/account/accountSchemas';
import { AccountPage } from './common/AccountPage';
import { ConfirmIdentitySheet } from './common/ConfirmIdentitySheet';
import { useRecentSignIn } from './hooks/useRecentSignIn';
import { useSignedInAccount } from './hooks/useSignedInAccount';

export function DeleteAccountScreen({ navigation }) {
  const account = useSignedInAccount();
  const { deleteAccount } = useStoreActions('account');
  const { showToast } = useStoreActions('toasts');
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useRecentSignIn(async () => {
    await deleteAccount();
    showToast({ message: 'Your account was deleted' });
  });

  return (
    <AccountPage
      icon="trash"
      iconColor="error"
      title="Delete your account"
      message={getAccountName(account)}
    >
      <CardList>
        <ListRow
          icon="close"
          iconColor="error"
          title="Gone for good"
          subtitle="Your sign-in, passkeys and lesson progress. Your profile, points, shares and follows. Your roster and assignments."
        />
        <ListRow
          icon="checkmark"
          iconColor="success"
          title="Stays on this device"
          subtitle="Your songs, tracks, setlists and your own lessons."
        />
        <ListRow
          icon="card-outline"
          iconColor="warning"
          title="Subscriptions keep running"
          subtitle="Cancel yours in your app store. You can restore a purchase without an account."
        />
      </CardList>
      {deletion.errorMessage && <Notice tone="error" message={deletion.errorMessage} />}
      <Button
        label="Delete my account"
        variant="destructive"
        isBusy={deletion.isBusy}
        onPress={() => setIsConfirming(true)}
      />
      <Button
        label="Export everything first"
        variant="plain"
        onPress={() => navigation.navigate('Export')}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title="Delete your account?"
        message="This can’t be undone."
        confirmLabel="Delete for good"
        onConfirm={deletion.startAction}
        onClose={() => setIsConfirming(false)}
      />
      <ConfirmIdentitySheet account={account} {...deletion.sheetProps} />
    </AccountPage>
  );
}
