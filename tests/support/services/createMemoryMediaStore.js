import { createTrackWriteError } from '../../../src/lib/audio/audioFile';
import { createMemoryFile } from '../createMemoryFile';

/** The mediaStore service on the Map `filesById`. Set `isFull` for a full disk. */
export function createMemoryMediaStore() {
  const filesById = new Map();

  function storeBytes({ id, extension }, bytes) {
    if (mediaStore.isFull) throw createTrackWriteError(new Error('ENOSPC'));
    filesById.set(id, createMemoryFile(`audio.${extension}`, bytes, `memory://${id}`));
    return `tracks/${id}/audio.${extension}`;
  }

  const mediaStore = {
    filesById,
    isFull: false,
    put: async (file, target) => storeBytes(target, await file.readBytes()),
    async putChunks(target, produceChunks) {
      const chunks = [];
      await produceChunks(async (bytes) => chunks.push(Buffer.from(bytes)));
      return storeBytes(target, new Uint8Array(Buffer.concat(chunks)));
    },
    get: async (id) => filesById.get(id) ?? null,
    delete: async (id) => filesById.delete(id),
    listIds: async () => Array.from(filesById.keys()),
  };
  return mediaStore;
}
