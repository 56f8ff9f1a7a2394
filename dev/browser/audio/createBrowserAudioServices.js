import { createAudioOutput } from '../../../src/services/audio/createAudioOutput';
import { createSynthesizer } from '../../../src/services/audio/createSynthesizer';

export function createBrowserAudioServices() {
  return { synthesizer: createSynthesizer(createAudioOutput()) };
}
