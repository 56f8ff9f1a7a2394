import { MAX_BARS_PER_LINE } from '../../constants/limits';
import { buildChart } from '../chart/buildChart';
import { writeBarDirectives } from './barDirectives';
import { listTimingSlots } from './timedSections';

// A directive adds no chart line, so a line index is valid before and after each of these edits.
function writeLines(song, chart, barCountEntries) {
  const barCountsBySourceIndex = new Map(
    barCountEntries.map(([lineIndex, barCount]) => [chart.lines[lineIndex].sourceIndex, barCount]),
  );
  return { ...song, chordPro: writeBarDirectives(song, barCountsBySourceIndex) };
}

function keepFirstByKey(entries, getKey) {
  const seenKeys = new Set();
  return entries.filter(
    ([lineIndex]) => !seenKeys.has(getKey(lineIndex)) && seenKeys.add(getKey(lineIndex)),
  );
}

// Writes a directive for each entry whose line would otherwise be estimated or have another count.
function writeMissingCounts(song, entries) {
  const chart = buildChart(song);
  const missingEntries = entries.filter(([lineIndex, barCount]) => {
    const line = chart.lines[lineIndex];
    return line.timingSource === 'estimated' || line.barCount !== barCount;
  });
  return writeLines(song, chart, missingEntries);
}

/** Returns the text of `song` without saved timing for the chart lines `lineIndexes`. */
export function resetBarCounts(song, lineIndexes) {
  const entries = lineIndexes.map((lineIndex) => [lineIndex, null]);
  return writeLines(song, buildChart(song), entries).chordPro;
}

/**
 * Returns the text of `song` with the bar counts of `barCountEntries`, each `[lineIndex, barCount]`.
 * A line that already gets its count from its bar lines or an earlier section has no directive, so
 * it keeps following them. Throws a UserFacingError if the result exceeds a chart limit.
 */
export function setBarCounts(song, barCountEntries) {
  for (const [, barCount] of barCountEntries) {
    if (!Number.isInteger(barCount) || barCount < 0 || barCount > MAX_BARS_PER_LINE)
      throw new RangeError(
        `barCount (${barCount}) must be an integer from 0 to ${MAX_BARS_PER_LINE}`,
      );
  }
  const chart = buildChart(song);
  const slots = listTimingSlots(chart);
  const sortedEntries = [...barCountEntries].sort(([a], [b]) => a - b);
  const entries = keepFirstByKey(sortedEntries, (lineIndex) => chart.lines[lineIndex].sourceIndex);
  const clearedSong = writeLines(
    song,
    chart,
    entries.map(([lineIndex]) => [lineIndex, null]),
  );
  // The first line of each slot is written first, so that the others can inherit from it.
  const firstEntries = keepFirstByKey(entries, (lineIndex) => slots[lineIndex]);
  const timedSong = writeMissingCounts(writeMissingCounts(clearedSong, firstEntries), entries);
  buildChart(timedSong);
  return timedSong.chordPro;
}

/** Like setBarCounts, and also times the matching lines of earlier sections that are estimated. */
export function setBarCountsInMatchingSections(song, barCountEntries) {
  const chart = buildChart(song);
  const slots = listTimingSlots(chart);
  const firstEntries = keepFirstByKey(barCountEntries, (lineIndex) => slots[lineIndex]);
  const countsBySlot = new Map(
    firstEntries.map(([lineIndex, barCount]) => [slots[lineIndex], barCount]),
  );
  const matchingEntries = chart.lines.flatMap((line, lineIndex) =>
    line.timingSource === 'estimated' && countsBySlot.has(slots[lineIndex])
      ? [[lineIndex, countsBySlot.get(slots[lineIndex])]]
      : [],
  );
  const givenSourceIndexes = new Set(
    barCountEntries.map(([lineIndex]) => chart.lines[lineIndex].sourceIndex),
  );
  const otherEntries = matchingEntries.filter(
    ([lineIndex]) => !givenSourceIndexes.has(chart.lines[lineIndex].sourceIndex),
  );
  return setBarCounts(song, [...barCountEntries, ...otherEntries]);
}
