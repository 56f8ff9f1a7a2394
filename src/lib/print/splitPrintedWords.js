import { getTokenText } from '../chart/chartChords';
import { formatAccidentals } from '../music/notes';

const WORD_PATTERN = /\S+\s*|\s+/g;
// Bold chord letters are wider than the average letter of a lyric.
const LABEL_WIDTH_RATIO = 2;

function createLabel({ token }) {
  if (!token.symbol)
    return { kind: token.kind === 'bar' ? 'bar' : 'remark', text: getTokenText(token) };
  return { kind: 'chord', text: token.prefix + formatAccidentals(token.symbol) + token.suffix };
}

function groupLabelsByColumn(marks) {
  const groups = [{ column: 0, labels: [] }];
  for (const mark of marks) {
    if (mark.column !== groups.at(-1).column) groups.push({ column: mark.column, labels: [] });
    groups.at(-1).labels.push(createLabel(mark));
  }
  return groups;
}

// Takes enough words to fill the width of `labels`, so that a long chord opens no gap in the lyric.
function takeTextUnderLabels(wordTexts, labels) {
  const labelLength = labels.reduce((length, label) => length + label.text.length, 0);
  let text = wordTexts.shift() ?? '';
  while (wordTexts.length > 0 && text.length < labelLength * LABEL_WIDTH_RATIO)
    text += wordTexts.shift();
  return text;
}

/**
 * Splits a chart line into words, between which it may wrap. A word is an array of `{ labels, text }`,
 * where the labels, each `{ kind, text }`, are printed above the start of `text`.
 */
export function splitPrintedWords({ text, marks }) {
  if (text === '') return marks.map((mark) => [{ labels: [createLabel(mark)], text }]);
  const groups = groupLabelsByColumn(marks);
  const words = [];
  groups.forEach(({ column, labels }, index) => {
    const wordTexts = text.slice(column, groups[index + 1]?.column).match(WORD_PATTERN) ?? [];
    const syllable = { labels, text: takeTextUnderLabels(wordTexts, labels) };
    if (/\S/.test(text.charAt(column - 1))) words.at(-1).push(syllable);
    else words.push([syllable]);
    for (const wordText of wordTexts) words.push([{ labels: [], text: wordText }]);
  });
  return words;
}
