import { File, FileMode } from 'expo-file-system';

// File.slice() reads the whole file in SDK 57, so a range is read through a FileHandle.
async function readFileRange(file, offset, length) {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return await handle.readBytes(length);
  } finally {
    handle.close();
  }
}

/**
 * Returns `{ name, uri, size, readBytes, readRange }` for the local file at `uri`. Both functions
 * resolve to a Uint8Array; `readRange(offset, length)` returns fewer bytes at the end of the file.
 */
export function createPickedFile({ name, uri }) {
  const file = new File(uri);
  return {
    name,
    uri,
    size: file.size,
    readBytes: () => file.bytes(),
    readRange: (offset, length) => readFileRange(file, offset, length),
  };
}
