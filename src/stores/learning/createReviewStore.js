import { createStore } from 'zustand/vanilla';
import { getDayId } from '../../lib/learning/progress/practiceDays';
import {
  createReviewItems,
  rescheduleItem,
  reviewItemSchema,
} from '../../lib/learning/progress/reviewQueue';
import { selectNewerRecords } from '../../lib/selectNewerRecords';
import { createCollection } from '../createCollection';

/** Holds the missed questions. Repeating a write with the same arguments has no further effect. */
export function createReviewStore({ database, clock }) {
  return createStore((setState, getState) => {
    const collection = createCollection({
      database,
      name: 'reviewItems',
      schema: reviewItemSchema,
      onChange: (itemsById) => setState({ items: Array.from(itemsById.values()) }),
    });

    function saveItems(getItems) {
      const updatedAt = clock.getTimestampMs();
      return collection.saveRecords(() =>
        getItems(getDayId(updatedAt)).map((item) => ({ ...item, updatedAt })),
      );
    }

    return {
      items: [],
      loadState: collection.loadRecords,
      /** `round` is `{ lessonId, seed, outcomes }`. */
      addMissedQuestions: (round) => saveItems((todayId) => createReviewItems(round, todayId)),
      /** `outcomes[index]` is the answer to `items[index]`. */
      recordReview: (items, outcomes) =>
        saveItems((todayId) =>
          outcomes.map(({ isCorrect }, index) => rescheduleItem(items[index], isCorrect, todayId)),
        ),
      exportRecords: () => getState().items,
      importRecords: (records) =>
        collection.saveRecords((itemsById) =>
          selectNewerRecords(itemsById, reviewItemSchema.array().parse(records)),
        ),
    };
  });
}
