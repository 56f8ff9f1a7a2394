import { COURSE_LESSONS } from '../../src/constants/curriculum';
import { createBlankLesson } from '../../src/lib/learning/progress/ownLessons';

export const FIFTH_QUESTION = {
  type: 'multipleChoice',
  prompt: 'What is the fifth of A?',
  correctAnswer: 'E',
  wrongAnswers: ['D', 'F'],
  explanation: 'Count A, B, C, D, E.',
};

/** Returns a valid own lesson. Its id is its title. */
export function createTestLesson({ title = 'Power chords', ...fields } = {}) {
  const pages = [{ title: 'Root and fifth', text: 'Two notes are enough.', figure: null }];
  return { ...createBlankLesson(title), title, pages, exercises: [FIFTH_QUESTION], ...fields };
}

export const createOwnLessonRecord = (lesson) => ({
  id: lesson.id,
  lesson,
  deleted: false,
  updatedAt: 1,
});

/** Returns the progress records of a learner who has passed the first `doneCount` lessons. */
export function createCourseProgress(doneCount) {
  return COURSE_LESSONS.slice(0, doneCount).map(({ id }, index) => ({
    id,
    bestScore: 100 - 10 * (index % 3),
    attempts: 1 + (index % 2),
    completedAt: 1,
    pageIndex: 0,
    updatedAt: 1,
  }));
}
