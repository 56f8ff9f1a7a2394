import { AppText } from '../../components/ui/AppText';
import { useStoreActions } from '../../contexts/StoresContext';
import { useRunAction } from '../../hooks/useRunAction';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { MIN_PASSWORD_LENGTH, newAccountFormSchema } from '../../lib/account/accountSchemas';
import { AccountPage } from './common/AccountPage';
import { CredentialFields } from './common/CredentialFields';
import { RequestButton } from './common/RequestButton';
import { useCloseSignIn } from './hooks/useCloseSignIn';
import { useRequest } from './hooks/useRequest';

export function CreateAccountScreen({ route }) {
  useCloseSignIn();
  const { signInWithNewAccount, sendVerification } = useStoreActions('account');
  const { showToast } = useStoreActions('toasts');
  const runAction = useRunAction();
  const request = useRequest();
  const form = useSchemaForm(newAccountFormSchema, { email: route.params.email, password: '' });

  const handleSubmit = form.handleSubmit(async (credentials) => {
    if (!(await request.runRequest('create', () => signInWithNewAccount(credentials)))) return;
    // The screen has closed by now, so the outcome is a toast.
    if (await runAction(sendVerification))
      showToast({ message: 'Check your inbox to verify your address' });
  });

  return (
    <AccountPage
      icon="person-add"
      title="Create an account"
      message="It’s free, and the lessons you have done come with you."
    >
      <CredentialFields
        control={form.control}
        autoComplete="new-password"
        placeholder={`At least ${MIN_PASSWORD_LENGTH} characters`}
        onSubmit={handleSubmit}
      />
      <RequestButton
        request={request}
        name="create"
        label="Create account"
        onPress={handleSubmit}
      />
      <AppText variant="caption" color="textSecondary" align="center">
        Signing in never uploads your songs.
      </AppText>
    </AccountPage>
  );
}
