import { createDamagedZipError } from './zipErrors';

/** Reads exactly `length` bytes of `file`. A range outside the file means that it is truncated. */
export async function readExactRange(file, offset, length) {
  if (offset < 0 || offset + length > file.size) throw createDamagedZipError();
  let bytes;
  try {
    bytes = await file.readRange(offset, length);
  } catch (cause) {
    throw createDamagedZipError(cause);
  }
  if (bytes.length !== length) throw createDamagedZipError();
  return bytes;
}

/** Returns little-endian readers for `bytes`. Reading past the end throws a UserFacingError. */
export function createFieldReader(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  function checkOffset(offset, length) {
    if (offset + length > bytes.length) throw createDamagedZipError();
    return offset;
  }
  const getUint32 = (offset) => view.getUint32(checkOffset(offset, 4), true);
  return {
    getUint16: (offset) => view.getUint16(checkOffset(offset, 2), true),
    getUint32,
    getUint64: (offset) => getUint32(offset) + getUint32(offset + 4) * 2 ** 32,
    getBytes: (offset, length) => bytes.subarray(checkOffset(offset, length), offset + length),
  };
}

/** Reads the `length` bytes of a record that must start with `signature`. */
export async function readRecord(file, offset, length, signature) {
  const fields = createFieldReader(await readExactRange(file, offset, length));
  if (fields.getUint32(0) !== signature) throw createDamagedZipError();
  return fields;
}
