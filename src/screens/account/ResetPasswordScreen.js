import { useState } from 'react';
import { Button } from '../../components/ui/Button';
import { useStoreActions } from '../../contexts/StoresContext';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { resetFormSchema } from '../../lib/account/accountSchemas';
import { AccountPage } from './common/AccountPage';
import { EmailField } from './common/EmailField';
import { RequestButton } from './common/RequestButton';
import { useRequest } from './hooks/useRequest';

export function ResetPasswordScreen({ route, navigation }) {
  const { sendPasswordReset } = useStoreActions('account');
  const request = useRequest();
  const form = useSchemaForm(resetFormSchema, { email: route.params.email });
  const [recipient, setRecipient] = useState(null);
  const handleSubmit = form.handleSubmit(({ email }) =>
    request.runRequest('reset', async () => {
      await sendPasswordReset(email);
      setRecipient(email);
    }),
  );

  if (recipient) {
    return (
      <AccountPage
        icon="mail-unread"
        iconColor="success"
        title="Check your inbox"
        message={`If ${recipient} has an account, a link to choose a new password is on its way.`}
      >
        <Button label="Back to sign in" onPress={() => navigation.goBack()} />
        <Button label="Use another address" variant="plain" onPress={() => setRecipient(null)} />
      </AccountPage>
    );
  }
  return (
    <AccountPage
      icon="key"
      iconColor="warning"
      title="Reset your password"
      message="We’ll e-mail you a link to choose a new one."
    >
      <EmailField
        control={form.control}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={handleSubmit}
      />
      <RequestButton request={request} name="reset" label="Send the link" onPress={handleSubmit} />
    </AccountPage>
  );
}
