import { createFakeDirectory } from './createFakeDirectory';
import { createFakeDrive } from './createFakeDrive';

/** Returns fake `drives`, and exposes their files to tests and the debugger as `driveDirectories`. */
export function createDevelopmentDriveServices({ createId }, controls) {
  const directories = {
    dropbox: createFakeDirectory({ hasUniqueNames: true, createId }),
    gdrive: createFakeDirectory({ hasUniqueNames: false, createId }),
  };
  globalThis.driveDirectories = directories;
  return {
    drives: {
      dropbox: createFakeDrive(directories.dropbox, controls),
      gdrive: createFakeDrive(directories.gdrive, controls),
    },
  };
}
