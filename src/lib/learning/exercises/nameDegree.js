import { formatAccidentals } from '../../music/notes';
import { createChordsAudio } from '../audio';
import { createChoiceInput } from '../inputs';
import { listCombinations } from '../lists';
import { shuffleItems } from '../random';
import {
  DEGREES,
  describeKeyNotes,
  formatKeyName,
  formatProgression,
  getChordNumber,
  getDegreeChord,
  getKeyNotes,
  getProgressionChords,
} from '../theory/degrees';
import { formatNote } from '../theory/spelling';
import {
  ALL_KEYS_FIELD,
  createClueField,
  createSelectField,
  DEGREES_FIELD,
  PROGRESSIONS_FIELD,
} from './fields';
import { createProgressionInput, formatChords } from './progressionChoices';

/** Returns the name and the number of the note or the chord on `degree`. */
function getDegreeLabels(key, degree, { clue, numbering }) {
  if (clue === 'note')
    return {
      noun: 'degree',
      name: formatNote(getKeyNotes(key)[degree - 1]),
      number: String(degree),
    };
  return {
    noun: 'chord',
    name: formatAccidentals(getDegreeChord(key, degree)),
    number: getChordNumber(key, degree, numbering),
  };
}

function createDegreeQuestion({ key, degree, answerField }, exercise, random) {
  const labels = getDegreeLabels(key, degree, exercise);
  const { noun, name, number } = labels;
  // The exercise's own degrees come first, so that the options stay within what the lesson covers.
  const distractors = [
    ...shuffleItems(exercise.degrees, random),
    ...shuffleItems(DEGREES, random),
  ].map((otherDegree) => {
    const other = getDegreeLabels(key, otherDegree, exercise);
    return {
      label: other[answerField],
      feedback: `In this key, ${noun} ${other.number} is ${other.name}.`,
    };
  });
  const question =
    answerField === 'name'
      ? `what is ${noun} **${number}**?`
      : `which number is the ${exercise.clue} **${name}**?`;
  return {
    prompt: `In **${formatKeyName(key)}**, ${question}`,
    input: createChoiceInput(labels[answerField], distractors, random),
    explanation: `${describeKeyNotes(key)} Counting from ${formatNote(getKeyNotes(key)[0])} as 1, **${name}** is ${noun} **${number}**.`,
    answerAudio:
      exercise.clue === 'chord' ? createChordsAudio([getDegreeChord(key, degree)]) : null,
  };
}

function createProgressionQuestion(variant, { progressions, numbering }, random) {
  const { key, progression } = variant;
  const symbols = getProgressionChords(key, progression);
  return {
    prompt: `In **${formatKeyName(key)}**, what is **${formatChords(symbols)}** in numbers?`,
    input: createProgressionInput(variant, progressions, numbering, random),
    explanation: `${describeKeyNotes(key)} Numbering each root gives **${formatProgression(key, progression, numbering)}**.`,
    answerAudio: createChordsAudio(symbols),
  };
}

export const nameDegree = {
  label: 'Name the degree',
  description: 'Match notes and chords to their numbers in a key.',
  fields: [
    createClueField({ note: 'Notes', chord: 'Chords', progression: 'Progressions' }),
    ALL_KEYS_FIELD,
    { ...DEGREES_FIELD, clues: ['note', 'chord'] },
    {
      ...PROGRESSIONS_FIELD,
      minCount: 2,
      emptyMessage: 'Add at least two progressions',
      clues: ['progression'],
    },
    {
      ...createSelectField('numbering', 'Numbers', { roman: 'I IV V vi', nashville: '1 4 5 6m' }),
      clues: ['chord', 'progression'],
    },
  ],
  defaults: {
    clue: 'chord',
    keys: ['C', 'G', 'D'],
    degrees: [1, 4, 5, 6],
    progressions: ['1 5 6 4', '1 6 4 5', '6 4 1 5'],
    numbering: 'roman',
  },
  listVariants: ({ clue, keys, degrees, progressions }) =>
    clue === 'progression'
      ? listCombinations({ key: keys, progression: progressions })
      : listCombinations({ key: keys, degree: degrees, answerField: ['name', 'number'] }),
  createQuestion: (variant, exercise, random) =>
    exercise.clue === 'progression'
      ? createProgressionQuestion(variant, exercise, random)
      : createDegreeQuestion(variant, exercise, random),
};
