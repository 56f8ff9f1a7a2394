import { getMidiNote, getPositionName, getStringName, listPositions, MAX_FRET } from '../fretboard';
import { formatNote, isNaturalPitch } from '../theory/spelling';

// The course finds the high frets by counting back from the octave.
const MIN_FRET_COUNTED_BACK = 8;

const isNaturalPosition = (position) => isNaturalPitch(getMidiNote(position));

function explainAccidental({ string, fret }, note) {
  const direction = note.endsWith('#') ? 'above' : 'below';
  const location = fret === 0 ? 'the open' : `at fret ${fret} of the`;
  return `**${formatNote(note)}** is a half step ${direction} ${note[0]}, so it is ${location} ${getStringName(string)} string.`;
}

function explainNatural(position) {
  const { string, fret } = position;
  const stringName = getStringName(string);
  const name = getPositionName(position);
  if (fret === MAX_FRET)
    return `Fret 12 is an octave above the open ${stringName} string, so it is **${name}** again.`;

  const naturals = listPositions([string]).filter(isNaturalPosition);
  const isCountedBack = fret >= MIN_FRET_COUNTED_BACK;
  const steps = isCountedBack
    ? naturals.filter((step) => step.fret > fret).reverse()
    : naturals.filter((step) => step.fret < fret);
  const stepTexts = steps.map(
    (step) => `${getPositionName(step)} ${step.fret === 0 ? 'open' : `at ${step.fret}`}`,
  );
  return `Count ${isCountedBack ? 'back ' : ''}along the ${stringName} string: ${stepTexts.join(', ')}, then **${name} at fret ${fret}**.`;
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
  return explainNatural(position);
}
