import { UserFacingError } from '../lib/errors';

const FORMAT_VERSION = 1;
const KEY_PREFIX = 'strumcue/';
const FORMAT_VERSION_KEY = `${KEY_PREFIX}formatVersion`;
const DAMAGED_PREFIX = `${KEY_PREFIX}damaged/`;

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
  let queue = Promise.resolve();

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
      await storage.multiRemove(entries.map(([key]) => key));
    } catch (error) {
      console.warn(`Quarantine failed for ${entries.length} records`, error);
    }
  }

  return {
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
    },

    /** Returns the valid records of `collection`. The others are moved aside, unchanged. */
    async readRecords(collection, schema) {
      const keys = await listKeys(`${KEY_PREFIX}${collection}/`);
      const records = [];
      const damagedEntries = [];
      for (const entry of keys.length > 0 ? await storage.multiGet(keys) : []) {
        const record = parseRecord(entry[1], schema);
        if (record) records.push(record);
        else damagedEntries.push(entry);
      }
      if (damagedEntries.length > 0) await quarantineEntries(damagedEntries);
      return records;
    },

    writeRecords(collection, records) {
      const entries = records.map((record) => [
        `${KEY_PREFIX}${collection}/${record.id}`,
        JSON.stringify(record),
      ]);
      return write(() => storage.multiSet(entries));
    },

    removeRecords(collection, ids) {
      return write(() => storage.multiRemove(ids.map((id) => `${KEY_PREFIX}${collection}/${id}`)));
    },

    /** Returns the stored text of each record that failed validation. */
    async readDamagedRecords() {
      const keys = await listKeys(DAMAGED_PREFIX);
      return keys.length > 0 ? (await storage.multiGet(keys)).map(([, json]) => json) : [];
    },

    /** Runs `runTask` after every earlier task has settled, so that it reads their results. */
    enqueueTask(runTask) {
      const result = queue.then(runTask);
      queue = Promise.allSettled([result]);
      return result;
    },
  };
}
