const CHUNK_SIZE = 25;

/** Awaits `runTask(item)` for each of `items`, with at most CHUNK_SIZE running at once. */
export async function runInChunks(items, runTask) {
  for (let index = 0; index < items.length; index += CHUNK_SIZE)
    await Promise.all(items.slice(index, index + CHUNK_SIZE).map((item) => runTask(item)));
}
