import { formatAccidentals } from '../../music/notes';
import { getTokenText } from '../chartChords';

const PLAIN_BAR_LINE_PATTERN = /^\|+\.?$/;
const MAX_LABEL_LENGTH = 24;
const WORD_PATTERN = /\S+ ?| /g;

function formatChordLabel(token, formatChord) {
  const symbol = formatChord(token.symbol);
  return symbol && token.prefix + formatAccidentals(symbol) + token.suffix;
}

// Plain bar lines are drawn as the edge of a cell. A long annotation is split so that it can wrap.
function createLabels(token, formatChord) {
  if (token.symbol) {
    const label = formatChordLabel(token, formatChord);
    return label ? [{ label, isChord: true }] : [];
  }
  if (token.kind === 'bar' && PLAIN_BAR_LINE_PATTERN.test(token.text)) return [];
  const text = getTokenText(token);
  const labels = text.length > MAX_LABEL_LENGTH ? text.match(/\S{1,24}/g) : [text];
  return labels.filter(Boolean).map((label) => ({ label, isChord: false }));
}

function splitCellAtMarks(cell, formatChord) {
  const labelled = cell.marks.flatMap(({ token, column }) =>
    createLabels(token, formatChord).map((label) => ({ ...label, offset: column - cell.column })),
  );
  const starts = [{ label: '', isChord: false, offset: 0 }, ...labelled];
  return starts.map(({ label, isChord, offset }, index) => ({
    label,
    isChord,
    text: cell.text.slice(offset, starts[index + 1]?.offset).replace(/[\s\u00ad]+/g, ' '),
  }));
}

/**
 * Splits the cells of a line into the smallest units of wrapping: a word, or the part of a word
 * under one label. Each is `{ cellIndex, label, isChord, text, isBarStart, isWordStart }`.
 * `formatChord` maps a chord symbol to the text shown for it, or to '' to hide it.
 */
export function createFragments(cells, formatChord) {
  const fragments = [];
  let isAtWordStart = true;
  let isAfterSpace = true;
  for (const cell of cells) {
    const firstIndex = fragments.length;
    const addFragment = (label, isChord, text) => {
      const isBarStart = cell.cellIndex !== null && fragments.length === firstIndex;
      const previous = fragments.at(-1);
      if (text === ' ' && !label && previous) {
        previous.text += ' ';
      } else {
        const isWordStart = isAtWordStart || text.trim() === '';
        fragments.push({
          cellIndex: cell.cellIndex,
          label,
          isChord,
          text,
          isBarStart,
          isWordStart,
        });
      }
      if (text) isAfterSpace = text.endsWith(' ');
      isAtWordStart = isAfterSpace;
    };
    for (const { label, isChord, text } of splitCellAtMarks(cell, formatChord)) {
      const [firstWord = '', ...words] =
        (isAfterSpace && !label ? text.trimStart() : text).match(WORD_PATTERN) ?? [];
      if (label || firstWord) addFragment(label, isChord, firstWord);
      for (const word of words) addFragment('', false, word);
    }
    if (cell.cellIndex !== null && fragments.length === firstIndex) addFragment('', false, '');
  }
  return fragments;
}
