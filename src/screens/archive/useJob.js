import { useCallback, useEffect, useRef, useState } from 'react';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { UserFacingError } from '../../lib/errors';

const IDLE_STATE = { isRunning: false, progress: 0, error: null };

/**
 * Runs one long task at a time. `startJob(runTask)` calls `runTask({ signal, onProgress })` and
 * resolves to its result, or to null after a failure, which sets `error`, or a cancellation.
 * Leaving the screen cancels the task.
 */
export function useJob() {
  const [state, setState] = useState(IDLE_STATE);
  const controllerRef = useRef(null);
  useKeepAwake(state.isRunning);

  const cancelJob = useCallback(() => controllerRef.current?.abort(), []);
  useEffect(() => cancelJob, [cancelJob]);

  const startJob = useCallback(async (runTask) => {
    if (controllerRef.current) return null;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const onProgress = (progress) => setState({ ...IDLE_STATE, isRunning: true, progress });
    onProgress(0);
    try {
      const result = await runTask({ signal, onProgress });
      setState(IDLE_STATE);
      return result;
    } catch (error) {
      if (!(error instanceof UserFacingError)) console.error(error);
      setState({ ...IDLE_STATE, error });
      return null;
    } finally {
      controllerRef.current = null;
    }
  }, []);

  return { ...state, startJob, cancelJob };
}
