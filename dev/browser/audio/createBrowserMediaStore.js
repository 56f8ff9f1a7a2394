import { createTrackWriteError } from '../../../src/lib/audio/audioFile';

const CACHE_NAME = 'tracks';
const EXTENSION_HEADER = 'x-extension';

const readBlob = async (blob) => new Uint8Array(await blob.arrayBuffer());

/** The mediaStore service on the browser's Cache API. The `storage` control fills its disk. */
export function createBrowserMediaStore(controls) {
  const openCache = () => caches.open(CACHE_NAME);

  async function storeBlob({ id, extension }, blob) {
    if (controls.getState().storage === 'full') throw createTrackWriteError(new Error('ENOSPC'));
    await (
      await openCache()
    ).put(`/${id}`, new Response(blob, { headers: { [EXTENSION_HEADER]: extension } }));
    return `${CACHE_NAME}/${id}/audio.${extension}`;
  }

  return {
    put: async (file, target) => storeBlob(target, new Blob([await file.readBytes()])),

    async putChunks(target, produceChunks) {
      const chunks = [];
      await produceChunks(async (bytes) => chunks.push(new Blob([bytes])));
      return storeBlob(target, new Blob(chunks));
    },

    async get(id) {
      const response = await (await openCache()).match(`/${id}`);
      if (!response) return null;
      const blob = await response.blob();
      return {
        name: `audio.${response.headers.get(EXTENSION_HEADER)}`,
        uri: URL.createObjectURL(blob),
        size: blob.size,
        readBytes: () => readBlob(blob),
        readRange: (offset, length) => readBlob(blob.slice(offset, offset + length)),
      };
    },

    delete: async (id) => (await openCache()).delete(`/${id}`),
    listIds: async () => (await (await openCache()).keys()).map(({ url }) => url.split('/').at(-1)),
  };
}
