import { getPitchClass } from '../music/notes';
import { getMidiNote } from './fretboard';
import { removeDuplicates } from './lists';
import { shuffleItems } from './random';
import { COMMON_NOTES } from './theory/spelling';

const DEFAULT_OPTION_COUNT = 4;

const createOption = (label) => ({ id: label, label });

/**
 * `distractors` are `{ label, feedback }` in order of preference, where `feedback` says what that
 * answer would mean. Repeated labels are dropped, including those equal to `correctLabel`.
 */
export function createChoiceInput(
  correctLabel,
  distractors,
  random,
  optionCount = DEFAULT_OPTION_COUNT,
) {
  const options = removeDuplicates([{ label: correctLabel }, ...distractors], ({ label }) => label)
    .slice(0, optionCount)
    .map((option) => ({ ...option, id: option.label }));
  return { kind: 'choice', options: shuffleItems(options, random), correctId: correctLabel };
}

export const createMultiSelectInput = (correctLabels, distractorLabels) => ({
  kind: 'multiSelect',
  options: [...correctLabels, ...distractorLabels].sort().map(createOption),
  correctIds: correctLabels,
});

/** The options never start in the correct order. `correctLabels` has at least two distinct items. */
export function createSequenceInput(correctLabels, distractorLabels, random) {
  const labels = shuffleItems([...correctLabels, ...distractorLabels], random);
  if (correctLabels.every((label, index) => label === labels[index])) labels.reverse();
  return { kind: 'sequence', options: labels.map(createOption), correctIds: correctLabels };
}

/** With `startMidiNote`, a wrong answer is described by its distance from that note, not by name. */
export const createFretboardInput = (
  correctPositions,
  { maxFret, highlightedString = null, startMidiNote = null },
) => ({
  kind: 'fretboard',
  maxFret,
  highlightedString,
  hidesStringNames: maxFret === 0,
  correctPositions,
  acceptedMidiNotes: [...new Set(correctPositions.map(getMidiNote))],
  startMidiNote,
});

/**
 * Returns `count` notes that sound different from `notes` and from each other. Up to half of them
 * share a letter with one of `notes`, because a wrong accidental is the usual mistake.
 */
export function pickDistractorNotes(notes, count, random) {
  const pitchClasses = notes.map(getPitchClass);
  const letters = notes.slice(1).map((note) => note[0]);
  const otherNotes = shuffleItems(
    COMMON_NOTES.filter((note) => !pitchClasses.includes(getPitchClass(note))),
    random,
  );
  const sameLetterNotes = otherNotes
    .filter((note) => letters.includes(note[0]))
    .slice(0, Math.ceil(count / 2));
  return removeDuplicates([...sameLetterNotes, ...otherNotes], getPitchClass).slice(0, count);
}
