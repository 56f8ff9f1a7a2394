import { z } from 'zod';
import { hashValue, NULL_HASH } from './hashText';

const MERGE_AUTHOR = 'merge';

/**
 * A part is one versioned value: `{ version, author, counter, updatedAt, hash, value }`. `author`
 * and `counter` identify the edit that wrote `value`. `version` is a version vector, which maps
 * each author to the counter of its latest edit that the part holds, replaced or moved to a copy.
 */
export const partVersionSchema = z.object({
  version: z.record(z.string(), z.int()),
  author: z.string(),
  counter: z.int(),
  updatedAt: z.int(),
});

export const getPartVersion = ({ version, author, counter, updatedAt }) => ({
  version,
  author,
  counter,
  updatedAt,
});

/**
 * Returns the part that an edit of `base` creates. `base` is undefined for a first version. The
 * default `counter` is a time, so that it still increases after a device lost its sync state.
 */
export function createPart(base, { value, author, editedAt, hash = hashValue(value), counter }) {
  // An edit is later than its base, whatever the clocks say.
  const updatedAt = Math.max(Math.round(editedAt), (base?.updatedAt ?? -1) + 1);
  const editCounter = counter ?? Math.max(updatedAt, (base?.version[author] ?? -1) + 1);
  return {
    version: { ...base?.version, [author]: editCounter },
    author,
    counter: editCounter,
    updatedAt,
    hash,
    value,
  };
}

/** Returns a hash that is equal for equal parts. */
export function getFingerprint({ version, author, counter, hash }) {
  const entries = Object.keys(version)
    .sort()
    .map((name) => [name, version[name]]);
  return hashValue([entries, author, counter, hash]);
}

/** A descendant's sum is greater than its ancestor's. */
export const getVersionSum = ({ version }) =>
  Object.values(version).reduce((sum, counter) => sum + counter + 1, 0);

const includesEdit = ({ version }, { author, counter }) => version[author] >= counter;

// A total order, so that every device selects the same winner.
function isNewer(part, otherPart) {
  const fieldName = ['updatedAt', 'author', 'counter', 'hash'].find(
    (name) => part[name] !== otherPart[name],
  );
  return fieldName !== undefined && part[fieldName] > otherPart[fieldName];
}

function absorbVersion(winner, loser) {
  const version = { ...winner.version };
  for (const [author, counter] of Object.entries(loser.version))
    version[author] = Math.max(version[author] ?? counter, counter);
  return { ...winner, version };
}

/** Merges two versions of a setting: the newer one wins. Returns what mergeContent does. */
export const mergeSetting = (part, otherPart) => ({
  part: isNewer(part, otherPart) ? absorbVersion(part, otherPart) : absorbVersion(otherPart, part),
  loser: null,
});

/**
 * Merges two versions of a song or setlist, commutatively. Returns the merged `part`, and as
 * `loser` the concurrent version whose different content needs a conflict copy, or null.
 */
export function mergeContent(part, otherPart) {
  const includesOther = includesEdit(part, otherPart);
  const isIncluded = includesEdit(otherPart, part);
  if (includesOther && !isIncluded) return { part: absorbVersion(part, otherPart), loser: null };
  if (isIncluded && !includesOther) return { part: absorbVersion(otherPart, part), loser: null };

  const newerPart = mergeSetting(part, otherPart).part;
  if (part.hash === otherPart.hash) return { part: newerPart, loser: null };

  const isSameEdit = part.author === otherPart.author && part.counter === otherPart.counter;
  if (includesOther && !isSameEdit) {
    // Each side has already deleted the other's value or moved it to a copy, so neither remains.
    const deletion = { value: null, hash: NULL_HASH, author: MERGE_AUTHOR, editedAt: 0 };
    return { part: createPart(newerPart, deletion), loser: null };
  }

  // An edit beats a delete.
  if (part.value === null) return { part: absorbVersion(otherPart, part), loser: null };
  if (otherPart.value === null) return { part: absorbVersion(part, otherPart), loser: null };
  return { part: newerPart, loser: isNewer(part, otherPart) ? otherPart : part };
}
