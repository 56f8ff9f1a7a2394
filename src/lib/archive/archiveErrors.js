import { UserFacingError } from '../errors';
import { formatByteCount } from './formatByteCount';

export const createCancelledError = () =>
  new UserFacingError('cancelled', 'This was cancelled. Nothing was changed.');

export const createForeignZipError = () =>
  new UserFacingError(
    'not-an-export',
    'This zip was not exported by Strumcue. To add the chord sheets in it, use Import.',
  );

export const createNewerFormatError = () =>
  new UserFacingError(
    'newer-export',
    'This export was made by a newer version of Strumcue. Update the app, then open it again.',
  );

export const createDamagedExportError = (path, cause) =>
  new UserFacingError('damaged-export', `“${path}” in this export is missing or damaged.`, {
    cause,
  });

export const createSpaceError = (requiredBytes) =>
  new UserFacingError(
    'disk-full',
    `This needs ${formatByteCount(requiredBytes)} of free storage space. Free some space, then try again.`,
  );

export const createFileWriteError = (cause) =>
  new UserFacingError(
    'write-failed',
    'The file could not be written. Your device may be out of storage space.',
    { cause },
  );

export const createTrackReadError = (fileName, cause) =>
  new UserFacingError(
    'unreadable-track',
    `The backing track “${fileName}” could not be read. Export without audio, or attach the track again.`,
    { cause },
  );
