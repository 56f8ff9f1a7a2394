import { createStore } from 'zustand/vanilla';
import {
  applyAttempt,
  EMPTY_PROGRESS,
  lessonProgressSchema,
  mergeProgress,
} from '../../lib/learning/progress/lessonProgress';
import { createCollection } from '../createCollection';

const mergeRecords = (progressById, records) =>
  records.map((record) => mergeProgress(progressById.get(record.id), record));

/** Each account has its own collection, and signed-out progress another. One is selected at a time. */
export function createLessonProgressStore({ database, clock }) {
  return createStore((setState, getState) => {
    function createPartition(name) {
      const partition = { progressById: new Map() };
      partition.collection = createCollection({
        database,
        name,
        schema: lessonProgressSchema,
        onChange(progressById) {
          partition.progressById = progressById;
          if (partition === selected) setState({ progressById });
        },
      });
      return partition;
    }

    const signedOut = createPartition('lessonProgress');
    let selected = signedOut;
    const updateProgress = (lessonId, getNextProgress) =>
      selected.collection.saveRecords((progressById) => [
        getNextProgress({ ...EMPTY_PROGRESS, ...progressById.get(lessonId), id: lessonId }),
      ]);

    return {
      progressById: new Map(),
      loadState: signedOut.collection.loadRecords,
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
        selected.collection.saveRecords((progressById) =>
          mergeRecords(progressById, lessonProgressSchema.array().parse(records)),
        ),

      /** Selects the progress of the account `uid`, or signed-out progress if it is null. */
      async selectAccount(uid) {
        const partition = uid === null ? signedOut : createPartition(`accountProgress/${uid}`);
        if (partition !== signedOut) await partition.collection.loadRecords();
        selected = partition;
        setState({ progressById: partition.progressById });
      },

      /** Moves signed-out progress into the selected account. An interrupted move can be repeated. */
      async adoptSignedOutProgress() {
        if (selected === signedOut) return;
        const records = await selected.collection.saveRecords((progressById) =>
          mergeRecords(progressById, Array.from(signedOut.progressById.values())),
        );
        await signedOut.collection.removeRecords(records.map(({ id }) => id));
      },
    };
  });
}
