import { writeAllOrNone } from './writeAllOrNone';

// RCTInlineValueThreshold in AsyncStorage's RNCAsyncStorage.mm.
const MAX_INLINE_LENGTH = 1024;

const isStoredAsFile = (json) => json?.length > MAX_INLINE_LENGTH;

// Replacing one file with another is atomic, provided that nothing else belongs to the write.
const needsJournal = ({ json, previousJson }, writeCount) =>
  isStoredAsFile(previousJson) && (writeCount > 1 || !isStoredAsFile(json));

/**
 * Makes a write to `storage` atomic across a kill. On iOS, AsyncStorage keeps the keys and the short
 * values in a manifest, which multiSet writes last, and each long value in a file, which it replaces
 * or deletes at once. A long value is therefore not replaced until its successor is committed under
 * a new key, `journalPrefix` + key, together with the rest of the write.
 */
export function createJournal(storage, journalPrefix) {
  // Values by key that are committed to the journal and may not have replaced their predecessor.
  let pendingValues = new Map();
  const getJournalKey = (key) => journalPrefix + key;

  // On iOS, a kill during multiRemove can leave a key whose value is null.
  async function readStoredEntries(keys) {
    const entries = keys.length > 0 ? await storage.multiGet(keys) : [];
    return entries.filter(([, json]) => json !== null);
  }

  async function applyPendingValues() {
    if (pendingValues.size === 0) return;
    await storage.multiSet(Array.from(pendingValues));
    await storage.multiRemove(Array.from(pendingValues.keys(), getJournalKey));
    pendingValues = new Map();
  }

  async function adoptCommittedEntries(entries) {
    pendingValues = new Map(entries);
    try {
      await applyPendingValues();
    } catch (error) {
      console.warn('applyPendingValues failed and runs again before the next write', error);
    }
  }

  return {
    /** Completes the write that the previous process committed last. Call it before any read. */
    async recoverEntries() {
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(journalPrefix));
      const entries = await readStoredEntries(keys);
      await adoptCommittedEntries(
        entries.map(([key, json]) => [key.slice(journalPrefix.length), json]),
      );
    },

    /** Resolves to `[key, json]` for each of `keys` that has a value. */
    async readEntries(keys) {
      const pendingKeys = keys.filter((key) => pendingValues.has(key));
      const pendingEntries = pendingKeys.map((key) => [key, pendingValues.get(key)]);
      return [
        ...pendingEntries,
        ...(await readStoredEntries(keys.filter((key) => !pendingValues.has(key)))),
      ];
    },

    /** Stores all `writes` of `{ key, json, previousJson }` or none. */
    async writeEntries(writes) {
      await applyPendingValues();
      const journaledWrites = writes.filter((write) => needsJournal(write, writes.length));
      await writeAllOrNone(storage, [
        ...writes.filter((write) => !needsJournal(write, writes.length)),
        ...journaledWrites.map(({ key, json }) => ({ key: getJournalKey(key), json })),
      ]);
      await adoptCommittedEntries(journaledWrites.map(({ key, json }) => [key, json]));
    },

    /** Writes no value, so that it can free space on a full disk. */
    async removeKeys(keys) {
      const pendingKeys = keys.filter((key) => pendingValues.has(key));
      await storage.multiRemove([...keys, ...pendingKeys.map(getJournalKey)]);
      for (const key of pendingKeys) pendingValues.delete(key);
    },
  };
}
