import { findWrittenBars } from '../barCounts';

// A shorter lyric before the first chord is a pickup; a longer one is sung over the previous chord.
const MIN_HELD_LEAD_LENGTH = 8;

function listChordStarts(marks) {
  return marks.flatMap(({ token, column }, markIndex) =>
    token.kind === 'chord' || token.kind === 'noChord' ? [{ markIndex, column }] : [],
  );
}

// Selects `barCount` of the chords, in order, nearest to an even division of the line.
function selectChordStarts(chordStarts, barCount, textLength) {
  const getPosition = (index) => (textLength > 0 ? chordStarts[index].column : index);
  const firstPosition = getPosition(0);
  const barLength = ((textLength || chordStarts.length) - firstPosition) / barCount;
  const selected = [];
  let index = 0;
  for (let barIndex = 0; barIndex < barCount; barIndex += 1) {
    const getDistance = (candidate) =>
      Math.abs(getPosition(candidate) - firstPosition - barIndex * barLength);
    const lastIndex = chordStarts.length - (barCount - barIndex);
    while (index < lastIndex && getDistance(index + 1) < getDistance(index)) index += 1;
    selected.push(chordStarts[index]);
    index += 1;
  }
  return selected;
}

// Returns the start of the word nearest to `target` within (`minimum`, `end`), or `end`.
function findWordStart(text, target, minimum, end) {
  const candidates = [text.lastIndexOf(' ', target - 1) + 1, text.indexOf(' ', target) + 1].filter(
    (column) => column > minimum && column < end,
  );
  return candidates.sort((a, b) => Math.abs(a - target) - Math.abs(b - target))[0] ?? end;
}

// Gives each extra bar to the chord with the most text for each bar, and divides that text.
function divideChordSpans(chordStarts, barCount, { text, marks }) {
  const hasLead = chordStarts.length === 0 || chordStarts[0].column >= MIN_HELD_LEAD_LENGTH;
  const starts = hasLead ? [{ markIndex: 0, column: 0 }, ...chordStarts] : chordStarts;
  const spans = starts.map((start, index) => ({
    start,
    end: starts[index + 1] ?? { markIndex: marks.length, column: text.length },
    barCount: 1,
  }));
  const getDensity = (span) => (span.end.column - span.start.column + 1) / span.barCount;
  for (let assignedCount = spans.length; assignedCount < barCount; assignedCount += 1) {
    spans.reduce((densest, span) =>
      getDensity(span) > getDensity(densest) ? span : densest,
    ).barCount += 1;
  }
  return spans.flatMap(({ start, end, barCount: spanBarCount }) => {
    const spanStarts = [start];
    for (let index = 1; index < spanBarCount; index += 1) {
      const target = Math.round(
        start.column + ((end.column - start.column) * index) / spanBarCount,
      );
      const previous = spanStarts.at(-1);
      const column = findWordStart(text, target, previous.column, end.column);
      let { markIndex } = previous;
      while (
        markIndex < end.markIndex &&
        (column === end.column || marks[markIndex].column < column)
      )
        markIndex += 1;
      spanStarts.push({ markIndex, column });
    }
    return spanStarts;
  });
}

function findBarStarts(line) {
  if (line.barCount === 0) return [];
  const writtenBars = findWrittenBars(line);
  if (writtenBars.length === line.barCount) return writtenBars;
  const chordStarts = listChordStarts(line.marks);
  return chordStarts.length >= line.barCount
    ? selectChordStarts(chordStarts, line.barCount, line.text.length)
    : divideChordSpans(chordStarts, line.barCount, line);
}

/**
 * Splits a chart line into cells of `{ cellIndex, column, text, marks }`, one for each bar. A pickup,
 * or a line that takes no time, is a cell whose `cellIndex` is null.
 */
export function splitBars(line) {
  const starts = [{ markIndex: 0, column: 0 }, ...findBarStarts(line)];
  return starts
    .map((start, index) => ({
      cellIndex: index === 0 ? null : index - 1,
      column: start.column,
      text: line.text.slice(start.column, starts[index + 1]?.column),
      marks: line.marks.slice(start.markIndex, starts[index + 1]?.markIndex),
    }))
    .filter(({ cellIndex, text, marks }) => cellIndex !== null || text.trim() || marks.length > 0);
}
