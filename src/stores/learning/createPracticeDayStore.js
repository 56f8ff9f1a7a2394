import { createStore } from 'zustand/vanilla';
import { getDayId, practiceDaySchema } from '../../lib/learning/progress/practiceDays';
import { createCollection } from '../createCollection';

/** Holds the local days with a finished round or song practice, from which the streak is computed. */
export function createPracticeDayStore({ database, clock }) {
  return createStore((setState, getState) => {
    const collection = createCollection({
      database,
      name: 'practiceDays',
      schema: practiceDaySchema,
      onChange: (daysById) => setState({ dayIds: new Set(daysById.keys()) }),
    });
    const addDays = (days) =>
      collection.saveRecords((daysById) => days.filter(({ id }) => !daysById.has(id)));

    return {
      dayIds: new Set(),
      loadState: collection.loadRecords,
      /** Writes at most once a day. */
      recordPractice: () => addDays([{ id: getDayId(clock.getTimestampMs()) }]),
      exportRecords: () => Array.from(getState().dayIds, (id) => ({ id })),
      importRecords: async (records) => addDays(practiceDaySchema.array().parse(records)),
    };
  });
}
