import { listPasskeys, removePasskey } from '../../../functions/passkeys/management';
import {
  beginPasskeyRegistration,
  finishPasskeyRegistration,
} from '../../../functions/passkeys/registration';
import { beginPasskeySignIn, finishPasskeySignIn } from '../../../functions/passkeys/signIn';
import { MINUTE_MS } from '../../../functions/shared/durations';
import { createAuthenticator } from '../support/createAuthenticator';
import { createEmail, createPhoneNumber, getOutcome } from '../support/serverFixtures';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer();
let owner;
let ownerAuthenticator;

async function registerPasskey({
  caller = owner,
  authenticator = ownerAuthenticator,
  name = 'iPhone',
  ...overrides
} = {}) {
  const { challengeId, options } = await server.call(beginPasskeyRegistration, { caller });
  const response = authenticator.createCredential(options, overrides);
  return server.call(finishPasskeyRegistration, { caller, data: { challengeId, response, name } });
}

async function answerChallenge({ authenticator = ownerAuthenticator, ...overrides } = {}) {
  const { challengeId, options } = await server.call(beginPasskeySignIn);
  return { challengeId, response: authenticator.getAssertion(options, overrides) };
}

const submitAnswer = (data) => server.call(finishPasskeySignIn, { data });
const signIn = async (overrides) => submitAnswer(await answerChallenge(overrides));
const readOwnPasskeys = async (caller = owner) =>
  (await server.call(listPasskeys, { caller })).passkeys;

beforeEach(async () => {
  owner = await server.createCaller();
  ownerAuthenticator = createAuthenticator();
});

describe('registration', () => {
  it('lists passkeys oldest first, without their keys', async () => {
    const createdAt = server.services.getNowMs();
    await registerPasskey();
    server.advanceClock(1);
    await registerPasskey({ authenticator: createAuthenticator(), name: 'iPad' });
    expect(await readOwnPasskeys()).toEqual([
      { id: ownerAuthenticator.credentialId, name: 'iPhone', createdAt, lastUsedAt: null },
      expect.objectContaining({ name: 'iPad' }),
    ]);
  });

  it("excludes the account's passkeys from the options", async () => {
    await registerPasskey();
    const { options } = await server.call(beginPasskeyRegistration, { caller: owner });
    expect(options.excludeCredentials).toMatchObject([{ id: ownerAuthenticator.credentialId }]);
  });

  it('omits an unknown transport from the excluded passkeys', async () => {
    function createCredential(options) {
      const credential = ownerAuthenticator.createCredential(options);
      return {
        ...credential,
        response: { ...credential.response, transports: ['cable', 'internal'] },
      };
    }
    await registerPasskey({ authenticator: { createCredential } });
    const { options } = await server.call(beginPasskeyRegistration, { caller: owner });
    expect(options.excludeCredentials).toMatchObject([{ transports: ['internal'] }]);
  });

  it('refuses a signed-out caller', async () => {
    expect(await getOutcome(registerPasskey({ caller: null }))).toBe('sign-in-required');
  });

  it('refuses an unverified account', async () => {
    const caller = await server.createCaller({ email: createEmail() });
    expect(await getOutcome(registerPasskey({ caller }))).toBe('verification-required');
  });

  it('refuses an ID token from before the verification', async () => {
    expect(await getOutcome(registerPasskey({ caller: { ...owner, email_verified: false } }))).toBe(
      'verification-required',
    );
  });

  it('refuses an ID token from before a revocation', async () => {
    const caller = { ...owner, auth_time: owner.auth_time - 60 };
    await server.services.auth.revokeRefreshTokens(owner.uid);
    expect(await getOutcome(registerPasskey({ caller }))).toBe('sign-in-required');
  });

  it('refuses a sign-in that is not recent', async () => {
    server.advanceClock(7 * MINUTE_MS);
    expect(await getOutcome(registerPasskey())).toBe('recent-sign-in-required');
  });

  it('refuses another origin', async () => {
    expect(await getOutcome(registerPasskey({ origin: 'https://other.test' }))).toBe(
      'passkey-rejected',
    );
  });

  it("refuses another account's challenge", async () => {
    const { challengeId, options } = await server.call(beginPasskeyRegistration, { caller: owner });
    const data = {
      challengeId,
      response: ownerAuthenticator.createCredential(options),
      name: 'iPhone',
    };
    const call = server.call(finishPasskeyRegistration, {
      data,
      caller: await server.createCaller(),
    });
    expect(await getOutcome(call)).toBe('challenge-expired');
  });

  it("does not overwrite another account's credential id", async () => {
    await registerPasskey();
    const authenticator = createAuthenticator({ credentialId: ownerAuthenticator.credentialId });
    expect(
      await getOutcome(registerPasskey({ caller: await server.createCaller(), authenticator })),
    ).toBe('passkey-rejected');
  });

  it('refuses an eleventh passkey', async () => {
    for (let count = 0; count < 10; count += 1)
      await registerPasskey({ authenticator: createAuthenticator() });
    expect(await getOutcome(registerPasskey())).toBe('passkey-limit-reached');
  });

  it('is off without a domain', async () => {
    server.services.config.passkeys = undefined;
    expect(await getOutcome(registerPasskey())).toBe('passkeys-unavailable');
  });
});

describe('with a registered passkey', () => {
  beforeEach(() => registerPasskey());

  it("signs in as the passkey's owner", async () => {
    expect(await signIn()).toEqual({ uid: owner.uid, customToken: expect.any(String) });
  });

  it('records the time of use', async () => {
    server.advanceClock(MINUTE_MS);
    await signIn();
    expect(await readOwnPasskeys()).toMatchObject([{ lastUsedAt: server.services.getNowMs() }]);
  });

  it('refuses a replayed challenge', async () => {
    const answer = await answerChallenge();
    await submitAnswer(answer);
    expect(await getOutcome(submitAnswer(answer))).toBe('challenge-expired');
  });

  it('refuses a response replayed under a new challengeId', async () => {
    const { response } = await answerChallenge();
    const { challengeId } = await answerChallenge();
    expect(await getOutcome(submitAnswer({ challengeId, response }))).toBe('passkey-rejected');
  });

  it('refuses a challenge after 5 minutes', async () => {
    const answer = await answerChallenge();
    server.advanceClock(5 * MINUTE_MS);
    expect(await getOutcome(submitAnswer(answer))).toBe('challenge-expired');
  });

  it('refuses a signature by another key', async () => {
    const authenticator = createAuthenticator({ credentialId: ownerAuthenticator.credentialId });
    expect(await getOutcome(signIn({ authenticator }))).toBe('passkey-rejected');
  });

  it.each([{ origin: 'https://other.test' }, { isUserVerified: false }])(
    'refuses an assertion with %j',
    async (overrides) => {
      expect(await getOutcome(signIn(overrides))).toBe('passkey-rejected');
    },
  );

  it('refuses a malformed response', async () => {
    const { challengeId, response } = await answerChallenge();
    expect(await getOutcome(submitAnswer({ challengeId, response: { id: response.id } }))).toBe(
      'passkey-rejected',
    );
  });

  it('refuses a disabled account', async () => {
    await server.services.auth.updateUser(owner.uid, { disabled: true });
    expect(await getOutcome(signIn())).toBe('account-disabled');
  });

  it('refuses it after removal', async () => {
    await server.call(removePasskey, {
      caller: owner,
      data: { passkeyId: ownerAuthenticator.credentialId },
    });
    expect(await getOutcome(signIn())).toBe('passkey-unknown');
  });

  it("hides it from another account's list", async () => {
    expect(await readOwnPasskeys(await server.createCaller())).toEqual([]);
  });

  it('ignores its removal by another account', async () => {
    await server.call(removePasskey, {
      caller: await server.createCaller(),
      data: { passkeyId: ownerAuthenticator.credentialId },
    });
    expect(await readOwnPasskeys()).toHaveLength(1);
  });
});

it('refuses a passkey once its account has lost the verified phone number', async () => {
  const caller = await server.createCaller({ phoneNumber: createPhoneNumber() });
  await registerPasskey({ caller });
  await server.services.auth.updateUser(caller.uid, {
    phoneNumber: null,
    email: createEmail(),
    emailVerified: true,
  });
  expect(await getOutcome(signIn())).toBe('passkey-unknown');
});
