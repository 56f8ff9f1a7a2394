import { computeFnvHash } from '../computeFnvHash';
import { EXERCISE_TYPES, getExerciseLabel } from './exerciseTypes';
import { removeRandomItem, shuffleItems } from './random';

/** Adds the common fields to `content`. The id ignores the distractors and their order. */
export function completeQuestion(type, content) {
  const {
    prompt,
    input,
    explanation,
    figure = null,
    audio = null,
    audioAlternative = null,
    answerAudio = null,
  } = content;
  const identity = JSON.stringify([
    prompt,
    figure,
    audioAlternative,
    input.correctId ?? input.correctIds,
  ]);
  return {
    id: `${type}-${computeFnvHash(identity).toString(36)}`,
    type,
    lessonId: null,
    isReview: false,
    heading: getExerciseLabel(type),
    prompt,
    figure,
    audio,
    audioAlternative,
    input,
    explanation,
    answerAudio,
  };
}

/**
 * Returns the pools of `exercises`. A pool is an array of functions that take a random generator
 * and return a question. The fixed questions of one type share a pool, so that a lesson with many
 * of them still asks its generated exercises.
 */
export function createQuestionPools(exercises) {
  const poolsByKey = new Map();
  exercises.forEach((exercise, index) => {
    const { isFixed, listVariants, createQuestion } = EXERCISE_TYPES[exercise.type];
    const key = isFixed ? exercise.type : index;
    const factories = listVariants(exercise).map(
      (variant) => (random) =>
        completeQuestion(exercise.type, createQuestion(variant, exercise, random)),
    );
    poolsByKey.set(key, [...(poolsByKey.get(key) ?? []), ...factories]);
  });
  return [...poolsByKey.values()];
}

/** Takes up to `count` distinct questions from `pools` in turn, omitting those in `excludedQuestions`. */
export function drawQuestions(pools, count, random, excludedQuestions = []) {
  const usedIds = new Set(excludedQuestions.map(({ id }) => id));
  const queue = shuffleItems(pools, random)
    .filter((pool) => pool.length > 0)
    .map((pool) => [...pool]);
  const questions = [];
  while (questions.length < count && queue.length > 0) {
    const pool = queue.shift();
    const question = removeRandomItem(pool, random)(random);
    if (!usedIds.has(question.id)) questions.push(question);
    usedIds.add(question.id);
    if (pool.length > 0) queue.push(pool);
  }
  return questions;
}
