import {
  collection,
  disableNetwork,
  doc,
  documentId,
  enableNetwork,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
  startAfter,
  Timestamp,
  where,
} from 'firebase/firestore';
import { SERVER_TIMEOUT_MS } from '../../../lib/account/runWithTimeout';

// A snapshot is also "from cache" for a moment while the SDK confirms it with a reachable server.
const OFFLINE_DELAY_MS = 2000;
const TIMESTAMP_FIELD = 'createdAt';

// A server timestamp has millisecond precision, so the conversion loses nothing.
function toDocument(snapshot) {
  const document = { ...snapshot.data(), id: snapshot.id };
  const timestamp = document[TIMESTAMP_FIELD];
  if (timestamp instanceof Timestamp) document[TIMESTAMP_FIELD] = timestamp.toMillis();
  return document;
}

const listDocument = (snapshot) => (snapshot.exists() ? [toDocument(snapshot)] : []);

function listOrderConstraints({ orderBy: [field, direction], startAfter: lastDocument }) {
  const constraints = [orderBy(field, direction), orderBy(documentId(), direction)];
  if (!lastDocument) return constraints;
  const value = lastDocument[field];
  const cursorValue = field === TIMESTAMP_FIELD ? Timestamp.fromMillis(value) : value;
  return [...constraints, startAfter(cursorValue, lastDocument.id)];
}

/** Returns a function that lists each snapshot's documents. An unchanged document keeps its identity. */
function createSnapshotReader() {
  const documentsById = new Map();
  return function readSnapshot(snapshot) {
    for (const change of snapshot.docChanges()) {
      if (change.type === 'removed') documentsById.delete(change.doc.id);
      else documentsById.set(change.doc.id, toDocument(change.doc));
    }
    return Array.from(documentsById.values());
  };
}

/** Runs the queries of src/lib/remote/queries.js and the writes of src/lib/remote/writes.js. */
export function createDocumentAdapter({ firestore }) {
  function buildReference(request) {
    if (request.documentId) return doc(firestore, request.collection, request.documentId);
    return query(
      collection(firestore, request.collection),
      ...(request.where ?? []).map(([field, operator, value]) =>
        where(field === 'id' ? documentId() : field, operator, value),
      ),
      ...(request.orderBy ? listOrderConstraints(request) : []),
      ...(request.limit ? [limit(request.limit)] : []),
    );
  }

  return {
    /** Returns the unsubscribe function. `onChange` receives only results that the server confirmed. */
    observeQuery(request, { onChange, onOffline, onError }) {
      const readSnapshot = request.documentId ? listDocument : createSnapshotReader();
      let offlineTimerId;
      const unsubscribe = onSnapshot(
        buildReference(request),
        { includeMetadataChanges: true },
        (snapshot) => {
          const documents = readSnapshot(snapshot);
          clearTimeout(offlineTimerId);
          if (snapshot.metadata.fromCache) offlineTimerId = setTimeout(onOffline, OFFLINE_DELAY_MS);
          else onChange(documents);
        },
        onError,
      );
      return () => {
        clearTimeout(offlineTimerId);
        unsubscribe();
      };
    },

    readQuery: async (request) =>
      request.documentId
        ? listDocument(await getDocFromServer(buildReference(request)))
        : (await getDocsFromServer(buildReference(request))).docs.map(toDocument),

    countDocuments: async (request) =>
      (await getCountFromServer(buildReference(request))).data().count,

    // Unlike setDoc, a transaction fails while offline instead of waiting in the SDK's memory.
    sendWrite({ type, collection: collectionName, id, fields, initialFields }) {
      const deadlineMs = Date.now() + SERVER_TIMEOUT_MS;
      return runTransaction(firestore, async (transaction) => {
        const reference = doc(firestore, collectionName, id);
        const snapshot = await transaction.get(reference);
        // The caller has given up, and a late commit could undo a newer write.
        if (Date.now() > deadlineMs) throw new Error(`The write to ${reference.path} timed out`);
        if (snapshot.exists()) {
          if (type === 'delete') transaction.delete(reference);
          else if (Object.keys(fields).length > 0) transaction.update(reference, fields);
        } else if (type === 'set') {
          const document = { ...initialFields, ...fields };
          if (TIMESTAMP_FIELD in document) document[TIMESTAMP_FIELD] = serverTimestamp();
          transaction.set(reference, document);
        }
      });
    },

    /** Ends the SDK's backoff of up to a minute; on React Native it cannot detect a new connection. */
    async restartConnection() {
      await disableNetwork(firestore);
      await enableNetwork(firestore);
    },
  };
}
