import { MICROPHONE_SAMPLE_RATE, PITCH_FRAME_LENGTH } from '../../../src/constants/microphone';
import { generateTone } from '../generateTone';

const DEFAULT_FRAME_COUNT = 5;

/**
 * A fake microphone. Set its `status` before listening starts, and call `emitNote(midiNote)` or
 * `emitSilence()` inside `act`.
 */
export function createTestMicrophoneServices() {
  const listeners = new Set();

  function emitFrames(samples, frameCount) {
    for (let index = 0; index < frameCount; index += 1)
      listeners.forEach(({ onSamples }) => onSamples(samples, MICROPHONE_SAMPLE_RATE));
  }

  const microphone = {
    status: 'listening',
    startListening: jest.fn((listener) => {
      if (microphone.status === 'listening') listeners.add(listener);
      listener.onStatus(microphone.status);
      return () => listeners.delete(listener);
    }),
    openSettings: jest.fn(async () => undefined),
    isListening: () => listeners.size > 0,
    emitNote: (midiNote, frameCount = DEFAULT_FRAME_COUNT) =>
      emitFrames(generateTone(midiNote, PITCH_FRAME_LENGTH), frameCount),
    emitSilence: () => emitFrames(new Float32Array(PITCH_FRAME_LENGTH), DEFAULT_FRAME_COUNT),
  };
  return { microphone };
}
