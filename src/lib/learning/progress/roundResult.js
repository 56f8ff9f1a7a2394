import { calculateScore } from '../rounds';

const SEED_RANGE = 2 ** 31;

/** Returns the seed of a round that starts at `timestampMs`. */
export const getRoundSeed = (timestampMs) => timestampMs % SEED_RANGE;

/** Returns `{ correctCount, questionCount, score, hasPassed }` for outcomes with `isCorrect`. */
export function getRoundResult(outcomes, passScore = 0) {
  const correctCount = outcomes.filter(({ isCorrect }) => isCorrect).length;
  const score = calculateScore(correctCount, outcomes.length);
  return { correctCount, questionCount: outcomes.length, score, hasPassed: score >= passScore };
}

/** Returns the fewest correct answers of `questionCount` that reach `passScore`. */
export const getPassCount = (questionCount, passScore) =>
  Math.ceil((questionCount * passScore) / 100);
