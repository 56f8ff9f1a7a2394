import { findFloorIndex, getModulo } from '../numbers';

// Absorbs floating-point error, so that a bar's own start time maps to that bar.
const BOUNDARY_TOLERANCE_MS = 1e-6;

/** Returns the index of the bar that contains `positionMs`. */
export const findBarIndex = (bars, positionMs) =>
  findFloorIndex(bars, positionMs + BOUNDARY_TOLERANCE_MS, (bar) => bar.startMs);

export const getBarEndMs = (bar) => bar.startMs + bar.durationMs;

/** Converts `loop`, in bar numbers, to `{ startMs, endMs }`. Returns null for no loop. */
export function getLoopRange(bars, loop) {
  if (!loop) return null;
  return { startMs: bars[loop.startBar - 1].startMs, endMs: getBarEndMs(bars[loop.endBar - 1]) };
}

/**
 * Returns the chart position, in ms at 100% speed, `elapsedMs` of real time after a run started at
 * `startMs`. It is a pure function of `elapsedMs`, so no error accumulates.
 */
export function getPositionMs({ startMs, speed, loopRange }, elapsedMs) {
  const linearMs = startMs + elapsedMs * speed;
  if (!loopRange || linearMs < loopRange.endMs) return linearMs;
  return (
    loopRange.startMs + getModulo(linearMs - loopRange.startMs, loopRange.endMs - loopRange.startMs)
  );
}

/** Returns the index of the bar that plays a cell. Of repeated passes it is the nearest one. */
export function findCellBarIndex(chart, lineIndex, cellIndex, nearBarIndex) {
  const { sectionIndex, firstBarIndex } = chart.lines[lineIndex];
  const section = chart.sections[sectionIndex];
  let nearestIndex = null;
  for (let index = firstBarIndex; index < section.firstBarIndex + section.barCount; index += 1) {
    const bar = chart.bars[index];
    const isNearer =
      nearestIndex === null ||
      Math.abs(index - nearBarIndex) < Math.abs(nearestIndex - nearBarIndex);
    if (bar.lineIndex === lineIndex && bar.cellIndex === cellIndex && isNearer)
      nearestIndex = index;
  }
  return nearestIndex ?? firstBarIndex;
}
