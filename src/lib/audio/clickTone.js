const CLICK_DURATION_MS = 50;
const DECAY_TIME_CONSTANT_SECONDS = 0.008;
const ACCENT = { frequency: 1760, amplitude: 0.7 };
const REGULAR = { frequency: 1175, amplitude: 0.45 };

/** Returns the mono samples of a metronome click. An accent is higher and louder. */
export function createClickTone(isAccent, sampleRate) {
  const { frequency, amplitude } = isAccent ? ACCENT : REGULAR;
  const length = Math.round((CLICK_DURATION_MS / 1000) * sampleRate);
  return Float32Array.from({ length }, (_, index) => {
    const seconds = index / sampleRate;
    const envelope = amplitude * Math.exp(-seconds / DECAY_TIME_CONSTANT_SECONDS);
    return envelope * Math.sin(2 * Math.PI * frequency * seconds);
  });
}
