import { roundBpm } from '../music/tempo';
import { computeOnsetStrength, HOP_LENGTH } from './onsetStrength';
import { runInSlices } from './runInSlices';

const EXCERPT_SECONDS = 30;
const MIN_EXCERPT_SECONDS = 3;
const SILENCE_AMPLITUDE = 0.01;
const SAMPLES_PER_STEP = 4096;
// The range covers every tempo up to a factor of 2, by which the result may be off anyway.
const COARSE_SEARCH = { minBpm: 80, maxBpm: 160, stepBpm: 0.25 };
// The distances, in beats, at which a steady track resembles itself in duple and triple metres.
const REPEAT_BEAT_COUNTS = [0.5, 1, 2, 3, 4, 6, 8];
const MIN_REPEAT_SCORE = 0.06;
const FINE_SEARCH_RATIO = 0.01;
const FINE_STEP_BPM = 0.02;
const PHASE_STEP_FRAMES = 0.25;
const INTEGER_TOLERANCE_BPM = 0.05;

function* mixExcerpt(channels, sampleRate) {
  const [first, last] = [channels[0], channels.at(-1)];
  let startIndex = 0;
  while (Math.abs(first[startIndex]) <= SILENCE_AMPLITUDE) {
    startIndex += 1;
    if (startIndex % SAMPLES_PER_STEP === 0) yield;
  }
  const excerpt = first.slice(startIndex, startIndex + EXCERPT_SECONDS * sampleRate);
  for (let index = 0; index < excerpt.length; index += 1) {
    excerpt[index] = (excerpt[index] + last[startIndex + index]) / 2;
    if (index % SAMPLES_PER_STEP === 0) yield;
  }
  return excerpt;
}

/** Resolves to the mono mix of the part of `channels` that detectTempo needs, after leading silence. */
export const extractTempoExcerpt = (channels, sampleRate) =>
  runInSlices(mixExcerpt(channels, sampleRate));

// Returns the correlation of `values` with themselves at each lag, relative to that at lag 0.
function* computeAutocorrelation(values, lagCount) {
  const sums = new Float64Array(lagCount);
  for (let lag = 0; lag < lagCount; lag += 1) {
    let sum = 0;
    for (let index = lag; index < values.length; index += 1)
      sum += values[index] * values[index - lag];
    sums[lag] = sum;
    yield;
  }
  return sums.map((sum) => sum / sums[0]);
}

function interpolateValue(values, position) {
  const index = Math.floor(position);
  return values[index] + (values[index + 1] - values[index]) * (position - index);
}

function scoreRepeats(correlations, periodFrames) {
  const sum = REPEAT_BEAT_COUNTS.reduce(
    (total, beatCount) => total + interpolateValue(correlations, beatCount * periodFrames),
    0,
  );
  return sum / REPEAT_BEAT_COUNTS.length;
}

// Returns the mean onset strength on the best-placed grid with a period of `periodFrames`.
function scoreGrid(strength, periodFrames) {
  const beatCount = Math.floor((strength.length - 1) / periodFrames) - 1;
  let bestSum = -Infinity;
  for (let phase = 0; phase < periodFrames; phase += PHASE_STEP_FRAMES) {
    let sum = 0;
    for (let beatIndex = 0; beatIndex < beatCount; beatIndex += 1)
      sum += interpolateValue(strength, phase + beatIndex * periodFrames);
    bestSum = Math.max(bestSum, sum);
  }
  return bestSum / beatCount;
}

function* findBestTempo({ minBpm, maxBpm, stepBpm }, getScore) {
  let best = { bpm: minBpm, score: -Infinity };
  for (let bpm = minBpm; bpm <= maxBpm; bpm += stepBpm) {
    const score = getScore(bpm);
    if (score > best.score) best = { bpm, score };
    yield;
  }
  return best;
}

function* estimateTempo(samples, sampleRate) {
  if (samples.length < MIN_EXCERPT_SECONDS * sampleRate) return null;
  const getPeriodFrames = (bpm) => (60 * sampleRate) / HOP_LENGTH / bpm;
  const strength = yield* computeOnsetStrength(samples, sampleRate);
  const maxLag = REPEAT_BEAT_COUNTS.at(-1) * getPeriodFrames(COARSE_SEARCH.minBpm);
  const correlations = yield* computeAutocorrelation(strength, Math.ceil(maxLag) + 2);
  const coarse = yield* findBestTempo(COARSE_SEARCH, (bpm) =>
    scoreRepeats(correlations, getPeriodFrames(bpm)),
  );
  if (coarse.score < MIN_REPEAT_SCORE) return null;

  // The repeats span a few seconds; a constant grid over the whole excerpt is more precise.
  const fineSearch = {
    minBpm: coarse.bpm * (1 - FINE_SEARCH_RATIO),
    maxBpm: coarse.bpm * (1 + FINE_SEARCH_RATIO),
    stepBpm: FINE_STEP_BPM,
  };
  const fine = yield* findBestTempo(fineSearch, (bpm) => scoreGrid(strength, getPeriodFrames(bpm)));
  // Most tracks are recorded to a click at an integer tempo.
  const integerBpm = Math.round(fine.bpm);
  return Math.abs(fine.bpm - integerBpm) <= INTEGER_TOLERANCE_BPM ? integerBpm : roundBpm(fine.bpm);
}

/** Resolves to the tempo of mono `samples` in BPM, possibly half or double, or null without a beat. */
export const detectTempo = (samples, sampleRate) => runInSlices(estimateTempo(samples, sampleRate));
