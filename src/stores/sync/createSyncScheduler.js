import { getErrorMessage, UserFacingError } from '../../lib/errors';
import { planSync } from '../../lib/sync/planSync';
import { listFileProblems } from '../../lib/sync/problems';
import { runSync } from './runSync';

const EDIT_DELAY_MS = 2000;
const RETRY_DELAY_MS = 60000;
const RETRIED_ERROR_CODES = ['drive-offline', 'drive-unavailable'];

function getFailureState(error) {
  if (error.code === 'drive-offline') return { status: 'offline', error: null };
  if (!(error instanceof UserFacingError)) console.warn('runSync failed', error);
  return {
    status: 'error',
    error: { code: error.code ?? 'sync-failed', message: getErrorMessage(error) },
  };
}

/**
 * Runs one sync at a time while `isSyncAllowed()`, and reports its state through `setState`.
 * `scheduleTask(runTask, delayMs)` returns a function that cancels the task.
 */
export function createSyncScheduler({
  drives,
  repository,
  clock,
  scheduleTask,
  isSyncAllowed,
  setState,
}) {
  let activeLoop = null;
  let isSyncRequested = false;
  let cancelRetry = null;
  let cancelQueueCheck = null;
  let stopCount = 0;
  // Problems that the file index does not show. Repairs stay listed until the sync is stopped.
  let reportedProblems = [];

  const isConnected = () => repository.getConnection().provider !== 'none';

  function publishQueue() {
    const snapshot = repository.getSnapshot();
    const queuedCount = isConnected() ? planSync(snapshot).push.length : 0;
    setState({
      queuedCount,
      isQueueStale: false,
      problems: [...listFileProblems(snapshot.filesById), ...reportedProblems],
    });
    return queuedCount;
  }

  function scheduleRetry() {
    if (isSyncAllowed()) cancelRetry = scheduleTask(requestSync, RETRY_DELAY_MS);
  }

  function reportProblem(problem) {
    reportedProblems = [
      ...reportedProblems.filter(({ fileName }) => fileName !== problem.fileName),
      problem,
    ];
  }

  async function runAttempt() {
    const initialStopCount = stopCount;
    const isActive = () => stopCount === initialStopCount && isSyncAllowed();
    function assertActive() {
      if (!isActive()) throw new UserFacingError('sync-stopped', 'Sync was stopped.');
    }
    cancelRetry?.();
    reportedProblems = reportedProblems.filter(({ isRepaired }) => isRepaired);
    setState({ status: 'syncing', error: null });
    try {
      const isComplete = await runSync({
        drive: drives[repository.getConnection().provider],
        repository,
        assertActive,
        onProgress: (progress) => setState({ progress }),
        onProblem: reportProblem,
      });
      if (isComplete) await repository.updateConnection({ lastSyncAt: clock.getTimestampMs() });
      else scheduleRetry();
      setState({ status: 'idle', lastSyncAt: repository.getConnection().lastSyncAt });
    } catch (error) {
      const isStopped = error.code === 'sync-stopped' || !isActive();
      setState(isStopped ? { status: 'idle' } : getFailureState(error));
      if (RETRIED_ERROR_CODES.includes(error.code)) scheduleRetry();
    }
    setState({ progress: null });
    publishQueue();
  }

  async function runLoop() {
    while (isSyncRequested && isSyncAllowed()) {
      isSyncRequested = false;
      await runAttempt();
    }
    activeLoop = null;
  }

  /** Resolves when a sync that started after this call has ended. Never rejects. */
  async function requestSync() {
    if (!isSyncAllowed()) return;
    isSyncRequested = true;
    activeLoop ??= runLoop();
    await activeLoop;
  }

  async function syncQueuedChanges() {
    if (publishQueue() > 0) await requestSync();
  }

  return {
    requestSync,
    publishQueue,

    /** Planning reads the whole library, so it waits until the edits have stopped. */
    handleLibraryChange() {
      if (!isConnected()) return;
      setState({ isQueueStale: true });
      cancelQueueCheck?.();
      cancelQueueCheck = scheduleTask(syncQueuedChanges, EDIT_DELAY_MS);
    },

    /** Abandons the running sync, and resolves once it can no longer write. */
    async stopSync() {
      stopCount += 1;
      isSyncRequested = false;
      cancelRetry?.();
      cancelQueueCheck?.();
      await activeLoop;
      reportedProblems = [];
    },
  };
}
