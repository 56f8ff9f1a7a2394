import { loadStores, loadTestStores } from '../../../tests/support/loadTestStores';
import { createTestSetlist } from '../../../tests/support/setlistFixtures';
import { createNumberedSongs } from '../../../tests/support/songFixtures';
import { MAX_ENTRY_COUNT } from '../../lib/stage/setlistSchema';

const FRIDAY = createTestSetlist({ entries: ['Song 1', 'Song 2', 'Song 3'] });

async function loadSetlists(setlists = [FRIDAY], options = {}) {
  const { stores, services } = await loadTestStores({
    songs: createNumberedSongs(3),
    records: { setlists },
    ...options,
  });
  return {
    stores,
    services,
    actions: stores.setlists.getState(),
    getNames: () =>
      stores.setlists
        .getState()
        .setlists.map(({ name }) => name)
        .sort(),
    getSongIds: () =>
      stores.setlists
        .getState()
        .setlistsById.get('Friday')
        .entries.map(({ songId }) => songId),
  };
}

it('keeps a created setlist across a restart', async () => {
  const { actions, services } = await loadSetlists([]);
  const setlist = await actions.createSetlist('Open mic');
  expect((await loadStores(services)).setlists.getState().setlists).toEqual([setlist]);
});

it('moves an entry to the given index', async () => {
  const { actions, getSongIds } = await loadSetlists();
  await actions.moveEntry('Friday', 'entry-2', 0);
  expect(getSongIds()).toEqual(['Song 3', 'Song 1', 'Song 2']);
});

it('stores the same song twice', async () => {
  const { actions, getSongIds } = await loadSetlists();
  await actions.appendSongs('Friday', ['Song 1']);
  expect(getSongIds()).toEqual(['Song 1', 'Song 2', 'Song 3', 'Song 1']);
});

it('leaves the library song unchanged by a key override', async () => {
  const { actions, stores } = await loadSetlists();
  await actions.updateEntry('Friday', 'entry-0', { keyOverride: 2 });
  expect(stores.songs.getState().songsById.get('Song 1').transpose).toBe(0);
});

it('keeps the order when the write fails', async () => {
  const { actions, services, getSongIds } = await loadSetlists();
  services.storage.maxTotalLength = 0;
  await expect(actions.moveEntry('Friday', 'entry-2', 0)).rejects.toMatchObject({
    code: 'write-failed',
  });
  expect(getSongIds()).toEqual(['Song 1', 'Song 2', 'Song 3']);
});

it('rejects more than MAX_ENTRY_COUNT entries', async () => {
  const { actions } = await loadSetlists();
  await expect(
    actions.appendSongs('Friday', Array(MAX_ENTRY_COUNT).fill('Song 1')),
  ).rejects.toMatchObject({ code: 'setlist-full' });
});

describe('at the Free cap', () => {
  const setlists = [
    FRIDAY,
    createTestSetlist({ name: 'Sunday' }),
    createTestSetlist({ name: 'Old', deleted: true }),
  ];

  it.each([
    ['createSetlist', 'Third'],
    ['duplicateSetlist', 'Friday'],
    ['restoreSetlist', 'Old'],
    ['importRecords', [createTestSetlist({ name: 'Third' })]],
  ])('rejects %s', async (actionName, argument) => {
    const { actions, getNames } = await loadSetlists(setlists);
    await expect(actions[actionName](argument)).rejects.toMatchObject({
      requirement: { setlistCount: 3 },
    });
    expect(getNames()).toEqual(['Friday', 'Sunday']);
  });

  it('allows a third setlist on Pro', async () => {
    const { actions, getNames } = await loadSetlists(setlists, { tier: 'pro' });
    await actions.duplicateSetlist('Friday');
    expect(getNames()).toEqual(['Friday', 'Friday (copy)', 'Sunday']);
  });
});

describe('importRecords', () => {
  it('writes nothing for its own export', async () => {
    const { actions } = await loadSetlists();
    expect(await actions.importRecords(actions.exportRecords())).toEqual([]);
  });

  it.each([
    ['older', -1, 'Friday'],
    ['newer', 1, 'Renamed'],
  ])('keeps the latest version when the imported one is %s', async (_, offsetMs, expectedName) => {
    const { actions, getNames } = await loadSetlists();
    await actions.importRecords([
      { ...FRIDAY, name: 'Renamed', updatedAt: FRIDAY.updatedAt + offsetMs },
    ]);
    expect(getNames()).toEqual([expectedName]);
  });

  it('restores a setlist that was deleted after the export', async () => {
    const { actions, getNames } = await loadSetlists();
    await actions.deleteSetlist('Friday');
    await actions.importRecords([FRIDAY]);
    expect(getNames()).toEqual(['Friday']);
  });

  it('writes nothing if one record is invalid', async () => {
    const { actions, getNames } = await loadSetlists([]);
    await expect(actions.importRecords([FRIDAY, { id: 'invalid' }])).rejects.toThrow();
    expect(getNames()).toEqual([]);
  });
});
