import {
  callFunction,
  createAccount,
  readSignInCode,
  signInWithPassword,
  signInWithToken,
} from '../../../dev/backend/backendClient';
import { TEST_LOGINS } from '../../../dev/backend/testLogins';
import { createAuthenticator } from '../support/createAuthenticator';
import { createEmail, createPhoneNumber, getOutcome } from '../support/serverFixtures';

// These tests go through the Functions emulator with real ID tokens, and so cover the wiring.

async function signInWithCode(channel, destination) {
  const { challengeId } = await callFunction('requestSignInCode', { channel, destination });
  const code = await readSignInCode(destination);
  const { customToken, uid } = await callFunction('verifySignInCode', { challengeId, code });
  return { uid, idToken: await signInWithToken(customToken) };
}

it('reports the configured sign-in methods', async () => {
  expect(await callFunction('getSignInOptions')).toEqual({
    isPhoneEnabled: true,
    phoneCountryCodes: ['+1', '+44', '+49'],
    isPasskeyEnabled: true,
  });
});

it.each([
  ['email', createEmail],
  ['phone', createPhoneNumber],
])(
  'signs in with a passkey that was added after a code by %s',
  async (channel, createDestination) => {
    const { uid, idToken } = await signInWithCode(channel, createDestination());
    const { createCredential, getAssertion } = createAuthenticator();
    const registration = await callFunction('beginPasskeyRegistration', null, idToken);
    await callFunction(
      'finishPasskeyRegistration',
      {
        challengeId: registration.challengeId,
        response: createCredential(registration.options),
        name: 'Pixel',
      },
      idToken,
    );
    const { challengeId, options } = await callFunction('beginPasskeySignIn');
    expect(
      await callFunction('finishPasskeySignIn', { challengeId, response: getAssertion(options) }),
    ).toMatchObject({ uid });
  },
);

it("invalidates an unverified account's password when the owner signs in by code", async () => {
  const login = { email: createEmail(), password: 'chosen-password' };
  await createAccount({ ...login, isVerified: false });
  await signInWithCode('email', login.email);
  await expect(signInWithPassword(login)).rejects.toThrow('INVALID_PASSWORD');
});

it('deletes an account after a password sign-in', async () => {
  const login = { email: createEmail(), password: 'chosen-password' };
  await createAccount(login);
  await callFunction('deleteAccount', null, await signInWithPassword(login));
  await expect(signInWithPassword(login)).rejects.toThrow('EMAIL_NOT_FOUND');
});

it.each(['listPasskeys', 'removePasskey', 'deleteAccount'])(
  'refuses %s when signed out',
  async (name) => {
    expect(await getOutcome(callFunction(name))).toBe('sign-in-required');
  },
);

it.each(TEST_LOGINS)('gives $email the plan in its name', async (login) => {
  const { entitlement } = await callFunction(
    'verifyPurchases',
    { proofs: [] },
    await signInWithPassword(login),
  );
  expect(`${entitlement.tier}@strumcue.test`).toBe(login.email);
});
