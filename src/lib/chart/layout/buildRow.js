import { measureExtraBoldText } from './measureText';

/** Lengths in ems of the chart's font size, shared by the layout and the view. */
export const CHART_METRICS = {
  labelGap: 0.6,
  barGap: 0.16,
  annotationScale: 0.75,
  emptyBarWidth: 1.2,
  chordOnlyBarWidth: 3.4,
  hyphenWidth: 0.5,
};

/** Adds `textWidth`, `labelWidth` and `hasText` to `fragment`, so that each is measured once. */
export function measureFragment(fragment, measureText) {
  const { label, isChord, text } = fragment;
  const labelScale = isChord ? 1 : CHART_METRICS.annotationScale;
  fragment.textWidth = measureText(text);
  fragment.labelWidth = label
    ? measureExtraBoldText(label) * labelScale + CHART_METRICS.labelGap
    : 0;
  fragment.hasText = text.trim() !== '';
  return fragment;
}

function addCell(row, { cellIndex, isBarStart, isWordStart }, minBarWidth) {
  row.cells.push({
    cellIndex,
    isBarStart,
    isWordStart,
    chunks: [],
    minWidth: isBarStart ? minBarWidth : 0,
    // The gap before a bar gives its highlight room; a bar that starts inside a word has none.
    gap: row.cells.length > 0 && isWordStart ? CHART_METRICS.barGap : 0,
    contentWidth: 0,
    width: 0,
  });
}

// A chunk is one label and the text up to the next label or bar; the wider of the two sets its width.
function addChunk(cell, { label, isChord, labelWidth, isWordStart }, previous) {
  if (
    previous &&
    !isWordStart &&
    previous.labelWidth >= previous.textWidth + CHART_METRICS.hyphenWidth
  )
    previous.hasHyphen = previous.text === '' || /\p{L}$/u.test(previous.text);
  const chunk = {
    label,
    isChord,
    labelWidth,
    text: '',
    textWidth: 0,
    hasText: false,
    hasHyphen: false,
    width: 0,
  };
  cell.chunks.push(chunk);
  return chunk;
}

/**
 * Lays the measured `fragments` from `startIndex` up to `endIndex` out as `{ cells, width, hasLabels,
 * hasText }`. It stops after the fragment that exceeds `maxWidth`. `widths` has the row's width after
 * each fragment.
 */
export function buildRow(fragments, { startIndex, endIndex, minBarWidth, maxWidth = Infinity }) {
  const row = { cells: [], width: 0, hasLabels: false, hasText: false };
  const widths = [];
  let cell;
  let chunk;
  let precedingWidth = 0;
  for (let index = startIndex; index < endIndex && row.width <= maxWidth; index += 1) {
    const fragment = fragments[index];
    if (!cell || fragment.isBarStart) {
      precedingWidth = row.width;
      addCell(row, fragment, minBarWidth);
      cell = row.cells.at(-1);
    }
    if (cell.chunks.length === 0 || fragment.label) chunk = addChunk(cell, fragment, chunk);

    const previousChunkWidth = chunk.width;
    chunk.text += fragment.text;
    chunk.textWidth += fragment.textWidth;
    chunk.hasText ||= fragment.hasText;
    const minChunkWidth =
      chunk.label || chunk.hasText ? chunk.labelWidth : CHART_METRICS.emptyBarWidth;
    chunk.width = Math.max(chunk.textWidth, minChunkWidth);
    cell.contentWidth += chunk.width - previousChunkWidth;
    cell.width = Math.max(cell.contentWidth, cell.minWidth) + cell.gap;
    row.width = precedingWidth + cell.width;
    row.hasLabels ||= fragment.label !== '';
    row.hasText ||= fragment.hasText;
    widths.push(row.width);
  }
  return { row, widths };
}
