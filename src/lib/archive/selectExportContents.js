import { NO_PAIRING } from '../library/noPairing';
import { selectRecords } from './recordSections';

function selectSetlistContents({ songs, setlists, records }, { setlistId, audioTrackIds }) {
  const setlist = setlists.find(({ id }) => id === setlistId);
  if (!setlist) throw new Error(`No setlist has setlistId "${setlistId}"`);
  const librarySongIds = new Set(songs.map(({ id }) => id));
  const entries = setlist.entries.filter(({ songId }) => librarySongIds.has(songId));
  const entrySongIds = new Set(entries.map(({ songId }) => songId));
  // A bandmate who gets no audio would otherwise see "Track not found" for each paired song.
  const setlistSongs = songs
    .filter(({ id }) => entrySongIds.has(id))
    .map((song) => (audioTrackIds.has(song.backingTrackId) ? song : { ...song, ...NO_PAIRING }));
  return {
    scope: 'setlist',
    name: setlist.name,
    songs: setlistSongs,
    setlists: [{ ...setlist, entries }],
    records: { ...selectRecords(records, setlistSongs, { includesLearning: false }), practice: [] },
  };
}

/**
 * Returns `{ scope, name, songs, setlists, records }`: all of `library`, or with `setlistId` that
 * setlist and its songs without the user's practice and learning records. `audioTrackIds` holds
 * the tracks whose audio is exported.
 */
export function selectExportContents(library, options) {
  if (options.setlistId) return selectSetlistContents(library, options);
  const records = selectRecords(library.records, library.songs, { includesLearning: true });
  return { ...library, scope: 'library', name: 'Strumcue library', records };
}
