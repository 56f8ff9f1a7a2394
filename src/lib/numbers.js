export const clampNumber = (value, minimum, maximum) => Math.min(Math.max(value, minimum), maximum);

/** Returns the remainder in [0, divisor), also for a negative `value`. */
export const getModulo = (value, divisor) => ((value % divisor) + divisor) % divisor;

/** Returns the integers from `first` to `last`, inclusive. */
export const createRange = (first, last) =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);

/**
 * Returns the index of the last item whose value is at most `target`, or 0 if there is none.
 * `items` must be sorted by `getValue` in ascending order.
 */
export function findFloorIndex(items, target, getValue) {
  let lowIndex = 0;
  let highIndex = items.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = Math.ceil((lowIndex + highIndex) / 2);
    if (getValue(items[middleIndex]) <= target) lowIndex = middleIndex;
    else highIndex = middleIndex - 1;
  }
  return lowIndex;
}
