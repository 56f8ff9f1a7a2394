import { classifyLines } from '../chart/import/classifyLines';
import { isSongTextWithinLimit } from '../chart/chartLimits';
import { getKeyInfo } from '../music/keys';
import { getNoteAtFifthsIndex } from '../music/notes';

// Each chord of a key as [fifths from the relative major's tonic, suffix], most used first.
const MAJOR_KEY_CHORDS = [
  [0, ''],
  [-1, ''],
  [1, ''],
  [3, 'm'],
  [2, 'm'],
  [4, 'm'],
  [1, '7'],
];
const MINOR_KEY_CHORDS = [
  [3, 'm'],
  [2, 'm'],
  [4, ''],
  [0, ''],
  [-1, ''],
  [1, ''],
  [4, 'm'],
];
const FIELD_DIRECTIVE_NAMES = ['title', 'artist', 'capo'];

/** Returns the chords that the editor's toolbar offers for `key`. */
export function getKeyChords(key) {
  const { signature, isMinor } = getKeyInfo(key);
  return (isMinor ? MINOR_KEY_CHORDS : MAJOR_KEY_CHORDS).map(
    ([fifths, suffix]) => getNoteAtFifthsIndex(signature + fifths) + suffix,
  );
}

/**
 * Inserts `snippet` at the index `cursor` and returns the new `{ text, cursor }`.
 * With `isOwnLine`, line breaks are added where the snippet would share a line.
 */
export function insertSnippet(text, cursor, { snippet, isOwnLine = false, cursorOffset = 0 }) {
  const before = text.slice(0, cursor);
  const after = text.slice(cursor);
  const leadingBreak = isOwnLine && before && !before.endsWith('\n') ? '\n' : '';
  const inserted = leadingBreak + snippet + (isOwnLine ? '\n' : '');
  return {
    text: before + inserted + after,
    cursor: before.length + inserted.length + cursorOffset,
  };
}

/** Returns the line of `text` that contains the index `cursor`. */
export function getLineAt(text, cursor) {
  const startIndex = text.slice(0, cursor).lastIndexOf('\n') + 1;
  return text.slice(startIndex).split('\n', 1)[0];
}

/** Returns whether `text` has chord lines without brackets, tablature or a header to convert. */
export function hasUnconvertedLines(text) {
  if (!isSongTextWithinLimit(text)) return false;
  return classifyLines(text, {}).some(
    ({ kind, words, directive }) =>
      kind === 'tab' ||
      kind === 'tags' ||
      (kind === 'chords' && words.length > 1) ||
      FIELD_DIRECTIVE_NAMES.includes(directive?.name),
  );
}
