import { MAX_BARS_PER_LINE } from '../../constants/limits';
import { buildChart } from '../chart/buildChart';
import { writeBarDirectives } from './barDirectives';
import { listTimingSlots } from './timedSections';

// A "revision" is `{ song, chart }`, where `chart` is the chart of `song`. A directive adds no chart
// line, so a line index is valid in every revision.
function writeLines(revision, barCountEntries) {
  if (barCountEntries.length === 0) return revision;
  const barCountsBySourceIndex = new Map(
    barCountEntries.map(([lineIndex, barCount]) => [
      revision.chart.lines[lineIndex].sourceIndex,
      barCount,
    ]),
  );
  const song = {
    ...revision.song,
    chordPro: writeBarDirectives(revision.song, barCountsBySourceIndex),
  };
  return { song, chart: buildChart(song) };
}

function clearLines(revision, lineIndexes) {
  const entries = lineIndexes
    .filter((lineIndex) => revision.chart.lines[lineIndex].timingSource === 'saved')
    .map((lineIndex) => [lineIndex, null]);
  return writeLines(revision, entries);
}

function keepFirstByKey(entries, getKey) {
  const seenKeys = new Set();
  return entries.filter(([lineIndex]) => {
    const key = getKey(lineIndex);
    const isFirst = !seenKeys.has(key);
    seenKeys.add(key);
    return isFirst;
  });
}

// Writes a directive for each entry whose line would otherwise be estimated or have another count.
function writeMissingCounts(revision, entries) {
  const missingEntries = entries.filter(([lineIndex, barCount]) => {
    const line = revision.chart.lines[lineIndex];
    return line.timingSource === 'estimated' || line.barCount !== barCount;
  });
  return writeLines(revision, missingEntries);
}

/** Returns the text of `song` without saved timing for the chart lines `lineIndexes`. */
export function resetBarCounts(song, lineIndexes) {
  return clearLines({ song, chart: buildChart(song) }, lineIndexes).song.chordPro;
}

/**
 * Returns the text of `song` with the bar counts of `barCountEntries`, each `[lineIndex, barCount]`.
 * A line that already gets its count from its bar lines or an earlier section has no directive, so
 * it keeps following them. Throws a UserFacingError if the result exceeds a chart limit. Pass the
 * `chart` of `song` if it is built already.
 */
export function setBarCounts(song, barCountEntries, chart = buildChart(song)) {
  for (const [, barCount] of barCountEntries) {
    if (!Number.isInteger(barCount) || barCount < 0 || barCount > MAX_BARS_PER_LINE)
      throw new RangeError(
        `barCount (${barCount}) must be an integer from 0 to ${MAX_BARS_PER_LINE}`,
      );
  }
  const slots = listTimingSlots(chart);
  const sortedEntries = [...barCountEntries].sort(([a], [b]) => a - b);
  const entries = keepFirstByKey(sortedEntries, (lineIndex) => chart.lines[lineIndex].sourceIndex);
  const cleared = clearLines(
    { song, chart },
    entries.map(([lineIndex]) => lineIndex),
  );
  // The first line of each slot is written first, so that the others can inherit from it.
  const firstEntries = keepFirstByKey(entries, (lineIndex) => slots[lineIndex]);
  return writeMissingCounts(writeMissingCounts(cleared, firstEntries), entries).song.chordPro;
}

/** Like setBarCounts, and also times the matching lines of earlier sections that are estimated. */
export function setBarCountsInMatchingSections(song, barCountEntries, chart = buildChart(song)) {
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
  return setBarCounts(song, [...barCountEntries, ...otherEntries], chart);
}
