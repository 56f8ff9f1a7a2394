import { useEffect } from 'react';
import { useServices } from '../../../contexts/ServicesContext';
import { useAppStore, useStoreActions } from '../../../contexts/StoresContext';

/**
 * Returns which methods to offer. Until the server has answered, each one that the device supports
 * is offered: choosing it then reports the connection's failure or the server's refusal.
 */
export function useSignInOptions() {
  const { authenticator, googleSignIn } = useServices();
  const { loadSignInOptions } = useStoreActions('account');
  const options = useAppStore('account', (state) => state.signInOptions);
  useEffect(() => {
    if (options === null)
      loadSignInOptions().catch((error) => console.warn('loadSignInOptions failed', error));
  }, [options, loadSignInOptions]);
  return {
    canUseGoogle: googleSignIn.isAvailable,
    canUsePhone: options?.isPhoneEnabled ?? true,
    canUsePasskey: (options?.isPasskeyEnabled ?? true) && authenticator.isSupported(),
  };
}
