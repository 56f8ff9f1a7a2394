import { DELETED_SONG_RETENTION_DAYS, MAX_TITLE_LENGTH } from '../../constants/limits';
import { DEFAULT_KEY, DEFAULT_TIME_SIGNATURE } from '../../constants/music';
import { formatCopyName } from '../format';
import { NO_PAIRING } from './noPairing';

const MS_PER_DAY = 24 * 60 * 60 * 1000;

export const BLANK_DRAFT = {
  title: '',
  artist: null,
  chordPro: '',
  originalKey: DEFAULT_KEY,
  bpm: null,
  timeSig: DEFAULT_TIME_SIGNATURE,
  capo: 0,
  writtenCapo: 0,
  transpose: 0,
};

/** Returns a new song record. `draft` may be another song, whose track pairing is then kept. */
export function createSong(draft, id, nowMs) {
  return { ...NO_PAIRING, ...draft, id, createdAt: nowMs, updatedAt: nowMs, deleted: false };
}

export const getCopyTitle = (title) => formatCopyName(title, MAX_TITLE_LENGTH);

/** Returns whether a deleted `song` is past its retention period. */
export const isSongExpired = (song, nowMs) =>
  song.deleted && nowMs - song.updatedAt > DELETED_SONG_RETENTION_DAYS * MS_PER_DAY;

/** Returns the newest practice record whose song is in the library, or null. */
export function findLatestPractice(practiceBySongId, songsById) {
  let latest = null;
  for (const practice of practiceBySongId.values()) {
    const isInLibrary = songsById.get(practice.id)?.deleted === false;
    if (isInLibrary && practice.updatedAt >= (latest?.updatedAt ?? 0)) latest = practice;
  }
  return latest;
}
