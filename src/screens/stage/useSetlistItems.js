import { useMemo } from 'react';
import { useAppStore } from '../../contexts/StoresContext';
import { getReadiness } from '../../lib/stage/readiness';
import { getTotalDurationMs, resolveEntry } from '../../lib/stage/setlistItems';

/** Returns `{ items, durationMs, problems, trackCount }` of `setlist` (see resolveEntry and getReadiness). */
export function useSetlistItems({ entries }) {
  const songsById = useAppStore('songs', (state) => state.songsById);
  const tracksById = useAppStore('tracks', (state) => state.tracksById);
  const missingTrackIds = useAppStore('tracks', (state) => state.missingTrackIds);
  return useMemo(() => {
    const items = entries.map((entry) => resolveEntry(entry, songsById));
    const isTrackAvailable = (trackId) => tracksById.has(trackId) && !missingTrackIds.has(trackId);
    return {
      items,
      durationMs: getTotalDurationMs(items),
      ...getReadiness(items, isTrackAvailable),
    };
  }, [entries, songsById, tracksById, missingTrackIds]);
}
