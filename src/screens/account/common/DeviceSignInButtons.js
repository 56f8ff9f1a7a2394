import { useStoreActions } from '../../../contexts/StoresContext';
import { useSignInOptions } from '../hooks/useSignInOptions';
import { RequestButton } from './RequestButton';

/** The methods that run in a system dialog. `onSignedIn` is not called if the user cancels it. */
export function DeviceSignInButtons({ request, offersGoogle = true, onSignedIn }) {
  const { signInWithGoogle, signInWithPasskey } = useStoreActions('account');
  const { canUseGoogle, canUsePasskey } = useSignInOptions();
  const methods = [
    offersGoogle &&
      canUseGoogle && {
        name: 'google',
        label: 'Continue with Google',
        icon: 'logo-google',
        signIn: signInWithGoogle,
      },
    canUsePasskey && {
      name: 'passkey',
      label: 'Use a passkey',
      icon: 'finger-print',
      signIn: signInWithPasskey,
    },
  ];
  return methods.filter(Boolean).map(({ name, signIn, ...buttonProps }) => (
    <RequestButton
      key={name}
      request={request}
      name={name}
      variant="raised"
      onPress={() =>
        request.runRequest(name, async () => {
          if (await signIn()) onSignedIn?.();
        })
      }
      {...buttonProps}
    />
  ));
}
