import { useState } from 'react';
import { AppText } from '../../../components/ui/AppText';
import { BottomSheet } from '../../../components/ui/BottomSheet';
import { useStoreActions } from '../../../contexts/StoresContext';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { getAccountName, signInFormSchema } from '../../../lib/account/accountSchemas';
import { useRequest } from '../hooks/useRequest';
import { CodeForm } from './CodeForm';
import { DeviceSignInButtons } from './DeviceSignInButtons';
import { PasswordField } from './PasswordField';
import { RequestButton } from './RequestButton';

function IdentityMethods({ account, onConfirmed }) {
  const actions = useStoreActions('account');
  const request = useRequest();
  const form = useSchemaForm(signInFormSchema, { email: account.email, password: '' });
  const [challenge, setChallenge] = useState(null);

  const submitPassword = form.handleSubmit((credentials) =>
    request.runRequest('password', async () => {
      if (await actions.signInWithPassword(credentials)) onConfirmed();
    }),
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
      <DeviceSignInButtons
        request={request}
        offersGoogle={account.hasGoogle}
        onSignedIn={onConfirmed}
      />
      <RequestButton
        request={request}
        name="code"
        label={account.email ? 'E-mail me a code' : 'Text me a code'}
        icon={account.email ? 'mail-outline' : 'chatbubble-outline'}
        variant="raised"
        onPress={requestCode}
      />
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
