import { Midi } from 'tonal';
import { MICROPHONE_SAMPLE_RATE } from '../../src/constants/microphone';

// As on a low guitar string, the second harmonic is louder than the fundamental.
const HARMONIC_AMPLITUDES = [0.15, 0.25, 0.1, 0.05];

/** Returns mono samples of a steady tone. A fractional `midiNote` is out of tune. */
export function generateTone(midiNote, sampleCount, sampleRate = MICROPHONE_SAMPLE_RATE) {
  const radiansPerSample = (2 * Math.PI * Midi.midiToFreq(midiNote)) / sampleRate;
  return Float32Array.from({ length: sampleCount }, (_, sampleIndex) =>
    HARMONIC_AMPLITUDES.reduce(
      (sum, amplitude, index) =>
        sum + amplitude * Math.sin((index + 1) * radiansPerSample * sampleIndex),
      0,
    ),
  );
}
