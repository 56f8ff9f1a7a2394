import { audioDecoder } from './audioDecoder';
import { createAudioOutput } from './createAudioOutput';
import { createBufferedPlayer } from './createBufferedPlayer';
import { createStreamingPlayer } from './createStreamingPlayer';
import { createSynthesizer } from './createSynthesizer';

/** Returns the services that decode and play. See createBufferedPlayer for `getStretchDelayMs`. */
export function createSoundServices({ getStretchDelayMs }) {
  const audioOutput = createAudioOutput();
  return {
    audioDecoder,
    audioOutput,
    synthesizer: createSynthesizer(audioOutput),
    trackPlayers: {
      buffered: createBufferedPlayer(audioOutput, getStretchDelayMs),
      streaming: createStreamingPlayer(audioOutput),
    },
  };
}
