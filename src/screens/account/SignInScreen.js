import { useRef } from 'react';
import { Button } from '../../components/ui/Button';
import { Column } from '../../components/ui/Stack';
import { useStoreActions } from '../../contexts/StoresContext';
import { signInFormSchema } from '../../lib/account/accountSchemas';
import { AccountPage } from './common/AccountPage';
import { EmailField } from './common/EmailField';
import { PasswordField } from './common/PasswordField';
import { RequestButton } from './common/RequestButton';
import { useAccountForm } from './hooks/useAccountForm';
import { useCloseSignIn } from './hooks/useCloseSignIn';
import { useRequest } from './hooks/useRequest';
import { OtherMethods } from './signIn/OtherMethods';

export function SignInScreen({ navigation }) {
  useCloseSignIn();
  const { signInWithPassword } = useStoreActions('account');
  const request = useRequest();
  const passwordRef = useRef(null);
  const form = useAccountForm(signInFormSchema, { email: '', password: '' });
  const handleSubmit = form.handleSubmit((credentials) =>
    request.runRequest('password', () => signInWithPassword(credentials)),
  );
  const openWithEmail = (routeName, params) =>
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
          onPress={() => openWithEmail('CreateAccount')}
        />
      }
    >
      <EmailField
        control={form.control}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current.focus()}
      />
      <PasswordField ref={passwordRef} control={form.control} onSubmitEditing={handleSubmit} />
      <Column gap="sm">
        <RequestButton request={request} name="password" label="Sign in" onPress={handleSubmit} />
        <Button
          label="Forgot your password?"
          variant="plain"
          isCompact
          onPress={() => openWithEmail('ResetPassword')}
        />
        <OtherMethods
          request={request}
          onChooseCode={(channel) => openWithEmail('SignInCode', { channel })}
        />
      </Column>
    </AccountPage>
  );
}
