import { getTokenText } from '../chart/chartChords';
import { formatAccidentals } from '../music/notes';

const WORD_PATTERN = /\S+\s*|\s+/g;

const formatMarkLabel = ({ token }) =>
  token.symbol
    ? token.prefix + formatAccidentals(token.symbol) + token.suffix
    : getTokenText(token);

/**
 * Splits a chart line into words, between which it may wrap. A word is an array of
 * `{ label, isChord, text }`, where `label` is printed above the start of `text`.
 */
export function splitPrintedWords({ text, marks }) {
  const starts = [
    { label: '', isChord: false, column: 0 },
    ...marks.map((mark) => ({
      label: formatMarkLabel(mark),
      isChord: Boolean(mark.token.symbol),
      column: mark.column,
    })),
  ];
  const words = [];
  starts.forEach(({ label, isChord, column }, index) => {
    const [firstText = '', ...otherTexts] =
      text.slice(column, starts[index + 1]?.column).match(WORD_PATTERN) ?? [];
    const syllable = { label, isChord, text: firstText };
    const isInsideWord = /\S/.test(text.charAt(column - 1)) && words.length > 0;
    if (isInsideWord) words.at(-1).push(syllable);
    else if (label || firstText) words.push([syllable]);
    for (const otherText of otherTexts)
      words.push([{ label: '', isChord: false, text: otherText }]);
  });
  return words;
}
