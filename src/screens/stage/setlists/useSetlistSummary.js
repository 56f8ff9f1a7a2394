import { useEffect, useReducer } from 'react';
import { useAppStore } from '../../../contexts/StoresContext';
import { processInBatches } from '../../../lib/processInBatches';
import { getEntryTitle, isEntrySummarized, resolveEntry } from '../../../lib/stage/setlistItems';
import { useSetlistItems } from '../useSetlistItems';

const NO_ENTRIES = [];
const CHART_BATCH_SIZE = 4;

// Builds the missing chart summaries between frames, and returns true until they are cached.
function useIsPending(entries, songsById) {
  const [, forceRender] = useReducer((renderCount) => renderCount + 1, 0);
  const isPending = !entries.every((entry) => isEntrySummarized(entry, songsById));
  useEffect(() => {
    if (!isPending) return undefined;
    return processInBatches(entries, {
      batchSize: CHART_BATCH_SIZE,
      processItem: (entry) => resolveEntry(entry, songsById),
      onComplete: forceRender,
    });
  }, [entries, isPending, songsById]);
  return isPending;
}

/**
 * Returns the result of useSetlistItems and the `titles` of the entries. While `isPending`, only
 * `titles` describes the setlist.
 */
export function useSetlistSummary({ entries }) {
  const songsById = useAppStore('songs', (state) => state.songsById);
  const isPending = useIsPending(entries, songsById);
  return {
    ...useSetlistItems({ entries: isPending ? NO_ENTRIES : entries }),
    titles: entries.map((entry) => getEntryTitle(entry, songsById)),
    isPending,
  };
}
