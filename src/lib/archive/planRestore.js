import { selectRecords } from './recordSections';

/**
 * Returns what a restore writes: `{ songs, setlists, records, audioFiles }`. A song that is already
 * in the library also gets its practice record, and its audio unless the track is among
 * `presentTrackIds`. An audio file is `{ track, entry, size }`.
 */
export function planRestore(archive, review, { selectedKeys, includesLearning, presentTrackIds }) {
  const isWritten = ({ key, isSelectable }) => isSelectable && selectedKeys.has(key);
  const listWrittenRecords = ({ items }) => items.filter(isWritten).map(({ record }) => record);
  const resultingSongs = review.songs.items
    .map((item) => (isWritten(item) ? item.record : item.localRecord))
    .filter(Boolean);
  const records = selectRecords(archive.records, resultingSongs, { includesLearning });
  const audioFiles = records.tracks
    .filter(({ id }) => archive.audioEntriesByTrackId.has(id) && !presentTrackIds.has(id))
    .map((track) => {
      const entry = archive.audioEntriesByTrackId.get(track.id);
      return { track, entry, size: entry.size };
    });
  return {
    songs: listWrittenRecords(review.songs),
    setlists: listWrittenRecords(review.setlists),
    records,
    audioFiles,
  };
}
