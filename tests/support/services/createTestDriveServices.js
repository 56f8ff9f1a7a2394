import { randomUUID } from 'node:crypto';
import { createStore } from 'zustand/vanilla';
import { createFakeDirectory } from '../../../dev/drives/createFakeDirectory';
import { createFakeDrive } from '../../../dev/drives/createFakeDrive';
import { CONTROL_DEFAULTS } from '../../../dev/standIns/createDeveloperControls';

/** Returns a fake `drive`, its `directory` and the developer `controls` that it follows. */
export function createTestDrive({ hasUniqueNames }) {
  const controls = createStore(() => CONTROL_DEFAULTS);
  const directory = createFakeDirectory({ hasUniqueNames, createId: randomUUID });
  return { drive: createFakeDrive(directory, controls), directory, controls };
}

export function createTestDriveServices() {
  return {
    drives: {
      dropbox: createTestDrive({ hasUniqueNames: true }).drive,
      gdrive: createTestDrive({ hasUniqueNames: false }).drive,
    },
  };
}
