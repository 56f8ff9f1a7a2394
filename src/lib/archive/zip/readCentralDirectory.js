// Field offsets follow sections 4.3.12 to 4.3.16 and 4.5.3 of PKWARE's APPNOTE.TXT.
import { BYTES_PER_MEGABYTE } from '../../../constants/limits';
import { decodeEntryPath } from './entryPaths';
import { createFieldReader, readExactRange, readRecord } from './readRecord';
import { createDamagedZipError, createEntryCountError } from './zipErrors';
import { MAX_ZIP_ENTRY_COUNT } from './zipLimits';

const END_RECORD = { signature: 0x06054b50, length: 22 };
const ZIP64_LOCATOR = { signature: 0x07064b50, length: 20 };
const ZIP64_END_RECORD = { signature: 0x06064b50, length: 56 };
const FILE_HEADER = { signature: 0x02014b50, length: 46 };
const ZIP64_EXTRA_FIELD_ID = 1;
const ZIP64_FIELD_NAMES = ['size', 'compressedSize', 'headerOffset'];
const MAX_UINT16 = 0xffff;
const MAX_UINT32 = 0xffffffff;
const MAX_DIRECTORY_BYTES = 20 * BYTES_PER_MEGABYTE;
const ENCRYPTED_FLAG = 1;

async function readZip64Location(file, endOffset) {
  const locator = await readRecord(
    file,
    endOffset - ZIP64_LOCATOR.length,
    ZIP64_LOCATOR.length,
    ZIP64_LOCATOR.signature,
  );
  const end = await readRecord(
    file,
    locator.getUint64(8),
    ZIP64_END_RECORD.length,
    ZIP64_END_RECORD.signature,
  );
  return { entryCount: end.getUint64(32), length: end.getUint64(40), offset: end.getUint64(48) };
}

// The end record is followed only by a comment of at most MAX_UINT16 bytes.
async function readDirectoryLocation(file) {
  const tailLength = Math.min(file.size, END_RECORD.length + MAX_UINT16);
  const tailOffset = file.size - tailLength;
  const tail = createFieldReader(await readExactRange(file, tailOffset, tailLength));
  for (let index = tailLength - END_RECORD.length; index >= 0; index -= 1) {
    if (tail.getUint32(index) !== END_RECORD.signature) continue;
    const location = {
      entryCount: tail.getUint16(index + 10),
      length: tail.getUint32(index + 12),
      offset: tail.getUint32(index + 16),
    };
    const isZip64 =
      location.entryCount === MAX_UINT16 ||
      location.length === MAX_UINT32 ||
      location.offset === MAX_UINT32;
    return isZip64 ? readZip64Location(file, tailOffset + index) : location;
  }
  throw createDamagedZipError();
}

// The extra field holds a 64-bit value for each header field that is saturated, in order.
function readZip64Fields(header, extraBytes) {
  const names = ZIP64_FIELD_NAMES.filter((name) => header[name] === MAX_UINT32);
  if (names.length === 0) return {};
  const extra = createFieldReader(extraBytes);
  let offset = 0;
  while (extra.getUint16(offset) !== ZIP64_EXTRA_FIELD_ID)
    offset += 4 + extra.getUint16(offset + 2);
  return Object.fromEntries(
    names.map((name, index) => [name, extra.getUint64(offset + 4 + 8 * index)]),
  );
}

function parseFileHeader(directory, offset) {
  if (directory.getUint32(offset) !== FILE_HEADER.signature) throw createDamagedZipError();
  const pathLength = directory.getUint16(offset + 28);
  const extraLength = directory.getUint16(offset + 30);
  const commentLength = directory.getUint16(offset + 32);
  const pathOffset = offset + FILE_HEADER.length;
  const header = {
    path: decodeEntryPath(directory.getBytes(pathOffset, pathLength)),
    isEncrypted: (directory.getUint16(offset + 8) & ENCRYPTED_FLAG) !== 0,
    compressionMethod: directory.getUint16(offset + 10),
    crc: directory.getUint32(offset + 16),
    compressedSize: directory.getUint32(offset + 20),
    size: directory.getUint32(offset + 24),
    headerOffset: directory.getUint32(offset + 42),
    nextOffset: pathOffset + pathLength + extraLength + commentLength,
  };
  return {
    ...header,
    ...readZip64Fields(header, directory.getBytes(pathOffset + pathLength, extraLength)),
  };
}

/** Returns the file headers of the zip `file`, without reading any entry's data. */
export async function readCentralDirectory(file) {
  const { entryCount, length, offset } = await readDirectoryLocation(file);
  if (entryCount > MAX_ZIP_ENTRY_COUNT) throw createEntryCountError(entryCount);
  if (length > MAX_DIRECTORY_BYTES) throw createDamagedZipError();
  const directory = createFieldReader(await readExactRange(file, offset, length));
  const headers = [];
  while (headers.length < entryCount)
    headers.push(parseFileHeader(directory, headers.at(-1)?.nextOffset ?? 0));
  // Entries that share their data would let a small zip expand any number of times.
  const dataLength = headers.reduce((total, header) => total + header.compressedSize, 0);
  if (dataLength > offset) throw createDamagedZipError();
  return headers;
}
