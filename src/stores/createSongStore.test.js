import { loadStores, loadTestStores } from '../../tests/support/loadTestStores';
import { createNumberedSongs, createTestSong } from '../../tests/support/songFixtures';
import { BLANK_DRAFT } from '../lib/library/songs';

const DRAFT = { ...BLANK_DRAFT, title: 'New song', chordPro: '[G]La' };
const MS_PER_DAY = 24 * 60 * 60 * 1000;

const getTitles = (stores) => stores.songs.getState().songs.map((song) => song.title);

it('keeps an added song across a restart', async () => {
  const { stores, services } = await loadTestStores();
  const [song] = await stores.songs.getState().addSongs([DRAFT]);
  expect((await loadStores(services)).songs.getState().songs).toEqual([song]);
});

it('applies concurrent updates in order', async () => {
  const { stores } = await loadTestStores({ songs: [createTestSong({ id: 'a' })] });
  const raiseCapo = () =>
    stores.songs.getState().updateSong('a', ({ capo }) => ({ capo: capo + 1 }));
  await Promise.all([raiseCapo(), raiseCapo(), raiseCapo()]);
  expect(stores.songs.getState().songs[0].capo).toBe(3);
});

it('leaves the library unchanged when a write fails', async () => {
  const { stores, services } = await loadTestStores({ songs: createNumberedSongs(1) });
  services.storage.maxTotalLength = 0;
  await expect(stores.songs.getState().addSongs([DRAFT])).rejects.toMatchObject({
    code: 'write-failed',
  });
  expect(getTitles(stores)).toEqual(['Song 1']);
});

it('accepts a write after a failed one', async () => {
  const { stores, services } = await loadTestStores();
  services.storage.maxTotalLength = 0;
  await Promise.allSettled([stores.songs.getState().addSongs([DRAFT])]);
  services.storage.maxTotalLength = Infinity;
  await stores.songs.getState().addSongs([DRAFT]);
  expect(getTitles(stores)).toEqual(['New song']);
});

it('erases a song 30 days after its deletion and no earlier', async () => {
  const songs = [29, 31].map((dayCount) =>
    createTestSong({
      id: `day-${dayCount}`,
      deleted: true,
      updatedAt: Date.now() - dayCount * MS_PER_DAY,
    }),
  );
  const { stores } = await loadTestStores({ songs });
  expect(Array.from(stores.songs.getState().songsById.keys())).toEqual(['day-29']);
});

describe('at the Free cap', () => {
  const songs = [
    ...createNumberedSongs(5),
    createTestSong({ id: 'deleted', deleted: true, updatedAt: Date.now() }),
  ];

  it.each([
    ['addSongs', [DRAFT]],
    ['duplicateSong', 'Song 1'],
    ['restoreSong', 'deleted'],
  ])('rejects %s', async (actionName, argument) => {
    const { stores } = await loadTestStores({ songs });
    await expect(stores.songs.getState()[actionName](argument)).rejects.toMatchObject({
      requirement: { songCount: 6 },
    });
    expect(getTitles(stores)).toHaveLength(5);
  });

  it('admits only one of two concurrent additions for the last slot', async () => {
    const { stores } = await loadTestStores({ songs: songs.slice(1) });
    await Promise.allSettled(
      [DRAFT, DRAFT].map((draft) => stores.songs.getState().addSongs([draft])),
    );
    expect(getTitles(stores)).toHaveLength(5);
  });

  it('keeps songs above the cap editable after a downgrade', async () => {
    const { stores } = await loadTestStores({ songs: createNumberedSongs(8) });
    await expect(stores.songs.getState().updateSong('Song 8', { bpm: 100 })).resolves.toMatchObject(
      { bpm: 100 },
    );
  });
});
