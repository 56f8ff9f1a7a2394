import { useRef, useState } from 'react';
import { useHaptics } from '../../../hooks/useHaptics';
import { getErrorMessage, UserFacingError } from '../../../lib/errors';

const IDLE_STATE = { pendingName: null, failedName: null, errorMessage: null };

/**
 * Runs one named request at a time for a screen with several buttons. Unlike a toast, the message of
 * a failure stays until the next request. `runRequest(name, action)` resolves to whether it succeeded.
 */
export function useRequest() {
  const playHaptic = useHaptics();
  const [state, setState] = useState(IDLE_STATE);
  // A second tap can arrive before the render that shows the busy state.
  const isRunningRef = useRef(false);

  async function runRequest(name, action) {
    if (isRunningRef.current) return false;
    isRunningRef.current = true;
    setState({ ...IDLE_STATE, pendingName: name });
    try {
      await action();
      setState(IDLE_STATE);
      return true;
    } catch (error) {
      if (!(error instanceof UserFacingError)) console.error(error);
      playHaptic('error');
      setState({ ...IDLE_STATE, failedName: name, errorMessage: getErrorMessage(error) });
      return false;
    } finally {
      isRunningRef.current = false;
    }
  }

  return { ...state, runRequest };
}
