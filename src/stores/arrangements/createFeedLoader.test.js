import { createAccountError } from '../../lib/account/accountErrors';
import { getLatestQuery } from '../../lib/arrangements/queries';
import { createFeedLoader } from './createFeedLoader';

const OWNER = { id: 'ava', handle: 'ava', displayName: 'Ava', bio: '', points: 0, followers: 0 };

const createArrangement = (id, fields) => ({
  id,
  ownerId: OWNER.id,
  title: id,
  artist: null,
  chordPro: '[G]One',
  key: 'G',
  capo: 0,
  bpm: null,
  timeSig: '4/4',
  hasLyrics: true,
  copies: 0,
  createdAt: 1,
  ...fields,
});
const createPage = (id) => ({ documents: [createArrangement(id)], lastDocument: { id } });
const flushPromises = () => new Promise((resolve) => setTimeout(resolve));

function setUpLoader(storedEntries = null) {
  const readPage = jest.fn();
  const cache = { loadDocuments: async () => storedEntries, saveDocuments: jest.fn() };
  let state;
  const loader = createFeedLoader({
    query: getLatestQuery(),
    cache,
    readQuery: (query) =>
      query.collection === 'profiles' ? { documents: [OWNER] } : readPage(query),
    onChange: (nextState) => (state = nextState),
  });
  return {
    loader,
    readPage,
    cache,
    getState: () => state,
    listIds: () => state.entries?.map(({ id }) => id),
  };
}

it('appends the next page and stores only the first', async () => {
  const { loader, readPage, cache, listIds } = setUpLoader();
  readPage.mockResolvedValueOnce(createPage('a')).mockResolvedValueOnce(createPage('b'));
  await loader.loadFirstPage();
  await loader.loadNextPage();
  expect(listIds()).toEqual(['a', 'b']);
  expect(cache.saveDocuments.mock.calls).toMatchObject([[[{ id: 'a' }]]]);
});

it('shows the valid stored entries while offline', async () => {
  const { loader, readPage, getState } = setUpLoader([
    createArrangement('a', { owner: OWNER }),
    { id: 'damaged' },
  ]);
  readPage.mockRejectedValue(createAccountError('unreachable'));
  await loader.loadFirstPage();
  await flushPromises();
  expect(getState()).toMatchObject({ status: 'offline', entries: [{ id: 'a' }] });
});

it('drops the stored page once the server refuses it', async () => {
  const { loader, readPage, cache, getState } = setUpLoader([
    createArrangement('a', { owner: OWNER }),
  ]);
  readPage.mockRejectedValue(createAccountError('not-allowed'));
  await loader.loadFirstPage();
  await flushPromises();
  expect(getState()).toMatchObject({ status: 'failed', entries: null });
  expect(cache.saveDocuments).toHaveBeenCalledWith(null);
});

it('ignores a page that arrives after a newer refresh', async () => {
  const { loader, readPage, listIds } = setUpLoader();
  readPage
    .mockReturnValueOnce(flushPromises().then(() => createPage('old')))
    .mockResolvedValueOnce(createPage('new'));
  await Promise.all([loader.loadFirstPage(), loader.loadFirstPage()]);
  expect(listIds()).toEqual(['new']);
});

it('omits an arrangement whose owner has no profile', async () => {
  const { loader, readPage, listIds } = setUpLoader();
  readPage.mockResolvedValue({
    documents: [createArrangement('a', { ownerId: 'departed' })],
    lastDocument: null,
  });
  await loader.loadFirstPage();
  expect(listIds()).toEqual([]);
});

it('stores nothing after it is closed', async () => {
  const { loader, readPage, cache } = setUpLoader();
  readPage.mockResolvedValue(createPage('a'));
  const refreshing = loader.loadFirstPage();
  loader.close();
  await refreshing;
  await flushPromises();
  expect(cache.saveDocuments).not.toHaveBeenCalled();
});
