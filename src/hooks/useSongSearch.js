import { useEffect, useMemo } from 'react';
import { useAppStore } from '../contexts/StoresContext';
import { getSearchText, searchSongs } from '../lib/library/searchSongs';
import { sortSongs } from '../lib/library/sortSongs';

const INDEX_BATCH_SIZE = 40;

// Computes the search text in small batches between frames, ahead of the first keystroke.
function startIndexing(songs) {
  let timerId;
  function indexBatch(startIndex) {
    songs.slice(startIndex, startIndex + INDEX_BATCH_SIZE).forEach(getSearchText);
    if (startIndex + INDEX_BATCH_SIZE < songs.length)
      timerId = setTimeout(indexBatch, 0, startIndex + INDEX_BATCH_SIZE);
  }
  indexBatch(0);
  return () => clearTimeout(timerId);
}

/** Returns the library's songs that match `query`, in `sortOrder`. */
export function useSongSearch(query, sortOrder) {
  const songs = useAppStore('songs', (state) => state.songs);
  const sortedSongs = useMemo(() => sortSongs(songs, sortOrder), [songs, sortOrder]);
  useEffect(() => startIndexing(songs), [songs]);
  return useMemo(() => searchSongs(sortedSongs, query), [sortedSongs, query]);
}
