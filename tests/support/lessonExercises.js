import { createExercise } from '../../src/lib/learning/exerciseTypes';
import { generateRound } from '../../src/lib/learning/rounds';

/** Returns a valid own lesson with one written question, unless `overrides` replaces its fields. */
export const createOwnLesson = (overrides) => ({
  id: 'own-lesson',
  authorId: null,
  builtIn: false,
  unit: 0,
  order: 0,
  title: 'My lesson',
  summary: '',
  pages: [{ title: 'First page', text: 'Some text', figure: null }],
  task: '',
  exercises: [createWrittenExercise()],
  passScore: 80,
  ...overrides,
});

export const createWrittenExercise = (overrides) => ({
  ...createExercise('multipleChoice'),
  prompt: 'How many strings?',
  correctAnswer: 'Six',
  wrongAnswers: ['Four'],
  ...overrides,
});

/** Returns the first question of an exercise of `type` with its defaults replaced by `parameters`. */
export const generateQuestion = (type, parameters) =>
  generateRound(createOwnLesson({ exercises: [{ ...createExercise(type), ...parameters }] }), 1)[0];
