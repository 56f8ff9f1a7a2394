import { createEntry } from '../../src/lib/stage/setlists';

const CREATED_AT_MS = Date.UTC(2027, 0, 1);

/** Returns a stored setlist whose id is its name. An entry is a song id, or fields with `songId`. */
export function createTestSetlist({ name = 'Friday', entries = [], ...fields } = {}) {
  return {
    id: name,
    name,
    entries: entries.map((entry, index) => {
      const entryFields = typeof entry === 'string' ? { songId: entry } : entry;
      return { ...createEntry(`entry-${index}`, entryFields.songId), ...entryFields };
    }),
    createdAt: CREATED_AT_MS,
    updatedAt: CREATED_AT_MS,
    deleted: false,
    ...fields,
  };
}
