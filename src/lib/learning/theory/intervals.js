import { Interval } from 'tonal';
import { memoize } from '../../memoize';
import { addArticle } from '../text';

const NUMBER_NAMES = 'unison second third fourth fifth sixth seventh octave ninth'.split(' ');
const QUALITY_NAMES = { P: 'perfect', M: 'major', m: 'minor', A: 'augmented', d: 'diminished' };
const SHORT_NAMES = { '1P': 'root', '4A': 'tritone', '8P': 'octave', '9M': 'ninth' };

/** One interval for each size from 1 to 12 semitones, in tonal's notation. */
export const INTERVALS = '2m 2M 3m 3M 4P 4A 5P 6m 6M 7m 7M 8P'.split(' ');

export const getSemitoneCount = memoize((interval) => Interval.semitones(interval));

/** Returns the number of letters that `interval` spans, including both ends. */
export const getLetterCount = (interval) => Interval.num(interval);

/** getNumberName(3) returns "third". */
export const getNumberName = (letterCount) => NUMBER_NAMES[letterCount - 1];

/** getIntervalName('3m') returns "minor third". */
export function getIntervalName(interval) {
  const { q: quality, num: letterCount } = Interval.get(interval);
  return SHORT_NAMES[interval] ?? `${QUALITY_NAMES[quality]} ${getNumberName(letterCount)}`;
}

/** describeInterval('8P') returns "an octave". */
export const describeInterval = (interval) => addArticle(getIntervalName(interval));

/** formatDegree('3m') returns "♭3". */
export function formatDegree(interval) {
  const { alt: alteration, num: degree } = Interval.get(interval);
  return (alteration < 0 ? '♭' : '♯').repeat(Math.abs(alteration)) + degree;
}
