import { assertRecentSignIn, assertSignedIn, requireUser } from './callers.js';
import { deleteAccountData } from './deleteAccountData.js';
import { hasDeletionMarker } from './deletionMarker.js';
import { findUser } from './findUser.js';

export async function deleteAccount({ caller }, services) {
  assertSignedIn(caller);
  const user = await findUser({ uid: caller.uid }, services);
  const isAuthorized = !user || (await hasDeletionMarker(caller.uid, services));
  // A deletion that has begun, or whose login is already gone, needs no new sign-in.
  if (!isAuthorized) {
    await requireUser(caller, services);
    assertRecentSignIn(caller, services);
  }
  await deleteAccountData(user ?? { uid: caller.uid }, services);
  return {};
}
