import { createStore } from 'zustand/vanilla';
import { lessonDraftSchema } from '../../lib/learning/progress/ownLessons';
import { createCollection } from '../createCollection';

/** Holds the builder's unsaved values, one draft for each lesson id. */
export function createLessonDraftStore({ database, clock }) {
  return createStore((setState) => {
    const collection = createCollection({
      database,
      name: 'lessonDrafts',
      schema: lessonDraftSchema,
      onChange: (draftsById) => setState({ draftsById }),
    });
    return {
      draftsById: new Map(),
      loadState: collection.loadRecords,
      saveDraft: (lesson) =>
        collection.saveRecords(() => [
          { id: lesson.id, lesson, updatedAt: clock.getTimestampMs() },
        ]),
      removeDraft: (lessonId) => collection.removeRecords([lessonId]),
    };
  });
}
