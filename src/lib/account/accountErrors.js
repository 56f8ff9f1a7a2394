import { UserFacingError } from '../errors';
import { formatCount } from '../format';

const MS_PER_MINUTE = 60 * 1000;
const MINUTES_PER_HOUR = 60;

const MESSAGES = {
  'not-configured': 'Accounts are not set up in this version of Strumcue.',
  unreachable: 'Strumcue could not reach the server. Check your connection and try again.',
  'wrong-credentials': 'That e-mail address and password don’t match.',
  'email-in-use': 'That address already has an account. Sign in, or reset your password.',
  'weak-password': 'That password is too easy to guess. Choose a longer one.',
  'other-method-required':
    'That address signs in another way. Try your password or an e-mailed code.',
  'different-account': 'That is a different account. Use the one you are signed in to.',
  'google-failed': 'Google did not sign you in. Try again, or choose another way.',
  'rate-limited': 'Too many tries. Wait a few minutes and try again.',
  'sign-in-required': 'You have been signed out. Sign in again to continue.',
  'recent-sign-in-required': 'Confirm that it’s you, then try again.',
  'account-disabled': 'This account has been disabled.',
  'invalid-destination': 'That address or number doesn’t look right.',
  'phone-unavailable': 'Codes by text message are not available. Use your e-mail address.',
  'country-unsupported': 'We can’t text numbers in that country yet. Use your e-mail address.',
  'delivery-failed': 'The code could not be sent. Try again in a moment.',
  'code-expired': 'That code has expired or was already used. Ask for a new one.',
  'too-many-attempts': 'Too many wrong tries. Ask for a new code.',
  'passkeys-unavailable': 'Passkeys are not available. Choose another way.',
  'verification-required': 'Verify your e-mail address before you add a passkey.',
  'passkey-limit-reached': 'Your account has as many passkeys as it can hold. Remove one first.',
  'challenge-expired': 'That took too long. Try your passkey again.',
  'passkey-unknown': 'That passkey no longer belongs to an account. Sign in another way.',
  'passkey-rejected': 'That passkey was not accepted. Try again, or choose another way.',
  'passkey-failed':
    'Your device could not use a passkey. It may have none for Strumcue, or no screen lock.',
  'passkey-exists': 'This device already has a passkey for your account.',
  'invalid-request': 'Something in that was not accepted. Check it and try again.',
  'server-failed': 'The server could not do that. Try again later.',
  'not-allowed': 'The server did not allow that. Your plan or your access may have changed.',
  'premium-required': 'This needs Premium on your account. If you have it, restore your purchases.',
  'invite-unknown': 'We don’t know that code. Check it, or ask your teacher for a new one.',
  'invite-expired': 'That code has expired. Ask your teacher for a new one.',
  'invite-used': 'That code has already been used. Ask your teacher for a new one.',
  'invite-own': 'That is your own invite. Send it to your student.',
  'already-joined': 'This teacher and student are already connected.',
  'student-unknown': 'That student is no longer on the roster.',
  'roster-full': 'Your roster is full. Remove a student first.',
  'handle-taken': 'That handle is taken. Try another.',
};

// The emulator and production report a wrong password with different codes.
const REASONS_BY_FIREBASE_CODE = {
  'auth/invalid-credential': 'wrong-credentials',
  'auth/wrong-password': 'wrong-credentials',
  'auth/user-not-found': 'wrong-credentials',
  'auth/invalid-email': 'invalid-destination',
  'auth/email-already-in-use': 'email-in-use',
  'auth/weak-password': 'weak-password',
  'auth/password-does-not-meet-requirements': 'weak-password',
  'auth/account-exists-with-different-credential': 'other-method-required',
  'auth/too-many-requests': 'rate-limited',
  'auth/user-disabled': 'account-disabled',
  'auth/user-token-expired': 'sign-in-required',
  'auth/invalid-user-token': 'sign-in-required',
  'auth/network-request-failed': 'unreachable',
  'auth/timeout': 'unreachable',
  'functions/internal': 'unreachable',
  'functions/unavailable': 'unreachable',
  'functions/deadline-exceeded': 'unreachable',
  'functions/resource-exhausted': 'unreachable',
  aborted: 'unreachable',
  cancelled: 'unreachable',
  internal: 'unreachable',
  'resource-exhausted': 'unreachable',
  unauthenticated: 'unreachable',
  unavailable: 'unreachable',
  'deadline-exceeded': 'unreachable',
  'permission-denied': 'not-allowed',
};

function formatDelay(delayMs) {
  const minuteCount = Math.ceil(delayMs / MS_PER_MINUTE);
  return minuteCount <= MINUTES_PER_HOUR
    ? formatCount(minuteCount, 'minute')
    : formatCount(Math.ceil(minuteCount / MINUTES_PER_HOUR), 'hour');
}

function getMessage(reason, { remainingAttemptCount, retryAfterMs } = {}) {
  if (reason === 'rate-limited' && retryAfterMs)
    return `Too many tries. Try again in ${formatDelay(retryAfterMs)}.`;
  if (reason !== 'code-incorrect') return MESSAGES[reason];
  if (remainingAttemptCount === 0) return MESSAGES['too-many-attempts'];
  return `That code is not right. You can try ${formatCount(remainingAttemptCount, 'more time')}.`;
}

/** `reason` is a key of MESSAGES, and becomes the error's `code`. */
export const createAccountError = (reason, cause) =>
  new UserFacingError(reason, MESSAGES[reason], { cause });

/** Returns a UserFacingError for a known Firebase error or server refusal, and otherwise `error`. */
export function translateAccountError(error) {
  const reason = error.details?.reason ?? REASONS_BY_FIREBASE_CODE[error.code];
  const message = getMessage(reason, error.details);
  return message ? new UserFacingError(reason, message, { cause: error }) : error;
}
