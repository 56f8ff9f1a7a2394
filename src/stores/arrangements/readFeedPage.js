import { sortNewestFirst } from '../../lib/arrangements/feeds';
import { getArrangementsByIdQuery, getProfilesByIdQuery } from '../../lib/arrangements/queries';

/**
 * Reads one page of `query` in at most three queries: the page, the arrangements that its feed items
 * name, and their owners. Returns `{ entries, lastDocument }`, without arrangements that have no owner.
 */
export async function readFeedPage(query, readQuery) {
  const readByIds = async (getQuery, ids) =>
    ids.length === 0 ? [] : (await readQuery(getQuery([...new Set(ids)]))).documents;

  const { documents, lastDocument } = await readQuery(query);
  const arrangements =
    query.collection === 'feedItems'
      ? await readByIds(
          getArrangementsByIdQuery,
          documents.map(({ arrangementId }) => arrangementId),
        )
      : documents;
  const owners = await readByIds(
    getProfilesByIdQuery,
    arrangements.map(({ ownerId }) => ownerId),
  );
  const entries = arrangements
    .map((arrangement) => ({
      ...arrangement,
      owner: owners.find(({ id }) => id === arrangement.ownerId),
    }))
    .filter(({ owner }) => owner);
  return { entries: sortNewestFirst(entries), lastDocument };
}
