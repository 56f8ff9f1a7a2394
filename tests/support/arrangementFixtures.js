import { randomUUID } from 'node:crypto';
import { getAdminFirestore } from '../../dev/backend/adminFirestore';
import { createArrangementDocument } from '../../dev/backend/communityDocuments';
import { createTestSong } from './songFixtures';

/** Tests share one backend, so each searches for a word of its own. */
export const createUniqueWord = () => `w${randomUUID().slice(0, 7)}`;

/** Stores an arrangement of `owner` without the rules' checks, and returns its reference. */
export async function storeArrangement(owner, { title, ...fields }) {
  const reference = getAdminFirestore().doc(`arrangements/${randomUUID()}`);
  await reference.set(
    createArrangementDocument(createTestSong({ title }), { ownerId: owner.uid, ...fields }),
  );
  return reference;
}

/** Returns the documents of `collection` whose `field` is `value`. */
export async function readDocuments(collection, field, value) {
  const { docs } = await getAdminFirestore().collection(collection).where(field, '==', value).get();
  return docs.map((snapshot) => snapshot.data());
}

export const storeBlock = (user, blockedUser) =>
  getAdminFirestore()
    .doc(`blocks/${user.uid}_${blockedUser.uid}`)
    .set({ userId: user.uid, blockedId: blockedUser.uid, createdAt: new Date() });
