import { createStore } from 'zustand/vanilla';
import {
  applyAttempt,
  EMPTY_PROGRESS,
  lessonProgressSchema,
  mergeProgress,
} from '../../lib/learning/progress/lessonProgress';
import { createCollection } from '../createCollection';

export function createLessonProgressStore({ database, clock }) {
  return createStore((setState, getState) => {
    const collection = createCollection({
      database,
      name: 'lessonProgress',
      schema: lessonProgressSchema,
      onChange: (progressById) => setState({ progressById }),
    });
    const updateProgress = (lessonId, getNextProgress) =>
      collection.saveRecords((progressById) => [
        getNextProgress({ ...EMPTY_PROGRESS, ...progressById.get(lessonId), id: lessonId }),
      ]);

    return {
      progressById: new Map(),
      loadState: collection.loadRecords,
      /** `result` is `{ score, hasPassed }`. */
      recordAttempt: (lessonId, result) =>
        updateProgress(lessonId, (progress) =>
          applyAttempt(progress, result, clock.getTimestampMs()),
        ),
      savePageIndex: (lessonId, pageIndex) =>
        updateProgress(lessonId, (progress) => ({
          ...progress,
          pageIndex,
          updatedAt: clock.getTimestampMs(),
        })),
      exportRecords: () => Array.from(getState().progressById.values()),
      importRecords: (records) =>
        collection.saveRecords((progressById) =>
          lessonProgressSchema
            .array()
            .parse(records)
            .map((record) => mergeProgress(progressById.get(record.id), record)),
        ),
    };
  });
}
