import { Note } from 'tonal';
import { memoize } from '../../memoize';
import { getPitchClass, wrapSemitones } from '../../music/notes';

/** The names of the twelve pitch classes in everyday use, the sharp before the flat. */
export const COMMON_NOTES = 'C C# Db D D# Eb E F F# Gb G G# Ab A A# Bb B'.split(' ');

/** formatNote('Bbb') returns "B♭♭". */
export const formatNote = (note) => note[0] + note.slice(1).replace(/b/g, '♭').replace(/#/g, '♯');

export const hasDoubleAccidental = (note) => note.length > 2;

export const isCommonNote = (note) => COMMON_NOTES.includes(note);

const listNotesOfPitchClass = memoize((pitchClass) =>
  COMMON_NOTES.filter((note) => getPitchClass(note) === pitchClass),
);

/** Takes a MIDI note or a pitch class. formatPitch(6) returns "F♯ / G♭". */
export const formatPitch = (pitch) =>
  listNotesOfPitchClass(wrapSemitones(pitch)).map(formatNote).join(' / ');

export const isNaturalPitch = (pitch) => listNotesOfPitchClass(wrapSemitones(pitch)).length === 1;

/** Spells by letter: spellNotes('C', ['1P', '3m']) returns ['C', 'Eb']. */
export const spellNotes = (root, intervals) =>
  intervals.map((interval) => Note.transpose(root, interval));
