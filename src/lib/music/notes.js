import { Note } from 'tonal';
import { SEMITONES_PER_OCTAVE } from '../../constants/music';
import { memoize } from '../memoize';
import { getModulo } from '../numbers';

/** Converts a written note name to ASCII with letters A-G: "B♭" to "Bb", "H" to "B". */
export const normalizeNoteName = (name) =>
  name.replace('♯', '#').replace('♭', 'b').replace('H', 'B');

/** Returns 0 for C up to 11 for B. */
export const getPitchClass = memoize((noteName) => Note.chroma(noteName));

/** Returns the note's index on the line of fifths: F is -1, C is 0, G is 1, F# is 6. */
export const getFifthsIndex = memoize((noteName) => Note.get(noteName).coord[0]);

/** The inverse of getFifthsIndex. */
export const getNoteAtFifthsIndex = memoize((fifthsIndex) =>
  Note.transposeFifths('C', fifthsIndex),
);

/** Reduces `semitones` to the range 0-11. */
export const wrapSemitones = (semitones) => getModulo(semitones, SEMITONES_PER_OCTAVE);

/** Replaces ASCII accidentals in a note, key or chord symbol: "Bbm7b5" becomes "B♭m7♭5". */
export const formatAccidentals = memoize((symbol) =>
  symbol
    .replace(/([A-G])b/g, '$1♭')
    .replace(/b(?=\d)/g, '♭')
    .replace(/#/g, '♯'),
);
