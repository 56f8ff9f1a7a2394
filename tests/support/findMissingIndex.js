import { indexes } from '../../firestore.indexes.json';

const EQUALITY_OPERATORS = ['==', 'in', 'array-contains'];

const toFilterField = ([fieldPath, operator]) =>
  operator === 'array-contains'
    ? { fieldPath, arrayConfig: 'CONTAINS' }
    : { fieldPath, order: 'ASCENDING' };

/** Returns the index fields by which the result is sorted. A range filter sorts by its field. */
function listSortFields({ where = [], orderBy }) {
  const rangePaths = where
    .filter(([, operator]) => !EQUALITY_OPERATORS.includes(operator))
    .map(([fieldPath]) => fieldPath);
  const fieldPaths = new Set(orderBy ? [orderBy[0], ...rangePaths] : rangePaths);
  const order = orderBy?.[1] === 'desc' ? 'DESCENDING' : 'ASCENDING';
  return Array.from(fieldPaths, (fieldPath) => ({ fieldPath, order }));
}

const isStoredField = ({ fieldPath }) => fieldPath !== 'id';
const formatField = ({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`;

/** The equality fields of an index can be in any order; its sort fields cannot. */
function formatFields(fields, filterCount) {
  const texts = fields.map(formatField);
  return [...texts.slice(0, filterCount).sort(), ...texts.slice(filterCount)].join();
}

/**
 * Returns the composite index that `query` (see src/lib/remote/queries.js) needs and
 * firestore.indexes.json lacks, or null. The emulator does not enforce indexes.
 */
export function findMissingIndex(query) {
  const filterFields = (query.where ?? [])
    .filter(([, operator]) => EQUALITY_OPERATORS.includes(operator))
    .map(toFilterField)
    .filter(isStoredField);
  const sortFields = listSortFields(query).filter(isStoredField);
  const fields = [...filterFields, ...sortFields];
  // Firestore merges its automatic single-field indexes for equality filters.
  if (sortFields.length === 0 || fields.length === 1) return null;

  const expectedText = formatFields(fields, filterFields.length);
  const hasIndex = indexes.some(
    (index) =>
      index.collectionGroup === query.collection &&
      formatFields(index.fields, filterFields.length) === expectedText,
  );
  return hasIndex ? null : { collectionGroup: query.collection, queryScope: 'COLLECTION', fields };
}
