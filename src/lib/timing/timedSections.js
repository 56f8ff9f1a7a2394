import { getMarkSymbols } from '../chart/chartChords';
import { formatAccidentals } from '../music/notes';

/** Returns whether the user can set the bars of `line`. A line that is only a remark has none. */
const isTimedLine = (line) => line.barCount > 0 || line.timingSource === 'saved';

/** Returns the chords of `line`, separated by en spaces, which no platform collapses. */
export const formatLineChords = (line) =>
  getMarkSymbols(line.marks).map(formatAccidentals).join('\u2002');

/** Returns the lyric of `line`, or its chords if it has none. */
export const getLineTitle = (line) => line.text.trim() || formatLineChords(line) || 'No chord';

export const getSectionName = (chart, sectionIndex) =>
  chart.sections[sectionIndex].label ?? `Part ${sectionIndex + 1}`;

/**
 * Returns, by line index, the identifier that a lyric line shares with the same line of every
 * section of its type. buildChart passes timing on between such lines.
 */
export function listTimingSlots(chart) {
  const lyricCounts = chart.sections.map(() => 0);
  return chart.lines.map(({ type, sectionIndex }) => {
    if (type !== 'lyric') return null;
    lyricCounts[sectionIndex] += 1;
    return `${chart.sections[sectionIndex].type}:${lyricCounts[sectionIndex]}`;
  });
}

/**
 * Returns the sections that take time as `{ sectionIndex, name, barCount, playCount, lineIndexes }`.
 * A section that is written once and played several times is listed once.
 */
export function listTimedSections(chart) {
  const lineIndexesBySection = chart.sections.map(() => []);
  chart.lines.forEach((line, lineIndex) => {
    if (isTimedLine(line)) lineIndexesBySection[line.sectionIndex].push(lineIndex);
  });
  const sectionsBySource = new Map();
  lineIndexesBySection.forEach((lineIndexes, sectionIndex) => {
    if (lineIndexes.length === 0) return;
    const { sourceIndex } = chart.lines[lineIndexes[0]];
    if (!sectionsBySource.has(sourceIndex)) {
      const { barCount } = chart.sections[sectionIndex];
      const name = getSectionName(chart, sectionIndex);
      sectionsBySource.set(sourceIndex, {
        sectionIndex,
        name,
        barCount,
        playCount: 0,
        lineIndexes,
      });
    }
    sectionsBySource.get(sourceIndex).playCount += 1;
  });
  return Array.from(sectionsBySource.values());
}

/** Returns the bar count that all of `lineIndexes` have, or null if they differ. */
export function findCommonBarCount(chart, lineIndexes) {
  const barCounts = new Set(lineIndexes.map((lineIndex) => chart.lines[lineIndex].barCount));
  return barCounts.size === 1 ? [...barCounts][0] : null;
}
