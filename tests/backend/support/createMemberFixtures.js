import { FieldValue } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { claimHandle } from '../../../functions/members/claimHandle';
import { BUILT_IN_LESSON_ID } from './documentFixtures';
import { createProgress } from './serverFixtures';

export const createHandle = () => `h${randomUUID().slice(0, 8)}`;

/** Returns functions that store community documents for `server` (setUpServer). No trigger runs. */
export function createMemberFixtures(server) {
  async function storeDocument(path, data) {
    await server.services.firestore.doc(path).set(data);
    return server.readDocument(path);
  }

  async function createPremiumCaller() {
    const caller = await server.createCaller();
    await storeDocument(`entitlements/${caller.uid}`, { tier: 'lifetime', expiresAt: null });
    return caller;
  }

  const requestHandle = (caller, handle = createHandle()) =>
    server.call(claimHandle, { caller, data: { handle, displayName: 'Maya' } });

  return {
    storeDocument,
    createPremiumCaller,
    requestHandle,
    /** Resolves to the caller of a Premium account with a profile. */
    async createMember() {
      const caller = await createPremiumCaller();
      await requestHandle(caller);
      return caller;
    },
    readProfile: ({ uid }) => server.readDocument(`profiles/${uid}`),
    deleteDocument: (path) => server.services.firestore.doc(path).delete(),
    storeProgress: ({ uid }, { lessonId = BUILT_IN_LESSON_ID, ...fields } = {}) =>
      storeDocument(
        `lessonProgress/${uid}_${lessonId}`,
        createProgress(uid, { lessonId, ...fields }),
      ),
    storeFollow: (follower, followee) =>
      storeDocument(`follows/${follower.uid}_${followee.uid}`, {
        followerId: follower.uid,
        followeeId: followee.uid,
        createdAt: FieldValue.serverTimestamp(),
      }),
    storeBlock: (user, blockedUser) =>
      storeDocument(`blocks/${user.uid}_${blockedUser.uid}`, {
        userId: user.uid,
        blockedId: blockedUser.uid,
        createdAt: FieldValue.serverTimestamp(),
      }),
  };
}
