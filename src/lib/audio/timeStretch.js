import { SEMITONES_PER_OCTAVE } from '../../constants/music';

const RENDER_QUANTUM_FRAMES = 128;
const FIXED_DELAY_MS = 26;
const WINDOW_DELAY_MS = 50;

/**
 * The native source reads ceil(rate * 128) frames per quantum, so at any other rate than a multiple
 * of 1/128 it runs ahead of the clock: by 1.07 s after 4 minutes at 0.7.
 */
export const quantizeRate = (speed) =>
  Math.round(speed * RENDER_QUANTUM_FRAMES) / RENDER_QUANTUM_FRAMES;

/** Pitch correction adds artefacts, so it is off where it has nothing to correct. */
export const needsPitchCorrection = ({ rate, semitones }) => rate !== 1 || semitones !== 0;

/** The output delay of react-native-audio-api's native stretcher, which getLatency() understates. */
export const getNativeStretchDelayMs = ({ rate, semitones }) =>
  FIXED_DELAY_MS + (WINDOW_DELAY_MS * 2 ** (semitones / SEMITONES_PER_OCTAVE)) / rate;
