import { useRoute } from '@react-navigation/native';
import { useMemo } from 'react';
import { useAppStore } from '../../contexts/StoresContext';

/**
 * Returns `{ song, changes, draft }` for the route's `songId`. `changes` holds the unsaved `bpm`,
 * `timeSig` and `chordPro`; it is a route parameter, so that both timing screens share it.
 */
export function useTimingDraft() {
  const { songId, changes } = useRoute().params;
  const song = useAppStore('songs', ({ songsById }) => songsById.get(songId));
  const draft = useMemo(() => ({ ...song, ...changes }), [song, changes]);
  return { song, changes: changes ?? {}, draft };
}
