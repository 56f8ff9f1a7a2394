import { createOwnLesson, createWrittenExercise } from '../../../tests/support/lessonExercises';
import { COURSE_LESSONS } from '../../constants/curriculum';
import { createRange } from '../numbers';
import { createExercise } from './exerciseTypes';
import { calculateScore, generateRound } from './rounds';

const LESSON = COURSE_LESSONS[19];

const createWrittenExercises = (count) =>
  createRange(1, count).map((number) => createWrittenExercise({ prompt: `Question ${number}` }));

const listReviewQuestions = (lesson, seed) =>
  generateRound(lesson, seed).filter(({ isReview }) => isReview);

it('returns an equal round for an equal seed', () => {
  expect(generateRound(LESSON, 7)).toEqual(generateRound(LESSON, 7));
});

it('returns a different round for another seed', () => {
  expect(generateRound(LESSON, 7)).not.toEqual(generateRound(LESSON, 8));
});

it('returns questions that survive JSON serialization', () => {
  const rounds = COURSE_LESSONS.map((lesson) => generateRound(lesson, 1));
  expect(JSON.parse(JSON.stringify(rounds))).toEqual(rounds);
});

it('has no review in the first lesson', () => {
  expect(listReviewQuestions(COURSE_LESSONS[0], 1)).toEqual([]);
});

it('reviews two questions from earlier lessons in every later lesson', () => {
  for (const lesson of COURSE_LESSONS.slice(1)) {
    const earlierIds = COURSE_LESSONS.slice(0, lesson.order - 1).map(({ id }) => id);
    expect(
      listReviewQuestions(lesson, lesson.order).map(({ lessonId }) =>
        earlierIds.includes(lessonId),
      ),
    ).toEqual([true, true]);
  }
});

it('has no review in an own lesson', () => {
  expect(listReviewQuestions(createOwnLesson({ order: 5 }), 1)).toEqual([]);
});

it('asks each written question once if an own lesson has fewer than ten', () => {
  const round = generateRound(createOwnLesson({ exercises: createWrittenExercises(3) }), 1);
  expect(round.map(({ prompt }) => prompt).sort()).toEqual([
    'Question 1',
    'Question 2',
    'Question 3',
  ]);
});

it('asks a duplicated exercise once', () => {
  expect(
    generateRound(
      createOwnLesson({ exercises: [createWrittenExercise(), createWrittenExercise()] }),
      1,
    ),
  ).toHaveLength(1);
});

it('shares a round equally between written and generated questions', () => {
  const round = generateRound(
    createOwnLesson({ exercises: [...createWrittenExercises(20), createExercise('tapNote')] }),
    1,
  );
  expect(round.filter(({ type }) => type === 'tapNote')).toHaveLength(5);
});

it.each([
  [8, 10, 80],
  [7, 10, 70],
  [2, 3, 66],
  [0, 0, 0],
])('scores %i of %i as %i', (correctCount, questionCount, expectedScore) => {
  expect(calculateScore(correctCount, questionCount)).toBe(expectedScore);
});
