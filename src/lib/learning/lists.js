/** Returns the first item for each distinct `getKey(item)`, in order. */
export function removeDuplicates(items, getKey) {
  const keys = items.map(getKey);
  return items.filter((_, index) => keys.indexOf(keys[index]) === index);
}

/** listCombinations({ a: [1, 2], b: [3] }) returns [{ a: 1, b: 3 }, { a: 2, b: 3 }]. */
export function listCombinations(valuesByName) {
  let combinations = [{}];
  for (const [name, values] of Object.entries(valuesByName)) {
    combinations = combinations.flatMap((combination) =>
      values.map((value) => Object.assign({ [name]: value }, combination)),
    );
  }
  return combinations;
}

/** rotateItems([1, 2, 3], 1) returns [2, 3, 1]. */
export const rotateItems = (items, offset) => [...items.slice(offset), ...items.slice(0, offset)];
