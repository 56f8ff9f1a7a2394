import { memoize } from '../../memoize';
import {
  BAR_LINE_SOURCE,
  classifyWord,
  countChordWords,
  meetsChordRatio,
  parseRepeatCount,
  splitTrailingRepeat,
  splitWords,
} from './tokens';

const BAR_LINE_SPLIT_PATTERN = new RegExp(`(${BAR_LINE_SOURCE})`);
const NOTATION_ONLY_PATTERN = /^[\s\-/\\.%~,:*>()–—…]*$/;

/** Returns the tokens between a pair of brackets. Text that is not chord notation is one word. */
export const parseBracketContent = memoize((content) => {
  const isAnnotation = content.startsWith('*');
  const text = (isAnnotation ? content.slice(1) : content).trim();
  const words = splitWords(text);
  const tokens = words.flatMap((word) => classifyWord(word.text));
  const isNotation = isAnnotation
    ? tokens.every(({ kind }) => kind === 'bar' || kind === 'repeat')
    : tokens.every(({ kind }) => kind !== 'word') || meetsChordRatio(countChordWords(words));
  return isNotation ? tokens : [{ kind: 'word', text }];
});

function appendMarks(line, tokens) {
  const column = line.text.length;
  for (let index = 0; index < tokens.length; index += 1) {
    const token = tokens[index];
    line.marks.push({ token, column });
    if (token.kind === 'chord') line.chordCount += 1;
    else if (token.kind === 'bar') line.hasBarMarks = true;
    else if (token.kind === 'repeat') line.repeatCount = parseRepeatCount(token.text);
  }
}

function appendTextWithBarLines(line, text) {
  text.split(BAR_LINE_SPLIT_PATTERN).forEach((part, index) => {
    if (index % 2 === 1) appendMarks(line, classifyWord(part));
    else line.text += part;
  });
}

function appendTextAsMarks(line, text) {
  for (const word of splitWords(text)) appendMarks(line, classifyWord(word.text));
}

function appendPlainText(line, text) {
  line.text += text;
}

function scanLine(source, appendText) {
  const line = { text: '', marks: [], chordCount: 0, hasBarMarks: false, repeatCount: 1 };
  const parts = source.split('[');
  appendText(line, parts[0]);
  for (let index = 1; index < parts.length; index += 1) {
    const part = parts[index];
    const closeIndex = part.indexOf(']');
    if (closeIndex < 0) {
      appendText(line, `[${part}`);
    } else {
      appendMarks(line, parseBracketContent(part.slice(0, closeIndex)));
      appendText(line, part.slice(closeIndex + 1));
    }
  }
  return line;
}

/**
 * Parses one trimmed ChordPro line into its lyric `text` and `marks`. A mark is `{ token, column }`,
 * where `column` indexes `text`. A line without lyrics has an empty `text`.
 */
export function parseInlineChords(writtenSource) {
  const { rest, repeatText } = splitTrailingRepeat(writtenSource);
  const source = repeatText ? `${rest} [${repeatText}]` : rest;
  const line = scanLine(source, source.includes('|') ? appendTextWithBarLines : appendPlainText);
  const hasLyrics = line.marks.length === 0 || !NOTATION_ONLY_PATTERN.test(line.text);
  return hasLyrics ? line : scanLine(source, appendTextAsMarks);
}

/** Parses one row of a grid, whose chords have no brackets. Margin text is never a chord. */
export function parseGridRow(source) {
  const firstBarIndex = source.indexOf('|');
  const marginText = source.slice(0, Math.max(firstBarIndex, 0)).trim();
  const hasMargin = splitWords(marginText).length === 1;
  const line = scanLine(hasMargin ? `[*${marginText}]` : '', appendPlainText);
  appendTextAsMarks(line, source.slice(hasMargin ? firstBarIndex : 0).replace(/[[\]]/g, ' '));
  return line;
}
