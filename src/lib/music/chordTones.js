import { ChordType, Interval, Note } from 'tonal';
import { memoize } from '../memoize';
import { parseChord } from './chordSymbols';
import { getPitchClass } from './notes';
import { normalizeSuffix } from './suffixes';

const TONAL_SPELLINGS = [
  [/^mmaj/, 'mMaj'],
  [/^aug9/, '9#5'],
  // tonal reads a bare 2 or 4 as other chords than charts mean by them.
  [/^(?=[24])/, 'sus'],
];
const MODIFIER_PATTERN = /(sus|no|omit|maj|add)?([b#+]?)(13|11|[2-79])/g;
const PARTIAL_MODIFIER_PATTERN = /(?:sus|add|maj)$/;
const PERFECT_DEGREES = [4, 5, 11];

const getDegree = (interval) => Interval.get(interval).num;
const removeDegree = (intervals, degree) =>
  intervals.filter((interval) => getDegree(interval) !== degree);

function createInterval(degree, accidental) {
  const isPerfect = PERFECT_DEGREES.includes(degree);
  if (accidental === 'b') return degree + (isPerfect ? 'd' : 'm');
  if (accidental) return degree === 7 ? '7M' : `${degree}A`;
  if (degree === 7) return '7m';
  return degree + (isPerfect ? 'P' : 'M');
}

function applyModifier(intervals, [, keyword, accidental, degreeText]) {
  const degree = Number(degreeText);
  const others = removeDegree(intervals, degree);
  if (keyword === 'no' || keyword === 'omit') return others;
  const interval = keyword === 'maj' && degree === 7 ? '7M' : createInterval(degree, accidental);
  return [...(keyword === 'sus' ? removeDegree(others, 3) : others), interval];
}

// tonal knows the common chord types. What follows the longest one is applied as modifiers.
const getIntervals = memoize((suffix) => {
  const name = TONAL_SPELLINGS.reduce(
    (text, [pattern, spelling]) => text.replace(pattern, spelling),
    suffix,
  );
  // A type never ends inside a modifier such as "sus2".
  const isType = (length) =>
    !PARTIAL_MODIFIER_PATTERN.test(name.slice(0, length)) &&
    !ChordType.get(name.slice(0, length)).empty;
  let typeLength = name.length;
  while (typeLength > 0 && !isType(typeLength)) typeLength -= 1;
  const { intervals } = ChordType.get(name.slice(0, typeLength) || 'major');
  return Array.from(name.slice(typeLength).matchAll(MODIFIER_PATTERN))
    .reduce(applyModifier, intervals)
    .sort((a, b) => getDegree(a) - getDegree(b));
});

function formatDegree(interval) {
  const { num, alt } = Interval.get(interval);
  return (alt < 0 ? 'b' : '#').repeat(Math.abs(alt)) + num;
}

/**
 * Returns the tones of a chord symbol as `{ note, pitchClass, degree }`, or [] if it is not one.
 * `degree` is "1", "b3", "5" and so on, or "bass" for a slash bass that is not otherwise a tone.
 */
export const getChordTones = memoize((symbol) => {
  const chord = parseChord(symbol);
  if (!chord) return [];
  const createTone = (note, degree) => ({ note, pitchClass: getPitchClass(note), degree });
  const tones = getIntervals(normalizeSuffix(chord.suffix)).map((interval) => {
    const note = Note.transpose(chord.root, interval);
    return createTone(/##|bb$/.test(note) ? Note.simplify(note) : note, formatDegree(interval));
  });
  const hasExtraBass =
    chord.bass && !tones.some(({ pitchClass }) => pitchClass === getPitchClass(chord.bass));
  return hasExtraBass ? [createTone(chord.bass, 'bass'), ...tones] : tones;
});

/**
 * Returns the tones that a voicing must contain. As guitarists do, it may leave out the fifth of a
 * chord with four or more tones, and the root and the inner extensions of a larger one.
 */
export function getEssentialTones(tones) {
  const optionalDegrees = [];
  if (tones.length >= 4) optionalDegrees.push('5');
  if (tones.filter(({ degree }) => degree !== 'bass').length >= 5)
    optionalDegrees.push('1', '9', '11');
  return tones.filter(
    ({ degree }, index) =>
      !optionalDegrees.includes(degree) || (index === tones.length - 1 && degree !== '5'),
  );
}
