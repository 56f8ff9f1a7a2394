import { classifyWord, isPlainWord, parseRepeatCount } from '../parse/tokens';

const NON_ASCII_PATTERN = /[^\0-\x7f]/;
const COLUMN_PATTERN = /\P{M}\p{M}*|\p{M}+/gu;

// Joins consecutive plain words, so that a remark such as "(let ring)" stays one item.
function groupWords(words) {
  const items = [];
  for (const { text, column } of words) {
    const isPlain = isPlainWord(text);
    const previous = items.at(-1);
    if (isPlain && previous?.isPlain && column === previous.column + previous.text.length + 1) {
      previous.text += ` ${text}`;
    } else {
      items.push({ text, column, isPlain });
    }
  }
  return items;
}

const formatMark = ({ text, isPlain }) =>
  isPlain ? `[*${text.replace(/[[\]]/g, '')}]` : `[${text}]`;

/** Converts a chord line without a lyric to ChordPro. Unknown words stay lyrics. */
export function convertChordLine(words) {
  return groupWords(words)
    .map((item) => {
      if (item.isPlain) return item.text.startsWith('(') ? formatMark(item) : item.text;
      const { kind } = classifyWord(item.text)[0];
      return kind === 'bar' || kind === 'rhythm' ? item.text : formatMark(item);
    })
    .join(' ');
}

// Maps each column inside a bracketed remark to the column after it, since brackets cannot nest.
function mapBracketedColumns(cells) {
  const endColumns = new Map();
  let openColumn = null;
  Array.from(cells).forEach((cell, column) => {
    if (cell === '[') openColumn = column;
    if (cell !== ']' || openColumn === null) return;
    for (let inner = openColumn + 1; inner <= column; inner += 1) endColumns.set(inner, column + 1);
    openColumn = null;
  });
  return endColumns;
}

/** Inserts the `words` of a chord line into `lyric` as brackets, each at its column. */
export function mergeChords(words, lyric) {
  // A combining mark shares the column of its base character.
  const cells = NON_ASCII_PATTERN.test(lyric) ? lyric.match(COLUMN_PATTERN) : lyric;
  const getText = (start, end) =>
    cells === lyric ? lyric.slice(start, end) : cells.slice(start, end).join('');
  const endColumns = lyric.includes('[') ? mapBracketedColumns(cells) : null;
  let merged = '';
  let cursor = 0;
  for (const item of groupWords(words)) {
    // A repeat count applies to the whole line, so it follows the lyric.
    const writtenColumn = parseRepeatCount(item.text)
      ? Math.max(item.column, cells.length + 1)
      : item.column;
    const column = endColumns?.get(writtenColumn) ?? writtenColumn;
    merged += getText(cursor, column) + (column > cells.length ? ' ' : '') + formatMark(item);
    cursor = Math.max(cursor, column);
  }
  const line = (merged + getText(cursor)).replace(/ {2,}/g, ' ').trim();
  // ChordPro reads "#" in the first column as a remark.
  return line.startsWith('#') ? ` ${line}` : line;
}
