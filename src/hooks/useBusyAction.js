import { useRef, useState } from 'react';
import { useRunAction } from './useRunAction';

/**
 * Returns `[startAction, isBusy]`. `startAction` runs `action` through useRunAction with its
 * arguments, and does nothing while an earlier call is still running.
 */
export function useBusyAction(action) {
  const runAction = useRunAction();
  const [isBusy, setIsBusy] = useState(false);
  // A second tap can arrive before the render that shows the busy state.
  const isRunningRef = useRef(false);

  async function startAction(...args) {
    if (isRunningRef.current) return false;
    isRunningRef.current = true;
    setIsBusy(true);
    const hasSucceeded = await runAction(() => action(...args));
    isRunningRef.current = false;
    setIsBusy(false);
    return hasSucceeded;
  }

  return [startAction, isBusy];
}
