import { useEffect } from 'react';
import { useStoreActions } from '../contexts/StoresContext';

/**
 * Suspends sync while the component is mounted. A performance must not change, and a form that
 * holds a song's text would save over a version that arrived while it was open.
 */
export function usePauseSync() {
  const { pauseSync } = useStoreActions('sync');
  useEffect(() => pauseSync(), [pauseSync]);
}
