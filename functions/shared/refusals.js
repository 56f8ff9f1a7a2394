import { HttpsError } from 'firebase-functions/https';
import { z } from 'zod';

const ERROR_CODES_BY_REASON = {
  'invalid-request': 'invalid-argument',
  'rate-limited': 'resource-exhausted',
  'sign-in-required': 'unauthenticated',
  'recent-sign-in-required': 'failed-precondition',
  'account-disabled': 'permission-denied',
  'invalid-destination': 'invalid-argument',
  'phone-unavailable': 'failed-precondition',
  'country-unsupported': 'invalid-argument',
  'delivery-failed': 'unavailable',
  'code-incorrect': 'permission-denied',
  'code-expired': 'permission-denied',
  'too-many-attempts': 'resource-exhausted',
  'passkeys-unavailable': 'failed-precondition',
  'verification-required': 'failed-precondition',
  'passkey-limit-reached': 'resource-exhausted',
  'challenge-expired': 'permission-denied',
  'passkey-unknown': 'permission-denied',
  'passkey-rejected': 'permission-denied',
  'premium-required': 'permission-denied',
  'invite-unknown': 'not-found',
  'invite-expired': 'failed-precondition',
  'invite-used': 'failed-precondition',
  'invite-own': 'failed-precondition',
  'already-joined': 'already-exists',
  'student-unknown': 'not-found',
  'roster-full': 'resource-exhausted',
  'handle-taken': 'already-exists',
};

/** Returns an error whose `details.reason` the app turns into text for the user. */
export const createRefusal = (reason, message, details = {}) =>
  new HttpsError(ERROR_CODES_BY_REASON[reason], message, { ...details, reason });

export function parseRequest(schema, data) {
  const result = schema.safeParse(data);
  if (!result.success) throw createRefusal('invalid-request', z.prettifyError(result.error));
  return result.data;
}
