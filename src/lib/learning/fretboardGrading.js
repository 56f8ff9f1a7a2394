import { wrapSemitones } from '../music/notes';
import { describePosition, getMidiNote } from './fretboard';
import { formatQuantity } from './text';
import { formatPitch } from './theory/spelling';

const hasSameName = (midiNote, otherMidiNote) => wrapSemitones(midiNote - otherMidiNote) === 0;

function describeWrongInterval(action, semitoneCount) {
  const distance =
    semitoneCount === 0
      ? 'the same pitch as'
      : `**${formatQuantity(Math.abs(semitoneCount), 'half step')} ${semitoneCount > 0 ? 'above' : 'below'}**`;
  return { title: 'Not that distance', detail: `${action}: ${distance} the marked note.` };
}

function findTappedMistake({ correctPositions, acceptedMidiNotes, startMidiNote }, position) {
  if (
    correctPositions.some(
      ({ string, fret }) => string === position.string && fret === position.fret,
    )
  )
    return null;
  const midiNote = getMidiNote(position);
  const name = formatPitch(midiNote);
  const action = `You tapped the ${describePosition(position)}`;
  if (startMidiNote !== null) return describeWrongInterval(action, midiNote - startMidiNote);
  if (!hasSameName(midiNote, acceptedMidiNotes[0]))
    return { title: `That one is ${name}`, detail: `${action}, which is **${name}**.` };
  return {
    title: 'Right note, wrong place',
    detail: `${action}. That is **${name}** too, but not where the question asks for it.`,
  };
}

function findPlayedMistake({ acceptedMidiNotes, startMidiNote }, midiNote) {
  if (acceptedMidiNotes.includes(midiNote)) return null;
  const name = formatPitch(midiNote);
  if (startMidiNote !== null)
    return describeWrongInterval(`You played ${name}`, midiNote - startMidiNote);
  if (!hasSameName(midiNote, acceptedMidiNotes[0]))
    return { title: `That one is ${name}`, detail: `You played **${name}**.` };
  const direction = midiNote > acceptedMidiNotes[0] ? 'higher' : 'lower';
  return {
    title: 'Right name, wrong pitch',
    detail: `You played **${name}**, but a ${direction} one than the question asks for.`,
  };
}

/** Returns `{ title, detail }` for a wrong tapped `position` or played `midiNote`, and null for a right one. */
export const findFretboardMistake = (input, { position, midiNote }) =>
  position ? findTappedMistake(input, position) : findPlayedMistake(input, midiNote);

/** In a question on open strings, a tap anywhere on a string means that string played open. */
export const resolveTappedPosition = ({ maxFret }, { string, fret }) => ({
  string,
  fret: maxFret === 0 ? 0 : fret,
});
