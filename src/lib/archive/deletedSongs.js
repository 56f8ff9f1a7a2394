import { millisecondsInDay } from 'date-fns/constants';
import { DELETED_SONG_RETENTION_DAYS } from '../../constants/limits';
import { isSongExpired } from '../library/songs';
import { clampNumber } from '../numbers';

/** Returns `{ song, remainingDayCount }` for each restorable song, the latest deletion first. */
export function listDeletedSongs(songsById, nowMs) {
  return Array.from(songsById.values())
    .filter((song) => song.deleted && !isSongExpired(song, nowMs))
    .sort((a, b) => b.updatedAt - a.updatedAt)
    .map((song) => {
      const elapsedDayCount = Math.floor((nowMs - song.updatedAt) / millisecondsInDay);
      return {
        song,
        remainingDayCount: clampNumber(
          DELETED_SONG_RETENTION_DAYS - elapsedDayCount,
          1,
          DELETED_SONG_RETENTION_DAYS,
        ),
      };
    });
}
