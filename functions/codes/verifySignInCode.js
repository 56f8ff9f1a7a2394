import { z } from 'zod';
import { claimEmailAccount, claimPhoneAccount } from '../accounts/claimAccount.js';
import { issueCustomToken } from '../accounts/issueCustomToken.js';
import { checkRateLimit, consumeCallLimit } from '../shared/rateLimits.js';
import { createRefusal, parseRequest } from '../shared/refusals.js';
import { areHashesEqual, CODE_LENGTH, computeCodeHash, MAX_ATTEMPT_COUNT } from './signInCodes.js';

const requestSchema = z.object({
  challengeId: z.uuid(),
  code: z.string().length(CODE_LENGTH).regex(/^\d+$/),
});

/** Counts a wrong guess or consumes the code. A wrong guess is returned: a throw would roll its count back. */
async function applyGuess(transaction, { challengeId, code }, services) {
  const { firestore, config, getNowMs } = services;
  const reference = firestore.collection('signInCodes').doc(challengeId);
  const challenge = (await transaction.get(reference)).data();
  if (!challenge || challenge.expiresAt <= getNowMs()) {
    throw createRefusal('code-expired', `challengeId ${challengeId} is expired, used or unknown`);
  }
  const { channel, destination, codeHash, attemptCount } = challenge;
  if (attemptCount >= MAX_ATTEMPT_COUNT) {
    throw createRefusal('too-many-attempts', `attemptCount reached ${MAX_ATTEMPT_COUNT}`);
  }
  const countWrongGuess = await checkRateLimit(
    transaction,
    { limitName: 'wrongGuessesPerDestination', subject: destination },
    services,
  );

  if (
    areHashesEqual(codeHash, computeCodeHash({ challengeId, destination, code }, config.hashKey))
  ) {
    transaction.delete(reference);
    return { isCorrect: true, channel, destination };
  }
  countWrongGuess();
  transaction.update(reference, { attemptCount: attemptCount + 1 });
  return { isCorrect: false, remainingAttemptCount: MAX_ATTEMPT_COUNT - attemptCount - 1 };
}

export async function verifySignInCode({ data, caller, ipAddress }, services) {
  const guess = parseRequest(requestSchema, data);
  await consumeCallLimit(ipAddress, services);
  const { isCorrect, remainingAttemptCount, channel, destination } =
    await services.firestore.runTransaction((transaction) =>
      applyGuess(transaction, guess, services),
    );
  if (!isCorrect)
    throw createRefusal('code-incorrect', 'code does not match', { remainingAttemptCount });

  const user =
    channel === 'email'
      ? await claimEmailAccount(destination, caller, services)
      : await claimPhoneAccount(destination, services);
  return issueCustomToken(user, services);
}
