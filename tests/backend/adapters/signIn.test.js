import { readEmailAction, readSignInCode } from '../../../dev/backend/backendClient';
import {
  alterCode,
  createCredentials,
  createEmail,
  createLogin,
  createPhoneNumber,
} from '../../support/accountFixtures';
import { createNumberedSongs } from '../../support/songFixtures';
import { startDevice, startSignedInDevice, stopDevices } from './startDevice';

afterEach(stopDevices);

it('signs in with a password', async () => {
  const login = await createLogin();
  const device = await startSignedInDevice(login);
  expect(device.getAccount()).toMatchObject({
    uid: login.uid,
    email: login.email,
    hasPassword: true,
  });
});

it('reports a wrong password and an unknown address identically', async () => {
  const { email } = await createLogin();
  const device = await startDevice();
  for (const credentials of [{ email, password: 'incorrect' }, createCredentials()])
    await expect(device.signInWithPassword(credentials)).rejects.toMatchObject({
      code: 'wrong-credentials',
    });
});

it('refuses a new account for an address in use', async () => {
  const device = await startDevice();
  await expect(device.signInWithNewAccount(await createLogin())).rejects.toMatchObject({
    code: 'email-in-use',
  });
});

it('reports an address as verified after its link is opened', async () => {
  const credentials = createCredentials();
  const device = await startDevice();
  await device.signInWithNewAccount(credentials);
  await device.sendVerification();
  await fetch((await readEmailAction(credentials.email, 'VERIFY_EMAIL')).oobLink);
  await device.reloadAccount();
  expect(device.getAccount().isEmailVerified).toBe(true);
});

it('accepts a password reset for an unknown address', async () => {
  const device = await startDevice();
  await expect(device.sendPasswordReset(createEmail())).resolves.toBeUndefined();
});

it('signs in with a Google ID token', async () => {
  const googleEmail = createEmail();
  const device = await startDevice({ controls: { googleEmail } });
  await device.signInWithGoogle();
  expect(device.getAccount()).toMatchObject({ email: googleEmail, hasGoogle: true });
});

it.each([
  ['email', createEmail, 'email'],
  ['phone', createPhoneNumber, 'phoneNumber'],
])('signs in with a code sent by %s', async (channel, createDestination, field) => {
  const destination = createDestination();
  const device = await startDevice();
  const challengeId = await device.requestCode({ channel, destination });
  await device.signInWithCode({ challengeId, code: await readSignInCode(destination) });
  expect(device.getAccount()[field]).toBe(destination);
});

it('states the remaining attempts after a wrong code', async () => {
  const destination = createEmail();
  const device = await startDevice();
  const challengeId = await device.requestCode({ channel: 'email', destination });
  const code = alterCode(await readSignInCode(destination));
  await expect(device.signInWithCode({ challengeId, code })).rejects.toThrow('4 more times');
});

it('has no server session until a pending session is activated', async () => {
  const { server } = await startDevice();
  await server.authenticateWithPassword(await createLogin());
  await expect(server.callFunction('listPasskeys')).rejects.toMatchObject({
    details: { reason: 'sign-in-required' },
  });
});

it('refuses to renew a sign-in with another account', async () => {
  const device = await startSignedInDevice(await createLogin());
  await expect(device.signInWithPassword(await createLogin())).rejects.toMatchObject({
    code: 'different-account',
  });
});

describe('deleteAccount', () => {
  // The rules end the account's listeners during the deletion, which logs a warning.
  beforeAll(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));
  afterAll(() => jest.restoreAllMocks());

  it('removes the login', async () => {
    const login = await createLogin();
    const device = await startSignedInDevice(login);
    await device.deleteAccount();
    await expect(device.signInWithPassword(login)).rejects.toMatchObject({
      code: 'wrong-credentials',
    });
  });

  it('removes the stored progress of the account and keeps the songs', async () => {
    const login = await createLogin();
    const device = await startSignedInDevice(login, { songs: createNumberedSongs(2) });
    await device.recordAttempt('lesson-a', { score: 80, hasPassed: true });
    await device.deleteAccount();
    expect((await device.storage.getAllKeys()).filter((key) => key.includes(login.uid))).toEqual(
      [],
    );
    expect(device.getSongs()).toHaveLength(2);
  });

  it('signs another device out at its next request', async () => {
    const login = await createLogin();
    const otherDevice = await startSignedInDevice(login);
    await (await startSignedInDevice(login)).deleteAccount();
    await expect(otherDevice.listPasskeys()).rejects.toMatchObject({ code: 'sign-in-required' });
    expect(otherDevice.getAccount()).toBeNull();
  });
});
