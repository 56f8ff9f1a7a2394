import { MAJOR_KEYS, MINOR_KEYS } from '../../constants/music';
import { memoize } from '../memoize';
import { getFifthsIndex, getPitchClass, normalizeNoteName, wrapSemitones } from './notes';

const MAX_KEY_TEXT_LENGTH = 80;
const KEY_PATTERN =
  /^\[?([A-H])\s?([#b♯♭]|-?flat|-?sharp)?\s*(major|maj|minor|min|mi|m|-)?\]?(?:\s*[(,].*)?$/i;
const MINOR_MODE_PATTERN = /^(m|-|[mM][iI].*)$/;
const ACCIDENTAL_WORDS = { flat: 'b', sharp: '#' };
const FIFTHS_FROM_MAJOR_TO_RELATIVE_MINOR = 3;

/** Reads a key as people write it ("bb", "F♯ minor", "[G]"). Returns "Bb", "F#m", "G" or null. */
export function parseKey(text) {
  const match = text.length <= MAX_KEY_TEXT_LENGTH && KEY_PATTERN.exec(text.trim());
  if (!match) return null;
  const [, letter, writtenAccidental = '', mode = ''] = match;
  const accidental = writtenAccidental.toLowerCase().replace('-', '');
  const tonic = normalizeNoteName(
    letter.toUpperCase() + (ACCIDENTAL_WORDS[accidental] ?? accidental),
  );
  return MINOR_MODE_PATTERN.test(mode) ? `${tonic}m` : tonic;
}

/** Describes a parsed `key`. `signature` is the number of sharps, or minus the number of flats. */
export const getKeyInfo = memoize((key) => {
  const isMinor = key.endsWith('m');
  const tonic = isMinor ? key.slice(0, -1) : key;
  const signature = getFifthsIndex(tonic) - (isMinor ? FIFTHS_FROM_MAJOR_TO_RELATIVE_MINOR : 0);
  return { tonic, isMinor, signature, pitchClass: getPitchClass(tonic) };
});

/** transposeKey('E', 6) returns "Bb". A shift of whole octaves keeps the spelling of `key`. */
export function transposeKey(key, semitones) {
  if (wrapSemitones(semitones) === 0) return key;
  const { isMinor, pitchClass } = getKeyInfo(key);
  return (isMinor ? MINOR_KEYS : MAJOR_KEYS)[wrapSemitones(pitchClass + semitones)];
}
