import { formatAccidentals } from '../../music/notes';
import { createChoiceInput } from '../inputs';
import { shuffleItems } from '../random';
import { formatProgression, getProgressionChords } from '../theory/degrees';

/** formatChords(['Bb', 'F']) returns "B♭ – F". */
export const formatChords = (symbols) => symbols.map(formatAccidentals).join(' – ');

/** Returns a choice between the numbers of `progression` and those of the other `progressions`. */
export function createProgressionInput({ key, progression }, progressions, numbering, random) {
  const distractors = shuffleItems(progressions, random).map((other) => ({
    label: formatProgression(key, other, numbering),
    feedback: `That would be ${formatChords(getProgressionChords(key, other))}.`,
  }));
  return createChoiceInput(formatProgression(key, progression, numbering), distractors, random);
}
