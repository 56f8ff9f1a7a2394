import { z } from 'zod';
import { generateRound } from '../rounds';
import { dayIdSchema, shiftDayId } from './practiceDays';

const MAX_REVIEW_LENGTH = 10;
// Days until the next review after each correct answer in a row. One more clears the item.
const INTERVALS_IN_DAYS = [1, 3];

/**
 * A missed question; `id` is the question's id. It is regenerated from `lessonId`, `seed` and
 * `questionIndex`, so it follows edits to its lesson. A cleared item has a null `dueDayId` and is
 * kept so that an older export cannot bring it back.
 */
export const reviewItemSchema = z.object({
  id: z.string().min(1),
  lessonId: z.string().min(1),
  seed: z.int().nonnegative(),
  questionIndex: z.int().nonnegative(),
  correctCount: z.int().nonnegative(),
  dueDayId: dayIdSchema.nullable(),
  updatedAt: z.number(),
});

/** Returns an item, due on `todayId`, for each wrong answer in the `outcomes` of a round. */
export function createReviewItems({ lessonId, seed, outcomes }, todayId) {
  return outcomes.flatMap(({ question, isCorrect }, questionIndex) =>
    isCorrect
      ? []
      : [{ id: question.id, lessonId, seed, questionIndex, correctCount: 0, dueDayId: todayId }],
  );
}

/** Returns `item` after it was answered in the review of `todayId`. */
export function rescheduleItem(item, isCorrect, todayId) {
  if (!isCorrect) return { ...item, correctCount: 0, dueDayId: shiftDayId(todayId, 1) };
  const intervalInDays = INTERVALS_IN_DAYS[item.correctCount];
  return {
    ...item,
    correctCount: item.correctCount + 1,
    dueDayId: intervalInDays ? shiftDayId(todayId, intervalInDays) : null,
  };
}

/** Returns the items of the next review, longest overdue first. Items of a lesson that `lessonsById` lacks are skipped. */
export function listDueItems(items, lessonsById, todayId) {
  return items
    .filter(
      ({ dueDayId, lessonId }) =>
        dueDayId !== null && dueDayId <= todayId && lessonsById.has(lessonId),
    )
    .sort((a, b) => a.dueDayId.localeCompare(b.dueDayId) || a.updatedAt - b.updatedAt)
    .slice(0, MAX_REVIEW_LENGTH);
}

export function regenerateQuestion({ id, seed, questionIndex }, lesson) {
  const questions = generateRound(lesson, seed);
  // An edited lesson may no longer produce the question, and its round may be shorter.
  return (
    questions.find((question) => question.id === id) ?? questions[questionIndex % questions.length]
  );
}
