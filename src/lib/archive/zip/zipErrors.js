import { BYTES_PER_MEGABYTE } from '../../../constants/limits';
import { UserFacingError } from '../../errors';
import { formatNumber } from '../../format';
import { MAX_BUFFERED_BYTES, MAX_ZIP_ENTRY_COUNT } from './zipLimits';

const formatMegabytes = (byteCount) => `${formatNumber(byteCount / BYTES_PER_MEGABYTE)} MB`;

export const createDamagedZipError = (cause) =>
  new UserFacingError(
    'damaged-zip',
    'This zip is incomplete or damaged. Try downloading or copying it again.',
    { cause },
  );

export const createEntryCountError = (entryCount) =>
  new UserFacingError(
    'too-many-entries',
    `This zip holds ${formatNumber(entryCount)} files. A zip can hold up to ${formatNumber(MAX_ZIP_ENTRY_COUNT)}.`,
  );

export const createUnsafePathError = (path) =>
  new UserFacingError(
    'unsafe-path',
    `“${path}” has an unsafe path that points outside the zip, so it was not opened.`,
  );

export const createEncryptedEntryError = (name) =>
  new UserFacingError(
    'encrypted-zip',
    `“${name}” is protected by a password. Unzip it first, then choose the files.`,
  );

export const createCompressionMethodError = (name) =>
  new UserFacingError(
    'unsupported-compression',
    `“${name}” is compressed in a way that Strumcue cannot open. Unzip it first, then choose the files.`,
  );

export const createEntrySizeError = (name, maxBytes) =>
  new UserFacingError(
    'file-too-large',
    `“${name}” is too large once unzipped. It can be up to ${formatMegabytes(maxBytes)}.`,
  );

export const createUnderstatedSizeError = (name) =>
  new UserFacingError(
    'zip-expands-too-far',
    `“${name}” unzips to more than the zip says it holds, so it was not opened.`,
  );

export const createTotalSizeError = () =>
  new UserFacingError(
    'zip-expands-too-far',
    `This zip is too large once unzipped. It can hold up to ${formatMegabytes(MAX_BUFFERED_BYTES)} of chord sheets.`,
  );
