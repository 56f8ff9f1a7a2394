import { shallow } from 'zustand/vanilla/shallow';
import { translateAccountError } from '../../lib/account/accountErrors';
import { createDocumentParser, sortDocuments } from '../../lib/remote/queries';
import { applyWrites } from '../../lib/remote/writes';
import { createRetryScheduler } from '../account/createRetryScheduler';
import { createCacheQueue } from './createCacheQueue';

/**
 * Keeps the result of `query` current while it has observers, and calls `onResult` with each
 * `{ documents, status, error }`. `cache` is null for a query that is not stored.
 */
export function createLiveQuery({ query, cache, getPendingWrites, onResult, ...dependencies }) {
  const retryScheduler = createRetryScheduler(dependencies, subscribeToServer);
  const parseDocuments = createDocumentParser(query.schema);
  const cacheQueue = createCacheQueue(cache);
  let state = { serverDocuments: null, status: 'loading', error: null };
  let pendingWrites = [];
  let snapshotAtMs = -Infinity;
  let observerCount = 0;
  let unsubscribeFromServer = null;
  let isClosed = false;

  const listPendingWrites = () =>
    getPendingWrites().filter(({ collection }) => collection === query.collection);

  function publishResult(changes) {
    if (isClosed) return;
    state = { ...state, ...changes };
    pendingWrites = listPendingWrites();
    const { serverDocuments, status, error } = state;
    const documents =
      serverDocuments &&
      sortDocuments(
        parseDocuments(applyWrites(serverDocuments, query, pendingWrites)),
        query.orderBy,
      );
    onResult({ documents, status, error });
  }

  function replaceDocuments(serverDocuments, changes) {
    publishResult({ ...changes, serverDocuments });
    cacheQueue.enqueueTask(() => cache.saveDocuments(state.serverDocuments));
  }

  function unsubscribe() {
    unsubscribeFromServer?.();
    unsubscribeFromServer = null;
  }

  function handleError(cause) {
    unsubscribe();
    const failure = { status: 'failed', error: translateAccountError(cause) };
    // The stored copy must not outlive the permission to read it.
    if (failure.error.code === 'not-allowed') replaceDocuments(null, failure);
    else publishResult(failure);
    retryScheduler.scheduleWithBackoff();
  }

  function subscribeToServer() {
    unsubscribe();
    unsubscribeFromServer = dependencies.serverLoader.getServer().observeQuery(query, {
      onChange(documents) {
        retryScheduler.reset();
        snapshotAtMs = dependencies.clock.getMonotonicMs();
        replaceDocuments(documents, { status: 'ready', error: null });
      },
      onOffline: () => publishResult({ status: 'offline', error: null }),
      onError: handleError,
    });
  }

  function stopListening() {
    retryScheduler.reset();
    unsubscribe();
  }

  cacheQueue.enqueueTask(async () => {
    const serverDocuments = await cache.loadDocuments();
    if (state.serverDocuments === null && state.error === null) publishResult({ serverDocuments });
  });

  return {
    /** Returns a function that removes the observer. */
    addObserver() {
      observerCount += 1;
      if (observerCount === 1) {
        publishResult({ status: 'loading', error: null });
        subscribeToServer();
      }
      return () => {
        observerCount -= 1;
        if (observerCount === 0) stopListening();
      };
    },

    retry() {
      if (observerCount === 0 || state.status === 'ready') return;
      publishResult({ status: 'loading', error: null });
      subscribeToServer();
    },

    applyOutboxChange() {
      if (!shallow(pendingWrites, listPendingWrites())) publishResult();
    },

    /** Keeps accepted `writes` in the result until their snapshot, unless one came after `sentAtMs`. */
    applySentWrites(writes, sentAtMs) {
      if (state.serverDocuments === null || snapshotAtMs > sentAtMs) return;
      const serverDocuments = applyWrites(state.serverDocuments, query, writes);
      if (serverDocuments !== state.serverDocuments) replaceDocuments(serverDocuments);
    },

    hasStatus: (status) => observerCount > 0 && state.status === status,

    /** Resolves once nothing more will be written to the cache. */
    close() {
      isClosed = true;
      stopListening();
      return cacheQueue.close();
    },
  };
}
