import fc from 'fast-check';
import { createOwnLesson } from '../../../tests/support/lessonExercises';
import { createCorrectAnswer, listQuestionTexts } from '../../../tests/support/questionAnswers';
import { createExercise, EXERCISE_TYPES, listExerciseFields } from './exerciseTypes';
import { gradeAnswer } from './grading';
import { validateLesson } from './lessonSchema';
import { generateRound } from './rounds';
import { CHORD_TYPES } from './theory/chords';
import { COMMON_NOTES } from './theory/spelling';

const GENERATED_TYPES = Object.keys(EXERCISE_TYPES).filter((type) => !EXERCISE_TYPES[type].isFixed);
const SYMBOLS = COMMON_NOTES.flatMap((root) =>
  Object.values(CHORD_TYPES).map(({ suffix }) => root + suffix),
);
const TEXT_LISTS = {
  progressions: ['1 4 5', '1  4 5', '7 1', '1 5/7 6', '4/1 2 3 5 1'],
  patterns: ['x-x-x-x-', 'D-D-D-D-', '..x-.U-U', 'xxxxxx', 'x--x--', '-x-.'],
};

const listOptionValues = ({ options }) => options.map(({ value }) => value);

const ARBITRARY_FACTORIES = {
  select: (field) => fc.constantFrom(...listOptionValues(field)),
  multiSelect: (field) => fc.subarray(listOptionValues(field), { minLength: 1 }),
  number: ({ minimum, maximum }) => fc.integer({ min: minimum, max: maximum }),
  text: () =>
    fc
      .array(fc.constantFrom(...SYMBOLS), { minLength: 1, maxLength: 3 })
      .map((symbols) => symbols.join(' ')),
  textList: ({ name }) => fc.subarray(TEXT_LISTS[name], { minLength: 1, maxLength: 2 }),
};

const createExerciseArbitrary = (type) =>
  fc.record({
    type: fc.constant(type),
    ...Object.fromEntries(
      EXERCISE_TYPES[type].fields.map((field) => [
        field.name,
        ARBITRARY_FACTORIES[field.kind](field),
      ]),
    ),
  });

function isUsableQuestion(question) {
  const { options } = question.input;
  const hasChoice =
    !options || new Set(options.map(({ id }) => id)).size === Math.max(options.length, 2);
  const isAudible = [question.audio, question.answerAudio].every(
    (audio) =>
      !audio ||
      audio.strums.every(
        ({ midiNotes }) => midiNotes.length > 0 && midiNotes.every(Number.isInteger),
      ),
  );
  const isReadable = !/undefined|NaN/.test(listQuestionTexts(question).join());
  return (
    hasChoice &&
    isAudible &&
    isReadable &&
    gradeAnswer(question, createCorrectAnswer(question)).isCorrect
  );
}

describe.each(GENERATED_TYPES)('%s', (type) => {
  it('has valid defaults for every clue', () => {
    const clueField = EXERCISE_TYPES[type].fields.find(({ name }) => name === 'clue');
    const exercises = (clueField ? listOptionValues(clueField) : [undefined]).map((clue) => ({
      ...createExercise(type),
      clue,
    }));
    expect(validateLesson(createOwnLesson({ exercises }))).toEqual([]);
  });

  it('generates usable questions from any parameters that pass validation', () => {
    fc.assert(
      fc.property(createExerciseArbitrary(type), fc.integer(), (exercise, seed) => {
        const lesson = createOwnLesson({ exercises: [exercise] });
        fc.pre(validateLesson(lesson).length === 0);
        const round = generateRound(lesson, seed);
        return round.length > 0 && round.every(isUsableQuestion);
      }),
    );
  });
});

it('lists only the fields of the current clue', () => {
  const fields = listExerciseFields({ ...createExercise('buildChord'), clue: 'degree' });
  expect(fields.map(({ name }) => name)).toEqual(['clue', 'keys', 'degrees']);
});

it('does not share defaults between exercises', () => {
  createExercise('tapNote').strings.push(1);
  expect(createExercise('tapNote').strings).toEqual([6, 5]);
});
