import { UserFacingError } from '../errors';
import { formatCopyName } from '../format';
import { MAX_ENTRY_COUNT, MAX_SETLIST_NAME_LENGTH } from './setlistSchema';

export const createEntry = (id, songId) => ({
  id,
  songId,
  keyOverride: null,
  capoOverride: null,
  notes: null,
});

export const getCopyName = (name) => formatCopyName(name, MAX_SETLIST_NAME_LENGTH);

/** Returns `entries` with `addedEntries` inserted at `index`. Throws past MAX_ENTRY_COUNT. */
export function insertEntries(entries, index, addedEntries) {
  if (entries.length + addedEntries.length > MAX_ENTRY_COUNT)
    throw new UserFacingError('setlist-full', `A setlist holds up to ${MAX_ENTRY_COUNT} songs.`);
  return [...entries.slice(0, index), ...addedEntries, ...entries.slice(index)];
}

/** Returns `entries` with the entry `entryId` at `toIndex`. */
export function moveEntry(entries, entryId, toIndex) {
  const movedEntries = entries.filter(({ id }) => id === entryId);
  return insertEntries(
    entries.filter(({ id }) => id !== entryId),
    toIndex,
    movedEntries,
  );
}

/** Returns a copy of `song` with the key and capo of `entry`. */
export const applyEntryOverrides = (song, { keyOverride, capoOverride }) => ({
  ...song,
  transpose: keyOverride ?? song.transpose,
  capo: capoOverride ?? song.capo,
});

export const findSetlistsWithSong = (setlists, songId) =>
  setlists.filter(({ entries }) => entries.some((entry) => entry.songId === songId));

/**
 * Returns the records to write when `importedSetlists` are merged into `setlistsById`. The newer
 * version of a setlist wins, and one that was deleted on this device is restored.
 */
export function mergeSetlists(setlistsById, importedSetlists) {
  const changedById = new Map();
  for (const imported of importedSetlists.filter(({ deleted }) => !deleted)) {
    const local = changedById.get(imported.id) ?? setlistsById.get(imported.id);
    if (!local || imported.updatedAt > local.updatedAt) changedById.set(imported.id, imported);
    else if (local.deleted) changedById.set(local.id, { ...local, deleted: false });
  }
  return Array.from(changedById.values());
}
