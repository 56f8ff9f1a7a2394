import { getBarDurationMs, getBeatsPerBar } from '../music/tempo';
import { findWrittenBars } from './barCounts';
import { assertPlayedBarCount, assertPlayedLineCount, assertRepeatCount } from './chartLimits';

const DEFAULT_REPEAT_COUNT = 2;

/** Creates the accumulator of the bars in played order. */
export function createTimeline() {
  return {
    bars: [],
    endMs: 0,
    repeatStartIndex: null,
    firstEndingIndex: null,
    repeatedLineCount: 0,
  };
}

function appendBar(timeline, lineIndex, cellIndex, beatsPerBar, durationMs) {
  timeline.bars.push({ lineIndex, cellIndex, beatsPerBar, startMs: timeline.endMs, durationMs });
  timeline.endMs += durationMs;
}

// Plays the bars from `startIndex` until they total `passCount` passes. The last pass stops at
// `lastPassEndIndex`, which skips a first ending.
function repeatBars(timeline, startIndex, passCount, lastPassEndIndex = timeline.bars.length) {
  const passBars = timeline.bars.slice(startIndex);
  if (passBars.length === 0) return;
  assertRepeatCount(passCount);
  assertPlayedBarCount(timeline.bars.length + passBars.length * (passCount - 1));
  const lastLineIndex = passBars.at(-1).lineIndex;
  timeline.repeatedLineCount += (lastLineIndex - passBars[0].lineIndex + 1) * (passCount - 1);
  assertPlayedLineCount(lastLineIndex + 1 + timeline.repeatedLineCount);
  for (let pass = 2; pass <= passCount; pass += 1) {
    const bars = pass === passCount ? passBars.slice(0, lastPassEndIndex - startIndex) : passBars;
    for (const bar of bars)
      appendBar(timeline, bar.lineIndex, bar.cellIndex, bar.beatsPerBar, bar.durationMs);
  }
}

// Returns the number of the line's bars that are played before the mark at `markIndex`.
function countBarsBeforeMark(line, writtenBars, markIndex) {
  if (writtenBars.length === line.barCount) {
    return writtenBars.filter((bar) => bar.markIndex < markIndex).length;
  }
  const { column } = line.marks[markIndex];
  const position = line.text ? column / line.text.length : markIndex / line.marks.length;
  return Math.round(position * line.barCount);
}

function appendBarsWithRepeatSigns(timeline, line, content, appendCells) {
  const writtenBars = findWrittenBars(content);
  const lineStartIndex = timeline.bars.length;
  const signs = content.marks
    .map(({ token }, markIndex) => ({ text: token.kind === 'bar' ? token.text : '', markIndex }))
    .filter(({ text }) => /[:1]/.test(text));
  const lastClosingSign = signs.findLast(({ text }) => text.startsWith(':'));
  for (const sign of signs) {
    appendCells(countBarsBeforeMark(line, writtenBars, sign.markIndex));
    if (sign.text.startsWith(':')) {
      const isCounted = sign === lastClosingSign && content.repeatCount > 1;
      const passCount = isCounted ? content.repeatCount : DEFAULT_REPEAT_COUNT;
      const startIndex = timeline.repeatStartIndex ?? lineStartIndex;
      repeatBars(timeline, startIndex, passCount, timeline.firstEndingIndex ?? undefined);
      timeline.repeatStartIndex = sign === lastClosingSign ? null : timeline.bars.length;
      timeline.firstEndingIndex = null;
    }
    if (sign.text.endsWith(':')) timeline.repeatStartIndex = timeline.bars.length;
    if (sign.text.includes('1') && timeline.repeatStartIndex !== null) {
      timeline.firstEndingIndex = timeline.bars.length;
    }
  }
  return { hasClosingSign: lastClosingSign !== undefined };
}

/** Appends the bars of `line`, including those that its repeat signs or repeat count play again. */
export function appendLineBars(timeline, line, lineIndex, { content, state }) {
  const beatsPerBar = getBeatsPerBar(state.timeSig);
  const durationMs = getBarDurationMs(state.bpm, beatsPerBar);
  const lineStartIndex = timeline.bars.length;
  assertPlayedBarCount(lineStartIndex + line.barCount);
  let cellIndex = 0;
  function appendCells(endCellIndex) {
    for (; cellIndex < endCellIndex; cellIndex += 1) {
      appendBar(timeline, lineIndex, cellIndex, beatsPerBar, durationMs);
    }
  }

  const hasClosingSign =
    content.hasBarMarks &&
    appendBarsWithRepeatSigns(timeline, line, content, appendCells).hasClosingSign;
  appendCells(line.barCount);
  if (content.repeatCount > 1 && !hasClosingSign)
    repeatBars(timeline, lineStartIndex, content.repeatCount);
}
