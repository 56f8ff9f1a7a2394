import { createStore } from 'zustand/vanilla';
import { createDocumentParser, getQueryKey } from '../../lib/remote/queries';
import { createLiveQuery } from './createLiveQuery';
import { createQueryCache, getCacheDirectory } from './createQueryCache';

/** Reads the server's documents for the signed-in account. See src/lib/remote/queries.js. */
export function createQueryStore({ requestServer, getPendingWrites, ...dependencies }) {
  const { database, serverLoader, network, appState } = dependencies;
  return createStore((setState, getState) => {
    const liveQueriesByKey = new Map();
    const unsubscribeFunctions = [];

    const hasQueryWithStatus = (status) =>
      Array.from(liveQueriesByKey.values()).some((liveQuery) => liveQuery.hasStatus(status));

    function restartConnection() {
      if (hasQueryWithStatus('offline'))
        serverLoader.getServer().restartConnection().catch(console.warn);
    }

    // The subscriptions outlast a restart that finds no connection, which raises no snapshot.
    function observeReconnections() {
      if (unsubscribeFunctions.length > 0) return;
      unsubscribeFunctions.push(
        network.observeConnection((isConnected) => isConnected && restartConnection()),
        appState.observeForeground(restartConnection),
      );
    }

    function getLiveQuery(query) {
      const key = getQueryKey(query);
      if (liveQueriesByKey.has(key)) return liveQueriesByKey.get(key);
      const { cacheName } = query;
      const liveQuery = createLiveQuery({
        ...dependencies,
        query,
        cache: cacheName ? createQueryCache({ database, uid: getState().uid, cacheName }) : null,
        getPendingWrites,
        onResult(result) {
          if (result.status === 'offline') observeReconnections();
          setState({ resultsByKey: new Map(getState().resultsByKey).set(key, result) });
        },
      });
      liveQueriesByKey.set(key, liveQuery);
      return liveQuery;
    }

    return {
      uid: null,
      /**
       * `{ documents, status, error }` by getQueryKey. `documents` includes the outbox's writes, and is
       * null until a result is known. `status` is "loading", "ready", "offline" or "failed".
       */
      resultsByKey: new Map(),

      /** Keeps the result of `query` current until the returned function is called. */
      observeQuery: (query) => getLiveQuery(query).addObserver(),

      retryQuery(query) {
        restartConnection();
        getLiveQuery(query).retry();
      },

      /**
       * Reads `query` once from the server. `lastDocument` is the `startAfter` of the next page, which
       * may be a malformed document, or null after the last page.
       */
      async readQuery(query) {
        const documents = await requestServer((server) => server.readQuery(query));
        return {
          documents: createDocumentParser(query.schema)(documents),
          lastDocument: documents.length === query.limit ? documents.at(-1) : null,
        };
      },

      countDocuments: (query) => requestServer((server) => server.countDocuments(query)),

      isServerReachable: () => hasQueryWithStatus('ready'),

      applyOutboxChange() {
        for (const liveQuery of liveQueriesByKey.values()) liveQuery.applyOutboxChange();
      },

      applySentWrites(writes, sentAtMs) {
        for (const liveQuery of liveQueriesByKey.values())
          liveQuery.applySentWrites(writes, sentAtMs);
      },

      /** Drops the previous account's results, also from the device. */
      async selectAccount(uid) {
        const previousUid = getState().uid;
        const closings = Array.from(liveQueriesByKey.values(), (liveQuery) => liveQuery.close());
        liveQueriesByKey.clear();
        for (const unsubscribe of unsubscribeFunctions.splice(0)) unsubscribe();
        setState({ uid, resultsByKey: new Map() });
        await Promise.all(closings);
        if (previousUid !== null) await database.removeCollection(getCacheDirectory(previousUid));
      },
    };
  });
}
