import { createSoundServices } from '../../../src/services/audio/createSoundServices';
import { createBrowserMediaStore } from './createBrowserMediaStore';

// A browser has no calls; this event stands in for one.
const INTERRUPTION_EVENT = 'audiointerruption';

const audioSession = {
  observeInterruptions(onInterrupt) {
    window.addEventListener(INTERRUPTION_EVENT, onInterrupt);
    return () => window.removeEventListener(INTERRUPTION_EVENT, onInterrupt);
  },
};

export function createBrowserAudioServices(controls) {
  return {
    // The web build's stretcher compensates for its own delay.
    ...createSoundServices({ getStretchDelayMs: () => 0 }),
    audioSession,
    mediaStore: createBrowserMediaStore(controls),
  };
}
