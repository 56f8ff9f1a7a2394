const MAX_VALUE_LENGTH = 2 * 1024 * 1024;

/**
 * AsyncStorage's interface on a Map, with Android's limits: a value over 2 MB cannot be read back,
 * and a write past `maxTotalLength` fails as a whole. Set `maxTotalLength` to 0 for a full disk.
 */
export function createMemoryStorage(initialEntries = []) {
  const values = new Map(initialEntries);
  let totalLength = 0;

  function readValue(key) {
    const value = values.get(key) ?? null;
    if (value?.length > MAX_VALUE_LENGTH)
      throw new Error(`Row too big to fit into CursorWindow: ${key}`);
    return value;
  }

  const storage = {
    values,
    maxTotalLength: Infinity,
    getItem: async (key) => readValue(key),
    getAllKeys: async () => Array.from(values.keys()),
    multiGet: async (keys) => keys.map((key) => [key, readValue(key)]),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
    async multiSet(entries) {
      const addedLength = entries.reduce(
        (length, [key, value]) => length + value.length - (values.get(key)?.length ?? 0),
        0,
      );
      if (storage.maxTotalLength === 0 || totalLength + addedLength > storage.maxTotalLength)
        throw new Error('database or disk is full (SQLITE_FULL)');
      totalLength += addedLength;
      for (const [key, value] of entries) values.set(key, value);
    },
  };
  return storage;
}
