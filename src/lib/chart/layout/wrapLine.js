import { createFragments } from './createFragments';
import { measureBoldText, measureExtraBoldText, measureMediumText } from './measureText';
import { splitBars } from './splitBars';

/** Lengths in ems of the chart's font size, shared by the layout and the view. */
export const CHART_METRICS = {
  labelGap: 0.6,
  barGap: 0.16,
  annotationScale: 0.75,
  emptyBarWidth: 1.2,
  chordOnlyBarWidth: 3.4,
  hyphenWidth: 0.5,
};

const MIN_LAST_ROW_RATIO = 0.3;
const BALANCED_ROW_SLACK = 1.4;

function measureLabel({ label, isChord }) {
  if (!label) return 0;
  return (
    measureExtraBoldText(label) * (isChord ? 1 : CHART_METRICS.annotationScale) +
    CHART_METRICS.labelGap
  );
}

// A chunk is one label and the text up to the next label or bar; the wider of the two sets its width.
function groupChunks(fragments, measureText) {
  const chunks = [];
  for (const fragment of fragments) {
    const previous = chunks.at(-1);
    if (previous && !fragment.label && !fragment.isBarStart) previous.text += fragment.text;
    else chunks.push({ ...fragment });
  }
  chunks.forEach((chunk, index) => {
    const textWidth = measureText(chunk.text);
    const labelWidth =
      chunk.label || chunk.text.trim() ? measureLabel(chunk) : CHART_METRICS.emptyBarWidth;
    const splitsWord = chunks[index + 1]?.isWordStart === false && /\p{L}$/u.test(chunk.text);
    chunk.hasHyphen = splitsWord && labelWidth >= textWidth + CHART_METRICS.hyphenWidth;
    chunk.width = Math.max(textWidth, labelWidth);
  });
  return chunks;
}

function groupCells(fragments, { measureText, minBarWidth }) {
  const cells = [];
  for (const chunk of groupChunks(fragments, measureText)) {
    const { cellIndex, isBarStart, isWordStart } = chunk;
    if (cells.length === 0 || isBarStart)
      cells.push({ cellIndex, isBarStart, isWordStart, chunks: [], width: 0 });
    cells.at(-1).chunks.push(chunk);
    cells.at(-1).width += chunk.width;
  }
  for (const cell of cells) {
    cell.minWidth = cell.isBarStart ? minBarWidth : 0;
    // The gap before a bar gives its highlight room; a bar that starts inside a word has none.
    cell.gap = cell !== cells[0] && cell.isWordStart ? CHART_METRICS.barGap : 0;
    cell.width = Math.max(cell.width, cell.minWidth) + cell.gap;
  }
  return cells;
}

const sumWidths = (cells) => cells.reduce((width, cell) => width + cell.width, 0);

// Splits a fragment that is wider than a row, such as text without spaces, between characters.
function splitWideFragment(fragment, maxWidth, measureText) {
  if (measureText(fragment.text) <= maxWidth) return [fragment];
  const parts = [{ ...fragment, text: '' }];
  let width = 0;
  for (const character of fragment.text) {
    const characterWidth = measureText(character);
    if (width > 0 && width + characterWidth > maxWidth) {
      parts.push({
        ...fragment,
        label: '',
        isChord: false,
        text: '',
        isBarStart: false,
        isWordStart: true,
      });
      width = 0;
    }
    parts.at(-1).text += character;
    width += characterWidth;
  }
  return parts;
}

// Returns the index at which the row that starts at `startIndex` ends: at a bar line if one is in
// the later part of the row, else between words, else wherever the row is full.
function findRowEnd(fragments, startIndex, maxWidth, options) {
  let endIndex = startIndex + 1;
  const measureRow = (end) => sumWidths(groupCells(fragments.slice(startIndex, end), options));
  while (endIndex < fragments.length && measureRow(endIndex + 1) <= maxWidth) endIndex += 1;
  if (endIndex === fragments.length) return endIndex;
  let wordBreakIndex = null;
  for (let index = endIndex; index > startIndex; index -= 1) {
    const { isBarStart, isWordStart } = fragments[index];
    if (isWordStart && isBarStart && measureRow(index) >= maxWidth / 3) return index;
    if (isWordStart) wordBreakIndex ??= index;
  }
  return wordBreakIndex ?? endIndex;
}

function splitRows(fragments, maxWidth, options) {
  const rows = [];
  for (let startIndex = 0; startIndex < fragments.length;) {
    const endIndex = findRowEnd(fragments, startIndex, maxWidth, options);
    rows.push(groupCells(fragments.slice(startIndex, endIndex), options));
    startIndex = endIndex;
  }
  return rows;
}

/**
 * Wraps a lyric or comment line into rows no wider than `maxWidth` ems. A row is
 * `{ cells, width, hasLabels, hasText }`, and a cell holds the chunks of one bar within that row.
 */
export function wrapLine(line, maxWidth, { isBold, formatChord }) {
  const measureText = isBold ? measureBoldText : measureMediumText;
  const options = {
    measureText,
    minBarWidth: line.text ? 0 : Math.min(CHART_METRICS.chordOnlyBarWidth, maxWidth),
  };
  const createRow = (cells) => ({
    cells,
    width: sumWidths(cells),
    hasLabels: cells.some(({ chunks }) => chunks.some(({ label }) => label)),
    hasText: cells.some(({ chunks }) => chunks.some(({ text }) => text.trim())),
  });

  const lineFragments = createFragments(splitBars(line), (symbol) =>
    formatChord(symbol, line.shapeKey),
  );
  const lineCells = groupCells(lineFragments, options);
  const lineWidth = sumWidths(lineCells);
  if (lineWidth <= maxWidth) return [createRow(lineCells)];

  const fragments = lineFragments.flatMap((fragment) =>
    splitWideFragment(fragment, maxWidth, measureText),
  );
  const wrapAt = (rowWidth) => splitRows(fragments, rowWidth, options).map(createRow);
  const rows = wrapAt(maxWidth);
  if (rows.at(-1).width >= maxWidth * MIN_LAST_ROW_RATIO) return rows;

  // Narrower rows move a bar down to a last row that would hold a single word or chord.
  const balancedRows = wrapAt(Math.min(maxWidth, (lineWidth / rows.length) * BALANCED_ROW_SLACK));
  const endsAtWords = balancedRows.every(({ cells }) => cells[0].isWordStart);
  return balancedRows.length === rows.length && endsAtWords ? balancedRows : rows;
}
