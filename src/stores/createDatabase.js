import { UserFacingError } from '../lib/errors';
import { createJournal } from './createJournal';

const FORMAT_VERSION = 1;
const KEY_PREFIX = 'strumcue/';
const FORMAT_VERSION_KEY = `${KEY_PREFIX}formatVersion`;
const DAMAGED_PREFIX = `${KEY_PREFIX}damaged/`;

const getRecordKey = (collection, id) => `${KEY_PREFIX}${collection}/${id}`;

function parseRecord(json, schema) {
  try {
    return schema.safeParse(JSON.parse(json)).data ?? null;
  } catch (error) {
    if (!(error instanceof SyntaxError)) throw error;
    return null;
  }
}

function createWriteError(cause) {
  return new UserFacingError(
    'write-failed',
    'This could not be saved. Your device may be out of storage space.',
    { cause },
  );
}

/**
 * Stores JSON records in `storage`, which has AsyncStorage's interface, under one key each:
 * `strumcue/<collection>/<id>`. Call `open` before anything else.
 */
export function createDatabase({ storage, clock }) {
  const journal = createJournal(storage, `${KEY_PREFIX}journal/`);
  let queue = Promise.resolve();
  let openTransaction = null;

  function enqueueTask(runTask) {
    const result = queue.then(runTask);
    queue = Promise.allSettled([result]);
    return result;
  }

  async function listKeys(prefix) {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  }

  async function write(runWrite) {
    try {
      await runWrite();
    } catch (cause) {
      throw createWriteError(cause);
    }
  }

  // The copy is written before the original is removed. On a full disk both steps are skipped, and
  // the record is found again at the next launch.
  async function quarantineEntries(entries) {
    const copies = entries.map(([key, json]) => [
      `${DAMAGED_PREFIX}${key.slice(KEY_PREFIX.length)}/${clock.getTimestampMs()}`,
      json,
    ]);
    try {
      await storage.multiSet(copies);
      await journal.removeKeys(entries.map(([key]) => key));
    } catch (error) {
      console.warn(`Quarantine failed for ${entries.length} records`, error);
    }
  }

  async function commitChanges(changes) {
    const writes = changes.flatMap(({ collection, records, previousRecordsById }) =>
      records.map((record) => ({
        key: getRecordKey(collection, record.id),
        json: JSON.stringify(record),
        previousJson: JSON.stringify(previousRecordsById.get(record.id)),
      })),
    );
    if (writes.length > 0) await write(() => journal.writeEntries(writes));
    for (const change of changes) change.onCommitted();
    return changes;
  }

  // The task starts in a later microtask, so it sees every preparer that is added synchronously.
  function createTransaction() {
    const transaction = { preparers: [], abortReason: null };
    transaction.committed = enqueueTask(() => {
      if (transaction.abortReason) throw transaction.abortReason;
      return commitChanges(transaction.preparers.map((prepareChange) => prepareChange()));
    });
    return transaction;
  }

  return {
    /** Resolves to `{ isFirstLaunch }`, which is true if no version of the app has run before. */
    async open() {
      const storedVersion = await storage.getItem(FORMAT_VERSION_KEY);
      if (storedVersion === null)
        await write(() => storage.multiSet([[FORMAT_VERSION_KEY, String(FORMAT_VERSION)]]));
      if (Number(storedVersion) > FORMAT_VERSION) {
        throw new UserFacingError(
          'newer-format',
          'Your library was saved by a newer version of Strumcue. Update the app to open it.',
        );
      }
      await journal.recoverEntries();
      return { isFirstLaunch: storedVersion === null };
    },

    /** Returns the valid records of `collection`. The others are moved aside, unchanged. */
    async readRecords(collection, schema) {
      const keys = await listKeys(`${KEY_PREFIX}${collection}/`);
      const records = [];
      const damagedEntries = [];
      for (const entry of await journal.readEntries(keys)) {
        const record = parseRecord(entry[1], schema);
        if (record) records.push(record);
        else damagedEntries.push(entry);
      }
      if (damagedEntries.length > 0) await quarantineEntries(damagedEntries);
      return records;
    },

    /**
     * Calls `prepareChange()` once earlier tasks have settled, and resolves to the records that it
     * stored. A change is `{ collection, records, previousRecordsById, onCommitted }`.
     */
    async saveChange(prepareChange) {
      const transaction = openTransaction ?? createTransaction();
      const changeIndex = transaction.preparers.push(prepareChange) - 1;
      return (await transaction.committed)[changeIndex].records;
    },

    /**
     * Stores the writes of all `actions`, in any collections, or none of them. Each action must
     * call saveRecords before its first `await`, and reads the state from before the transaction.
     */
    async runTransaction(actions) {
      const transaction = createTransaction();
      openTransaction = transaction;
      // An async callback runs synchronously up to its first await, and turns a throw into a rejection.
      const results = actions.map(async (runAction, index) => {
        const preparerCount = transaction.preparers.length;
        try {
          return runAction();
        } finally {
          if (transaction.preparers.length === preparerCount)
            transaction.abortReason = new Error(
              `actions[${index}] did not call saveRecords synchronously`,
            );
        }
      });
      openTransaction = null;
      const outcomes = await Promise.allSettled([transaction.committed, ...results]);
      await transaction.committed;
      // The records are stored, so a later failure of an action must not make the caller roll back.
      for (const { reason } of outcomes.filter(({ status }) => status === 'rejected'))
        console.warn('An action of runTransaction failed after the commit', reason);
    },

    removeRecords(collection, ids) {
      return write(() => journal.removeKeys(ids.map((id) => getRecordKey(collection, id))));
    },

    /** Removes `collection` and every collection whose name starts with `collection/`. */
    removeCollection: (collection) =>
      enqueueTask(async () => {
        const keys = await listKeys(`${KEY_PREFIX}${collection}/`);
        if (keys.length > 0) await write(() => journal.removeKeys(keys));
      }),

    /** Returns the stored text of each record that failed validation. */
    async readDamagedRecords() {
      const entries = await journal.readEntries(await listKeys(DAMAGED_PREFIX));
      return entries.map(([, json]) => json);
    },

    /** Runs `runTask` after every earlier task has settled, so that it reads their results. */
    enqueueTask,
  };
}
