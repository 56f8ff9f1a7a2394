import { hashShortText } from './hashText';
import { setlistDocument } from './setlistDocument';
import { songDocument } from './songDocument';

export const FORMAT_VERSION = 1;

/** A document is one song or setlist with its settings. Its `content` part is null once deleted. */
export const DOCUMENT_KINDS = { song: songDocument, setlist: setlistDocument };

/** Returns the key that file names carry. Unlike a record id, it is safe in every file system. */
export const getDocumentKey = (kind, recordId) => hashShortText(`${kind}/${recordId}`);

/** `library` holds a Map by id for each of `songs`, `setlists`, `practice` and `tracks`. */
export const findRecord = ({ kind, recordId }, library) =>
  library[DOCUMENT_KINDS[kind].collectionName].get(recordId);

/**
 * Returns a Map by key of `{ key, kind, recordId, state, files }` for everything that the library,
 * the sync states or the drive holds. `kind` and `recordId` are null until a file has been read.
 */
export function listDocuments({ library, statesByKey, filesById }) {
  const documents = new Map();
  const addDocument = (key, kind, recordId) => {
    if (!documents.has(key))
      documents.set(key, { key, kind, recordId, state: statesByKey.get(key), files: [] });
  };
  for (const { id, kind, recordId } of statesByKey.values()) addDocument(id, kind, recordId);
  for (const [kind, { collectionName }] of Object.entries(DOCUMENT_KINDS)) {
    for (const recordId of library[collectionName].keys())
      addDocument(getDocumentKey(kind, recordId), kind, recordId);
  }
  for (const file of filesById.values()) {
    if (file.key === null) continue;
    addDocument(file.key, null, null);
    documents.get(file.key).files.push(file);
  }
  return documents;
}

/** Returns `document` with its current `state` and `files`. */
export const refreshDocument = (document, { statesByKey, filesById }) => ({
  ...document,
  state: statesByKey.get(document.key),
  files: Array.from(filesById.values()).filter(({ key }) => key === document.key),
});
