/**
 * Runs the reads and writes of `cache` (createQueryCache) one at a time. A failure is only logged,
 * since the server has the data. Every task is skipped if `cache` is null.
 */
export function createCacheQueue(cache) {
  let lastTask = Promise.resolve();
  let isClosed = false;

  return {
    enqueueTask(runTask) {
      if (!cache) return;
      lastTask = lastTask
        .then(() => !isClosed && runTask())
        .catch((error) => console.warn(`The query cache ${cache.name} failed`, error));
    },

    /** Skips the waiting tasks, and resolves once the running one has ended. */
    close() {
      isClosed = true;
      return lastTask;
    },
  };
}
