import { createStore } from 'zustand/vanilla';
import { assertSetlistCapacity } from '../../lib/plans/entitlements';
import { setlistSchema } from '../../lib/stage/setlistSchema';
import {
  createEntry,
  getCopyName,
  insertEntries,
  mergeSetlists,
  moveEntry,
} from '../../lib/stage/setlists';
import { createCollection } from '../createCollection';

export function createSetlistStore({ database, planStore, clock, createId }) {
  return createStore((setState, getState) => {
    const collection = createCollection({
      database,
      name: 'setlists',
      schema: setlistSchema,
      onChange: (setlistsById) =>
        setState({
          setlistsById,
          setlists: Array.from(setlistsById.values())
            .filter((setlist) => !setlist.deleted)
            .sort((a, b) => b.createdAt - a.createdAt),
        }),
    });

    function assertCapacity(addedCount) {
      if (addedCount > 0)
        assertSetlistCapacity(planStore.getState().tier, getState().setlists.length + addedCount);
    }

    async function addSetlist(name, entries) {
      const [setlist] = await collection.saveRecords(() => {
        assertCapacity(1);
        const nowMs = clock.getTimestampMs();
        return [
          { id: createId(), name, entries, createdAt: nowMs, updatedAt: nowMs, deleted: false },
        ];
      });
      return setlist;
    }

    const updateSetlist = (setlistId, getChanges) =>
      collection.saveRecords((setlistsById) => {
        const current = setlistsById.get(setlistId);
        if (!current) throw new Error(`No setlist has setlistId "${setlistId}"`);
        return [{ ...current, ...getChanges(current), updatedAt: clock.getTimestampMs() }];
      });

    const updateEntries = (setlistId, getEntries) =>
      updateSetlist(setlistId, ({ entries }) => ({ entries: getEntries(entries) }));

    function prepareImport(records) {
      const { setlistsById } = getState();
      const changed = mergeSetlists(
        setlistsById,
        records.map((record) => setlistSchema.parse(record)),
      );
      assertCapacity(changed.filter(({ id }) => setlistsById.get(id)?.deleted !== false).length);
      return changed;
    }

    return {
      /** Every stored setlist, including deleted ones. */
      setlistsById: new Map(),
      /** The setlists that are not deleted, newest first. */
      setlists: [],
      loadState: collection.loadRecords,
      /** Throws a PlanLimitError if the plan cannot hold `addedCount` more setlists. */
      assertCapacity,
      createSetlist: (name) => addSetlist(name, []),
      renameSetlist: (setlistId, name) => updateSetlist(setlistId, () => ({ name })),
      deleteSetlist: (setlistId) => updateSetlist(setlistId, () => ({ deleted: true })),

      restoreSetlist: (setlistId) =>
        updateSetlist(setlistId, ({ deleted }) => {
          if (deleted) assertCapacity(1);
          return { deleted: false };
        }),

      duplicateSetlist(setlistId) {
        const { name, entries } = getState().setlistsById.get(setlistId);
        return addSetlist(
          getCopyName(name),
          entries.map((entry) => ({ ...entry, id: createId() })),
        );
      },

      appendSongs: (setlistId, songIds) =>
        updateEntries(setlistId, (entries) =>
          insertEntries(
            entries,
            entries.length,
            songIds.map((songId) => createEntry(createId(), songId)),
          ),
        ),
      insertEntry: (setlistId, index, entry) =>
        updateEntries(setlistId, (entries) => insertEntries(entries, index, [entry])),
      moveEntry: (setlistId, entryId, toIndex) =>
        updateEntries(setlistId, (entries) => moveEntry(entries, entryId, toIndex)),
      removeEntry: (setlistId, entryId) =>
        updateEntries(setlistId, (entries) => entries.filter(({ id }) => id !== entryId)),
      updateEntry: (setlistId, entryId, changes) =>
        updateEntries(setlistId, (entries) =>
          entries.map((entry) => (entry.id === entryId ? { ...entry, ...changes } : entry)),
        ),

      /** Stores the records that `getRecords()` returns as they are, past the plan's cap. */
      saveSyncedRecords: collection.saveRecords,

      exportRecords: () => getState().setlists,
      /** Writes nothing. Returns the records that importRecords would write, or throws what it would. */
      prepareImport,
      /** Merges all `records` or none (see mergeSetlists). Throws a PlanLimitError past the cap. */
      importRecords: (records) => collection.saveRecords(() => prepareImport(records)),
    };
  });
}
