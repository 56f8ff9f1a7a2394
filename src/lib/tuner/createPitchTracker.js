import { PitchDetector } from 'pitchy';
import { Midi } from 'tonal';
import { PITCH_FRAME_LENGTH } from '../../constants/microphone';

export const CENTS_PER_SEMITONE = 100;

const MIN_CLARITY = 0.9;
// RMS amplitude, about -60 dBFS.
const MIN_VOLUME = 0.001;
// Above 60 Hz mains hum, and up to the 24th fret of the high E string.
const MIN_FREQUENCY_HZ = 62;
const MAX_FREQUENCY_HZ = 1400;
const HISTORY_LENGTH = 5;
const MIN_AGREEING_FRAME_COUNT = 3;
const MAX_DEVIATION_RATIO = 0.03;

/** Returns `{ frequencyHz, midiNote, cents }`; `cents` is the distance from the nearest note. */
export function describePitch(frequencyHz) {
  const exactNote = Midi.freqToMidi(frequencyHz);
  const midiNote = Math.round(exactNote);
  return { frequencyHz, midiNote, cents: Math.round((exactNote - midiNote) * CENTS_PER_SEMITONE) };
}

// Returns the median of `frequenciesHz` if enough frames agree with it, or else null.
function findStableFrequency(frequenciesHz) {
  const sortedHz = frequenciesHz.filter((value) => value !== null).sort((a, b) => a - b);
  const medianHz = sortedHz[Math.floor(sortedHz.length / 2)];
  const agreeingHz = sortedHz.filter(
    (value) => Math.abs(value / medianHz - 1) <= MAX_DEVIATION_RATIO,
  );
  return agreeingHz.length >= MIN_AGREEING_FRAME_COUNT ? medianHz : null;
}

/**
 * Returns `trackPitch(samples, sampleRate)`, which takes the next mono samples of a stream and
 * returns its current pitch (see describePitch), or null for silence and noise.
 */
export function createPitchTracker() {
  const detector = PitchDetector.forFloat32Array(PITCH_FRAME_LENGTH);
  detector.minVolumeAbsolute = MIN_VOLUME;
  const frame = new Float32Array(PITCH_FRAME_LENGTH);
  let frequenciesHz = [];

  return (samples, sampleRate) => {
    const newSamples = samples.subarray(-PITCH_FRAME_LENGTH);
    frame.copyWithin(0, newSamples.length);
    frame.set(newSamples, PITCH_FRAME_LENGTH - newSamples.length);
    const [frequencyHz, clarity] = detector.findPitch(frame, sampleRate);
    const isNote =
      clarity >= MIN_CLARITY && frequencyHz >= MIN_FREQUENCY_HZ && frequencyHz <= MAX_FREQUENCY_HZ;
    frequenciesHz = [...frequenciesHz, isNote ? frequencyHz : null].slice(-HISTORY_LENGTH);
    const stableHz = findStableFrequency(frequenciesHz);
    return stableHz === null ? null : describePitch(stableHz);
  };
}
