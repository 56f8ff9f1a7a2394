// New keys are removed first, which frees the space to write the previous values back.
async function revertWrites(storage, writes) {
  const addedKeys = writes.filter(({ previousJson }) => !previousJson).map(({ key }) => key);
  if (addedKeys.length > 0) await storage.multiRemove(addedKeys);

  const previousEntries = writes
    .filter(({ previousJson }) => previousJson)
    .map(({ key, previousJson }) => [key, previousJson]);
  if (previousEntries.length === 0) return;
  const storedValues = new Map(await storage.multiGet(previousEntries.map(([key]) => key)));
  const changedEntries = previousEntries.filter(([key, json]) => storedValues.get(key) !== json);
  if (changedEntries.length > 0) await storage.multiSet(changedEntries);
}

/**
 * Stores `writes` of `{ key, json, previousJson }`. AsyncStorage's multiSet is one transaction
 * on Android, but on iOS it keeps the entries that it could write, so a failure is reverted here.
 */
export async function writeAllOrNone(storage, writes) {
  try {
    await storage.multiSet(writes.map(({ key, json }) => [key, json]));
  } catch (error) {
    if (writes.length > 1) await revertWrites(storage, writes);
    throw error;
  }
}
