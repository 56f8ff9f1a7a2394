import { z } from 'zod';
import { createCollection } from '../createCollection';

// Firestore reserves ids of this form. The record tells an empty result from a missing one.
const RESULT_MARKER = { id: '__result__' };

export const getCacheDirectory = (uid) => `queryCache/${uid}`;

const isSameDocument = (a, b) => JSON.stringify(a) === JSON.stringify(b);

/** Stores the last result of one query, with a key for each document: Android cannot read a 2 MB value. */
export function createQueryCache({ database, uid, cacheName }) {
  let storedById = new Map();
  let savedDocuments = new Set();
  const collection = createCollection({
    database,
    name: `${getCacheDirectory(uid)}/${cacheName}`,
    schema: z.looseObject({ id: z.string() }),
    onChange: (recordsById) => (storedById = recordsById),
  });

  return {
    name: cacheName,

    /** Resolves to the stored documents, or to null if no result is stored. */
    async loadDocuments() {
      await collection.loadRecords();
      if (!storedById.has(RESULT_MARKER.id)) return null;
      return Array.from(storedById.values()).filter(({ id }) => id !== RESULT_MARKER.id);
    },

    /** Replaces the stored result, or removes it if `documents` is null. Calls must not overlap. */
    async saveDocuments(documents) {
      const records = documents ? [...documents, RESULT_MARKER] : [];
      const ids = new Set(records.map(({ id }) => id));
      await collection.removeRecords(Array.from(storedById.keys()).filter((id) => !ids.has(id)));
      await collection.saveRecords(() =>
        records.filter(
          (record) =>
            !savedDocuments.has(record) && !isSameDocument(record, storedById.get(record.id)),
        ),
      );
      savedDocuments = new Set(records);
    },
  };
}
