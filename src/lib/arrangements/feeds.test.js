import { mergeOwnEntries } from './feeds';

const createEntry = (ownerId, createdAt) => ({ id: `${ownerId}${createdAt}`, ownerId, createdAt });
const listMergedIds = (state, ownEntries) =>
  mergeOwnEntries(state, { uid: 'own', ownEntries }).map(({ id }) => id);

it('inserts a share that the loaded pages lack', () => {
  const state = { entries: [createEntry('other', 5)], hasMore: true };
  expect(listMergedIds(state, [createEntry('own', 9)])).toEqual(['own9', 'other5']);
});

it('removes an unshared arrangement', () => {
  expect(listMergedIds({ entries: [createEntry('own', 5)], hasMore: false }, [])).toEqual([]);
});

it('leaves an older share for a later page', () => {
  const state = { entries: [createEntry('other', 5)], hasMore: true };
  expect(listMergedIds(state, [createEntry('own', 1)])).toEqual(['other5']);
});
