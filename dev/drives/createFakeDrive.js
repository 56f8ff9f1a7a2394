import { createDriveError } from '../../src/lib/sync/driveErrors';

const SLOW_RESPONSE_MS = 700;

/** Returns a DriveSync on `directory` (createFakeDirectory) that follows the developer `controls`. */
export function createFakeDrive(directory, controls) {
  // A real token outlives a reload of the app, so the fake has one until it is disconnected.
  let hasToken = true;

  function assertOnline() {
    if (controls.getState().network === 'offline') throw createDriveError('drive-offline');
  }

  async function simulateRequest() {
    if (controls.getState().driveSpeed === 'slow') {
      await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
    }
    assertOnline();
    if (!hasToken || controls.getState().driveToken === 'revoked') {
      throw createDriveError('drive-revoked');
    }
  }

  function assertFileExists(id) {
    if (!directory.hasFile(id)) throw createDriveError('drive-not-found');
  }

  function assertRevision({ expectedRevision, ...target }) {
    if (expectedRevision !== undefined && expectedRevision !== directory.getRevision(target))
      throw createDriveError('drive-changed');
  }

  return {
    get isConfigured() {
      return controls.getState().driveSetup === 'configured';
    },

    async connect() {
      if (controls.getState().driveConsent === 'cancelled') return false;
      assertOnline();
      controls.setState({ driveToken: 'valid' });
      hasToken = true;
      return true;
    },

    async disconnect() {
      hasToken = false;
    },

    async revoke() {
      await simulateRequest();
      hasToken = false;
    },

    async list(cursor) {
      await simulateRequest();
      return directory.listFiles(cursor);
    },

    async upload({ id, name, text, expectedRevision }) {
      await simulateRequest();
      if (controls.getState().driveSpace === 'full') throw createDriveError('drive-full');
      if (id) assertFileExists(id);
      assertRevision({ id, name, expectedRevision });
      return directory.writeFile({ id, name, text });
    },

    async remove({ id, expectedRevision }) {
      await simulateRequest();
      assertFileExists(id);
      assertRevision({ id, expectedRevision });
      directory.removeFile(id);
    },

    async download(id) {
      await simulateRequest();
      assertFileExists(id);
      return directory.readText(id);
    },
  };
}
