import { memoize } from '../../memoize';
import { getKeyInfo } from '../../music/keys';
import { splitWords } from '../text';
import { getScaleNotes } from './scales';
import { formatNote } from './spelling';

// Each list is indexed by the degree minus one.
const MAJOR_TRIADS = {
  suffixes: ['', 'm', 'm', '', '', 'm', 'dim'],
  roman: ['I', 'ii', 'iii', 'IV', 'V', 'vi', 'vii°'],
  nashville: ['1', '2m', '3m', '4', '5', '6m', '7dim'],
};
const MINOR_TRIADS = {
  suffixes: ['m', 'dim', '', 'm', 'm', '', ''],
  roman: ['i', 'ii°', 'III', 'iv', 'v', 'VI', 'VII'],
  nashville: ['1m', '2dim', '♭3', '4m', '5m', '♭6', '♭7'],
};

export const DEGREES = [1, 2, 3, 4, 5, 6, 7];

const getTriads = (key) => (getKeyInfo(key).isMinor ? MINOR_TRIADS : MAJOR_TRIADS);

export const getKeyNotes = memoize((key) => {
  const { tonic, isMinor } = getKeyInfo(key);
  return getScaleNotes(tonic, isMinor ? 'minor' : 'major');
});

/** formatKeyName('F#m') returns "F♯ minor". */
export function formatKeyName(key) {
  const { tonic, isMinor } = getKeyInfo(key);
  return `${formatNote(tonic)} ${isMinor ? 'minor' : 'major'}`;
}

/** Returns "G major runs G A B C D E F♯." */
export const describeKeyNotes = (key) =>
  `${formatKeyName(key)} runs ${getKeyNotes(key).map(formatNote).join(' ')}.`;

/** getDegreeChord('G', 6) returns "Em". With `bassDegree` 5 it returns "Em/D". */
export function getDegreeChord(key, degree, bassDegree) {
  const notes = getKeyNotes(key);
  const symbol = notes[degree - 1] + getTriads(key).suffixes[degree - 1];
  return bassDegree ? `${symbol}/${notes[bassDegree - 1]}` : symbol;
}

/** `numbering` is "roman" or "nashville". getChordNumber('G', 6, 'roman') returns "vi". */
export const getChordNumber = (key, degree, numbering) => getTriads(key)[numbering][degree - 1];

/** parseProgression('1 5/7') returns [{ degree: 1 }, { degree: 5, bassDegree: 7 }]. */
export const parseProgression = (text) =>
  splitWords(text).map((word) => {
    const [degree, bassDegree] = word.split('/').map(Number);
    return { degree, bassDegree };
  });

export const getProgressionChords = (key, progression) =>
  parseProgression(progression).map(({ degree, bassDegree }) =>
    getDegreeChord(key, degree, bassDegree),
  );

/** formatProgression('G', '1 5 6', 'roman') returns "I – V – vi". */
export const formatProgression = (key, progression, numbering) =>
  parseProgression(progression)
    .map(
      ({ degree, bassDegree }) =>
        getChordNumber(key, degree, numbering) + (bassDegree ? `/${bassDegree}` : ''),
    )
    .join(' – ');
