import { createOwnLesson, createWrittenExercise } from '../../../tests/support/lessonExercises';
import { createExercise } from './exerciseTypes';
import { validateLesson } from './lessonSchema';

const listExerciseMessages = (exercise) =>
  validateLesson(createOwnLesson({ exercises: [exercise] })).map(({ message }) => message);

const listFigureMessages = (figure) =>
  validateLesson(createOwnLesson({ pages: [{ title: 'Title', text: 'Text', figure }] })).map(
    ({ message }) => message,
  );

it('accepts a minimal own lesson', () => {
  expect(validateLesson(createOwnLesson())).toEqual([]);
});

it('locates a question without a right answer', () => {
  const exercises = [createWrittenExercise(), createWrittenExercise({ correctAnswer: ' ' })];
  expect(validateLesson(createOwnLesson({ exercises }))).toEqual([
    {
      path: ['exercises', 1, 'correctAnswer'],
      message: 'Add the right answer',
      location: 'Exercise 2',
    },
  ]);
});

it('names everything that an empty lesson lacks', () => {
  const problems = validateLesson(createOwnLesson({ title: '', pages: [], exercises: [] }));
  expect(problems.map(({ message }) => message)).toEqual([
    'Give the lesson a title',
    'Add at least one page',
    'Add at least one exercise',
  ]);
});

it.each([-1, 101, 79.5])('rejects the pass score %p', (passScore) => {
  expect(validateLesson(createOwnLesson({ passScore }))).toMatchObject([
    { message: 'Choose a pass score from 0 to 100' },
  ]);
});

it('rejects a wrong answer that equals the right answer', () => {
  expect(listExerciseMessages(createWrittenExercise({ wrongAnswers: ['Six '] }))).toEqual([
    'This is the same as the right answer',
  ]);
});

it('accepts answers that differ only in case, such as IV and iv', () => {
  expect(
    listExerciseMessages(createWrittenExercise({ correctAnswer: 'IV', wrongAnswers: ['iv'] })),
  ).toEqual([]);
});

it.each([
  ['orderItems', { prompt: 'Order', items: ['A', 'B', 'A'] }, 'This is in the list twice'],
  ['buildChord', { chords: 'G Chorus' }, '“Chorus” is not a chord'],
  ['buildChord', { chords: 'G13' }, 'Exercises cannot ask about G13'],
  ['tapNote', { strings: [] }, 'Strings: choose at least one'],
  [
    'tapNote',
    { notes: ['C'], strings: [6], maxFret: 3 },
    'These choices leave nothing to ask. Widen them a little.',
  ],
  ['tapNote', { clue: 'unknown' }, 'Choose one of the options'],
  ['tapRhythm', { patterns: ['x-x'] }, 'Write 8 signs for each bar, with at least one to play'],
  [
    'transposeChords',
    { progressions: ['1 8'] },
    'Use two to five different numbers from 1 to 7, such as 1 5 6 4',
  ],
])('reports %s with %j', (type, parameters, expectedMessage) => {
  expect(listExerciseMessages({ ...createExercise(type), ...parameters })).toEqual([
    expectedMessage,
  ]);
});

it('rejects an unknown exercise type', () => {
  expect(listExerciseMessages({ type: 'unknown' })).toEqual(['Choose a kind of exercise']);
});

it('ignores a parameter that does not apply to the clue', () => {
  expect(
    listExerciseMessages({ ...createExercise('buildChord'), clue: 'degree', chords: '' }),
  ).toEqual([]);
});

it.each([
  [{ kind: 'fretboard', markers: [] }, 'Mark at least one note on the diagram'],
  [{ kind: 'chords', symbols: ['Xyz'] }, 'There is no diagram for “Xyz”'],
  [
    { kind: 'sounds', sounds: [{ label: 'Low', notes: 'E' }] },
    'Write notes with their octave, such as E2 A2',
  ],
  [
    { kind: 'rhythm', timeSignature: '3/4', bpm: 60, pattern: 'x-x-' },
    'Fill every bar of the rhythm',
  ],
])('reports the figure %j', (figure, expectedMessage) => {
  expect(listFigureMessages(figure)).toEqual([expectedMessage]);
});
