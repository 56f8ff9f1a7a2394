import { useEffect, useEffectEvent } from 'react';
import { useAppStore, useStoreActions } from '../../../contexts/StoresContext';
import { useUid } from '../../../hooks/useRemoteQuery';
import { INITIAL_FEED_STATE, mergeOwnEntries } from '../../../lib/arrangements/feeds';
import { useRelations } from '../members/useRelations';
import { useOwnEntries } from './useOwnEntries';

/**
 * Loads `feed` (src/lib/arrangements/feeds.js) and returns the props of an ArrangementList, without
 * the entries of blocked players or those that fail `isIncluded`. Mounting or a new `revision` reloads
 * the feed, unless the user has read beyond its first page.
 */
export function useFeed(feed, { isIncluded = () => true, revision } = {}) {
  const uid = useUid();
  const { refreshFeed, loadNextPage } = useStoreActions('feeds');
  const state = useAppStore(
    'feeds',
    ({ statesByName }) => statesByName.get(feed.name) ?? INITIAL_FEED_STATE,
  );
  const { blockedIds, results: relationResults } = useRelations();
  const ownResult = useOwnEntries();
  // A page is read once, so the live query beside it is what notices a restored connection.
  const isConnected = ownResult.status === 'ready';

  const reloadFeed = () => refreshFeed(feed);
  const handleRevision = useEffectEvent(() => state.pageCount <= 1 && reloadFeed());
  const handleConnection = useEffectEvent(() => state.status === 'offline' && reloadFeed());
  useEffect(() => {
    handleRevision();
  }, [feed.name, revision]);
  useEffect(() => {
    if (isConnected) handleConnection();
  }, [isConnected]);

  const entries =
    state.entries && ownResult.documents
      ? mergeOwnEntries(state, { uid, ownEntries: ownResult.documents })
      : state.entries;
  const feedResult = {
    documents: state.entries,
    status: state.status,
    error: state.error,
    retry: reloadFeed,
  };
  return {
    entries: entries?.filter((entry) => !blockedIds.has(entry.ownerId) && isIncluded(entry)) ?? [],
    results: [feedResult, ...relationResults],
    onRefresh: reloadFeed,
    nextPage: state.hasMore ? { status: state.status, load: () => loadNextPage(feed) } : null,
  };
}
