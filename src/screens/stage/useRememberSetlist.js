import { useEffect } from 'react';
import { useStoreActions } from '../../contexts/StoresContext';

/** Makes `setlistId`, if given, the setlist that the Stage tab features. */
export function useRememberSetlist(setlistId) {
  const { updateSettings } = useStoreActions('settings');
  useEffect(() => {
    if (!setlistId) return;
    // The user did not ask for this write, so its failure is not shown.
    updateSettings({ lastSetlistId: setlistId }).catch((error) =>
      console.warn('Saving lastSetlistId failed', error),
    );
  }, [setlistId, updateSettings]);
}
