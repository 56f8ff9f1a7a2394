import { loadStores, loadTestStores } from '../../../tests/support/loadTestStores';
import { createMemoryFile } from '../../../tests/support/createMemoryFile';
import { createTestSong } from '../../../tests/support/songFixtures';
import { MAX_AUDIO_FILE_BYTES } from '../../constants/audio';

const createFile = (name, text = 'ID3 audio') => createMemoryFile(name, Buffer.from(text));

async function loadSongWithTrack() {
  const { stores, services } = await loadTestStores({ songs: [createTestSong({ id: 'song' })] });
  const getSong = () => stores.songs.getState().songsById.get('song');
  await stores.tracks.getState().attachTrack('song', createFile('old.mp3'));
  await stores.songs.getState().updateSong('song', { trackOffsetMs: 1840 });
  const { mediaStore } = services;
  return {
    ...stores.tracks.getState(),
    stores,
    services,
    mediaStore,
    getSong,
    trackId: getSong().backingTrackId,
  };
}

it('keeps an attached track across a restart', async () => {
  const { services, trackId } = await loadSongWithTrack();
  const { tracksById } = (await loadStores(services)).tracks.getState();
  expect(tracksById.get(trackId)).toMatchObject({ fileName: 'old.mp3', durationMs: 2000 });
});

it('deletes the file of a replaced track', async () => {
  const { attachTrack, mediaStore, getSong } = await loadSongWithTrack();
  await attachTrack('song', createFile('new.mp3'));
  expect(await mediaStore.listIds()).toEqual([getSong().backingTrackId]);
});

it('resets the alignment of a replaced track', async () => {
  const { attachTrack, getSong } = await loadSongWithTrack();
  await attachTrack('song', createFile('new.mp3'));
  expect(getSong().trackOffsetMs).toBe(0);
});

it('deletes the file of a removed track', async () => {
  const { removeTrack, mediaStore } = await loadSongWithTrack();
  await removeTrack('song');
  expect(await mediaStore.listIds()).toEqual([]);
});

it('keeps a removed track that a duplicate uses', async () => {
  const { stores, removeTrack, mediaStore, trackId } = await loadSongWithTrack();
  await stores.songs.getState().duplicateSong('song');
  await removeTrack('song');
  expect(await mediaStore.listIds()).toEqual([trackId]);
});

it('keeps the track of a deleted song that is restorable', async () => {
  const { stores, services, mediaStore, trackId } = await loadSongWithTrack();
  await stores.songs.getState().deleteSong('song');
  await loadStores(services);
  expect(await mediaStore.listIds()).toEqual([trackId]);
});

it('deletes the track of an expired song at launch', async () => {
  const { stores, services, mediaStore } = await loadSongWithTrack();
  await stores.songs.getState().deleteSong('song');
  await loadStores({ ...services, clock: { getTimestampMs: () => Date.now() + 31 * 86400000 } });
  expect(await mediaStore.listIds()).toEqual([]);
});

it('keeps the track of a damaged song record', async () => {
  const { services, mediaStore, getSong, trackId } = await loadSongWithTrack();
  services.storage.values.set('strumcue/songs/song', JSON.stringify({ ...getSong(), capo: 99 }));
  await loadStores(services);
  expect(await mediaStore.listIds()).toEqual([trackId]);
});

it('keeps both files of two concurrent attachments', async () => {
  const { stores, attachTrack, mediaStore } = await loadSongWithTrack();
  const copy = await stores.songs.getState().duplicateSong('song');
  await Promise.all(['song', copy.id].map((songId) => attachTrack(songId, createFile('new.mp3'))));
  expect(await mediaStore.listIds()).toEqual(
    stores.songs.getState().songs.map((song) => song.backingTrackId),
  );
});

it.each([
  ['audio-too-large', { ...createFile('a.mp3'), size: MAX_AUDIO_FILE_BYTES + 1 }, () => {}],
  ['not-audio', createFile('a.mp3', 'plain text'), () => {}],
  [
    'corrupt-audio',
    createFile('a.mp3'),
    ({ audioDecoder }) => audioDecoder.decodeChannels.mockRejectedValue(new Error('EINVAL')),
  ],
  [
    'write-failed',
    createFile('a.mp3'),
    ({ mediaStore }) => Object.assign(mediaStore, { isFull: true }),
  ],
  [
    'write-failed',
    createFile('a.mp3'),
    ({ storage }) => Object.assign(storage, { maxTotalLength: 0 }),
  ],
])('rejects with %s and keeps only the old track (case %#)', async (code, file, injectFault) => {
  const { attachTrack, services, mediaStore, getSong, trackId } = await loadSongWithTrack();
  injectFault(services);
  await expect(attachTrack('song', file)).rejects.toMatchObject({ code });
  expect(getSong()).toMatchObject({ backingTrackId: trackId, trackOffsetMs: 1840 });
  expect(await mediaStore.listIds()).toEqual([trackId]);
});

describe('when the file is missing', () => {
  it('reports the track as missing at launch', async () => {
    const { services, mediaStore, trackId } = await loadSongWithTrack();
    await mediaStore.delete(trackId);
    expect((await loadStores(services)).tracks.getState().missingTrackIds).toEqual(
      new Set([trackId]),
    );
  });

  it('is reported although an interrupted write left its id', async () => {
    const { services, mediaStore, trackId } = await loadSongWithTrack();
    mediaStore.filesById.set(trackId, null);
    expect((await loadStores(services)).tracks.getState().missingTrackIds).toEqual(
      new Set([trackId]),
    );
  });

  it('keeps the alignment when the file is picked again', async () => {
    const { attachTrack, getTrackUri, mediaStore, getSong, trackId } = await loadSongWithTrack();
    await mediaStore.delete(trackId);
    await getTrackUri(trackId);
    await attachTrack('song', createFile('old.mp3'));
    expect(getSong().trackOffsetMs).toBe(1840);
  });
});

it('keeps an unpaired file while its id is protected', async () => {
  const { protectTracks, deleteUnusedTracks, mediaStore } = await loadSongWithTrack();
  await mediaStore.put(createFile('a.mp3'), { id: 'restored', extension: 'mp3' });
  await protectTracks(['restored'], deleteUnusedTracks);
  expect(await mediaStore.listIds()).toContain('restored');
});

it('keeps a local record when one with its id is imported', async () => {
  const { exportRecords, importRecords } = await loadSongWithTrack();
  const records = exportRecords();
  await importRecords([{ ...records[0], fileName: 'other.mp3' }]);
  expect(exportRecords()).toEqual(records);
});

it('rejects an imported id that holds a path', async () => {
  const { exportRecords, importRecords } = await loadSongWithTrack();
  await expect(importRecords([{ ...exportRecords()[0], id: '../songs' }])).rejects.toThrow(/id/);
});
