import { SEMITONES_PER_OCTAVE } from '../../constants/music';
import { getModulo } from '../numbers';
import { memoize } from '../memoize';
import { parseChord } from './chordSymbols';
import { getKeyInfo } from './keys';
import { getFifthsIndex } from './notes';
import { createChordTransposer } from './transposeChord';

// Degrees of the major scale along the line of fifths, from six fifths below the tonic.
const DEGREES = 'b5 b2 b6 b3 b7 4 1 5 2 6 3 7 #4 #1 #5 #2'.split(' ');
const TONIC_INDEX = DEGREES.indexOf('1');
const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

function getDegree(note, key) {
  const index = TONIC_INDEX + getFifthsIndex(note) - getFifthsIndex(getKeyInfo(key).tonic);
  return DEGREES[index] ?? DEGREES[getModulo(index, SEMITONES_PER_OCTAVE)];
}

/**
 * formatNashvilleNumber('D7/F#', 'G') returns "5⁷/7". The tonic is 1 in a minor key too. A digit
 * that would follow the degree is raised, so that it cannot be read as part of it.
 */
export function formatNashvilleNumber(symbol, key) {
  const { root, suffix, bass } = parseChord(symbol);
  const raisedSuffix = suffix.replace(/^\d+(?:\/\d+)?/, (digits) =>
    digits.replace('/', '').replace(/\d/g, (digit) => SUPERSCRIPT_DIGITS[digit]),
  );
  return getDegree(root, key) + raisedSuffix + (bass ? `/${getDegree(bass, key)}` : '');
}

/**
 * Returns `formatChord(symbol, shapeKey)`, which gives the label of a displayed shape in
 * `notation`, a value of the chordNotation setting. An empty label hides the chord.
 */
export function createChordFormatter(notation, capo) {
  const getTransposer = memoize((shapeKey) => createChordTransposer(shapeKey, capo));
  const formatters = {
    shapes: (symbol) => symbol,
    concert: (symbol, shapeKey) => getTransposer(shapeKey)(symbol),
    nashville: formatNashvilleNumber,
    hidden: () => '',
  };
  return formatters[notation];
}
