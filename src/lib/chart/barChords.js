import { getMarkSymbols } from './chartChords';
import { splitBars } from './layout/splitBars';

/** Returns the chord symbols written in each bar of `line`. */
export function getLineBarSymbols(line) {
  return splitBars(line)
    .filter(({ cellIndex }) => cellIndex !== null)
    .map(({ marks }) => getMarkSymbols(marks));
}

/** Returns the chords of a bar: those written in it, or else the one held from before it. */
export function getBarSymbols(chart, barIndex) {
  const bar = chart.bars[barIndex];
  if (!bar) return [];
  const line = chart.lines[bar.lineIndex];
  const symbolsByBar = getLineBarSymbols(line);
  if (symbolsByBar[bar.cellIndex].length > 0) return symbolsByBar[bar.cellIndex];
  const earlierSymbols = symbolsByBar.slice(0, bar.cellIndex).flat();
  // A line without any chord repeats an earlier melody, so no single chord is held through it.
  if (earlierSymbols.length > 0 || symbolsByBar.flat().length === 0)
    return earlierSymbols.slice(-1);
  return getMarkSymbols(chart.lines[bar.lineIndex - 1]?.marks ?? []).slice(-1);
}
