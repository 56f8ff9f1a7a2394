import { SEMITONES_PER_OCTAVE } from '../../constants/music';
import { memoize } from '../memoize';
import { parseChord } from './chordSymbols';
import { getKeyInfo, transposeKey } from './keys';
import { getFifthsIndex, getNoteAtFifthsIndex, wrapSemitones } from './notes';

// All spelling is arithmetic on the line of fifths, where enharmonic notes are 12 apart.
// An "offset" is a note's fifths index minus the key signature; the scale has offsets -1 to 5.
const MAX_DIATONIC_OFFSET = 5;
const MIN_DIATONIC_OFFSET = -1;
const MIN_LOWERED_OFFSET = -6;
const RAISED_FOURTH_OFFSET = 6;
const MINOR_LEADING_TONE_OFFSET = 8;
const COMMON_NAME_RANGE = { minimum: getFifthsIndex('Gb'), maximum: getFifthsIndex('A#') };
const SINGLE_ACCIDENTAL_RANGE = { minimum: getFifthsIndex('Fb'), maximum: getFifthsIndex('B#') };

// Fifths from the root to a chord tone, by semitones above the root.
const TRIAD_TONE_FIFTHS = { 3: -3, 4: 4, 7: 1 };
const SEVENTH_TONE_FIFTHS = { 10: -2, 11: 5 };

function respellWithinRange(fifthsIndex, { minimum, maximum }) {
  if (fifthsIndex > maximum) return fifthsIndex - SEMITONES_PER_OCTAVE;
  if (fifthsIndex < minimum) return fifthsIndex + SEMITONES_PER_OCTAVE;
  return fifthsIndex;
}

const isDiatonicOffset = (offset) => offset >= MIN_DIATONIC_OFFSET && offset <= MAX_DIATONIC_OFFSET;

// A chromatic note written as a raised degree stays raised in a key without flats, and wherever
// it functions as a leading tone. Every other chromatic note is a lowered degree.
function isRaisedDegree(writtenOffset, targetKey, quality) {
  if (writtenOffset <= MAX_DIATONIC_OFFSET) return false;
  const maxLeadingToneOffset = targetKey.isMinor ? MINOR_LEADING_TONE_OFFSET : RAISED_FOURTH_OFFSET;
  return (
    targetKey.signature >= 0 || quality === 'diminished' || writtenOffset <= maxLeadingToneOffset
  );
}

function transposeNote(noteName, sourceKey, targetKey, quality) {
  const writtenOffset = getFifthsIndex(noteName) - sourceKey.signature;
  const offset = wrapSemitones(writtenOffset - MIN_LOWERED_OFFSET) + MIN_LOWERED_OFFSET;
  if (isDiatonicOffset(offset)) return targetKey.signature + offset;
  const isRaised = isRaisedDegree(writtenOffset, targetKey, quality);
  const chromaticOffset = isRaised ? offset + SEMITONES_PER_OCTAVE : offset;
  return respellWithinRange(targetKey.signature + chromaticOffset, COMMON_NAME_RANGE);
}

function transposeBass(chord, rootIndex, sourceKey, targetKey) {
  const bassIndex = transposeNote(chord.bass, sourceKey, targetKey, chord.quality);
  const semitonesAboveRoot = wrapSemitones((bassIndex - rootIndex) * 7);
  const isChromatic = !isDiatonicOffset(bassIndex - targetKey.signature);
  const chordToneFifths =
    TRIAD_TONE_FIFTHS[semitonesAboveRoot] ??
    (isChromatic ? SEVENTH_TONE_FIFTHS[semitonesAboveRoot] : undefined);
  if (chordToneFifths === undefined) return bassIndex;
  return respellWithinRange(rootIndex + chordToneFifths, SINGLE_ACCIDENTAL_RANGE);
}

function transposeSymbol(symbol, sourceKey, targetKey) {
  const chord = parseChord(symbol);
  const rootIndex = transposeNote(chord.root, sourceKey, targetKey, chord.quality);
  const rootAndSuffix = getNoteAtFifthsIndex(rootIndex) + chord.suffix;
  if (!chord.bass) return rootAndSuffix;
  const bassIndex = transposeBass(chord, rootIndex, sourceKey, targetKey);
  return `${rootAndSuffix}/${getNoteAtFifthsIndex(bassIndex)}`;
}

/**
 * Returns a function that shifts a valid chord symbol, written in `key`, by `semitones` and spells
 * it for the resulting key. The suffix is unchanged. A shift of whole octaves is the identity.
 */
export function createChordTransposer(key, semitones) {
  if (wrapSemitones(semitones) === 0) return (symbol) => symbol;
  const sourceKey = getKeyInfo(key);
  const targetKey = getKeyInfo(transposeKey(key, semitones));
  return memoize((symbol) => transposeSymbol(symbol, sourceKey, targetKey));
}
