import { useEffect, useMemo } from 'react';
import { useAppStore } from '../contexts/StoresContext';
import { getSearchText, searchSongs } from '../lib/library/searchSongs';
import { sortSongs } from '../lib/library/sortSongs';
import { memoize, memoizeWeakly } from '../lib/memoize';
import { processInBatches } from '../lib/processInBatches';

const INDEX_BATCH_SIZE = 40;

// Shared by all screens, so that a song picker reuses the library's sorted list.
const getSongSorter = memoize((sortOrder) => memoizeWeakly((songs) => sortSongs(songs, sortOrder)));

/** Returns the library's songs that match `query`, in `sortOrder`. */
export function useSongSearch(query, sortOrder) {
  const songs = useAppStore('songs', (state) => state.songs);
  const sortedSongs = getSongSorter(sortOrder)(songs);
  // Computes the search text ahead of the first keystroke.
  useEffect(
    () => processInBatches(songs, { batchSize: INDEX_BATCH_SIZE, processItem: getSearchText }),
    [songs],
  );
  return useMemo(() => searchSongs(sortedSongs, query), [sortedSongs, query]);
}
