import { isAheadOf, listQueuedProgress } from '../../lib/account/progressQueue';
import { runWithTimeout } from '../../lib/account/runWithTimeout';
import { lessonProgressSchema } from '../../lib/learning/progress/lessonProgress';
import { createCollection } from '../createCollection';
import { createRetryScheduler } from './createRetryScheduler';

/**
 * Syncs the progress of the account `uid`, which `progressStore` must have selected, until the
 * returned function is called. The queue is the difference between two stored collections, the
 * progress and the server's acknowledgements, so no crash can separate a change from its upload.
 */
export function startProgressSync({
  uid,
  server,
  database,
  network,
  appState,
  progressStore,
  onStatus,
}) {
  let acknowledgedById = new Map();
  const acknowledgements = createCollection({
    database,
    name: `acknowledgedProgress/${uid}`,
    schema: lessonProgressSchema,
    onChange: (recordsById) => (acknowledgedById = recordsById),
  });
  const retryScheduler = createRetryScheduler({ network, appState }, runSync);
  let unsubscribeFromServer = null;
  let listenerStatus = 'syncing';
  let isRunning = false;
  let hasFailed = false;
  let isStopped = false;

  const listQueue = () =>
    listQueuedProgress(progressStore.getState().progressById, acknowledgedById);

  function publishStatus() {
    if (isStopped) return;
    const queuedCount = listQueue().length;
    const isUploading = queuedCount > 0 && listenerStatus !== 'offline';
    const status = isUploading ? 'syncing' : listenerStatus;
    onStatus({ status: hasFailed ? 'offline' : status, queuedCount });
  }

  function handleFailure(error) {
    if (isStopped) return;
    console.warn('Lesson progress sync failed and is scheduled for a retry', error);
    hasFailed = true;
    retryScheduler.scheduleWithBackoff();
    publishStatus();
  }

  // The acknowledgement is stored first, so that an imported record never enters the queue.
  async function storeServerRecords(records) {
    if (isStopped) return;
    await acknowledgements.saveRecords((recordsById) =>
      records.filter((record) => isAheadOf(record, recordsById.get(record.id))),
    );
    if (isStopped) return;
    const { progressById, importRecords } = progressStore.getState();
    await importRecords(records.filter((record) => isAheadOf(record, progressById.get(record.id))));
  }

  function handleListenerFailure(error) {
    unsubscribeFromServer?.();
    unsubscribeFromServer = null;
    handleFailure(error);
  }

  function setListenerStatus(status) {
    listenerStatus = status;
    // A server snapshot proves that the connection is back, so the queue need not wait for its retry.
    if (status === 'synced' && hasFailed) runSync();
    publishStatus();
  }

  async function subscribeToServer() {
    await acknowledgements.loadRecords();
    if (!isStopped) await progressStore.getState().adoptSignedOutProgress();
    if (isStopped) return;
    unsubscribeFromServer = server.observeProgress(uid, {
      onChange: (records) =>
        storeServerRecords(records).then(() => setListenerStatus('synced'), handleListenerFailure),
      onOffline: () => setListenerStatus('offline'),
      onError: handleListenerFailure,
    });
  }

  async function runSync() {
    if (isRunning || isStopped) return;
    isRunning = true;
    hasFailed = false;
    try {
      if (!unsubscribeFromServer) await subscribeToServer();
      while (!isStopped && listQueue().length > 0) {
        publishStatus();
        const [progress] = listQueue();
        await storeServerRecords([
          await runWithTimeout(() => server.uploadProgress(uid, progress)),
        ]);
      }
      if (!hasFailed) retryScheduler.reset();
      publishStatus();
    } catch (error) {
      handleFailure(error);
    } finally {
      isRunning = false;
    }
  }

  const unsubscribeFromStore = progressStore.subscribe(runSync);
  runSync();

  return function stopProgressSync() {
    isStopped = true;
    retryScheduler.reset();
    unsubscribeFromStore();
    unsubscribeFromServer?.();
  };
}
