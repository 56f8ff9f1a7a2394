import { useState } from 'react';
import { useRequest } from './useRequest';

/**
 * Wraps an `action` that the server allows only after a recent sign-in. Spread `sheetProps` on a
 * ConfirmIdentitySheet: it opens after a refusal, and the action is repeated once it has closed.
 */
export function useRecentSignIn(action) {
  const { runRequest, pendingName, errorMessage } = useRequest();
  const [sheetStatus, setSheetStatus] = useState('closed');

  const startAction = () =>
    runRequest('action', async () => {
      setSheetStatus('closed');
      try {
        await action();
      } catch (error) {
        if (error.code !== 'recent-sign-in-required') throw error;
        setSheetStatus('open');
      }
    });

  return {
    startAction,
    isBusy: pendingName !== null,
    errorMessage,
    sheetProps: {
      isVisible: sheetStatus === 'open',
      onClose: () => setSheetStatus('closed'),
      // A confirmation that arrives after the user closed the sheet must not run the action.
      onConfirmed: () => setSheetStatus((status) => (status === 'open' ? 'confirmed' : status)),
      onClosed: sheetStatus === 'confirmed' ? startAction : undefined,
    },
  };
}
