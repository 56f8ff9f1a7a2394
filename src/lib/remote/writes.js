import { z } from 'zod';
import { matchesQuery } from './queries';

const fieldsSchema = z.record(z.string(), z.json());

/**
 * "set" changes `fields`, and creates a missing document from `initialFields` and `fields`. "update"
 * and "delete" ignore a missing document, so every write can be repeated. The server replaces
 * `initialFields.createdAt` with its own time.
 */
const writeSchema = z.object({
  type: z.enum(['set', 'update', 'delete']),
  collection: z.string(),
  id: z.string(),
  fields: fieldsSchema.default({}),
  initialFields: fieldsSchema.default({}),
});

/**
 * A change that waits for the server. Its `writes` are independent of each other. With a `call`, that
 * callable function runs instead, and `writes` only preview its effect. `label` names the change to
 * the user, and `errorMessage` is set once the server has refused it.
 */
export const outboxEntrySchema = z.object({
  id: z.string(),
  sequence: z.int(),
  label: z.string(),
  writes: z.array(writeSchema).default([]),
  call: z.object({ name: z.string(), request: fieldsSchema }).nullable().default(null),
  errorMessage: z.string().nullable().default(null),
});

export const isPending = ({ errorMessage }) => errorMessage === null;

const getPath = ({ collection, id }) => `${collection}/${id}`;

/**
 * Returns the refused `entries` that write a document of `newWrites`, without those writes. Retrying
 * them would undo the newer change.
 */
export function trimSupersededEntries(entries, newWrites) {
  const newPaths = new Set(newWrites.map(getPath));
  const isSuperseded = (write) => newPaths.has(getPath(write));
  return entries
    .filter((entry) => !isPending(entry) && entry.writes.some(isSuperseded))
    .map((entry) => ({ ...entry, writes: entry.writes.filter((write) => !isSuperseded(write)) }));
}

/** Returns the result that `query` will have after `writes`, or `documents` if none concerns it. */
export function applyWrites(documents, query, writes) {
  const relevantWrites = writes.filter(({ collection }) => collection === query.collection);
  if (relevantWrites.length === 0) return documents;

  const documentsById = new Map(documents.map((document) => [document.id, document]));
  for (const { type, id, fields, initialFields } of relevantWrites) {
    const document = documentsById.get(id);
    if (type === 'delete') {
      documentsById.delete(id);
    } else if (document) {
      documentsById.set(id, { ...document, ...fields });
    } else if (type === 'set') {
      const createdDocument = { ...initialFields, ...fields, id };
      if (matchesQuery(createdDocument, query)) documentsById.set(id, createdDocument);
    }
  }
  return Array.from(documentsById.values());
}
