import { createLessonProgressStore } from './createLessonProgressStore';
import { createPracticeDayStore } from './createPracticeDayStore';

export function createLearningStores(dependencies) {
  return {
    lessonProgress: createLessonProgressStore(dependencies),
    practiceDays: createPracticeDayStore(dependencies),
  };
}
