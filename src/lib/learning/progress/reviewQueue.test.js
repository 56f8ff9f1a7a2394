import { createTestLesson, FIFTH_QUESTION } from '../../../../tests/support/lessonFixtures';
import { COURSE_LESSONS } from '../../../constants/curriculum';
import { generateRound } from '../rounds';
import { createReviewItems, listDueItems, regenerateQuestion, rescheduleItem } from './reviewQueue';

const TODAY_ID = '2027-01-10';
const [LESSON] = COURSE_LESSONS;
const LESSONS_BY_ID = new Map([[LESSON.id, LESSON]]);
const QUESTIONS = generateRound(LESSON, 7);
const [ITEM] = createReviewItems(
  {
    lessonId: LESSON.id,
    seed: 7,
    outcomes: QUESTIONS.map((question, index) => ({ question, isCorrect: index !== 4 })),
  },
  TODAY_ID,
);

it('regenerates the missed question', () => {
  expect(regenerateQuestion(ITEM, LESSON)).toEqual(QUESTIONS[4]);
});

it('falls back to a current question of an edited lesson', () => {
  expect(regenerateQuestion(ITEM, createTestLesson()).prompt).toBe(FIFTH_QUESTION.prompt);
});

it('clears an item after correct answers on three days', () => {
  const first = rescheduleItem(ITEM, true, TODAY_ID);
  const second = rescheduleItem(first, true, first.dueDayId);
  const third = rescheduleItem(second, true, second.dueDayId);
  expect([first, second, third].map(({ dueDayId }) => dueDayId)).toEqual([
    '2027-01-11',
    '2027-01-14',
    null,
  ]);
});

it('restarts the schedule tomorrow after a wrong answer', () => {
  expect(rescheduleItem({ ...ITEM, correctCount: 2 }, false, TODAY_ID)).toMatchObject({
    correctCount: 0,
    dueDayId: '2027-01-11',
  });
});

it.each([
  ['is cleared', { dueDayId: null }],
  ['is due tomorrow', { dueDayId: '2027-01-11' }],
  ['has no lesson', { lessonId: 'deleted' }],
])('skips an item that %s', (_, changes) => {
  expect(listDueItems([ITEM, { ...ITEM, ...changes }], LESSONS_BY_ID, TODAY_ID)).toEqual([ITEM]);
});

it('limits a review to ten items', () => {
  expect(listDueItems(Array(12).fill(ITEM), LESSONS_BY_ID, TODAY_ID)).toHaveLength(10);
});
