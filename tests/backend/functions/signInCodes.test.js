import { readSignInCode } from '../../../dev/backend/backendClient';
import { getSignInOptions } from '../../../functions/accounts/getSignInOptions';
import { requestSignInCode } from '../../../functions/codes/requestSignInCode';
import { generateCode } from '../../../functions/codes/signInCodes';
import { verifySignInCode } from '../../../functions/codes/verifySignInCode';
import { HOUR_MS, MINUTE_MS } from '../../../functions/shared/durations';
import {
  createEmail,
  createPhoneNumber,
  getOutcome,
  getWrongCode,
} from '../support/serverFixtures';
import { setUpServer } from '../support/setUpServer';

jest.mock('firebase-functions/logger');

const server = setUpServer();

const requestCode = (destination, { channel = 'email', ipAddress } = {}) =>
  server.call(requestSignInCode, { data: { channel, destination }, ipAddress });
const submitCode = ({ challengeId, code }) =>
  server.call(verifySignInCode, { data: { challengeId, code } });
const submitWrongCode = ({ challengeId, code }) =>
  submitCode({ challengeId, code: getWrongCode(code) });

async function receiveCode(destination = createEmail(), options) {
  const { challengeId } = await requestCode(destination, options);
  return { challengeId, code: await readSignInCode(destination) };
}

async function repeatInSequence(count, createCall) {
  const outcomes = [];
  for (let index = 0; index < count; index += 1) outcomes.push(await getOutcome(createCall()));
  return outcomes;
}

const repeatInParallel = (count, createCall) =>
  Promise.all(Array.from({ length: count }, () => getOutcome(createCall())));

describe('generateCode', () => {
  it('returns six digits, including leading zeros', () => {
    const codes = Array.from({ length: 1000 }, generateCode);
    expect(codes.filter((code) => !/^\d{6}$/.test(code))).toEqual([]);
  });
});

describe('requestSignInCode', () => {
  it('stores a hash and not the code', async () => {
    const { challengeId, code } = await receiveCode();
    const challenge = await server.readDocument(`signInCodes/${challengeId}`);
    expect(challenge.codeHash).toMatch(/^[0-9a-f]{64}$/);
    expect(Object.values(challenge).map(String)).not.toContain(code);
  });

  it('responds identically for a known and an unknown address', async () => {
    const { email } = await server.createCaller();
    const knownResponse = await requestCode(email);
    expect(await requestCode(createEmail())).toEqual({
      ...knownResponse,
      challengeId: expect.any(String),
    });
  });

  it('creates no account', async () => {
    const email = createEmail();
    await requestCode(email);
    expect((await server.services.auth.getUsers([{ email }])).users).toEqual([]);
  });

  it.each([
    ['email', 'ann'],
    ['email', 'ann@strumcue.test, bob@strumcue.test'],
    ['email', 'ann@strumcue.test\r\nBcc: bob@strumcue.test'],
    ['phone', '5555550123'],
    ['phone', '+15555550123@other.test'],
  ])('refuses the %s destination %j', async (channel, destination) => {
    expect(await getOutcome(requestCode(destination, { channel }))).toBe('invalid-destination');
  });

  it('refuses an unknown channel', async () => {
    expect(await getOutcome(requestCode(createEmail(), { channel: 'fax' }))).toBe(
      'invalid-request',
    );
  });

  it('refuses a country that is not configured', async () => {
    expect(await getOutcome(requestCode('+33612345678', { channel: 'phone' }))).toBe(
      'country-unsupported',
    );
  });

  it('turns phone codes off without a gateway', async () => {
    server.services.config.sms = undefined;
    expect(await server.call(getSignInOptions)).toMatchObject({ isPhoneEnabled: false });
    expect(await getOutcome(requestCode(createPhoneNumber(), { channel: 'phone' }))).toBe(
      'phone-unavailable',
    );
  });

  it('reports an SMTP failure and keeps no code', async () => {
    const email = createEmail();
    jest.spyOn(server.services.mailer, 'sendMessage').mockRejectedValue(new Error('550'));
    expect(await getOutcome(requestCode(email))).toBe('delivery-failed');
    expect(await server.readCollection('signInCodes')).not.toContainEqual(
      expect.objectContaining({ destination: email }),
    );
  });

  it('refuses the sixth code for one address, in any letter case', async () => {
    const email = createEmail();
    await repeatInSequence(5, () => requestCode(email));
    await expect(requestCode(email.toUpperCase())).rejects.toMatchObject({
      details: { reason: 'rate-limited', retryAfterMs: HOUR_MS },
    });
  });

  it('sends again when the window has passed', async () => {
    const email = createEmail();
    await repeatInSequence(5, () => requestCode(email));
    server.advanceClock(HOUR_MS);
    expect(await getOutcome(requestCode(email))).toBe('accepted');
  });

  it('limits each IP address separately', async () => {
    server.services.rateLimits.codesPerAddress = { maxCount: 1, windowMs: HOUR_MS };
    expect(await repeatInSequence(2, () => requestCode(createEmail()))).toEqual([
      'accepted',
      'rate-limited',
    ]);
    expect(await getOutcome(requestCode(createEmail(), { ipAddress: '192.0.2.2' }))).toBe(
      'accepted',
    );
  });

  it('limits the total across IP addresses', async () => {
    server.services.rateLimits.emailCodesInTotal = { maxCount: 1, windowMs: HOUR_MS };
    await requestCode(createEmail());
    expect(await getOutcome(requestCode(createEmail(), { ipAddress: '192.0.2.2' }))).toBe(
      'rate-limited',
    );
  });
});

describe('verifySignInCode', () => {
  it('creates a verified account for an e-mail code', async () => {
    const email = createEmail();
    const { uid } = await submitCode(await receiveCode(email));
    expect(await server.services.auth.getUser(uid)).toMatchObject({ email, emailVerified: true });
  });

  it('signs a phone number in to the same account each time', async () => {
    const phoneNumber = createPhoneNumber();
    const { uid } = await submitCode(await receiveCode(phoneNumber, { channel: 'phone' }));
    expect(await submitCode(await receiveCode(phoneNumber, { channel: 'phone' }))).toMatchObject({
      uid,
    });
  });

  it('refuses a wrong code and reports the remaining attempts', async () => {
    await expect(submitWrongCode(await receiveCode())).rejects.toMatchObject({
      details: { reason: 'code-incorrect', remainingAttemptCount: 4 },
    });
  });

  it('refuses the code under another hashKey', async () => {
    const challenge = await receiveCode();
    server.services.config.hashKey = 'another key';
    expect(await getOutcome(submitCode(challenge))).toBe('code-incorrect');
  });

  it.each([
    [10 * MINUTE_MS - 1, 'accepted'],
    [10 * MINUTE_MS, 'code-expired'],
  ])('after %i ms gives %s', async (ageMs, expectedOutcome) => {
    const challenge = await receiveCode();
    server.advanceClock(ageMs);
    expect(await getOutcome(submitCode(challenge))).toBe(expectedOutcome);
  });

  it('refuses a reused code', async () => {
    const challenge = await receiveCode();
    expect(await repeatInSequence(2, () => submitCode(challenge))).toEqual([
      'accepted',
      'code-expired',
    ]);
  });

  it('accepts one of two parallel uses', async () => {
    const challenge = await receiveCode();
    expect((await repeatInParallel(2, () => submitCode(challenge))).sort()).toEqual([
      'accepted',
      'code-expired',
    ]);
  });

  it.each([
    [4, 'accepted'],
    [5, 'too-many-attempts'],
  ])('after %i wrong guesses the correct code gives %s', async (guessCount, expectedOutcome) => {
    const challenge = await receiveCode();
    await repeatInSequence(guessCount, () => submitWrongCode(challenge));
    expect(await getOutcome(submitCode(challenge))).toBe(expectedOutcome);
  });

  it('compares only five of seven parallel guesses', async () => {
    const challenge = await receiveCode();
    const outcomes = await repeatInParallel(7, () => submitWrongCode(challenge));
    expect(outcomes.sort()).toEqual([
      ...Array(5).fill('code-incorrect'),
      ...Array(2).fill('too-many-attempts'),
    ]);
  });

  it('counts wrong guesses across resends', async () => {
    const email = createEmail();
    server.services.rateLimits.wrongGuessesPerDestination = { maxCount: 2, windowMs: HOUR_MS };
    await repeatInSequence(2, async () => submitWrongCode(await receiveCode(email)));
    expect(await getOutcome(submitCode(await receiveCode(email)))).toBe('rate-limited');
  });

  it('refuses a challengeId that is a path', async () => {
    expect(await getOutcome(submitCode({ challengeId: 'a/b/c', code: '123456' }))).toBe(
      'invalid-request',
    );
  });
});
