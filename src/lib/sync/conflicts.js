import { MAX_TITLE_LENGTH } from '../../constants/limits';
import { chartFieldsSchema } from '../library/songSchema';
import { getCopyTitle } from '../library/songs';
import { hashValue } from './hashText';

const CONFLICT_SUFFIX = ' (conflict)';
const COPY_ID_PATTERN = /^(.+)-conflict-[0-9a-f]{16}$/;

/** Depends only on the losing edit, so that devices that resolve the same conflict create one copy. */
export const getConflictCopyId = (recordId, { author, counter, hash }) =>
  `${recordId}-conflict-${hashValue([author, counter, hash])}`;

export const isConflictCopyId = (recordId) => COPY_ID_PATTERN.test(recordId);

export const addConflictSuffix = (name, maxLength = MAX_TITLE_LENGTH) =>
  name.slice(0, maxLength - CONFLICT_SUFFIX.length) + CONFLICT_SUFFIX;

/** Returns `{ id, original, copy }` for each copy that is still marked and still has its original. */
export function findConflicts(songsById) {
  const conflicts = [];
  for (const copy of songsById.values()) {
    if (copy.deleted || !copy.title.endsWith(CONFLICT_SUFFIX)) continue;
    const original = songsById.get(COPY_ID_PATTERN.exec(copy.id)?.[1]);
    if (original?.deleted === false) conflicts.push({ id: copy.id, original, copy });
  }
  return conflicts;
}

/** Returns the songs to store when the user keeps `choice`: "original", "copy" or "both". */
export function getResolvedSongs({ original, copy }, choice, nowMs) {
  const title = copy.title.slice(0, -CONFLICT_SUFFIX.length) || original.title;
  switch (choice) {
    case 'original':
      return [{ ...copy, deleted: true, updatedAt: nowMs }];
    case 'both':
      return [{ ...copy, title: getCopyTitle(title), updatedAt: nowMs }];
    case 'copy':
      // The charts swap ids, so that setlists, the loop and the track stay with the kept chart.
      return [
        {
          ...copy,
          ...chartFieldsSchema.parse(original),
          title: addConflictSuffix(original.title),
          deleted: true,
          updatedAt: nowMs,
        },
        { ...original, ...chartFieldsSchema.parse(copy), title, updatedAt: nowMs },
      ];
    default:
      throw new RangeError(`choice ("${choice}") must be "original", "copy" or "both"`);
  }
}
