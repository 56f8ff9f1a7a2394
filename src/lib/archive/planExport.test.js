import { TRACK } from '../../../tests/support/archiveFixtures';
import { createNumberedSongs } from '../../../tests/support/songFixtures';
import { MAX_AUDIO_FILE_BYTES } from '../../constants/audio';
import { planExport } from './planExport';
import { mapSections } from './recordSections';
import { MAX_ZIP_ENTRY_COUNT, MAX_ZIP_FILE_BYTES } from './zip/zipLimits';

function planParts(songs) {
  const tracks = songs
    .filter((song) => song.backingTrackId)
    .map((song) => ({ ...TRACK, id: song.backingTrackId }));
  const contents = {
    scope: 'library',
    name: 'Library',
    songs,
    setlists: [],
    records: { ...mapSections(() => []), tracks },
  };
  const mediaByTrackId = new Map(
    tracks.map(({ id }) => [id, { name: 'audio.mp3', size: MAX_AUDIO_FILE_BYTES }]),
  );
  return planExport(contents, {
    mediaByTrackId,
    appVersion: '1.0.0',
    nowMs: new Date(2027, 0, 10).getTime(),
  });
}

const readManifest = ({ entries }) =>
  entries[0].readChunks((bytes) => JSON.parse(Buffer.from(bytes)));

describe('with 45 tracks of 200 MB', () => {
  const songs = createNumberedSongs(45).map((song, index) => ({
    ...song,
    backingTrackId: `track-${index}`,
  }));
  const parts = planParts(songs);

  it('numbers three zips', () => {
    expect(parts.map(({ name }) => name)).toEqual(
      [1, 2, 3].map((number) => `Library 2027-01-10 part ${number} of 3.zip`),
    );
  });

  it('keeps each zip under 4 GiB', () => {
    expect(Math.max(...parts.map(({ size }) => size))).toBeLessThan(MAX_ZIP_FILE_BYTES);
  });

  it('holds each song exactly once', () => {
    expect(parts.flatMap((part) => readManifest(part).songs.map(({ id }) => id))).toEqual(
      songs.map(({ id }) => id),
    );
  });

  it('keeps a song and its audio in the same zip', () => {
    for (const manifest of parts.map(readManifest))
      expect(manifest.audio.map(({ id }) => id)).toEqual(
        manifest.songs.map((song) => song.backingTrackId),
      );
  });
});

it('splits a library that has more songs than a zip may have entries', () => {
  expect(
    planParts(createNumberedSongs(MAX_ZIP_ENTRY_COUNT)).map(({ entries }) => entries.length),
  ).toEqual([MAX_ZIP_ENTRY_COUNT, 4]);
});
