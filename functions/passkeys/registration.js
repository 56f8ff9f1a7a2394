import { generateRegistrationOptions, verifyRegistrationResponse } from '@simplewebauthn/server';
import { z } from 'zod';
import { assertNotDeleted, assertRecentSignIn, requireUser } from '../accounts/callers.js';
import { consumeCallLimit } from '../shared/rateLimits.js';
import { createRefusal, parseRequest } from '../shared/refusals.js';
import {
  ceremonyResultSchema,
  CHALLENGE_LIFETIME_MS,
  consumeChallenge,
  requirePasskeyConfig,
  requireVerified,
  storeChallenge,
} from './ceremonies.js';
import {
  createPasskeyQuery,
  getPasskeyReference,
  listVerifiedContacts,
  readPasskeys,
  summarizePasskey,
} from './passkeyRecords.js';

const MAX_PASSKEY_COUNT = 10;
// react-native-passkeys on iOS rejects options with any other transport, such as the legacy "cable".
const KNOWN_TRANSPORTS = ['ble', 'hybrid', 'internal', 'nfc', 'smart-card', 'usb'];

const registrationSchema = ceremonyResultSchema.extend({ name: z.string().trim().min(1).max(60) });
const transportsSchema = z.array(z.string().max(20)).max(10).catch([]);

/** The token's own claims count: a session that predates the verification may be another person's. */
function requireVerifiedContact(caller, user) {
  const claimedContacts = [caller.email_verified && caller.email, caller.phone_number];
  const contact = listVerifiedContacts(user).find((candidate) =>
    claimedContacts.includes(candidate),
  );
  if (!contact) {
    throw createRefusal(
      'verification-required',
      'The ID token has neither email_verified nor phone_number',
    );
  }
  return contact;
}

function assertPasskeyCapacity(passkeyCount) {
  if (passkeyCount < MAX_PASSKEY_COUNT) return;
  throw createRefusal('passkey-limit-reached', `passkeyCount reached ${MAX_PASSKEY_COUNT}`);
}

function storePasskey(passkey, services) {
  const reference = getPasskeyReference(passkey.credential.id, services);
  return services.firestore.runTransaction(async (transaction) => {
    await assertNotDeleted(transaction, passkey.userId, services);
    assertPasskeyCapacity(
      (await transaction.get(createPasskeyQuery(passkey.userId, services))).size,
    );
    if ((await transaction.get(reference)).exists) {
      throw createRefusal('passkey-rejected', 'response.id is already registered');
    }
    transaction.create(reference, passkey);
  });
}

export async function beginPasskeyRegistration({ caller, ipAddress }, services) {
  const { domain } = requirePasskeyConfig(services);
  const user = await requireUser(caller, services);
  const contact = requireVerifiedContact(caller, user);
  assertRecentSignIn(caller, services);
  await consumeCallLimit(ipAddress, services);
  const passkeys = await readPasskeys(user.uid, services);
  assertPasskeyCapacity(passkeys.length);

  const options = await generateRegistrationOptions({
    rpName: 'Strumcue',
    rpID: domain,
    userID: new TextEncoder().encode(user.uid),
    userName: contact,
    userDisplayName: contact,
    timeout: CHALLENGE_LIFETIME_MS,
    excludeCredentials: passkeys.map(({ credential: { id, transports } }) => ({
      id,
      transports: transports.filter((transport) => KNOWN_TRANSPORTS.includes(transport)),
    })),
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });
  const challengeId = await storeChallenge(
    { challenge: options.challenge, userId: user.uid },
    services,
  );
  return { challengeId, options };
}

export async function finishPasskeyRegistration({ data, caller }, services) {
  const { domain, origins } = requirePasskeyConfig(services);
  const user = await requireUser(caller, services);
  const verifiedContact = requireVerifiedContact(caller, user);
  const { challengeId, response, name } = parseRequest(registrationSchema, data);
  const expectedChallenge = await consumeChallenge({ challengeId, userId: user.uid }, services);
  const { registrationInfo } = await requireVerified(
    verifyRegistrationResponse({
      response,
      expectedChallenge,
      expectedOrigin: origins,
      expectedRPID: domain,
    }),
  );

  const { id, publicKey, counter, transports } = registrationInfo.credential;
  const passkey = {
    userId: user.uid,
    verifiedContact,
    name,
    credential: {
      id,
      publicKey: Buffer.from(publicKey),
      counter,
      transports: transportsSchema.parse(transports),
    },
    createdAt: services.getNowMs(),
    lastUsedAt: null,
  };
  await storePasskey(passkey, services);
  return { passkey: summarizePasskey(passkey) };
}
