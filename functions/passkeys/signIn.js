import {
  generateAuthenticationOptions,
  verifyAuthenticationResponse,
} from '@simplewebauthn/server';
import { findUser } from '../accounts/findUser.js';
import { issueCustomToken } from '../accounts/issueCustomToken.js';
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
import { getPasskeyReference, listVerifiedContacts } from './passkeyRecords.js';

export async function beginPasskeySignIn({ ipAddress }, services) {
  const { domain } = requirePasskeyConfig(services);
  await consumeCallLimit(ipAddress, services);
  const options = await generateAuthenticationOptions({
    rpID: domain,
    timeout: CHALLENGE_LIFETIME_MS,
    userVerification: 'required',
  });
  const challengeId = await storeChallenge(
    { challenge: options.challenge, userId: null },
    services,
  );
  return { challengeId, options };
}

export async function finishPasskeySignIn({ data, ipAddress }, services) {
  const { domain, origins } = requirePasskeyConfig(services);
  const { challengeId, response } = parseRequest(ceremonyResultSchema, data);
  await consumeCallLimit(ipAddress, services);
  const expectedChallenge = await consumeChallenge({ challengeId, userId: null }, services);

  const reference = getPasskeyReference(response.id, services);
  const passkey = (await reference.get()).data();
  if (!passkey) throw createRefusal('passkey-unknown', 'response.id is not registered');
  const { authenticationInfo } = await requireVerified(
    verifyAuthenticationResponse({
      response,
      expectedChallenge,
      expectedOrigin: origins,
      expectedRPID: domain,
      credential: {
        ...passkey.credential,
        publicKey: new Uint8Array(passkey.credential.publicKey),
      },
    }),
  );

  // When Google sign-in takes over an unverified account, Firebase keeps the uid and removes the
  // previous holder's phone number, but knows nothing of their passkeys.
  const user = await findUser({ uid: passkey.userId }, services);
  if (!user || !listVerifiedContacts(user).includes(passkey.verifiedContact)) {
    throw createRefusal(
      'passkey-unknown',
      'The account that registered response.id no longer exists',
    );
  }
  await reference.update({
    'credential.counter': authenticationInfo.newCounter,
    lastUsedAt: services.getNowMs(),
  });
  return issueCustomToken(user, services);
}
