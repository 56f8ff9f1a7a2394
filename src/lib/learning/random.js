const UINT32_RANGE = 2 ** 32;

/** Returns a Mulberry32 generator of numbers in [0, 1). An equal integer `seed` gives an equal sequence. */
export function createRandom(seed) {
  let state = seed >>> 0;
  return () => {
    state = (state + 0x6d2b79f5) >>> 0;
    let value = Math.imul(state ^ (state >>> 15), state | 1);
    value ^= value + Math.imul(value ^ (value >>> 7), value | 61);
    return ((value ^ (value >>> 14)) >>> 0) / UINT32_RANGE;
  };
}

/** Removes a random item from the non-empty array `items` and returns it. */
export const removeRandomItem = (items, random) =>
  items.splice(Math.floor(random() * items.length), 1)[0];

/** Returns a copy of `items` in random order. */
export function shuffleItems(items, random) {
  const remainingItems = [...items];
  return items.map(() => removeRandomItem(remainingItems, random));
}
