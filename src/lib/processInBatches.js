/**
 * Calls `processItem` for each of `items`, `batchSize` at a time, and then `onComplete`. Each batch
 * is its own task, so frames and touches run between them. Returns a function that cancels the rest.
 */
export function processInBatches(items, { batchSize, processItem, onComplete }) {
  let timerId;
  function processBatch(startIndex) {
    const endIndex = startIndex + batchSize;
    for (const item of items.slice(startIndex, endIndex)) processItem(item);
    if (endIndex < items.length) timerId = setTimeout(processBatch, 0, endIndex);
    else onComplete?.();
  }
  timerId = setTimeout(processBatch, 0, 0);
  return () => clearTimeout(timerId);
}
