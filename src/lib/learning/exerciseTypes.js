import { buildChord } from './exercises/buildChord';
import { buildScale } from './exercises/buildScale';
import { chooseCapo } from './exercises/chooseCapo';
import { countBars } from './exercises/countBars';
import { identifyAudio } from './exercises/identifyAudio';
import { multipleChoice } from './exercises/multipleChoice';
import { nameChord } from './exercises/nameChord';
import { nameDegree } from './exercises/nameDegree';
import { nameInterval } from './exercises/nameInterval';
import { nameNote } from './exercises/nameNote';
import { orderItems } from './exercises/orderItems';
import { tapInterval } from './exercises/tapInterval';
import { tapNote } from './exercises/tapNote';
import { tapRhythm } from './exercises/tapRhythm';
import { transposeChords } from './exercises/transposeChords';

/**
 * Each type has `listVariants(exercise)`, which cheaply enumerates what it can ask, and
 * `createQuestion(variant, exercise, random)`, which words one variant and picks its distractors.
 */
export const EXERCISE_TYPES = {
  multipleChoice,
  orderItems,
  tapNote,
  nameNote,
  tapInterval,
  nameInterval,
  buildChord,
  nameChord,
  buildScale,
  nameDegree,
  identifyAudio,
  tapRhythm,
  countBars,
  transposeChords,
  chooseCapo,
};

export const EXERCISE_TYPE_OPTIONS = Object.entries(EXERCISE_TYPES).map(
  ([value, { label, description }]) => ({ value, label, description }),
);

export const getExerciseLabel = (type) => EXERCISE_TYPES[type].label;

/** Returns an exercise of `type` with a copy of every default, so a form may mutate it. */
export const createExercise = (type) => ({
  type,
  ...JSON.parse(JSON.stringify(EXERCISE_TYPES[type].defaults)),
});

/** Returns the descriptors of the parameters that apply to the current `clue` of `exercise`. */
export const listExerciseFields = (exercise) =>
  EXERCISE_TYPES[exercise.type].fields.filter(
    ({ clues }) => !clues || clues.includes(exercise.clue),
  );
