import { useState } from 'react';
import { Button } from '../../components/ui/Button';
import { FormTextField } from '../../components/ui/FormTextField';
import { useStoreActions } from '../../contexts/StoresContext';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { DESTINATION_FORM_SCHEMAS } from '../../lib/account/accountSchemas';
import { AccountPage } from './common/AccountPage';
import { CodeForm } from './common/CodeForm';
import { EmailField } from './common/EmailField';
import { RequestButton } from './common/RequestButton';
import { useCloseSignIn } from './hooks/useCloseSignIn';
import { useRequest } from './hooks/useRequest';

function PhoneField(fieldProps) {
  return (
    <FormTextField
      label="Phone number"
      placeholder="+1 555 555 0123"
      inputMode="tel"
      autoComplete="tel"
      {...fieldProps}
    />
  );
}

const CHANNELS = {
  email: {
    icon: 'mail',
    title: 'Get a code by e-mail',
    changeLabel: 'Change address',
    Field: EmailField,
  },
  phone: {
    icon: 'chatbubble',
    title: 'Get a code by text',
    changeLabel: 'Change number',
    Field: PhoneField,
  },
};

/** `route.params` is `{ channel, email }`; `email` is the text that was typed on SignIn. */
export function SignInCodeScreen({ route }) {
  useCloseSignIn();
  const { channel, email } = route.params;
  const { icon, title, changeLabel, Field } = CHANNELS[channel];
  const { requestCode } = useStoreActions('account');
  const request = useRequest();
  const form = useSchemaForm(DESTINATION_FORM_SCHEMAS[channel], {
    destination: channel === 'email' ? email : '',
  });
  const [challenge, setChallenge] = useState(null);
  const handleSubmit = form.handleSubmit(({ destination }) =>
    request.runRequest('send', async () => {
      setChallenge({
        channel,
        destination,
        challengeId: await requestCode({ channel, destination }),
      });
    }),
  );

  if (challenge) {
    return (
      <AccountPage
        icon={icon}
        iconColor="accentSecondaryText"
        title="Enter your code"
        message={`It works for 10 minutes. We sent it to\n${challenge.destination}`}
        headerAction={
          <Button
            label={changeLabel}
            variant="plain"
            isCompact
            onPress={() => setChallenge(null)}
          />
        }
      >
        <CodeForm challenge={challenge} submitLabel="Sign in" />
      </AccountPage>
    );
  }
  return (
    <AccountPage
      icon={icon}
      iconColor="accentSecondaryText"
      title={title}
      message="No password needed. If you are new, this creates your account."
    >
      <Field
        control={form.control}
        name="destination"
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={handleSubmit}
      />
      <RequestButton request={request} name="send" label="Send the code" onPress={handleSubmit} />
    </AccountPage>
  );
}
