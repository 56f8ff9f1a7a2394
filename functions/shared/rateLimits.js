import { DAY_MS, HOUR_MS } from './durations.js';
import { computeKeyedHash } from './hashes.js';
import { createRefusal } from './refusals.js';

export const RATE_LIMITS = {
  codesPerDestination: { maxCount: 5, windowMs: HOUR_MS },
  wrongGuessesPerDestination: { maxCount: 15, windowMs: DAY_MS },
  codesPerAddress: { maxCount: 30, windowMs: HOUR_MS },
  callsPerAddress: { maxCount: 300, windowMs: HOUR_MS },
  emailCodesInTotal: { maxCount: 1000, windowMs: HOUR_MS },
  phoneCodesInTotal: { maxCount: 200, windowMs: HOUR_MS },
  inviteGuessesPerUser: { maxCount: 10, windowMs: HOUR_MS },
  inviteGuessesPerAddress: { maxCount: 100, windowMs: HOUR_MS },
  handleClaimsPerUser: { maxCount: 20, windowMs: DAY_MS },
  reportsPerUser: { maxCount: 30, windowMs: DAY_MS },
};

/**
 * Reads the fixed-window counter of the limit `limitName` for `subject`, and refuses if it is full.
 * Returns a function that increments it, since a transaction must read before it writes.
 */
export async function checkRateLimit(transaction, { limitName, subject }, services) {
  const { firestore, config, rateLimits, getNowMs } = services;
  const { maxCount, windowMs } = rateLimits[limitName];
  const nowMs = getNowMs();
  const counterId = computeKeyedHash(config.hashKey, ['rate-limit', limitName, subject]);
  const reference = firestore.collection('rateLimits').doc(counterId);
  const storedCounter = (await transaction.get(reference)).data();
  const { count, resetAt } =
    storedCounter?.resetAt > nowMs ? storedCounter : { count: 0, resetAt: nowMs + windowMs };

  if (count >= maxCount) {
    throw createRefusal('rate-limited', `${limitName} reached its maxCount (${maxCount})`, {
      retryAfterMs: resetAt - nowMs,
    });
  }
  return () =>
    transaction.set(reference, { count: count + 1, resetAt, deleteAt: new Date(resetAt) });
}

/** Counts one use against each `{ limitName, subject }`, or against none if any is full. */
export function consumeRateLimits(counters, services) {
  return services.firestore.runTransaction(async (transaction) => {
    const increments = [];
    for (const counter of counters)
      increments.push(await checkRateLimit(transaction, counter, services));
    increments.forEach((incrementCounter) => incrementCounter());
  });
}

export const consumeCallLimit = (ipAddress, services) =>
  consumeRateLimits([{ limitName: 'callsPerAddress', subject: ipAddress }], services);
