import { createStore } from 'zustand/vanilla';
import {
  getLessonCopyTitle,
  listOwnLessons,
  ownLessonSchema,
  reorderLessons,
} from '../../lib/learning/progress/ownLessons';
import { selectNewerRecords } from '../../lib/selectNewerRecords';
import { createCollection } from '../createCollection';

export function createOwnLessonStore({ database, clock, createId }) {
  return createStore((setState, getState) => {
    const collection = createCollection({
      database,
      name: 'ownLessons',
      schema: ownLessonSchema,
      onChange: (recordsById) => setState({ recordsById, lessons: listOwnLessons(recordsById) }),
    });
    const createRecord = (lesson, deleted = false) => ({
      id: lesson.id,
      lesson,
      deleted,
      updatedAt: clock.getTimestampMs(),
    });
    const listKeptRecords = () =>
      Array.from(getState().recordsById.values()).filter(({ deleted }) => !deleted);
    const setDeleted = (lessonId, deleted) =>
      collection.saveRecords((recordsById) => [
        createRecord(recordsById.get(lessonId).lesson, deleted),
      ]);

    /** Adds `lesson` at the end of the list, or replaces the lesson with its id at the same index. */
    async function saveLesson(lesson) {
      const [record] = await collection.saveRecords((recordsById) => {
        const lastOrder = getState().lessons.at(-1)?.order ?? 0;
        const order = recordsById.get(lesson.id)?.lesson.order ?? lastOrder + 1;
        return [createRecord({ ...lesson, order })];
      });
      return record.lesson;
    }

    return {
      recordsById: new Map(),
      /** The lessons that are not deleted, in the user's order. */
      lessons: [],
      loadState: collection.loadRecords,
      saveLesson,
      duplicateLesson: (lesson) =>
        saveLesson({ ...lesson, id: createId(), title: getLessonCopyTitle(lesson.title) }),
      deleteLesson: (lessonId) => setDeleted(lessonId, true),
      restoreLesson: (lessonId) => setDeleted(lessonId, false),
      moveLesson: (fromIndex, toIndex) =>
        collection.saveRecords(() =>
          reorderLessons(getState().lessons, fromIndex, toIndex).map((lesson) =>
            createRecord(lesson),
          ),
        ),
      exportRecords: listKeptRecords,
      /** An imported lesson replaces a deleted one, since an export is the only way to get it back. */
      importRecords: (records) =>
        collection.saveRecords(() =>
          selectNewerRecords(
            new Map(listKeptRecords().map((record) => [record.id, record])),
            ownLessonSchema.array().parse(records),
          ),
        ),
    };
  });
}
