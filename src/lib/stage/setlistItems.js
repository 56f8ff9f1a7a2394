import { buildChart } from '../chart/buildChart';
import { captureUserError } from '../errors';
import { formatCount, formatDuration, joinDetails } from '../format';
import { transposeKey } from '../music/keys';
import { formatAccidentals } from '../music/notes';
import { getShapeShift } from '../music/songKeys';
import { applyEntryOverrides } from './setlists';

const ERASED_SONG_TITLE = 'Deleted song';
const MS_PER_MINUTE = 60000;

// Song records are immutable, so an edit replaces the key and invalidates the entry.
const summariesBySong = new WeakMap();

// Returns null for a song whose chart exceeds a limit.
function getChartSummary(song) {
  if (!summariesBySong.has(song)) {
    const { value: chart } = captureUserError(() =>
      buildChart({ ...song, transpose: 0, capo: 0, writtenCapo: 0 }),
    );
    summariesBySong.set(
      song,
      chart && {
        durationMs: chart.durationMs,
        writtenKey: chart.soundingKey,
        isEmpty: chart.lines.length === 0,
        hasChords: chart.lines.some(({ marks }) => marks.some(({ token }) => token.symbol)),
      },
    );
  }
  return summariesBySong.get(song);
}

/** Returns whether resolveEntry can resolve `entry` without building a chart. */
export function isEntrySummarized({ songId }, songsById) {
  const song = songsById.get(songId);
  return !song || song.deleted || summariesBySong.has(song);
}

export const getEntryTitle = ({ songId }, songsById) =>
  songsById.get(songId)?.title ?? ERASED_SONG_TITLE;

/**
 * Joins `entry` with its song. `status` is "playable", "empty", "oversized", "deleted" (restorable)
 * or "erased". `song` has the entry's key and capo, and is null unless its chart can be built.
 */
export function resolveEntry(entry, songsById) {
  const storedSong = songsById.get(entry.songId);
  const item = {
    id: entry.id,
    entry,
    title: getEntryTitle(entry, songsById),
    song: null,
    durationMs: 0,
  };
  if (!storedSong) return { ...item, status: 'erased' };
  if (storedSong.deleted) return { ...item, status: 'deleted' };
  const summary = getChartSummary(storedSong);
  if (!summary) return { ...item, status: 'oversized' };
  const song = applyEntryOverrides(storedSong, entry);
  return {
    ...item,
    status: summary.isEmpty ? 'empty' : 'playable',
    song,
    durationMs: summary.durationMs,
    hasChords: summary.hasChords,
    soundingKey: transposeKey(summary.writtenKey, song.writtenCapo + song.transpose),
    shapeKey: transposeKey(summary.writtenKey, getShapeShift(song)),
  };
}

export const getTotalDurationMs = (items) =>
  items.reduce((totalMs, item) => totalMs + item.durationMs, 0);

const STATUS_LABELS = {
  empty: 'Empty chart',
  oversized: 'Chart too long',
  deleted: 'Deleted',
  erased: 'Deleted',
};

/** Returns "Bm · Capo 2", followed by "Am shapes" with `includesShapes`, or why there is no key. */
export function formatItemKey(
  { status, song, hasChords, soundingKey, shapeKey },
  { includesShapes = false } = {},
) {
  if (status !== 'playable') return STATUS_LABELS[status];
  const hasCapo = song.capo > 0;
  return joinDetails(
    hasChords ? formatAccidentals(soundingKey) : 'No chords',
    hasCapo && `Capo ${song.capo}`,
    hasCapo && hasChords && includesShapes && `${formatAccidentals(shapeKey)} shapes`,
  );
}

/** Returns "3:20 · Capo 2", or why the item cannot be played. */
export function formatItemLength({ status, song, durationMs }) {
  if (status !== 'playable') return STATUS_LABELS[status];
  return joinDetails(formatDuration(durationMs), song.capo > 0 && `Capo ${song.capo}`);
}

/** Returns "9 songs · 29 min". */
export function formatSetSize(songCount, durationMs) {
  if (songCount === 0) return 'No songs yet';
  return joinDetails(
    formatCount(songCount, 'song'),
    durationMs > 0 && `${Math.max(Math.round(durationMs / MS_PER_MINUTE), 1)} min`,
  );
}
