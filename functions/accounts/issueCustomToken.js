import { createRefusal } from '../shared/refusals.js';

export function assertEnabled(user) {
  if (user.disabled)
    throw createRefusal('account-disabled', `The account of uid ${user.uid} is disabled`);
}

export async function issueCustomToken(user, { auth }) {
  assertEnabled(user);
  return { customToken: await auth.createCustomToken(user.uid), uid: user.uid };
}
