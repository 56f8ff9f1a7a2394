import { normalizeHandle, profileSchema } from '../members/schemas';
import { arrangementSchema, feedItemSchema } from './schemas';

// An `in` filter takes at most 30 values.
export const PAGE_SIZE = 12;
const MEMBER_RESULT_COUNT = 5;
const NEWEST_FIRST = ['createdAt', 'desc'];
// It sorts after every character of a handle.
const RANGE_END_CHARACTER = '~';

const ARRANGEMENTS = { collection: 'arrangements', schema: arrangementSchema };
const PROFILES = { collection: 'profiles', schema: profileSchema };
const FIRST_PAGE = { orderBy: NEWEST_FIRST, limit: PAGE_SIZE };

export const getLatestQuery = () => ({ ...ARRANGEMENTS, ...FIRST_PAGE });

export const getSearchQuery = (term) => ({
  ...getLatestQuery(),
  where: [['searchTerms', 'array-contains', term]],
});

export const getOwnerQuery = (ownerId) => ({
  ...getLatestQuery(),
  where: [['ownerId', '==', ownerId]],
});

export const getFeedItemsQuery = (uid) => ({
  collection: 'feedItems',
  schema: feedItemSchema,
  where: [['followerId', '==', uid]],
  ...FIRST_PAGE,
});

export const getOwnArrangementsQuery = (uid) => ({
  ...ARRANGEMENTS,
  where: [['ownerId', '==', uid]],
  orderBy: NEWEST_FIRST,
  cacheName: 'ownArrangements',
});

export const getArrangementQuery = (arrangementId) => ({
  ...ARRANGEMENTS,
  documentId: arrangementId,
});

export const getArrangementsByIdQuery = (ids) => ({ ...ARRANGEMENTS, where: [['id', 'in', ids]] });

export const getProfilesByIdQuery = (ids) => ({ ...PROFILES, where: [['id', 'in', ids]] });

/** Returns the query for the handles that start with `searchText`, or null if none can. */
export function getHandleSearchQuery(searchText) {
  const prefix = normalizeHandle(searchText);
  if (!/^\w{1,20}$/.test(prefix)) return null;
  return {
    ...PROFILES,
    where: [
      ['handle', '>=', prefix],
      ['handle', '<', prefix + RANGE_END_CHARACTER],
    ],
    orderBy: ['handle', 'asc'],
    limit: MEMBER_RESULT_COUNT,
  };
}
