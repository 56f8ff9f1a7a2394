import { SEMITONES_PER_OCTAVE } from '../../../constants/music';
import { createRange } from '../../numbers';
import { createMelodyAudio, listMidiNotes } from '../audio';
import { getMidiNote } from '../fretboard';
import { createShapeFigure, listIntervalShapes } from '../fretboardShapes';
import { createChoiceInput } from '../inputs';
import { listCombinations, rotateItems } from '../lists';
import { shuffleItems } from '../random';
import { addArticle, capitalizeText } from '../text';
import {
  describeInterval,
  getLetterCount,
  getNumberName,
  getSemitoneCount,
  INTERVALS,
} from '../theory/intervals';
import { formatNote, isCommonNote, spellNotes } from '../theory/spelling';
import { createClueField, INTERVALS_FIELD, STRINGS_FIELD } from './fields';
import { createIntervalInput, explainIntervalSize, formatIntervalSize } from './intervalChoices';

const LETTERS = ['A', 'B', 'C', 'D', 'E', 'F', 'G'];
const LETTER_COUNTS = createRange(2, 7);
const SHAPE_MAX_FRET = 7;

const invertInterval = (interval) =>
  INTERVALS.find(
    (other) => getSemitoneCount(other) + getSemitoneCount(interval) === SEMITONES_PER_OCTAVE,
  );

const listLetters = (firstLetter, letterCount) => {
  const letters = rotateItems(LETTERS, LETTERS.indexOf(firstLetter));
  return [...letters, firstLetter].slice(0, letterCount);
};

const listNotePairs = (intervals) =>
  listCombinations({ root: LETTERS, interval: intervals })
    .map(({ root, interval }) => ({ root, interval, note: spellNotes(root, [interval])[0] }))
    .filter(({ note }) => isCommonNote(note));

const createNotesQuestion = ({ root, interval, note }, { intervals }, random) => ({
  prompt: `What is the interval from **${root}** up to **${formatNote(note)}**?`,
  input: createIntervalInput(interval, intervals, random),
  explanation: `${root} up to ${formatNote(note)} covers ${getLetterCount(interval)} letters (${listLetters(root, getLetterCount(interval)).join(' ')}) and ${formatIntervalSize(interval)}: **${describeInterval(interval)}**.`,
  answerAudio: createMelodyAudio(listMidiNotes(root, ['1P', interval])),
});

const createShapeQuestion = ({ interval, shape }, { intervals }, random) => ({
  prompt: 'What is the interval from note 1 up to note 2?',
  figure: createShapeFigure(shape),
  input: createIntervalInput(interval, intervals, random),
  explanation: explainIntervalSize(interval),
  answerAudio: createMelodyAudio([shape.start, shape.end].map(getMidiNote)),
});

function createLetterQuestion({ root, letterCount }, exercise, random) {
  const letters = listLetters(root, letterCount);
  const getLabel = (count) => capitalizeText(addArticle(getNumberName(count)));
  const distractors = shuffleItems(LETTER_COUNTS, random).map((count) => ({
    label: getLabel(count),
    feedback: `That would reach ${listLetters(root, count).at(-1)}.`,
  }));
  return {
    prompt: `Counting letters, how far is it from **${root}** up to **${letters.at(-1)}**?`,
    input: createChoiceInput(getLabel(letterCount), distractors, random),
    explanation: `Count both ends: ${letters.join(' ')} is ${letterCount} letters, so it is **${addArticle(getNumberName(letterCount))}**.`,
  };
}

function createInversionQuestion({ root, interval, note }, exercise, random) {
  const inversion = invertInterval(interval);
  const nearbyIntervals = INTERVALS.filter(
    (other) => Math.abs(getSemitoneCount(other) - getSemitoneCount(inversion)) <= 2,
  );
  return {
    prompt: `${root} up to ${formatNote(note)} is ${describeInterval(interval)}. What is **${formatNote(note)}** up to **${root}**?`,
    input: createIntervalInput(inversion, nearbyIntervals, random),
    explanation: `The two add up to an octave. Take ${getSemitoneCount(interval)} from 12 and you have ${formatIntervalSize(inversion)}: **${describeInterval(inversion)}**.`,
    answerAudio: createMelodyAudio(listMidiNotes(root, [interval, '8P'])),
  };
}

const CLUES = {
  notes: {
    listVariants: ({ intervals }) => listNotePairs(intervals),
    createQuestion: createNotesQuestion,
  },
  shape: {
    listVariants: ({ intervals, strings }) =>
      intervals.flatMap((interval) =>
        listIntervalShapes(getSemitoneCount(interval), strings, SHAPE_MAX_FRET).map((shape) => ({
          interval,
          shape,
        })),
      ),
    createQuestion: createShapeQuestion,
  },
  letters: {
    listVariants: () => listCombinations({ root: LETTERS, letterCount: LETTER_COUNTS }),
    createQuestion: createLetterQuestion,
  },
  inversion: {
    listVariants: ({ intervals }) => listNotePairs(intervals.filter(invertInterval)),
    createQuestion: createInversionQuestion,
  },
};

export const nameInterval = {
  label: 'Name the interval',
  description: 'Name the distance between two notes.',
  fields: [
    createClueField({
      notes: 'From two note names',
      shape: 'From the fretboard',
      letters: 'By counting letters',
      inversion: 'Turned upside down',
    }),
    { ...INTERVALS_FIELD, minCount: 2, clues: ['notes', 'shape', 'inversion'] },
    { ...STRINGS_FIELD, label: 'Starting strings', clues: ['shape'] },
  ],
  defaults: { clue: 'notes', intervals: ['3m', '3M', '4P', '5P'], strings: [6, 5] },
  listVariants: (exercise) => CLUES[exercise.clue].listVariants(exercise),
  createQuestion: (variant, exercise, random) =>
    CLUES[exercise.clue].createQuestion(variant, exercise, random),
};
