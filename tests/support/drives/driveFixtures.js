import { randomUUID } from 'node:crypto';
import { DROPBOX_CONFIG, GOOGLE_DRIVE_CONFIG } from '../../../src/services/drives/driveConfigs';
import { createDropboxDrive } from '../../../src/services/drives/dropbox/createDropboxDrive';
import { createGoogleDrive } from '../../../src/services/drives/gdrive/createGoogleDrive';
import { createTestDrive } from '../services/createTestDriveServices';
import { createDropboxApi } from './createDropboxApi';
import { createGoogleDriveApi } from './createGoogleDriveApi';
import { CLIENT_ID, CODE_VERIFIER, startProviderServer } from './startProviderServer';

function createMemoryTokenStore() {
  let storedToken = null;
  const writeToken = async (token) => {
    storedToken = token;
  };
  return { writeToken, readToken: async () => storedToken, deleteToken: () => writeToken(null) };
}

async function startAdapterFixture(createAdapter, { redirectUri, scopes }, remote) {
  const server = await startProviderServer(remote.answerRequest);
  const { url, oauth } = server;
  const dependencies = {
    // Only the local server's URLs are passed, so no request can reach a provider.
    config: {
      clientId: CLIENT_ID,
      redirectUri,
      scopes,
      tokenUrl: `${url}/token`,
      revocationUrl: `${url}/revoke`,
      apiUrl: `${url}/api`,
      contentUrl: `${url}/content`,
      uploadUrl: `${url}/upload`,
    },
    requestAuthorization: jest.fn(async (config) => ({
      code: oauth.issueCode(config),
      codeVerifier: CODE_VERIFIER,
    })),
    tokenStore: createMemoryTokenStore(),
    clock: { getTimestampMs: jest.fn(() => 0) },
    waitForDelay: jest.fn(async () => {}),
    createId: randomUUID,
  };
  /** Returns another adapter with the same stored token, as after a restart of the app. */
  const createDrive = (overrides) => createAdapter({ ...dependencies, ...overrides });
  return {
    ...dependencies,
    server,
    remote,
    createDrive,
    drive: createDrive(),
    revokeAccess: oauth.revokeGrants,
    cancelConsent: () => dependencies.requestAuthorization.mockResolvedValue(null),
    setOffline(isOffline) {
      server.isOffline = isOffline;
    },
    stopFixture: server.stopServer,
  };
}

export const startDropboxFixture = () =>
  startAdapterFixture(createDropboxDrive, DROPBOX_CONFIG, createDropboxApi());

export const startGoogleDriveFixture = () =>
  startAdapterFixture(createGoogleDrive, GOOGLE_DRIVE_CONFIG, createGoogleDriveApi());

export function createFakeFixture(options) {
  const { drive, directory, controls } = createTestDrive(options);
  return {
    drive,
    remote: { ...directory, fillStorage: () => controls.setState({ driveSpace: 'full' }) },
    revokeAccess: () => controls.setState({ driveToken: 'revoked' }),
    cancelConsent: () => controls.setState({ driveConsent: 'cancelled' }),
    setOffline: (isOffline) => controls.setState({ network: isOffline ? 'offline' : 'online' }),
  };
}

/**
 * Registers hooks that start a connected fixture for each test, and returns the object that holds
 * it. Its `cursor` is that of the first, empty listing.
 */
export function setUpDriveFixture(startFixture) {
  const fixture = {};
  beforeEach(async () => {
    Object.assign(fixture, await startFixture());
    await fixture.drive.connect();
    fixture.cursor = (await fixture.drive.list(null)).cursor;
    fixture.server?.requests.splice(0);
  });
  afterEach(() => fixture.stopFixture?.());
  fixture.createFile = (name, text = 'text') => fixture.drive.upload({ id: null, name, text });
  return fixture;
}
