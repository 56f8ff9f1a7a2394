import { DOCUMENT_KINDS, findRecord } from './documents';
import { hashShortText, hashValue, NULL_HASH } from './hashText';

// Records are immutable, so each is hashed once.
const contentByRecord = new WeakMap();

const createTombstone = (editedAt) => ({ value: null, hash: NULL_HASH, editedAt });

function readContent(kind, record) {
  if (record.deleted) return createTombstone(record.updatedAt);
  if (!contentByRecord.has(record)) {
    const value = DOCUMENT_KINDS[kind].readContent(record);
    contentByRecord.set(record, { value, hash: hashValue(value), editedAt: record.updatedAt });
  }
  return contentByRecord.get(record);
}

// A record that is absent without a known deletion was damaged, and the drive restores it.
function readErasedValues(state) {
  if (!state) return {};
  const isDeleted = state.erasedAt !== null || state.parts.content?.hash === NULL_HASH;
  return isDeleted ? { content: createTombstone(state.erasedAt ?? 0) } : {};
}

/** Returns `{ value, hash, editedAt }` by part name for each value of `document` in `library`. */
export function readLocalValues(document, library) {
  if (document.kind === null) return {};
  const record = findRecord(document, library);
  if (!record) return readErasedValues(document.state);
  const values = { content: readContent(document.kind, record) };
  const settings = DOCUMENT_KINDS[document.kind].readSettings(record, library);
  for (const [name, setting] of Object.entries(settings))
    values[name] = { ...setting, hash: hashShortText(JSON.stringify(setting.value)) };
  return values;
}

/** Returns the entries of readLocalValues that have a version or need one. */
export function listSyncedValues(document, library) {
  const storedParts = document.state?.parts ?? {};
  const values = readLocalValues(document, library);
  // A null that never replaced a synced value is not a deletion.
  if (values.content?.value === null && !storedParts.content) return [];
  return Object.entries(values).filter(([name, { value }]) => value !== null || storedParts[name]);
}
