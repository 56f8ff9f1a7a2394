import { Inflate } from 'pako';
import { BYTES_PER_KILOBYTE } from '../../../constants/limits';
import { readExactRange, readRecord } from './readRecord';
import { updateCrc32 } from './updateCrc32';
import {
  createCompressionMethodError,
  createDamagedZipError,
  createUnderstatedSizeError,
} from './zipErrors';
import { STREAM_CHUNK_BYTES } from './zipLimits';

const LOCAL_HEADER = { signature: 0x04034b50, length: 30 };
const STORE_METHOD = 0;
const DEFLATE_METHOD = 8;
// Deflate expands by at most 1,032 to 1, so one input chunk yields at most 33 MB.
const DEFLATE_CHUNK_BYTES = 32 * BYTES_PER_KILOBYTE;

function createDecoder(header, onOutput) {
  if (header.compressionMethod === STORE_METHOD)
    return { chunkLength: STREAM_CHUNK_BYTES, decodeChunk: onOutput };
  if (header.compressionMethod !== DEFLATE_METHOD) throw createCompressionMethodError(header.path);
  const inflater = new Inflate({ raw: true });
  inflater.onData = onOutput;
  return {
    chunkLength: DEFLATE_CHUNK_BYTES,
    decodeChunk(bytes) {
      inflater.push(bytes);
      if (inflater.err) throw createDamagedZipError(new Error(inflater.msg));
    },
  };
}

/**
 * Awaits `onChunk(bytes)` for each chunk of an entry's uncompressed data. It stops as soon as the
 * data exceeds `header.size`, and rejects after the last chunk if the size or the CRC differs.
 */
export async function readEntryData(file, header, onChunk) {
  const local = await readRecord(
    file,
    header.headerOffset,
    LOCAL_HEADER.length,
    LOCAL_HEADER.signature,
  );
  const startOffset =
    header.headerOffset + LOCAL_HEADER.length + local.getUint16(26) + local.getUint16(28);
  const endOffset = startOffset + header.compressedSize;
  const pendingChunks = [];
  let outputLength = 0;
  let crc = 0;
  const { chunkLength, decodeChunk } = createDecoder(header, (bytes) => {
    outputLength += bytes.length;
    if (outputLength > header.size) throw createUnderstatedSizeError(header.path);
    crc = updateCrc32(crc, bytes);
    pendingChunks.push(bytes);
  });

  for (let offset = startOffset; offset < endOffset; offset += chunkLength) {
    decodeChunk(await readExactRange(file, offset, Math.min(chunkLength, endOffset - offset)));
    for (const bytes of pendingChunks.splice(0)) await onChunk(bytes);
  }
  if (outputLength !== header.size || crc !== header.crc) throw createDamagedZipError();
}
