import { useAppStore } from '../contexts/StoresContext';

/**
 * Returns `{ track, isMissing, hasTrack }` for the track that is paired with `song`. `track` is its
 * record, which a song from another device lacks. `isMissing` is true if a paired track cannot be
 * played, and `hasTrack` if it can.
 */
export function useSongTrack(song) {
  const trackId = song?.backingTrackId ?? null;
  const track = useAppStore('tracks', ({ tracksById }) => tracksById.get(trackId));
  const isFileMissing = useAppStore('tracks', ({ missingTrackIds }) =>
    missingTrackIds.has(trackId),
  );
  const hasTrack = track !== undefined && !isFileMissing;
  return { track, hasTrack, isMissing: trackId !== null && !hasTrack };
}
