const MAX_MOUNTED_LINES_PER_UPDATE = 2;

/** Returns whether `range`, which may be null, includes every line of `otherRange`. */
export const coversRange = (range, otherRange) =>
  range !== null && range.first <= otherRange.first && range.last >= otherRange.last;

/**
 * Returns the inclusive range `{ first, last }` of line indexes to render. It always covers
 * `visible`, and moves from `current` towards `preferred` by at most two lines, so that playback
 * spreads the cost of mounting lines over many bars. Without a `current` range it is `visible`,
 * which keeps the first frame short.
 */
export function advanceRenderRange(current, visible, preferred) {
  if (!current) return visible;
  if (!coversRange(current, visible)) return preferred;
  const last = Math.min(preferred.last, current.last + MAX_MOUNTED_LINES_PER_UPDATE);
  const remainingCount = MAX_MOUNTED_LINES_PER_UPDATE - Math.max(last - current.last, 0);
  const first = Math.max(preferred.first, current.first - remainingCount);
  return first === current.first && last === current.last ? current : { first, last };
}
