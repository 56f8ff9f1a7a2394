import { useState } from 'react';
import { AppText } from '../../../components/ui/AppText';
import { BottomSheet } from '../../../components/ui/BottomSheet';
import { useStoreActions } from '../../../contexts/StoresContext';
import { getAccountName, signInFormSchema } from '../../../lib/account/accountSchemas';
import { useAccountForm } from '../hooks/useAccountForm';
import { useRequest } from '../hooks/useRequest';
import { useSignInOptions } from '../hooks/useSignInOptions';
import { CodeForm } from './CodeForm';
import { PasswordField } from './PasswordField';
import { RequestButton } from './RequestButton';

function IdentityMethods({ account, onConfirmed }) {
  const actions = useStoreActions('account');
  const { canUseGoogle, canUsePasskey } = useSignInOptions();
  const request = useRequest();
  const form = useAccountForm(signInFormSchema, { email: account.email, password: '' });
  const [challenge, setChallenge] = useState(null);

  const confirmWith = (name, signIn) =>
    request.runRequest(name, async () => {
      if (await signIn()) onConfirmed();
    });
  const submitPassword = form.handleSubmit((credentials) =>
    confirmWith('password', () => actions.signInWithPassword(credentials)),
  );
  const requestCode = () =>
    request.runRequest('code', async () => {
      const recipient = {
        channel: account.email ? 'email' : 'phone',
        destination: getAccountName(account),
      };
      setChallenge({ ...recipient, challengeId: await actions.requestCode(recipient) });
    });

  if (challenge) {
    return (
      <>
        <AppText color="textSecondary">We sent you a code. It works for 10 minutes.</AppText>
        <CodeForm challenge={challenge} submitLabel="Confirm" onSignedIn={onConfirmed} />
      </>
    );
  }
  return (
    <>
      {account.hasPassword && (
        <>
          <PasswordField control={form.control} onSubmitEditing={submitPassword} />
          <RequestButton
            request={request}
            name="password"
            label="Confirm"
            onPress={submitPassword}
          />
        </>
      )}
      {account.hasGoogle && canUseGoogle && (
        <RequestButton
          request={request}
          name="google"
          label="Continue with Google"
          icon="logo-google"
          variant="raised"
          onPress={() => confirmWith('google', actions.signInWithGoogle)}
        />
      )}
      <RequestButton
        request={request}
        name="code"
        label={account.email ? 'E-mail me a code' : 'Text me a code'}
        icon={account.email ? 'mail-outline' : 'chatbubble-outline'}
        variant="raised"
        onPress={requestCode}
      />
      {canUsePasskey && (
        <RequestButton
          request={request}
          name="passkey"
          label="Use a passkey"
          icon="finger-print"
          variant="raised"
          onPress={() => confirmWith('passkey', actions.signInWithPasskey)}
        />
      )}
    </>
  );
}

/** Signs in to the current `account` again. Its other props come from useRecentSignIn. */
export function ConfirmIdentitySheet({ account, onConfirmed, ...sheetProps }) {
  return (
    <BottomSheet title="Confirm it’s you" subtitle={getAccountName(account)} {...sheetProps}>
      <IdentityMethods account={account} onConfirmed={onConfirmed} />
    </BottomSheet>
  );
}
