import { memoize } from '../memoize';
import { transposeKey } from '../music/keys';
import { getShapeShift } from '../music/songKeys';
import { createChordTransposer } from '../music/transposeChord';
import { resolveLineTiming } from './barCounts';
import { assertSongTextSize } from './chartLimits';
import { groupSections } from './parse/groupSections';
import { orderSections } from './parse/orderSections';
import { parseChordPro } from './parse/parseChordPro';
import { appendLineBars, createTimeline } from './timeline';

const UNTIMED = { barCount: 0, source: null };

// Returns a function that maps a line's marks to displayed marks. Tokens are shared and immutable,
// so each distinct token is transposed once for each combination of key and shift.
function createMarkTransposer(shapeShift) {
  let current = { state: null };
  function selectState(state) {
    const isSame = current.state?.key === state.key && current.state.shift === state.shift;
    if (isSame) return;
    const transposeSymbol = createChordTransposer(state.key, shapeShift + state.shift);
    current = { state, transposeSymbol, displayedTokens: new Map() };
  }
  function transposeMark(mark) {
    const { token } = mark;
    if (!token.symbol) return mark;
    let displayedToken = current.displayedTokens.get(token);
    if (!displayedToken) {
      displayedToken = { ...token, symbol: current.transposeSymbol(token.symbol) };
      current.displayedTokens.set(token, displayedToken);
    }
    return { token: displayedToken, column: mark.column };
  }
  return (marks, state) => {
    if (shapeShift + state.shift === 0) return marks;
    if (state !== current.state) selectState(state);
    return marks.map(transposeMark);
  };
}

// Unlabelled paragraphs share timing with paragraphs of the same length.
function getSectionType({ heading, lyricCount, entries }) {
  if (heading) return heading.type;
  return `paragraph-${entries.some(({ content }) => content.text) ? 'sung' : 'chords'}-${lyricCount}`;
}

function appendSection(builder, section) {
  const { lines, timeline, sections, templatesByType, transposeMarks, getShapeKey } = builder;
  const type = getSectionType(section);
  const label = section.heading?.name ?? null;
  const sectionIndex = sections.length;
  const firstLineIndex = lines.length;
  const firstBarIndex = timeline.bars.length;
  if (!templatesByType.has(type)) templatesByType.set(type, []);
  const templates = templatesByType.get(type);

  function appendLine(lineType, text, marks, sourceIndex, timing) {
    const line = {
      type: lineType,
      text,
      marks,
      sourceIndex,
      sectionIndex,
      firstBarIndex: timeline.bars.length,
      barCount: timing.barCount,
      timingSource: timing.source,
      shapeKey: null,
    };
    lines.push(line);
    return line;
  }

  if (label) appendLine('label', label, [], section.sourceIndex, UNTIMED);
  let lyricIndex = 0;
  for (const entry of section.entries) {
    const { content, state } = entry;
    const isLyric = entry.type === 'lyric';
    const timing = isLyric ? resolveLineTiming(entry, templates, lyricIndex) : UNTIMED;
    const marks = transposeMarks(content.marks, state);
    const line = appendLine(entry.type, content.text, marks, entry.sourceIndex, timing);
    line.shapeKey = getShapeKey(state);
    if (!isLyric) continue;
    lyricIndex += 1;
    builder.firstState ??= state;
    appendLineBars(timeline, line, lines.length - 1, entry);
  }
  const barCount = timeline.bars.length - firstBarIndex;
  sections.push({ type, label, firstLineIndex, firstBarIndex, barCount });
}

/**
 * Returns what is shown and played for a stored song; docs/architecture.md describes the model.
 * Throws a UserFacingError if the song exceeds a limit in constants/limits.js.
 */
export function buildChart(song) {
  assertSongTextSize(song.chordPro);
  const { entries, fingerings, flow } = parseChordPro(song);
  const shapeShift = getShapeShift(song);
  const builder = {
    lines: [],
    sections: [],
    timeline: createTimeline(),
    templatesByType: new Map(),
    transposeMarks: createMarkTransposer(shapeShift),
    getShapeKey: memoize(({ key, shift }) => transposeKey(key, shift + shapeShift)),
    firstState: null,
  };
  for (const section of orderSections(groupSections(entries), flow))
    appendSection(builder, section);

  const { lines, sections, timeline } = builder;
  const { key, shift } = builder.firstState ?? { key: song.originalKey, shift: 0 };
  return {
    lines,
    sections,
    bars: timeline.bars,
    durationMs: timeline.endMs,
    soundingKey: transposeKey(key, shift + song.writtenCapo + song.transpose),
    shapeKey: transposeKey(key, shift + shapeShift),
    isTimingEstimated: lines.some((line) => line.timingSource === 'estimated'),
    definedFingerings: fingerings,
  };
}
