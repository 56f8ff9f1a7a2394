import { useAppStore } from '../../contexts/StoresContext';

/** Returns usePlayer's `sound` from the switches of the Sound sheet. */
export function useStudioSound() {
  return {
    hasTrack: useAppStore('settings', (settings) => settings.studioPlaysTrack),
    hasGuitar: useAppStore('settings', (settings) => settings.studioPlaysGuitar),
    hasClick: useAppStore('settings', (settings) => settings.studioPlaysClick),
    countIn: useAppStore('settings', (settings) => (settings.studioCountsIn ? 'audible' : 'off')),
  };
}
