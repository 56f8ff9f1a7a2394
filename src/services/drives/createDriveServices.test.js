import * as SecureStore from 'expo-secure-store';
import { openAuthSessionAsync } from 'expo-web-browser';
import { createHash } from 'node:crypto';
import { Platform } from 'react-native';
import { createDriveServices } from './createDriveServices';
import { sendRequest } from './sendRequest';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    getRandomValues: (array) => crypto.randomFillSync(array),
    digestStringAsync: async (algorithm, text) =>
      crypto.createHash('sha256').update(text).digest('base64'),
  };
});
jest.mock('./sendRequest', () => ({
  ...jest.requireActual('./sendRequest'),
  sendRequest: jest.fn(),
}));

const CLIENT_IDS = {
  EXPO_PUBLIC_DROPBOX_APP_KEY: 'dropbox-key',
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: 'ios-client',
  EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID: 'android-client',
};
const TOKENS = { access_token: 'access', refresh_token: 'refresh', expires_in: 3600 };

const createDrives = () => createDriveServices({ clock: { getTimestampMs: () => 0 } }).drives;
const parseQuery = (text) => Object.fromEntries(new URLSearchParams(text.split('?').at(-1)));
const getConsentParameters = () => parseQuery(openAuthSessionAsync.mock.calls[0][0]);

function mockRedirect(parameters) {
  openAuthSessionAsync.mockImplementation(async (url, redirectUri) => {
    const query = new URLSearchParams({ state: parseQuery(url).state, ...parameters });
    return { type: 'success', url: `${redirectUri}?${query}` };
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  Object.assign(process.env, CLIENT_IDS);
  sendRequest.mockResolvedValue({ isOk: true, text: JSON.stringify(TOKENS) });
  mockRedirect({ code: 'code' });
});
afterEach(() => Object.keys(CLIENT_IDS).forEach((name) => delete process.env[name]));

it('reports a drive without a client id as not configured', () => {
  delete process.env.EXPO_PUBLIC_DROPBOX_APP_KEY;
  expect(createDrives()).toMatchObject({
    dropbox: { isConfigured: false },
    gdrive: { isConfigured: true },
  });
});

it('asks Dropbox for offline access', async () => {
  await createDrives().dropbox.connect();
  expect(getConsentParameters()).toMatchObject({
    client_id: 'dropbox-key',
    response_type: 'code',
    token_access_type: 'offline',
    scope: 'files.metadata.read files.content.read files.content.write',
  });
});

it('asks Google for offline access with the client id of the platform', async () => {
  await createDrives().gdrive.connect();
  expect(getConsentParameters()).toMatchObject({
    client_id: `${Platform.OS}-client`,
    access_type: 'offline',
    prompt: 'consent',
    scope: 'https://www.googleapis.com/auth/drive.file',
  });
});

it('exchanges the code with the verifier of its S256 challenge', async () => {
  await createDrives().dropbox.connect();
  const verifier = parseQuery(sendRequest.mock.calls[0][0].body).code_verifier;
  expect(getConsentParameters()).toMatchObject({
    code_challenge_method: 'S256',
    code_challenge: createHash('sha256').update(verifier).digest('base64url'),
  });
});

it('stores only the refresh token, for this device only', async () => {
  await createDrives().gdrive.connect();
  expect(SecureStore.setItemAsync.mock.calls).toEqual([
    ['strumcue.drive.gdrive', 'refresh', { keychainAccessible: 'this-device-only' }],
  ]);
});

it('deletes the stored token on a disconnect', async () => {
  await createDrives().gdrive.disconnect();
  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith(
    'strumcue.drive.gdrive',
    expect.anything(),
  );
});

it('rejects with drive-revoked if the stored token cannot be decrypted', async () => {
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('Could not decrypt the value'));
  await expect(createDrives().dropbox.list(null)).rejects.toMatchObject({ code: 'drive-revoked' });
});

it('resolves to false when the user closes the browser', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });
  expect(await createDrives().dropbox.connect()).toBe(false);
});

it('resolves to false when the user declines', async () => {
  mockRedirect({ error: 'access_denied' });
  expect(await createDrives().dropbox.connect()).toBe(false);
});

it('rejects a redirect with another state', async () => {
  mockRedirect({ code: 'code', state: 'other' });
  await expect(createDrives().dropbox.connect()).rejects.toMatchObject({ code: 'drive-sign-in' });
});
