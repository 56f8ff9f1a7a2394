import { Button } from '../../components/ui/Button';
import { Column } from '../../components/ui/Stack';
import { useStoreActions } from '../../contexts/StoresContext';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { signInFormSchema } from '../../lib/account/accountSchemas';
import { AccountPage } from './common/AccountPage';
import { CredentialFields } from './common/CredentialFields';
import { RequestButton } from './common/RequestButton';
import { useCloseSignIn } from './hooks/useCloseSignIn';
import { useRequest } from './hooks/useRequest';
import { OtherMethods } from './signIn/OtherMethods';

export function SignInScreen({ navigation }) {
  useCloseSignIn();
  const { signInWithPassword } = useStoreActions('account');
  const request = useRequest();
  const form = useSchemaForm(signInFormSchema, { email: '', password: '' });
  const handleSubmit = form.handleSubmit((credentials) =>
    request.runRequest('password', () => signInWithPassword(credentials)),
  );
  const navigateWithEmail = (routeName, params) =>
    navigation.navigate(routeName, { ...params, email: form.getValues('email') });

  return (
    <AccountPage
      icon="person"
      title="Sign in"
      message="Take your lesson progress and your plan to every device you play on."
      headerAction={
        <Button
          label="Create account"
          variant="plain"
          isCompact
          onPress={() => navigateWithEmail('CreateAccount')}
        />
      }
    >
      <CredentialFields control={form.control} onSubmit={handleSubmit} />
      <Column gap="sm">
        <RequestButton request={request} name="password" label="Sign in" onPress={handleSubmit} />
        <Button
          label="Forgot your password?"
          variant="plain"
          isCompact
          onPress={() => navigateWithEmail('ResetPassword')}
        />
        <OtherMethods
          request={request}
          onChooseCode={(channel) => navigateWithEmail('SignInCode', { channel })}
        />
      </Column>
    </AccountPage>
  );
}
