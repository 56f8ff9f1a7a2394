import { useCallback, useEffect, useState } from 'react';
import { useStoreActions } from '../../../contexts/StoresContext';
import { getErrorMessage } from '../../../lib/errors';

/** Loads the account's passkeys. `passkeys` is null while loading and after a failure. */
export function usePasskeyList() {
  const { listPasskeys } = useStoreActions('account');
  const [passkeys, setPasskeys] = useState(null);
  const [errorMessage, setErrorMessage] = useState(null);
  const loadPasskeys = useCallback(
    () => listPasskeys().then(setPasskeys, (error) => setErrorMessage(getErrorMessage(error))),
    [listPasskeys],
  );
  useEffect(() => {
    loadPasskeys();
  }, [loadPasskeys]);

  function retryLoading() {
    setErrorMessage(null);
    loadPasskeys();
  }

  return { passkeys, setPasskeys, errorMessage, retryLoading };
}
