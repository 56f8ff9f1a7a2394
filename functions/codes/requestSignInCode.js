import * as logger from 'firebase-functions/logger';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { MINUTE_MS } from '../shared/durations.js';
import { consumeRateLimits } from '../shared/rateLimits.js';
import { createRefusal, parseRequest } from '../shared/refusals.js';
import { CHANNELS } from './channels.js';
import { CODE_LIFETIME_MINUTES, computeCodeHash, generateCode } from './signInCodes.js';

const requestSchema = z.object({ channel: z.enum(Object.keys(CHANNELS)), destination: z.string() });

/** Sends a code. It reads no account, so neither its response nor its timing reveals one. */
export async function requestSignInCode({ data, ipAddress }, services) {
  const { firestore, mailer, config, getNowMs } = services;
  const { channel, destination: destinationText } = parseRequest(requestSchema, data);
  const { resolveRecipient, totalLimitName, formatMessage } = CHANNELS[channel];
  const { destination, address } = resolveRecipient(destinationText, config);
  await consumeRateLimits(
    [
      { limitName: 'codesPerDestination', subject: destination },
      { limitName: 'codesPerAddress', subject: ipAddress },
      { limitName: totalLimitName, subject: channel },
    ],
    services,
  );

  const challengeId = randomUUID();
  const code = generateCode();
  const expiresAt = getNowMs() + CODE_LIFETIME_MINUTES * MINUTE_MS;
  const reference = firestore.collection('signInCodes').doc(challengeId);
  await reference.create({
    channel,
    destination,
    codeHash: computeCodeHash({ challengeId, destination, code }, config.hashKey),
    attemptCount: 0,
    expiresAt,
    deleteAt: new Date(expiresAt),
  });

  try {
    await mailer.sendMessage({ address, ...formatMessage(code) });
  } catch (error) {
    // error.message can quote the recipient, so only the codes are logged.
    logger.warn('SMTP delivery failed', {
      channel,
      errorCode: error.code,
      responseCode: error.responseCode,
    });
    await reference.delete();
    throw createRefusal('delivery-failed', `The SMTP server did not accept the ${channel} message`);
  }
  return { challengeId, expiresAt };
}
