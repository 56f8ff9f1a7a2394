import { useCallback } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { useAppStore } from '../contexts/StoresContext';

/** Returns `playHaptic(kind)`, which respects the user's setting. */
export function useHaptics() {
  const { haptics } = useServices();
  const hasHaptics = useAppStore('settings', (settings) => settings.hasHaptics);
  return useCallback((kind) => hasHaptics && haptics.playFeedback(kind), [haptics, hasHaptics]);
}
