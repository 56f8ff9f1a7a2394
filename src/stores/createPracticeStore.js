import { createStore } from 'zustand/vanilla';
import { selectNewerRecords } from '../lib/selectNewerRecords';
import { DEFAULT_PRACTICE, practiceSchema } from '../lib/library/songSchema';
import { createCollection } from './createCollection';

/** Holds each song's loop and speed apart from the song, so that practising does not edit it. */
export function createPracticeStore({ database, clock, songStore }) {
  return createStore((setState, getState) => {
    const collection = createCollection({
      database,
      name: 'practice',
      schema: practiceSchema,
      onChange: (practiceBySongId) => setState({ practiceBySongId }),
    });
    return {
      practiceBySongId: new Map(),
      loadState: collection.loadRecords,
      /** Erases the records of songs that no longer exist. */
      runMaintenance() {
        const { songsById } = songStore.getState();
        const songIds = Array.from(getState().practiceBySongId.keys());
        return collection.removeRecords(songIds.filter((songId) => !songsById.has(songId)));
      },
      /** Stores the records that `getRecords()` returns as they are. */
      saveSyncedRecords: collection.saveRecords,
      exportRecords: () => Array.from(getState().practiceBySongId.values()),
      importRecords: (records) =>
        collection.saveRecords((practiceBySongId) => selectNewerRecords(practiceBySongId, records)),

      /** Also records the time, which selects the library's "Keep practising" song. */
      updatePractice: (songId, changes) =>
        collection.saveRecords((practiceBySongId) => [
          {
            ...DEFAULT_PRACTICE,
            ...practiceBySongId.get(songId),
            ...changes,
            id: songId,
            updatedAt: clock.getTimestampMs(),
          },
        ]),
    };
  });
}
