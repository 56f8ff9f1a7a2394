const MAX_ENTRY_COUNT = 4096;

/** Caches a pure function of one argument, compared by identity. The cache is cleared at MAX_ENTRY_COUNT. */
export function memoize(computeValue) {
  const cache = new Map();
  return (key) => {
    let value = cache.get(key);
    if (value === undefined) {
      if (cache.size >= MAX_ENTRY_COUNT) cache.clear();
      value = computeValue(key);
      cache.set(key, value);
    }
    return value;
  };
}

/** Caches a pure function of one immutable object, until that object is garbage collected. */
export function memoizeWeakly(computeValue) {
  const cache = new WeakMap();
  return (key) => {
    let value = cache.get(key);
    if (value === undefined) {
      value = computeValue(key);
      cache.set(key, value);
    }
    return value;
  };
}
