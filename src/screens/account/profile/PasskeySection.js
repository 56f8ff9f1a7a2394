import { Button } from '../../../components/ui/Button';
import { CardList } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { LoadingIndicator } from '../../../components/ui/LoadingIndicator';
import { Notice } from '../../../components/ui/Notice';
import { SectionLabel } from '../../../components/ui/SectionLabel';
import { useStoreActions } from '../../../contexts/StoresContext';
import { ConfirmIdentitySheet } from '../common/ConfirmIdentitySheet';
import { useRecentSignIn } from '../hooks/useRecentSignIn';
import { useSignInOptions } from '../hooks/useSignInOptions';
import { PasskeyRow } from './PasskeyRow';
import { usePasskeyList } from './usePasskeyList';

export function PasskeySection({ account }) {
  const { addPasskey, removePasskey } = useStoreActions('account');
  const { canUsePasskey } = useSignInOptions();
  const { passkeys, setPasskeys, errorMessage, retryLoading } = usePasskeyList();
  const registration = useRecentSignIn(async () => {
    const passkey = await addPasskey();
    if (passkey) setPasskeys((current) => [...current, passkey]);
  });

  async function handleRemove(passkeyId) {
    await removePasskey(passkeyId);
    setPasskeys((current) => current.filter(({ id }) => id !== passkeyId));
  }

  // A device that cannot use passkeys still lists those of the account's other devices.
  if (!canUsePasskey && !passkeys?.length) return null;
  return (
    <>
      <SectionLabel label="Passkeys" />
      {errorMessage ? (
        <Notice
          tone="warning"
          message={errorMessage}
          action={{ label: 'Try again', onPress: retryLoading }}
        />
      ) : (
        <CardList>
          {passkeys === null && <LoadingIndicator label="Loading passkeys…" />}
          {passkeys?.length === 0 && (
            <ListRow
              icon="finger-print"
              iconColor="violet"
              title="No passkeys yet"
              subtitle="Sign in with your face, fingerprint or screen lock."
            />
          )}
          {passkeys?.map((passkey) => (
            <PasskeyRow
              key={passkey.id}
              passkey={passkey}
              onRemove={() => handleRemove(passkey.id)}
            />
          ))}
        </CardList>
      )}
      {registration.errorMessage && <Notice tone="error" message={registration.errorMessage} />}
      {canUsePasskey && passkeys && (
        <Button
          label="Add a passkey"
          icon="add"
          variant="tinted"
          isBusy={registration.isBusy}
          onPress={registration.startAction}
        />
      )}
      <ConfirmIdentitySheet account={account} {...registration.sheetProps} />
    </>
  );
}
