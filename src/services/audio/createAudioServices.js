import { getNativeStretchDelayMs } from '../../lib/audio/timeStretch';
import { audioSession, configureAudioSession } from './audioSession';
import { createSoundServices } from './createSoundServices';
import { mediaStore } from './mediaStore';

export function createAudioServices() {
  // At launch rather than at the first sound, which could replace the microphone's session.
  configureAudioSession().catch((error) => console.warn('configureAudioSession failed', error));
  return {
    ...createSoundServices({ getStretchDelayMs: getNativeStretchDelayMs }),
    audioSession,
    mediaStore,
  };
}
