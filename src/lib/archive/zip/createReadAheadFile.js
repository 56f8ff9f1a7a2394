import { BYTES_PER_KILOBYTE } from '../../../constants/limits';

const READ_AHEAD_BYTES = 64 * BYTES_PER_KILOBYTE;

/**
 * Wraps `file` so that consecutive short reads share one `readRange` call. Each call opens the
 * file, which takes longer than inflating a chart.
 */
export function createReadAheadFile(file) {
  let buffer = { offset: 0, bytes: new Uint8Array() };
  return {
    size: file.size,
    async readRange(offset, length) {
      const isBuffered =
        offset >= buffer.offset && offset + length <= buffer.offset + buffer.bytes.length;
      if (!isBuffered) {
        const readLength = Math.min(Math.max(length, READ_AHEAD_BYTES), file.size - offset);
        buffer = { offset, bytes: await file.readRange(offset, readLength) };
      }
      const startIndex = offset - buffer.offset;
      return buffer.bytes.slice(startIndex, startIndex + length);
    },
  };
}
