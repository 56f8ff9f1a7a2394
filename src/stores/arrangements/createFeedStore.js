import { createStore } from 'zustand/vanilla';
import { getArrangementQuery } from '../../lib/arrangements/queries';
import { createQueryCache } from '../remote/createQueryCache';
import { createFeedLoader } from './createFeedLoader';

/** Holds the loaded pages of each feed (src/lib/arrangements/feeds.js) for the signed-in account. */
export function createFeedStore({ database }, { queries, outbox }) {
  const { readQuery } = queries.getState();
  return createStore((setState, getState) => {
    const loadersByName = new Map();

    function getLoader({ name, getQuery, isStored }) {
      if (loadersByName.has(name)) return loadersByName.get(name);
      const { uid } = queries.getState();
      const loader = createFeedLoader({
        query: getQuery(uid),
        cache: isStored ? createQueryCache({ database, uid, cacheName: `feeds/${name}` }) : null,
        readQuery,
        onChange: (state) =>
          setState({ statesByName: new Map(getState().statesByName).set(name, state) }),
      });
      loadersByName.set(name, loader);
      return loader;
    }

    async function reloadArrangement(arrangementId) {
      const [arrangement] = (await readQuery(getArrangementQuery(arrangementId))).documents;
      if (arrangement) loadersByName.forEach((loader) => loader.updateEntry(arrangement));
    }

    queries.subscribe(({ uid }, previousState) => {
      if (uid === previousState.uid) return;
      loadersByName.forEach((loader) => loader.close());
      loadersByName.clear();
      setState({ statesByName: new Map() });
    });

    // Only the server knows whether a copy counted, so its card is read again once it is sent.
    outbox.subscribe(({ entries }, previousState) => {
      for (const { id, call } of previousState.entries) {
        if (call?.name === 'copyArrangement' && !entries.some((entry) => entry.id === id))
          reloadArrangement(call.request.arrangementId).catch((error) =>
            console.warn('reloadArrangement failed', error),
          );
      }
    });

    return {
      /** The state (see INITIAL_FEED_STATE) of each feed that has been opened, by its `name`. */
      statesByName: new Map(),
      refreshFeed: (feed) => getLoader(feed).loadFirstPage(),
      loadNextPage: (feed) => getLoader(feed).loadNextPage(),
    };
  });
}
