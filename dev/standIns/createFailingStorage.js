/** Wraps `storage` so that writes fail, as on a full disk, while the `storage` control is "full". */
export function createFailingStorage(storage, controls) {
  return {
    getItem: (key) => storage.getItem(key),
    getAllKeys: () => storage.getAllKeys(),
    multiGet: (keys) => storage.multiGet(keys),
    multiRemove: (keys) => storage.multiRemove(keys),
    async multiSet(entries) {
      if (controls.getState().storage === 'full')
        throw new Error('database or disk is full (SQLITE_FULL)');
      await storage.multiSet(entries);
    },
  };
}
