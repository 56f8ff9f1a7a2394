import { createStore } from 'zustand/vanilla';
import { createAccountError } from '../../lib/account/accountErrors';
import { isPending, outboxEntrySchema, trimSupersededEntries } from '../../lib/remote/writes';
import { createCollection } from '../createCollection';
import { startOutboxSender } from './startOutboxSender';

/**
 * Stores the signed-in account's changes until the server has accepted them. They survive a restart
 * and a sign-out. `getQueries` returns the state of the query store, which shows them meanwhile.
 */
export function createOutboxStore({ database, createId, getQueries, ...dependencies }) {
  return createStore((setState, getState) => {
    let session = null;

    function createSession(uid) {
      const collection = createCollection({
        database,
        name: `outbox/${uid}`,
        schema: outboxEntrySchema,
        onChange(entriesById) {
          if (session?.collection !== collection) return;
          setState({
            entries: Array.from(entriesById.values()).sort((a, b) => a.sequence - b.sequence),
          });
          getQueries().applyOutboxChange();
        },
      });
      const sender = startOutboxSender({
        ...dependencies,
        getNextEntry: () => getState().entries.find(isPending),
        isServerReachable: () => getQueries().isServerReachable(),
        onSent(entry, sentAtMs) {
          setState({ isOffline: false });
          getQueries().applySentWrites(entry.writes, sentAtMs);
          return collection.removeRecords([entry.id]);
        },
        onRefused(entry, errorMessage) {
          setState({ isOffline: false });
          return collection.saveRecords(() => [{ ...entry, errorMessage }]);
        },
        onOffline: () => setState({ isOffline: true }),
      });
      return { collection, sender, loading: collection.loadRecords() };
    }

    async function saveEntries(getEntries) {
      if (session === null) throw createAccountError('sign-in-required');
      const { collection, sender, loading } = session;
      await loading;
      await collection.saveRecords(getEntries);
      sender.sendEntries();
      return collection;
    }

    return {
      /** The pending and the refused entries (outboxEntrySchema), oldest first. */
      entries: [],
      /** Whether the last attempt to send failed. */
      isOffline: false,

      /** Resolves once `{ label, writes, call }` is stored on the device. */
      async enqueueChange(change) {
        let supersededEntries;
        const collection = await saveEntries(() => {
          const { entries } = getState();
          supersededEntries = trimSupersededEntries(entries, change.writes ?? []);
          const sequence = (entries.at(-1)?.sequence ?? 0) + 1;
          return [...supersededEntries, { ...change, id: createId(), sequence }];
        });
        await collection.removeRecords(
          supersededEntries.filter(({ writes }) => writes.length === 0).map(({ id }) => id),
        );
      },

      retryEntry: (id) =>
        saveEntries((entriesById) =>
          entriesById.has(id) ? [{ ...entriesById.get(id), errorMessage: null }] : [],
        ),

      discardEntry: (id) => session.collection.removeRecords([id]),

      sendEntries: () => session?.sender.sendEntries(),

      async selectAccount(uid) {
        session?.sender.stop();
        setState({ entries: [], isOffline: false });
        session = uid === null ? null : createSession(uid);
        await session?.loading;
        getState().sendEntries();
      },
    };
  });
}
