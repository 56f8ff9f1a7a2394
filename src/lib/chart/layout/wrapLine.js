import { buildRow, CHART_METRICS, measureFragment } from './buildRow';
import { createFragments } from './createFragments';
import { measureBoldText, measureMediumText } from './measureText';
import { splitBars } from './splitBars';

const MIN_LAST_ROW_RATIO = 0.3;
const BALANCED_ROW_SLACK = 1.4;

// Splits a fragment that is wider than a row, such as text without spaces, between characters.
function splitWideFragment(fragment, maxWidth, measureText) {
  if (fragment.textWidth <= maxWidth) return fragment;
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
  return parts.map((part) => measureFragment(part, measureText));
}

// Returns the index at which a row ends whose last `widths` entry exceeds `maxWidth`: at a bar line if
// one is in the later part of the row, else between words, else wherever the row is full.
function findRowEnd(fragments, startIndex, widths, maxWidth) {
  const fullIndex = startIndex + widths.length - 1;
  let wordBreakIndex = null;
  for (let index = fullIndex; index > startIndex; index -= 1) {
    const { isBarStart, isWordStart } = fragments[index];
    if (isWordStart && isBarStart && widths[index - startIndex - 1] >= maxWidth / 3) return index;
    if (isWordStart) wordBreakIndex ??= index;
  }
  return wordBreakIndex ?? Math.max(fullIndex, startIndex + 1);
}

function splitRows(fragments, maxWidth, minBarWidth) {
  const rows = [];
  for (let startIndex = 0; startIndex < fragments.length;) {
    const rest = buildRow(fragments, {
      startIndex,
      endIndex: fragments.length,
      minBarWidth,
      maxWidth,
    });
    if (rest.row.width <= maxWidth) return [...rows, rest.row];
    const endIndex = findRowEnd(fragments, startIndex, rest.widths, maxWidth);
    rows.push(buildRow(fragments, { startIndex, endIndex, minBarWidth }).row);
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
  const minBarWidth = line.text ? 0 : Math.min(CHART_METRICS.chordOnlyBarWidth, maxWidth);
  const lineFragments = createFragments(splitBars(line), (symbol) =>
    formatChord(symbol, line.shapeKey),
  ).map((fragment) => measureFragment(fragment, measureText));
  const { row: wholeLine } = buildRow(lineFragments, {
    startIndex: 0,
    endIndex: lineFragments.length,
    minBarWidth,
  });
  if (wholeLine.width <= maxWidth) return [wholeLine];

  const fragments = lineFragments.flatMap((fragment) =>
    splitWideFragment(fragment, maxWidth, measureText),
  );
  const rows = splitRows(fragments, maxWidth, minBarWidth);
  if (rows.at(-1).width >= maxWidth * MIN_LAST_ROW_RATIO) return rows;

  // Narrower rows move a bar down to a last row that would hold a single word or chord.
  const balancedWidth = Math.min(maxWidth, (wholeLine.width / rows.length) * BALANCED_ROW_SLACK);
  const balancedRows = splitRows(fragments, balancedWidth, minBarWidth);
  const endsAtWords = balancedRows.every(({ cells }) => cells[0].isWordStart);
  return balancedRows.length === rows.length && endsAtWords ? balancedRows : rows;
}
