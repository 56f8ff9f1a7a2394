import { formatCount, joinDetails } from '../format';

// In order of severity.
const PROBLEM_FORMATTERS = {
  deleted: (count) => formatCount(count, 'deleted song'),
  chart: (count) => `${formatCount(count, 'chart')} to fix`,
  track: (count) => `${formatCount(count, 'track')} not found`,
  tempo: (count) => `${formatCount(count, 'tempo')} missing`,
};

function getProblemKinds({ status, song }, isTrackAvailable) {
  if (status === 'deleted' || status === 'erased') return ['deleted'];
  if (status !== 'playable') return ['chart'];
  const isTrackMissing = song.backingTrackId !== null && !isTrackAvailable(song.backingTrackId);
  return [isTrackMissing && 'track', song.bpm === null && 'tempo'].filter(Boolean);
}

/**
 * Returns `{ problems, trackCount }` for the `items` of a setlist. A problem is `{ kind, item }`,
 * reported once for a song that is in the setlist twice.
 */
export function getReadiness(items, isTrackAvailable) {
  const uniqueItems = Array.from(new Map(items.map((item) => [item.entry.songId, item])).values());
  return {
    problems: uniqueItems.flatMap((item) =>
      getProblemKinds(item, isTrackAvailable).map((kind) => ({ kind, item })),
    ),
    trackCount: uniqueItems.filter(({ song }) => song?.backingTrackId).length,
  };
}

/** Returns "1 track not found · 2 tempos missing". */
export function formatProblems(problems) {
  const counts = Object.entries(PROBLEM_FORMATTERS).map(([kind, formatProblem]) => {
    const count = problems.filter((problem) => problem.kind === kind).length;
    return count > 0 && formatProblem(count);
  });
  return joinDetails(...counts);
}

/** Returns what was checked in a setlist without problems. */
export function formatPassedChecks(trackCount) {
  if (trackCount === 0) return 'Every tempo is set.';
  return `Every tempo set, ${trackCount === 1 ? 'the track' : `all ${trackCount} tracks`} found.`;
}
