import { useAppStore } from '../contexts/StoresContext';

/**
 * Returns `{ track, isMissing }` for the track that is paired with `song`. `track` is its record,
 * which a song from another device lacks. `isMissing` is true if a paired track cannot be played.
 */
export function useSongTrack(song) {
  const trackId = song?.backingTrackId ?? null;
  const track = useAppStore('tracks', ({ tracksById }) => tracksById.get(trackId));
  const isFileMissing = useAppStore('tracks', ({ missingTrackIds }) =>
    missingTrackIds.has(trackId),
  );
  return { track, isMissing: trackId !== null && (!track || isFileMissing) };
}
