import { z } from 'zod';
import { hashValue } from './hashText';

/**
 * A part is one versioned value: `{ version, author, updatedAt, hash, value }`. `author` and
 * `updatedAt` identify the edit that wrote `value`. `version` is a version vector, which maps each
 * author to the `updatedAt` of its latest edit that the part accounts for.
 */
export const partVersionSchema = z.object({
  version: z.record(z.string(), z.int()),
  author: z.string(),
  updatedAt: z.int(),
});

/** Returns the part that an edit of `base` creates. `base` is undefined for a first version. */
export function createPart(base, { value, author, editedAt, hash = hashValue(value) }) {
  // An edit is later than everything that it follows, whatever the clocks say.
  const updatedAt = Math.max(
    Math.round(editedAt),
    ...Object.values(base?.version ?? {}).map((time) => time + 1),
  );
  return { version: { ...base?.version, [author]: updatedAt }, author, updatedAt, hash, value };
}

/** Returns a hash that is equal for equal parts. */
export function getFingerprint({ version, author, updatedAt, hash }) {
  const entries = Object.keys(version)
    .sort()
    .map((name) => [name, version[name]]);
  return hashValue([entries, author, updatedAt, hash]);
}

/** A descendant's sum is greater than its ancestor's. */
export const getVersionSum = ({ version }) =>
  Object.values(version).reduce((sum, time) => sum + time + 1, 0);

const includesEdit = ({ version }, { author, updatedAt }) => version[author] >= updatedAt;

function mergeVersions(version, otherVersion) {
  const merged = { ...version };
  for (const [author, time] of Object.entries(otherVersion))
    merged[author] = Math.max(merged[author] ?? time, time);
  return merged;
}

// A total order, so that every device selects the same winner. An edit beats a delete.
function isPreferred(part, otherPart) {
  if ((part.value === null) !== (otherPart.value === null)) return part.value !== null;
  if (part.updatedAt !== otherPart.updatedAt) return part.updatedAt > otherPart.updatedAt;
  return part.hash + part.author > otherPart.hash + otherPart.author;
}

/**
 * Merges two versions of a part, commutatively. Returns the merged `part`, and as `loser` the
 * concurrent version whose different content it does not hold, or null.
 */
export function mergeParts(part, otherPart) {
  const isDescendant = includesEdit(part, otherPart);
  const isConcurrent = isDescendant === includesEdit(otherPart, part);
  const isWinner = isConcurrent ? isPreferred(part, otherPart) : isDescendant;
  const [winner, loser] = isWinner ? [part, otherPart] : [otherPart, part];
  const isConflict = isConcurrent && loser.value !== null && loser.hash !== winner.hash;
  return {
    part: { ...winner, version: mergeVersions(part.version, otherPart.version) },
    loser: isConflict ? loser : null,
  };
}
