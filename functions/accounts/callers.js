import { MINUTE_MS, SECOND_MS } from '../shared/durations.js';
import { createRefusal } from '../shared/refusals.js';
import { getMarkerReference, hasDeletionMarker } from './deletionMarker.js';
import { findUser } from './findUser.js';

const RECENT_SIGN_IN_MS = 5 * MINUTE_MS;

const getSignInTimeMs = (caller) => caller.auth_time * SECOND_MS;

export const isSessionRevoked = (caller, user) =>
  getSignInTimeMs(caller) < Date.parse(user.tokensValidAfterTime);

export function assertSignedIn(caller) {
  if (!caller) throw createRefusal('sign-in-required', 'The request has no ID token');
}

/** Returns the caller's user. A callable accepts the token of a deleted, disabled or revoked account. */
export async function requireUser(caller, services) {
  assertSignedIn(caller);
  const [user, isDeleted] = await Promise.all([
    findUser({ uid: caller.uid }, services),
    hasDeletionMarker(caller.uid, services),
  ]);
  if (!user || isDeleted || user.disabled || isSessionRevoked(caller, user)) {
    throw createRefusal('sign-in-required', `The ID token of uid ${caller.uid} is no longer valid`);
  }
  return user;
}

/** Refuses, and so rolls back, `transaction` if the deletion of `userId` has begun. */
export async function assertNotDeleted(transaction, userId, services) {
  const marker = await transaction.get(getMarkerReference(userId, services));
  if (marker.exists)
    throw createRefusal('sign-in-required', `The account of uid ${userId} is deleted`);
}

export function assertRecentSignIn(caller, { getNowMs }) {
  const ageMs = getNowMs() - getSignInTimeMs(caller);
  if (ageMs > RECENT_SIGN_IN_MS) {
    throw createRefusal(
      'recent-sign-in-required',
      `The sign-in is ${ageMs} ms old; the maximum is ${RECENT_SIGN_IN_MS} ms`,
    );
  }
}
