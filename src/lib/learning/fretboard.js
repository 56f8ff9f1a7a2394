import { getAbsoluteFrets } from '../music/fingeringMetrics';
import { getFingerings } from '../music/fingerings';
import { createRange } from '../numbers';
import { formatPitch } from './theory/spelling';

export const MAX_FRET = 12;
export const STRING_NUMBERS = [1, 2, 3, 4, 5, 6];

// Both lists are indexed by the string number minus one.
const OPEN_MIDI_NOTES = [64, 59, 55, 50, 45, 40];
const STRING_NAMES = ['high E', 'B', 'G', 'D', 'A', 'low E'];

const ALL_POSITIONS = STRING_NUMBERS.flatMap((string) =>
  createRange(0, MAX_FRET).map((fret) => ({ string, fret })),
);

export const getMidiNote = ({ string, fret }) => OPEN_MIDI_NOTES[string - 1] + fret;

export const getStringName = (string) => STRING_NAMES[string - 1];

/** Returns "C", or both names of an accidental: "F♯ / G♭". */
export const getPositionName = (position) => formatPitch(getMidiNote(position));

/** Returns "A string, fret 3" or "low E string, open". */
export const describePosition = ({ string, fret }) =>
  `${getStringName(string)} string, ${fret === 0 ? 'open' : `fret ${fret}`}`;

export const listPositions = (strings = STRING_NUMBERS, maxFret = MAX_FRET) =>
  ALL_POSITIONS.filter(({ string, fret }) => fret <= maxFret && strings.includes(string));

/** Returns the sounded positions of the first fingering of `symbol` from low to high, or []. */
export function listChordPositions(symbol) {
  const [fingering] = getFingerings(symbol);
  if (!fingering) return [];
  return getAbsoluteFrets(fingering)
    .map((fret, index) => ({ string: STRING_NUMBERS.length - index, fret }))
    .filter(({ fret }) => fret >= 0);
}
