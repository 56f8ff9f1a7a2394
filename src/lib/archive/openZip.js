import { MAX_CHART_FILE_BYTES } from '../../constants/limits';
import { createReadAheadFile } from './zip/createReadAheadFile';
import { isSystemPath, isUnsafePath } from './zip/entryPaths';
import { readCentralDirectory } from './zip/readCentralDirectory';
import { readEntryData } from './zip/readEntryData';
import {
  createEncryptedEntryError,
  createEntrySizeError,
  createTotalSizeError,
  createUnsafePathError,
} from './zip/zipErrors';
import { MAX_BUFFERED_BYTES } from './zip/zipLimits';

function getEntryError({ path, isEncrypted }) {
  if (isUnsafePath(path)) return createUnsafePathError(path);
  return isEncrypted ? createEncryptedEntryError(path) : null;
}

function createEntry(file, header, reserveMemory) {
  const { path, size } = header;
  const name = path.slice(path.lastIndexOf('/') + 1);
  const error = getEntryError(header);

  function assertReadable(maxBytes) {
    if (error) throw error;
    if (size > maxBytes) throw createEntrySizeError(name, maxBytes);
  }

  return {
    path,
    name,
    size,
    error,
    async readBytes(maxBytes = MAX_CHART_FILE_BYTES) {
      assertReadable(maxBytes);
      reserveMemory(size);
      const bytes = new Uint8Array(size);
      let offset = 0;
      await readEntryData(file, header, (chunk) => {
        bytes.set(chunk, offset);
        offset += chunk.length;
      });
      return bytes;
    },
    async readChunks(maxBytes, onChunk) {
      assertReadable(maxBytes);
      await readEntryData(file, header, onChunk);
    },
  };
}

/**
 * Opens a picked zip `file` of `{ size, readRange }` by random access, and resolves to its entries
 * without directories and system files. Every failure, also of a read, is a UserFacingError.
 *
 * An entry is `{ path, name, size, error, readBytes(maxBytes), readChunks(maxBytes, onChunk) }`.
 * `error` is null unless the entry has an unsafe path or a password; reading it then rejects with
 * that error. A read never yields more than `size` bytes, whatever the data expands to.
 */
export async function openZip(file) {
  let bufferedBytes = 0;
  function reserveMemory(byteCount) {
    if (bufferedBytes + byteCount > MAX_BUFFERED_BYTES) throw createTotalSizeError();
    bufferedBytes += byteCount;
  }
  const readAheadFile = createReadAheadFile(file);
  return (await readCentralDirectory(file))
    .filter(({ path }) => !isSystemPath(path))
    .map((header) => createEntry(readAheadFile, header, reserveMemory));
}
