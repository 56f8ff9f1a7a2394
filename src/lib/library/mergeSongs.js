import { songSchema } from './songSchema';

const BOOKKEEPING_FIELD_NAMES = ['id', 'createdAt', 'updatedAt', 'deleted'];
const CONTENT_FIELD_NAMES = Object.keys(songSchema.shape).filter(
  (name) => !BOOKKEEPING_FIELD_NAMES.includes(name),
);

const haveSameContent = (song, otherSong) =>
  CONTENT_FIELD_NAMES.every((name) => song[name] === otherSong[name]);

/**
 * Returns what importing `incoming` does to `local`, which may be undefined: "added", "updated",
 * "unchanged", or "kept" if the local version differs and is not older.
 */
export function getSongMergeStatus(local, incoming) {
  if (!local || local.deleted) return 'added';
  if (haveSameContent(local, incoming)) return 'unchanged';
  return incoming.updatedAt > local.updatedAt ? 'updated' : 'kept';
}

/**
 * Returns the records to write for `incomingSongs`. A local version that is replaced is kept as a
 * deleted song with a new id, so that it can still be restored.
 */
export function mergeSongs(songsById, incomingSongs, { createId, nowMs }) {
  return incomingSongs.flatMap((incoming) => {
    const local = songsById.get(incoming.id);
    if (!['added', 'updated'].includes(getSongMergeStatus(local, incoming))) return [];
    if (!local || haveSameContent(local, incoming)) return [incoming];
    return [incoming, { ...local, id: createId(), deleted: true, updatedAt: nowMs }];
  });
}
