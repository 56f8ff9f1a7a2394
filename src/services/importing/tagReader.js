import { parseBlob } from 'music-metadata';

// parseBlob reads only the ranges that it needs, so the track is never loaded whole.
function createBlobView({ size, readRange }) {
  const readBuffer = async (start, end) =>
    Uint8Array.from(await readRange(start, end - start)).buffer;
  return { size, type: '', slice: (start, end) => ({ arrayBuffer: () => readBuffer(start, end) }) };
}

export const tagReader = {
  /** Resolves to the `{ title, artist }` of a picked audio `file`; each is null if untagged or unreadable. */
  async readTags(file) {
    try {
      const { common } = await parseBlob(createBlobView(file), { skipCovers: true });
      return { title: common.title ?? null, artist: common.artist ?? null };
    } catch (error) {
      console.warn(`parseBlob failed for "${file.name}"`, error);
      return { title: null, artist: null };
    }
  },
};
