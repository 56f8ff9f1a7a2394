import { useDeferredValue } from 'react';
import { useAppStore } from '../../../contexts/StoresContext';
import { getEntryTitle } from '../../../lib/stage/setlistItems';
import { useSetlistItems } from '../useSetlistItems';

const NO_ENTRIES = [];

/**
 * Returns the result of useSetlistItems and the `titles` of the entries. Building the charts is
 * deferred past the first frame: while `isPending`, only `titles` describes the setlist.
 */
export function useSetlistSummary({ entries }) {
  const songsById = useAppStore('songs', (state) => state.songsById);
  // A recycled list cell still holds the entries of another setlist.
  const isPending = useDeferredValue(entries, NO_ENTRIES) !== entries;
  return {
    ...useSetlistItems({ entries: isPending ? NO_ENTRIES : entries }),
    titles: entries.map((entry) => getEntryTitle(entry, songsById)),
    isPending,
  };
}
