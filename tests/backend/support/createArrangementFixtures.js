import { FieldValue } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { copyArrangement } from '../../../functions/arrangements/copyArrangement';
import { createMemberFixtures } from './createMemberFixtures';

/** Extends createMemberFixtures with arrangements. No trigger runs. */
export function createArrangementFixtures(server) {
  const memberFixtures = createMemberFixtures(server);
  return {
    ...memberFixtures,
    /** Resolves to the stored document with its `id`. */
    async storeArrangement({ uid }, { id = randomUUID(), ...fields } = {}) {
      const document = {
        ownerId: uid,
        title: id,
        chordPro: '[G]One',
        createdAt: FieldValue.serverTimestamp(),
        ...fields,
      };
      return { ...(await memberFixtures.storeDocument(`arrangements/${id}`, document)), id };
    },
    deleteArrangement: ({ id }) => memberFixtures.deleteDocument(`arrangements/${id}`),
    requestCopy: (caller, { id }) =>
      server.call(copyArrangement, { caller, data: { arrangementId: id } }),
    readCopyCount: async ({ id }) => (await server.readDocument(`arrangements/${id}`)).copies ?? 0,
    readPoints: async (user) => (await memberFixtures.readProfile(user)).points,
    readMatchingDocuments: async (collection, field, value) =>
      (await server.readCollection(collection)).filter((document) => document[field] === value),
  };
}
