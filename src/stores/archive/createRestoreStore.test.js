import { FULL_LIBRARY, TRACK } from '../../../tests/support/archiveFixtures';
import {
  createCancellingJob,
  exportZip,
  loadFullLibrary,
  readDeviceState,
  restoreZip,
} from '../../../tests/support/archiveHelpers';
import { createMemoryFile } from '../../../tests/support/createMemoryFile';
import { loadTestStores } from '../../../tests/support/loadTestStores';
import { createTestSetlist } from '../../../tests/support/setlistFixtures';
import { createNumberedSongs } from '../../../tests/support/songFixtures';
import { readLibrary } from './readLibrary';

const [GRACE] = FULL_LIBRARY.songs;

let source;
let zipFile;

const getSongs = ({ stores }) => stores.songs.getState();
const loadWithGrace = (fields) => loadTestStores({ songs: [{ ...GRACE, ...fields }] });

beforeAll(async () => {
  source = await loadFullLibrary();
  zipFile = await exportZip(source);
});

it('is tested with a record in every section', () => {
  const emptySections = Object.entries(readLibrary(source.stores).records).filter(
    ([, records]) => records.length === 0,
  );
  expect(emptySections).toEqual([]);
});

it('gives an empty device identical records and audio', async () => {
  const target = await loadTestStores();
  await restoreZip(target, zipFile);
  expect(await readDeviceState(target)).toEqual(await readDeviceState(source));
});

it('changes nothing when it runs a second time', async () => {
  const target = await loadTestStores();
  await restoreZip(target, zipFile);
  await restoreZip(target, zipFile);
  expect(await readDeviceState(target)).toEqual(await readDeviceState(source));
});

it('restores songs that were deleted after the export', async () => {
  const target = await loadFullLibrary();
  for (const { id } of FULL_LIBRARY.songs) await getSongs(target).deleteSong(id);
  await restoreZip(target, zipFile);
  expect(await readDeviceState(target)).toEqual(await readDeviceState(source));
});

it('keeps a newer local edit', async () => {
  const target = await loadWithGrace({ chordPro: '[D]Newer', updatedAt: GRACE.updatedAt + 1 });
  await restoreZip(target, zipFile);
  expect(getSongs(target).songsById.get(GRACE.id).chordPro).toBe('[D]Newer');
});

it.each([
  ['an older version', { updatedAt: GRACE.updatedAt - 1 }],
  ['a deleted version', { deleted: true, updatedAt: Date.now() }],
])('replaces %s and keeps it as a deleted song', async (_, fields) => {
  const target = await loadWithGrace({ chordPro: '[D]Local', ...fields });
  await restoreZip(target, zipFile);
  const versions = Array.from(getSongs(target).songsById.values()).filter(
    ({ title }) => title === GRACE.title,
  );
  expect(versions).toMatchObject([GRACE, { chordPro: '[D]Local', deleted: true }]);
});

it('marks a track as missing when the export has no audio', async () => {
  const target = await loadTestStores();
  await restoreZip(target, await exportZip(source, { includesAudio: false }));
  expect(target.stores.tracks.getState().missingTrackIds).toEqual(new Set([TRACK.id]));
});

it('fills in the missing audio of a song that is already in the library', async () => {
  const target = await loadTestStores(FULL_LIBRARY);
  await restoreZip(target, zipFile);
  expect(target.stores.tracks.getState().missingTrackIds.size).toBe(0);
});

it('copies no audio for a song that is not selected', async () => {
  const target = await loadTestStores();
  await restoreZip(target, zipFile, { selectedKeys: new Set(['song/home-1']) });
  expect(target.services.mediaStore.filesById.size).toBe(0);
});

it('keeps copied audio when track maintenance runs before the commit', async () => {
  const target = await loadTestStores();
  const { mediaStore } = target.services;
  const { putChunks } = mediaStore;
  mediaStore.putChunks = async (...args) => {
    await putChunks(...args);
    await target.stores.tracks.getState().runMaintenance();
  };
  await restoreZip(target, zipFile);
  expect(await mediaStore.listIds()).toEqual([TRACK.id]);
});

it('omits learning records on request', async () => {
  const target = await loadTestStores();
  await restoreZip(target, zipFile, { includesLearning: false });
  expect(readLibrary(target.stores).records.lessonProgress).toEqual([]);
});

it("keeps the user's track when a shared setlist updates a song without audio", async () => {
  const target = await loadWithGrace({ capo: 5, updatedAt: GRACE.updatedAt - 1 });
  await restoreZip(target, await exportZip(source, { setlistId: 'Friday', includesAudio: false }));
  expect(getSongs(target).songsById.get(GRACE.id)).toMatchObject({
    capo: GRACE.capo,
    backingTrackId: TRACK.id,
  });
});

it('gives the plan’s remaining capacity to the songs of a setlist by default', async () => {
  const target = await loadTestStores({ songs: createNumberedSongs(3) });
  await restoreZip(target, zipFile);
  expect(getSongs(target).songs.map(({ id }) => id)).toEqual([
    'Song 1',
    'Song 2',
    'Song 3',
    'grace',
    'home-2',
  ]);
});

describe('leaves records and audio as they were', () => {
  async function expectNoChange(target, runRestore, expectedError) {
    const stateBefore = await readDeviceState(target);
    const libraryBefore = readLibrary(target.stores);
    await expect(runRestore()).rejects.toMatchObject(expectedError);
    expect(await readDeviceState(target)).toEqual(stateBefore);
    expect(readLibrary(target.stores)).toEqual(libraryBefore);
  }

  it.each([0, 1, 2])('when it is cancelled after %d chunks', async (chunkCount) => {
    const target = await loadTestStores();
    await expectNoChange(
      target,
      () => restoreZip(target, zipFile, { job: createCancellingJob(chunkCount) }),
      { code: 'cancelled' },
    );
  });

  it('when the records do not fit on the disk', async () => {
    const target = await loadTestStores();
    target.services.storage.maxTotalLength = 0;
    await expectNoChange(target, () => restoreZip(target, zipFile), { code: 'write-failed' });
  });

  it('when the audio does not fit on the disk', async () => {
    const target = await loadTestStores();
    target.services.mediaStore.isFull = true;
    await expectNoChange(target, () => restoreZip(target, zipFile), { code: 'write-failed' });
  });

  it('when a byte of the audio is damaged', async () => {
    const target = await loadTestStores();
    const bytes = (await zipFile.readBytes()).slice();
    bytes[bytes.length >> 1] ^= 1;
    await expectNoChange(target, () => restoreZip(target, createMemoryFile('a.zip', bytes)), {
      code: 'damaged-zip',
    });
  });

  it('when the selection exceeds the song cap', async () => {
    const target = await loadTestStores({ songs: createNumberedSongs(5) });
    await expectNoChange(
      target,
      () => restoreZip(target, zipFile, { selectedKeys: new Set(['song/grace']) }),
      { requirement: { songCount: 6 } },
    );
  });

  it('when the selection exceeds the setlist cap', async () => {
    const target = await loadTestStores({
      records: { setlists: ['A', 'B'].map((name) => createTestSetlist({ name })) },
    });
    await expectNoChange(
      target,
      () =>
        restoreZip(target, zipFile, { selectedKeys: new Set(['song/grace', 'setlist/Friday']) }),
      { requirement: { setlistCount: 3 } },
    );
  });
});
