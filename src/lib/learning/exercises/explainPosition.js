import { getMidiNote, getPositionName, getStringName, listPositions } from '../fretboard';
import { formatNote, isNaturalPitch } from '../theory/spelling';

const isNaturalPosition = (position) => isNaturalPitch(getMidiNote(position));

function explainAccidental({ string, fret }, note) {
  const direction = note.endsWith('#') ? 'above' : 'below';
  const location = fret === 0 ? 'the open' : `at fret ${fret} of the`;
  return `**${formatNote(note)}** is a half step ${direction} ${note[0]}, ${location} ${getStringName(string)} string.`;
}

/** Explains how to find `position`. `note` is the spelling that the question uses, if it has one. */
export function explainPosition(position, note = '') {
  const { string, fret } = position;
  if (note.length > 1) return explainAccidental(position, note);
  if (fret === 0) {
    return `String ${string} is the **${getStringName(string)}** string. From string 6, the thickest, they run E A D G B E.`;
  }
  if (!isNaturalPosition(position)) {
    const [lowerName, upperName] = [fret - 1, fret + 1].map((otherFret) =>
      getPositionName({ string, fret: otherFret }),
    );
    return `Fret ${fret} of the ${getStringName(string)} string lies between ${lowerName} and ${upperName}, so it is **${getPositionName(position)}**.`;
  }
  const steps = listPositions([string], fret - 1)
    .filter(isNaturalPosition)
    .map((step) => `${getPositionName(step)} ${step.fret === 0 ? 'open' : `at ${step.fret}`}`);
  return `Count along the ${getStringName(string)} string: ${steps.join(', ')}, then **${getPositionName(position)} at fret ${fret}**.`;
}
