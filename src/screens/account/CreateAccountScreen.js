import { useRef } from 'react';
import { AppText } from '../../components/ui/AppText';
import { useStoreActions } from '../../contexts/StoresContext';
import { useRunAction } from '../../hooks/useRunAction';
import { MIN_PASSWORD_LENGTH, newAccountFormSchema } from '../../lib/account/accountSchemas';
import { AccountPage } from './common/AccountPage';
import { EmailField } from './common/EmailField';
import { PasswordField } from './common/PasswordField';
import { RequestButton } from './common/RequestButton';
import { useAccountForm } from './hooks/useAccountForm';
import { useCloseSignIn } from './hooks/useCloseSignIn';
import { useRequest } from './hooks/useRequest';

export function CreateAccountScreen({ route }) {
  useCloseSignIn();
  const { signInWithNewAccount, sendVerification } = useStoreActions('account');
  const { showToast } = useStoreActions('toasts');
  const runAction = useRunAction();
  const request = useRequest();
  const passwordRef = useRef(null);
  const form = useAccountForm(newAccountFormSchema, { email: route.params.email, password: '' });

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
      <EmailField
        control={form.control}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current.focus()}
      />
      <PasswordField
        ref={passwordRef}
        control={form.control}
        autoComplete="new-password"
        placeholder={`At least ${MIN_PASSWORD_LENGTH} characters`}
        onSubmitEditing={handleSubmit}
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
