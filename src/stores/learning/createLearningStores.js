import { createLessonDraftStore } from './createLessonDraftStore';
import { createLessonProgressStore } from './createLessonProgressStore';
import { createOwnLessonStore } from './createOwnLessonStore';
import { createPracticeDayStore } from './createPracticeDayStore';
import { createReviewStore } from './createReviewStore';

export function createLearningStores(dependencies) {
  return {
    lessonProgress: createLessonProgressStore(dependencies),
    practiceDays: createPracticeDayStore(dependencies),
    review: createReviewStore(dependencies),
    ownLessons: createOwnLessonStore(dependencies),
    lessonDrafts: createLessonDraftStore(dependencies),
  };
}
