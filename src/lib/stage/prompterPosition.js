import { findCellBarIndex } from '../playback/position';

/** Returns whether a player's state is playing a bar, as opposed to a count-in or a track's intro. */
export const isInBar = ({ isPlaying, countInBeat, isInIntro }) =>
  isPlaying && countInBeat === null && !isInIntro;

// Returns where `bar` starts and ends, as if each row's height were divided among its cells.
function getBarSpan(layout, bar, maxDrift) {
  const rows = layout.getBarRows(bar);
  function getCellY(row, cellOffset) {
    const cellPosition =
      row.cells.findIndex(({ cellIndex }) => cellIndex === bar.cellIndex) + cellOffset;
    return row.top + (Math.min(row.height, maxDrift) * cellPosition) / row.cells.length;
  }
  return {
    startY: getCellY(rows[0], 0),
    endY: getCellY(rows.at(-1), 1),
    lastRowTop: rows.at(-1).top,
  };
}

/**
 * Returns `{ startY, endY }`: the chart's offsets that are at the reading position when the bar
 * `barIndex` starts and ends. A bar ends where the next starts, so that scrolling is continuous,
 * unless that is upwards or would move the bar's row more than `maxDrift` above the reading position.
 */
export function getBarTravel(chart, layout, barIndex, maxDrift) {
  const { startY, endY, lastRowTop } = getBarSpan(layout, chart.bars[barIndex], maxDrift);
  const nextBar = chart.bars[barIndex + 1];
  if (!nextBar) return { startY, endY: Math.max(startY, lastRowTop) };
  const nextStartY = getBarSpan(layout, nextBar, maxDrift).startY;
  const isContinuous = nextStartY >= endY && nextStartY - lastRowTop <= maxDrift;
  return { startY, endY: isContinuous ? nextStartY : endY };
}

/**
 * Returns the first bar of the row at the chart offset `y`, in the pass nearest to `nearBarIndex`.
 * A label or comment stands for the bar after it. Returns null for tablature, which has no bars.
 */
export function findBarIndexAtY(chart, layout, y, nearBarIndex) {
  const { line, lineIndex, rows } = layout.getBlock(layout.findLineIndex(y));
  if (line.type === 'tab' || chart.bars.length === 0) return null;
  if (line.barCount === 0) return Math.min(line.firstBarIndex, chart.bars.length - 1);
  const { cells } = rows.findLast((row) => row.top <= y) ?? rows[0];
  const { cellIndex } = cells.find((cell) => cell.isBarStart) ?? cells[0];
  return findCellBarIndex(chart, lineIndex, cellIndex ?? 0, nearBarIndex);
}
