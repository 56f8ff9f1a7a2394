/** The samples in one frame of onset strength: 10 ms at ANALYSIS_SAMPLE_RATE. */
export const HOP_LENGTH = 110;

const BANDS_HZ = [
  [30, 150],
  [150, 600],
  [600, 2000],
  [2000, 5000],
];
// An attack can straddle two frames, so each frame is compared with the one this far back.
const COMPARED_FRAME_DISTANCE = 2;
const FRAMES_PER_STEP = 32;

// Returns the root mean square of each frame, after one-pole high-pass and low-pass filters.
function* computeBandLevels(samples, sampleRate, bandHz) {
  const [lowGain, highGain] = bandHz.map((hz) => 1 - Math.exp((-2 * Math.PI * hz) / sampleRate));
  const levels = new Float64Array(Math.floor(samples.length / HOP_LENGTH));
  let belowBand = 0;
  let inBand = 0;
  for (let frame = 0; frame < levels.length; frame += 1) {
    const endIndex = (frame + 1) * HOP_LENGTH;
    let squareSum = 0;
    for (let index = frame * HOP_LENGTH; index < endIndex; index += 1) {
      const aboveLowEdge = samples[index] - belowBand;
      belowBand += lowGain * aboveLowEdge;
      inBand += highGain * (samples[index] - belowBand - inBand);
      squareSum += inBand * inBand;
    }
    levels[frame] = Math.sqrt(squareSum / HOP_LENGTH);
    if (frame % FRAMES_PER_STEP === 0) yield;
  }
  return levels;
}

const getMean = (values) => values.reduce((sum, value) => sum + value, 0) / values.length;

/**
 * A generator for runInSlices. Returns how sharply the level rises in each frame of HOP_LENGTH mono
 * `samples`, summed over frequency bands of equal weight, with a mean of 0.
 */
export function* computeOnsetStrength(samples, sampleRate) {
  const strength = new Float64Array(Math.floor(samples.length / HOP_LENGTH));
  for (const bandHz of BANDS_HZ) {
    const levels = yield* computeBandLevels(samples, sampleRate, bandHz);
    const meanLevel = getMean(levels) || 1;
    for (let frame = COMPARED_FRAME_DISTANCE; frame < levels.length; frame += 1) {
      const rise = levels[frame] - levels[frame - COMPARED_FRAME_DISTANCE];
      if (rise > 0) strength[frame] += rise / meanLevel;
    }
  }
  const meanStrength = getMean(strength);
  return strength.map((value) => value - meanStrength);
}
