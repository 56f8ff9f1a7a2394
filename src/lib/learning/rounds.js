import { COURSE_LESSONS } from '../../constants/curriculum';
import { createQuestionPools, drawQuestions } from './questions';
import { createRandom, shuffleItems } from './random';

export const ROUND_QUESTION_COUNT = 10;
// A round starts and ends with the lesson's own material.
const REVIEW_INDEXES = [3, 7];

function drawLessonQuestions(lesson, count, random, excludedQuestions) {
  const questions = drawQuestions(
    createQuestionPools(lesson.exercises),
    count,
    random,
    excludedQuestions,
  );
  return questions.map((question) => ({ ...question, lessonId: lesson.id }));
}

// Returns one source lesson for each review question: the previous lesson, then any earlier one.
function pickReviewLessons(lesson, random) {
  if (!lesson.builtIn || lesson.order === 1) return [];
  const earlierLessons = COURSE_LESSONS.slice(0, lesson.order - 1);
  return [earlierLessons.at(-1), shuffleItems(earlierLessons, random)[0]];
}

/** Returns the questions of one attempt at a valid `lesson`. An equal `seed` gives an equal round. */
export function generateRound(lesson, seed) {
  const random = createRandom(seed);
  const reviewLessons = pickReviewLessons(lesson, random);
  const questions = drawLessonQuestions(
    lesson,
    ROUND_QUESTION_COUNT - reviewLessons.length,
    random,
  );
  reviewLessons.forEach((reviewLesson, index) => {
    const [question] = drawLessonQuestions(reviewLesson, 1, random, questions);
    questions.splice(REVIEW_INDEXES[index], 0, { ...question, isReview: true });
  });
  return questions;
}

/** Returns a percentage, rounded down so that it reaches a pass score only if the exact value does. */
export const calculateScore = (correctCount, questionCount) =>
  questionCount === 0 ? 0 : Math.floor((correctCount * 100) / questionCount);
