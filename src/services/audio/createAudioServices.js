import { createAudioOutput } from './createAudioOutput';
import { createSynthesizer } from './createSynthesizer';

export function createAudioServices() {
  return { synthesizer: createSynthesizer(createAudioOutput()) };
}
