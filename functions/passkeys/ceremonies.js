import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { MINUTE_MS } from '../shared/durations.js';
import { createRefusal } from '../shared/refusals.js';

export const CHALLENGE_LIFETIME_MS = 5 * MINUTE_MS;

/** The WebAuthn library validates the rest of `response`. */
export const ceremonyResultSchema = z.object({
  challengeId: z.uuid(),
  response: z.looseObject({ id: z.string().min(1) }),
});

export function requirePasskeyConfig({ config }) {
  if (!config.passkeys)
    throw createRefusal('passkeys-unavailable', 'SERVER_CONFIG has no passkeys section');
  return config.passkeys;
}

/** Stores `challenge` and returns its id. `userId` is the registering user, or null for a sign-in. */
export async function storeChallenge({ challenge, userId }, { firestore, getNowMs }) {
  const challengeId = randomUUID();
  const expiresAt = getNowMs() + CHALLENGE_LIFETIME_MS;
  await firestore
    .collection('passkeyChallenges')
    .doc(challengeId)
    .create({ challenge, userId, expiresAt, deleteAt: new Date(expiresAt) });
  return challengeId;
}

/** Deletes and returns a challenge. Synced passkeys keep their counter at 0, so only this stops a replay. */
export function consumeChallenge({ challengeId, userId }, { firestore, getNowMs }) {
  const reference = firestore.collection('passkeyChallenges').doc(challengeId);
  return firestore.runTransaction(async (transaction) => {
    const stored = (await transaction.get(reference)).data();
    if (!stored || stored.userId !== userId || stored.expiresAt <= getNowMs()) {
      throw createRefusal(
        'challenge-expired',
        `challengeId ${challengeId} is expired, used or unknown`,
      );
    }
    transaction.delete(reference);
    return stored.challenge;
  });
}

/** Awaits a `verification` of the WebAuthn library, which either throws or reports `verified: false`. */
export async function requireVerified(verification) {
  const result = await verification.catch((error) => {
    throw createRefusal('passkey-rejected', error.message);
  });
  if (!result.verified)
    throw createRefusal('passkey-rejected', 'response has an invalid signature');
  return result;
}
