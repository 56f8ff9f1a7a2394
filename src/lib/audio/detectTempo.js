import MusicTempo from 'music-tempo';
import { roundBpm } from '../music/tempo';

const EXCERPT_SECONDS = 30;
const SILENCE_AMPLITUDE = 0.01;
const FFT_SIZE = 512;
const HOP_SIZE = 110;
const SEARCH_RATIO = 0.02;
const SEARCH_STEP_BPM = 0.01;
const INTEGER_TOLERANCE_BPM = 0.05;

/** Returns the mono mix of the part of `channels` that detectTempo needs, after leading silence. */
export function extractTempoExcerpt(channels, sampleRate) {
  const startIndex = Math.max(
    channels[0].findIndex((sample) => Math.abs(sample) > SILENCE_AMPLITUDE),
    0,
  );
  const [first, last] = [channels[0], channels.at(-1)];
  return first
    .subarray(startIndex, startIndex + EXCERPT_SECONDS * sampleRate)
    .map((sample, index) => (sample + last[startIndex + index]) / 2);
}

function trackBeats(samples, timeStep) {
  try {
    return new MusicTempo(samples, { bufferSize: FFT_SIZE, hopSize: HOP_SIZE, timeStep });
  } catch (error) {
    // music-tempo throws a string when it finds no beat.
    if (error instanceof Error) throw error;
    return null;
  }
}

// Returns the mean onset strength on the best-placed grid with a period of `periodFrames`.
function scoreGrid(flux, periodFrames) {
  const beatCount = Math.floor((flux.length - 1) / periodFrames) - 1;
  let bestSum = -Infinity;
  for (let phase = 0; phase < periodFrames; phase += 1) {
    let sum = 0;
    for (let beatIndex = 0; beatIndex < beatCount; beatIndex += 1) {
      const position = phase + beatIndex * periodFrames;
      const index = Math.floor(position);
      sum += flux[index] + (flux[index + 1] - flux[index]) * (position - index);
    }
    bestSum = Math.max(bestSum, sum);
  }
  return bestSum / beatCount;
}

/** Returns the tempo of mono `samples` in BPM, possibly half or double, or null without a beat. */
export function detectTempo(samples, sampleRate) {
  const timeStep = HOP_SIZE / sampleRate;
  const beats = trackBeats(samples, timeStep);
  if (!beats) return null;
  // The tracker follows local timing; a constant grid over the whole excerpt is more precise.
  const trackedBpm = Number(beats.tempo);
  const stepCount = Math.round((trackedBpm * SEARCH_RATIO) / SEARCH_STEP_BPM);
  let best = { bpm: trackedBpm, score: -Infinity };
  for (let step = -stepCount; step <= stepCount; step += 1) {
    const bpm = trackedBpm + step * SEARCH_STEP_BPM;
    const score = scoreGrid(beats.spectralFlux, 60 / bpm / timeStep);
    if (score > best.score) best = { bpm, score };
  }
  // Most tracks are recorded to a click at an integer tempo.
  const integerBpm = Math.round(best.bpm);
  return Math.abs(best.bpm - integerBpm) <= INTEGER_TOLERANCE_BPM ? integerBpm : roundBpm(best.bpm);
}
