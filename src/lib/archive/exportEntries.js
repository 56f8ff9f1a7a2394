import { createTrackReadError } from './archiveErrors';
import { STREAM_CHUNK_BYTES } from './zip/zipLimits';

/** Returns an entry for writeZip, with its `size`, that holds `text` as UTF-8. */
export function createTextEntry(path, text) {
  const bytes = new TextEncoder().encode(text);
  return { path, size: bytes.length, readChunks: (onChunk) => onChunk(bytes) };
}

export const createJsonEntry = (path, value) =>
  createTextEntry(path, `${JSON.stringify(value, null, 2)}\n`);

/** Returns an entry for writeZip that streams `media`, the `{ size, readRange }` of `track`. */
export function createAudioEntry(path, track, media) {
  async function readChunk(offset) {
    const length = Math.min(STREAM_CHUNK_BYTES, media.size - offset);
    try {
      const bytes = await media.readRange(offset, length);
      if (bytes.length !== length)
        throw new RangeError(`Read ${bytes.length} of ${length} bytes at offset ${offset}`);
      return bytes;
    } catch (cause) {
      throw createTrackReadError(track.fileName, cause);
    }
  }
  return {
    path,
    size: media.size,
    trackId: track.id,
    async readChunks(onChunk) {
      for (let offset = 0; offset < media.size; offset += STREAM_CHUNK_BYTES)
        await onChunk(await readChunk(offset));
    },
  };
}
