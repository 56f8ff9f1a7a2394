import { lightFormat } from 'date-fns/lightFormat';
import { formatSongFile } from '../chart/songFile';
import { createAudioEntry, createJsonEntry, createTextEntry } from './exportEntries';
import { createPathAllocator, getSafeStem, splitExtension } from './fileNames';
import {
  FORMAT_NAME,
  FORMAT_VERSION,
  MANIFEST_PATH,
  manifestSongSchema,
  SETLISTS_PATH,
} from './manifest';
import { selectRecords } from './recordSections';
import { splitIntoParts } from './splitIntoParts';

export const sumSizes = (items) => items.reduce((total, { size }) => total + size, 0);

function createSongFiles({ songs, records }, mediaByTrackId) {
  const allocateAudioPath = createPathAllocator('audio');
  const audioFilesByTrackId = new Map(
    records.tracks
      .filter(({ id }) => mediaByTrackId.has(id))
      .map((track) => {
        const media = mediaByTrackId.get(track.id);
        // The stored file's extension matches its content; that of `fileName` may not.
        const path = allocateAudioPath(
          splitExtension(track.fileName).stem,
          splitExtension(media.name).extension,
        );
        return [track.id, createAudioEntry(path, track, media)];
      }),
  );
  const allocateSongPath = createPathAllocator('songs');
  return [...songs]
    .sort((a, b) => a.createdAt - b.createdAt)
    .map((song) => ({
      ...createTextEntry(allocateSongPath(song.title, '.cho'), formatSongFile(song)),
      song,
      audioFile: audioFilesByTrackId.get(song.backingTrackId),
    }));
}

// `title` and `path` let another program read a setlist without the manifest.
function describeSetlists(setlists, songFiles) {
  const filesBySongId = new Map(songFiles.map((file) => [file.song.id, file]));
  return setlists.map((setlist) => ({
    ...setlist,
    entries: setlist.entries.map((entry) => {
      const file = filesBySongId.get(entry.songId);
      return { ...entry, title: file?.song.title ?? null, path: file?.path ?? null };
    }),
  }));
}

function getZipName(name, nowMs, { number, count }) {
  const partSuffix = count > 1 ? ` part ${number} of ${count}` : '';
  return `${getSafeStem(name.slice(0, 50))} ${lightFormat(nowMs, 'yyyy-MM-dd')}${partSuffix}.zip`;
}

/**
 * Returns `{ name, size, entries }` for each zip of an export of `contents` (selectExportContents).
 * `size` leaves out zip headers. Audio is included for the tracks in `mediaByTrackId`.
 */
export function planExport(contents, { mediaByTrackId, appVersion, nowMs }) {
  const allSongFiles = createSongFiles(contents, mediaByTrackId);
  const setlistsEntry = createJsonEntry(
    SETLISTS_PATH,
    describeSetlists(contents.setlists, allSongFiles),
  );
  const parts = splitIntoParts(allSongFiles);
  return parts.map(({ songFiles, audioFiles }, index) => {
    const part = { number: index + 1, count: parts.length };
    const manifest = {
      format: FORMAT_NAME,
      formatVersion: FORMAT_VERSION,
      appVersion,
      exportedAt: new Date(nowMs).toISOString(),
      scope: contents.scope,
      part,
      songs: songFiles.map(({ song, path }) => manifestSongSchema.parse({ ...song, path })),
      audio: audioFiles.map(({ trackId, path }) => ({ id: trackId, path })),
      records: selectRecords(
        contents.records,
        songFiles.map(({ song }) => song),
        { includesLearning: true },
      ),
    };
    const entries = [
      createJsonEntry(MANIFEST_PATH, manifest),
      setlistsEntry,
      ...songFiles,
      ...audioFiles,
    ];
    return { name: getZipName(contents.name, nowMs, part), size: sumSizes(entries), entries };
  });
}
