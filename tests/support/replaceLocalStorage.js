/** Gives `page` an in-memory localStorage without the browser's 5 MB quota. A reload empties it. */
export function replaceLocalStorage(page) {
  return page.addInitScript(() => {
    const values = new Map();
    let keys = null;
    const storage = {
      get length() {
        return values.size;
      },
      key: (index) => (keys ??= Array.from(values.keys()))[index] ?? null,
      getItem: (key) => values.get(key) ?? null,
      setItem(key, value) {
        values.set(key, value);
        keys = null;
      },
      removeItem(key) {
        values.delete(key);
        keys = null;
      },
    };
    Object.defineProperty(globalThis, 'localStorage', { value: storage });
  });
}
