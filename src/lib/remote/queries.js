// A query is plain data: `{ collection, schema, documentId | where, orderBy, limit, startAfter, cacheName }`.
// `where` is a list of `[field, operator, value]`, in which the field "id" is the document id.
// `orderBy` is `[field, "asc" | "desc"]`, and `startAfter` is the last document of the previous page.
// The result of a query with a `cacheName` is stored on the device.

/** Returns a string that is equal for queries with the same result. They must have the same `schema`. */
export const getQueryKey = ({
  collection,
  documentId,
  where,
  orderBy,
  limit,
  startAfter,
  cacheName,
}) => JSON.stringify([collection, documentId, where, orderBy, limit, startAfter?.id, cacheName]);

function matchesFilter(document, [field, operator, value]) {
  if (operator === '==') return document[field] === value;
  if (operator === 'in') return value.includes(document[field]);
  return operator === 'array-contains' && Boolean(document[field]?.includes(value));
}

/** Whether `document` belongs to the result of `query`. Only the server evaluates a range filter. */
export const matchesQuery = (document, { documentId, where = [] }) =>
  (documentId === undefined || document.id === documentId) &&
  where.every((filter) => matchesFilter(document, filter));

const compareValues = (a, b) => Number(a > b) - Number(a < b);

/** Returns `documents` in the server's order, which breaks ties by id. */
export function sortDocuments(documents, [field, direction] = ['id', 'asc']) {
  const sign = direction === 'desc' ? -1 : 1;
  return [...documents].sort(
    (a, b) => sign * (compareValues(a[field], b[field]) || compareValues(a.id, b.id)),
  );
}

/** Returns a function that validates documents with `schema`, each once, and omits the malformed ones. */
export function createDocumentParser(schema) {
  const parsedByDocument = new WeakMap();
  function parseDocument(document) {
    if (!parsedByDocument.has(document))
      parsedByDocument.set(document, schema.safeParse(document).data);
    return parsedByDocument.get(document);
  }
  return (documents) => documents.map(parseDocument).filter(Boolean);
}
