import { INITIAL_FEED_STATE, sortNewestFirst } from '../../lib/arrangements/feeds';
import { feedEntrySchema } from '../../lib/arrangements/schemas';
import { createDocumentParser } from '../../lib/remote/queries';
import { createCacheQueue } from '../remote/createCacheQueue';
import { readFeedPage } from './readFeedPage';

const OFFLINE_ERROR_CODES = ['unreachable', 'timeout'];

/** Loads the pages of `query` and calls `onChange` with each state. `cache` stores the first page, or is null. */
export function createFeedLoader({ query, cache, readQuery, onChange }) {
  const cacheQueue = createCacheQueue(cache);
  let state = INITIAL_FEED_STATE;
  let lastDocument = null;
  let latestRequestId = 0;
  let isClosed = false;

  function publishState(changes) {
    state = { ...state, ...changes };
    if (!isClosed) onChange(state);
  }

  function handlePage(page, isFirstPage) {
    lastDocument = page.lastDocument;
    // An arrangement that was shared again since an earlier page can occur twice.
    const earlierEntries = isFirstPage
      ? []
      : state.entries.filter(({ id }) => !page.entries.some((entry) => entry.id === id));
    publishState({
      entries: [...earlierEntries, ...page.entries],
      status: 'ready',
      pageCount: isFirstPage ? 1 : state.pageCount + 1,
      hasMore: lastDocument !== null,
    });
    if (isFirstPage) cacheQueue.enqueueTask(() => cache.saveDocuments(page.entries));
  }

  function handleError(error) {
    publishState({
      status: OFFLINE_ERROR_CODES.includes(error.code) ? 'offline' : 'failed',
      error,
    });
    if (error.code !== 'not-allowed') return;
    // The stored copy must not outlive the permission to read it.
    publishState({ entries: null, pageCount: 0, hasMore: false });
    cacheQueue.enqueueTask(() => cache.saveDocuments(null));
  }

  async function loadPage(startAfter) {
    latestRequestId += 1;
    const requestId = latestRequestId;
    publishState({ status: 'loading', error: null });
    try {
      const page = await readFeedPage({ ...query, startAfter }, readQuery);
      if (requestId === latestRequestId) handlePage(page, startAfter === null);
    } catch (error) {
      if (requestId === latestRequestId) handleError(error);
    }
  }

  cacheQueue.enqueueTask(async () => {
    const documents = await cache.loadDocuments();
    if (documents && state.entries === null && state.error?.code !== 'not-allowed')
      publishState({ entries: sortNewestFirst(createDocumentParser(feedEntrySchema)(documents)) });
  });

  return {
    /** Replaces the loaded pages by the first one. It supersedes a running request. */
    loadFirstPage: () => loadPage(null),

    async loadNextPage() {
      if (state.hasMore && state.status !== 'loading') await loadPage(lastDocument);
    },

    updateEntry(arrangement) {
      if (!state.entries?.some(({ id }) => id === arrangement.id)) return;
      publishState({
        entries: state.entries.map((entry) =>
          entry.id === arrangement.id ? { ...entry, ...arrangement } : entry,
        ),
      });
    },

    close() {
      isClosed = true;
      cacheQueue.close();
    },
  };
}
