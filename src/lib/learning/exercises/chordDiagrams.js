import { getPitchClass, wrapSemitones } from '../../music/notes';
import { getMidiNote, listChordPositions } from '../fretboard';
import { formatNote } from '../theory/spelling';

/** Returns the note on each sounded string of the chord's diagram; undefined for a non-chord tone. */
const listDiagramNotes = (chord) =>
  listChordPositions(chord.symbol).map((position) =>
    chord.notes.find((note) => getPitchClass(note) === wrapSemitones(getMidiNote(position))),
  );

/** Returns false if the diagram omits or adds a note, as the open C7 omits its fifth. */
export function hasCompleteDiagram(chord) {
  const notes = listDiagramNotes(chord);
  return notes.every(Boolean) && new Set(notes).size === chord.notes.length;
}

export const describeDiagram = (chord) =>
  `From its lowest string, this shape plays ${listDiagramNotes(chord).map(formatNote).join(' ')}.`;
