import { Midi } from 'tonal';

export const GUITAR_TONE_DURATION_MS = 2400;
const DECAY_SECONDS = 3.2;
const DECAY_AMPLITUDE_RATIO = 0.001;
const FADE_OUT_SECONDS = 0.2;
const PLUCK_POSITION = 0.18;
const PEAK_AMPLITUDE = 0.5;
const HARMONIC_COUNT = 14;
const HARMONIC_ROLLOFF = 1.25;

// The harmonics of a string plucked at PLUCK_POSITION. Unlike the usual noise burst, this has no DC
// offset and gives every note the same timbre.
function writeExcitation(samples, frameCount, periodFrames) {
  const harmonicCount = Math.min(HARMONIC_COUNT, Math.floor(periodFrames / 3));
  for (let harmonic = 1; harmonic <= harmonicCount; harmonic += 1) {
    const amplitude = Math.sin(Math.PI * harmonic * PLUCK_POSITION) / harmonic ** HARMONIC_ROLLOFF;
    const radiansPerFrame = (2 * Math.PI * harmonic) / periodFrames;
    for (let index = 0; index < frameCount; index += 1)
      samples[index] += amplitude * Math.sin(radiansPerFrame * index);
  }
  const peak = Math.max(...samples.subarray(0, frameCount).map(Math.abs));
  for (let index = 0; index < frameCount; index += 1) samples[index] *= PEAK_AMPLITUDE / peak;
}

/** Returns the mono samples of one plucked note, by Karplus-Strong synthesis. */
export function createGuitarTone(midiNote, sampleRate) {
  const frequency = Midi.midiToFreq(midiNote);
  const periodFrames = sampleRate / frequency;
  const samples = new Float32Array(Math.round((GUITAR_TONE_DURATION_MS / 1000) * sampleRate));
  // The three taps are a two-point average, which delays by half a frame, followed by a linear
  // interpolation of the fractional delay. An integer delay would detune E5 by up to 12 cents.
  const delayFrames = Math.floor(periodFrames - 0.5);
  const fraction = periodFrames - 0.5 - delayFrames;
  const feedback = DECAY_AMPLITUDE_RATIO ** (1 / (DECAY_SECONDS * frequency)) / 2;
  writeExcitation(samples, delayFrames + 2, periodFrames);
  for (let index = delayFrames + 2; index < samples.length; index += 1) {
    const tapIndex = index - delayFrames;
    samples[index] =
      feedback *
      ((1 - fraction) * samples[tapIndex] +
        samples[tapIndex - 1] +
        fraction * samples[tapIndex - 2]);
  }
  const fadeFrameCount = Math.round(FADE_OUT_SECONDS * sampleRate);
  for (let index = 0; index < fadeFrameCount; index += 1)
    samples[samples.length - 1 - index] *= index / fadeFrameCount;
  return samples;
}
