import { sortDocuments } from '../remote/queries';
import { getFeedItemsQuery, getLatestQuery, getOwnerQuery, getSearchQuery } from './queries';

// A feed is `{ name, getQuery(uid), isStored }`. The first page of a stored feed is kept on the device.

export const LATEST_FEED = { name: 'latest', getQuery: getLatestQuery, isStored: true };

export const FOLLOWING_FEED = { name: 'following', getQuery: getFeedItemsQuery, isStored: true };

export const createSearchFeed = (term) => ({
  name: `search/${term}`,
  getQuery: () => getSearchQuery(term),
  isStored: false,
});

export const createOwnerFeed = (ownerId) => ({
  name: `owner/${ownerId}`,
  getQuery: () => getOwnerQuery(ownerId),
  isStored: false,
});

/** `entries` is null until a page is known. `status` is "loading", "ready", "offline" or "failed". */
export const INITIAL_FEED_STATE = {
  entries: null,
  status: 'loading',
  error: null,
  pageCount: 0,
  hasMore: false,
};

export const sortNewestFirst = (entries) => sortDocuments(entries, ['createdAt', 'desc']);

/**
 * Replaces the user's entries in the loaded pages by `ownEntries`, which are live and include unsent
 * changes. Those older than the loaded pages are left for a later page.
 */
export function mergeOwnEntries({ entries, hasMore }, { uid, ownEntries }) {
  const oldestMs = hasMore ? (entries.at(-1)?.createdAt ?? 0) : 0;
  return sortNewestFirst([
    ...entries.filter(({ ownerId }) => ownerId !== uid),
    ...ownEntries.filter(({ createdAt }) => createdAt >= oldestMs),
  ]);
}
