import { memoize } from '../../memoize';
import { parseChord } from '../../music/chordSymbols';

const CHORD_LINE_RATIO = 0.7;

export const BAR_LINE_SOURCE = ':?\\|{1,2}(?::|\\.(?![^\\s|])|\\d>?(?=\\s))?';
const TOKEN_PATTERN = new RegExp(`${BAR_LINE_SOURCE}|(?:[^\\s|:]|:(?!\\|))+`, 'g');
const BAR_LINE_PATTERN = /^:?\|/;
const RHYTHM_PATTERN = /^[-/\\.%~,:*>()–—…]+$/;
// An "x" with exactly five digits is a fingering, such as x32010.
const REPEAT_NUMBER_SOURCE = '(?:\\d{1,4}|\\d{6,12})';
const REPEAT_SOURCE = `\\(?(?:[x×] ?${REPEAT_NUMBER_SOURCE}|\\b${REPEAT_NUMBER_SOURCE} ?[x×])\\)?`;
const REPEAT_PATTERN = new RegExp(`^\\[?${REPEAT_SOURCE}\\]?$`, 'i');
const TRAILING_REPEAT_PATTERN = new RegExp(`(?:^|[\\s\\]:])(${REPEAT_SOURCE})$`, 'i');
const REPEAT_ENDING_CHARACTERS = '0123456789xX×)';
const NO_CHORD_PATTERN = /^\(?N\.?C\.?\)?$/;
const BASS_NOTE_PATTERN = /^\/([A-H][#b♯♭]?)$/;
const LEADING_DECORATION_PATTERN = /^[(/]*/;
const TRAILING_DECORATION_PATTERN = /(?:[-/\\*.,!'’†$~]|\)(?!.*\())*$/;
const CHORD_SEPARATOR_PATTERN = /[-~,/>]/;
const MAX_WORD_LENGTH = 64;
// No notation starts with these letters, which lets most lyric words skip the grammar.
const PLAIN_WORD_START_PATTERN = /^[a-wyzI-MO-WYZ]/;
// These match the chord grammar, but outside brackets they are words: Go, Do, Ah, Eh, Ho.
const AMBIGUOUS_WORD_PATTERN = /^[A-H][oh]\b/;

/** Returns the count in a token such as "x2", "(3x)" or "×4", or null. */
export function parseRepeatCount(text) {
  return REPEAT_PATTERN.test(text) ? Math.max(Number(text.replace(/\D/g, '')), 1) : null;
}

/** Splits "Chorus x2" into `{ rest: 'Chorus', repeatText: 'x2' }`. `repeatText` is '' if none. */
export function splitTrailingRepeat(text) {
  const match =
    REPEAT_ENDING_CHARACTERS.includes(text.at(-1)) && TRAILING_REPEAT_PATTERN.exec(text);
  if (!match) return { rest: text, repeatText: '' };
  return { rest: text.slice(0, -match[1].length).trimEnd(), repeatText: match[1].replace(' ', '') };
}

function readDecoratedChord(word) {
  if (parseChord(word)) return { kind: 'chord', prefix: '', symbol: word, suffix: '' };
  const [prefix] = LEADING_DECORATION_PATTERN.exec(word);
  const [decoration] = TRAILING_DECORATION_PATTERN.exec(word.slice(prefix.length));
  const symbol = word.slice(prefix.length, word.length - decoration.length);
  if (parseChord(symbol)) return { kind: 'chord', prefix, symbol, suffix: decoration };
  // In "(C(add9))" and "C(add9)*" the first closing parenthesis belongs to the chord.
  if (decoration.startsWith(')') && parseChord(`${symbol})`)) {
    return { kind: 'chord', prefix, symbol: `${symbol})`, suffix: decoration.slice(1) };
  }
  return null;
}

// Reads chords that are joined without spaces, such as "G~E7", "D-Dsus" or "C/Am".
function readJoinedChords(word) {
  const separator = CHORD_SEPARATOR_PATTERN.exec(word.replace(/\/(?=[A-H][#b]?[-~,>])/g, ' '))?.[0];
  const chords = separator ? word.split(separator).filter(Boolean).map(readDecoratedChord) : [];
  if (chords.length < 2 || chords.includes(null)) return null;
  return chords;
}

function readNonChord(word) {
  if (BAR_LINE_PATTERN.test(word)) return { kind: 'bar', text: word };
  if (RHYTHM_PATTERN.test(word)) return { kind: 'rhythm', text: word };
  if (NO_CHORD_PATTERN.test(word)) return { kind: 'noChord', text: word };
  if (parseRepeatCount(word)) return { kind: 'repeat', text: word };
  return null;
}

/**
 * Classifies one word of chord notation. Returns `{ kind: 'chord', prefix, symbol, suffix }` for
 * each chord in it, or one `{ kind, text }` of kind bar, rhythm, noChord, repeat, bass or word.
 */
export const classifyWord = memoize((word) => {
  if (word.length > MAX_WORD_LENGTH || PLAIN_WORD_START_PATTERN.test(word))
    return [{ kind: 'word', text: word }];
  const nonChord = readNonChord(word);
  if (nonChord) return [nonChord];
  const bassNote = BASS_NOTE_PATTERN.exec(word)?.[1];
  if (bassNote) return [{ kind: 'bass', prefix: '/', symbol: bassNote, suffix: '' }];
  const chord = readDecoratedChord(word);
  if (chord) return [chord];
  return readJoinedChords(word) ?? [{ kind: 'word', text: word }];
});

/** Splits a line of chord notation at spaces and bar lines into `{ text, column }`. */
export function splitWords(line) {
  const words = [];
  TOKEN_PATTERN.lastIndex = 0;
  for (let match; (match = TOKEN_PATTERN.exec(line));) {
    words.push({ text: match[0], column: match.index });
  }
  return words;
}

// Returns the kind of a word that stands outside brackets.
const getBareKind = memoize((text) =>
  AMBIGUOUS_WORD_PATTERN.test(text) ? 'word' : classifyWord(text)[0].kind,
);

export const isBareChord = (text) => getBareKind(text) === 'chord';

/** Returns whether `text` is ordinary text rather than chord notation, outside brackets. */
export const isPlainWord = (text) => getBareKind(text) === 'word';

/**
 * Counts the chords and the other words in `words`. Bar lines, rhythm marks, repeat counts, N.C.
 * and remarks in parentheses count as neither.
 */
export function countChordWords(words) {
  let chordCount = 0;
  let otherCount = 0;
  let isInRemark = false;
  for (const { text } of words) {
    if (text[0] === '(') isInRemark = true;
    const kind = getBareKind(text);
    if (kind === 'chord') chordCount += 1;
    else if (kind === 'word' && !isInRemark) otherCount += 1;
    if (isInRemark && text.endsWith(')')) isInRemark = false;
  }
  return { chordCount, otherCount };
}

/** Applies the 70% rule to the result of countChordWords. */
export function meetsChordRatio({ chordCount, otherCount }) {
  return chordCount > 0 && chordCount / (chordCount + otherCount) >= CHORD_LINE_RATIO;
}
