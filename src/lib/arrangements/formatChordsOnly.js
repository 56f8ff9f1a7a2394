import { getTokenText } from '../chart/chartChords';
import { splitBars } from '../chart/layout/splitBars';
import { parseLabel } from '../chart/parse/headings';
import { createChangeFormatter, formatSection, getSectionType } from './chordProParts';

// Annotations are free text, and the repeats are written out.
const KEPT_TOKEN_KINDS = ['chord', 'bass', 'rhythm', 'noChord'];
const HELD_BAR_TEXT = '/';

// A label is free text too, so it is replaced by the section's type and number.
function createLabel(section) {
  if (section.label === null) return null;
  const type = getSectionType(section);
  const name = type[0].toUpperCase() + type.slice(1).replace(/(?=chorus)/, '-');
  const { id, isKnownType } = parseLabel(section.label);
  const number = isKnownType && /\d+/.exec(id)?.[0];
  return number ? `${name} ${number}` : name;
}

/** Returns the text of each bar of `line`. The marks of a pickup join the first bar. */
function formatBars(line) {
  const tokensByBar = Array.from({ length: line.barCount }, () => []);
  for (const { cellIndex, marks } of splitBars(line))
    tokensByBar[cellIndex ?? 0].push(...marks.map(({ token }) => token));
  return tokensByBar.map(
    (tokens) =>
      tokens
        .filter(({ kind }) => KEPT_TOKEN_KINDS.includes(kind))
        .map((token) => `[${getTokenText(token)}]`)
        .join(' ') || `[${HELD_BAR_TEXT}]`,
  );
}

/** Splits the played bars into runs of consecutive bars of one line. */
function listBarRuns(bars) {
  const runs = [];
  for (const { lineIndex, cellIndex } of bars) {
    const run = runs.at(-1);
    if (run?.lineIndex === lineIndex && run.endCellIndex === cellIndex) run.endCellIndex += 1;
    else runs.push({ lineIndex, startCellIndex: cellIndex, endCellIndex: cellIndex + 1 });
  }
  return runs;
}

/** Returns ChordPro with the played bars of `chart` (buildTimedChart) and none of its free text. */
export function formatChordsOnly(chart, song) {
  const formatChanges = createChangeFormatter(chart, song);
  const sections = [];
  for (const { lineIndex, startCellIndex, endCellIndex } of listBarRuns(chart.bars)) {
    const line = chart.lines[lineIndex];
    const source = chart.sections[line.sectionIndex];
    if (sections.at(-1)?.source !== source)
      sections.push({ source, type: getSectionType(source), label: createLabel(source), rows: [] });
    const barTexts = formatBars(line).slice(startCellIndex, endCellIndex);
    sections.at(-1).rows.push(...formatChanges(line), `| ${barTexts.join(' | ')} |`);
  }
  return sections.map(formatSection).join('\n\n');
}
