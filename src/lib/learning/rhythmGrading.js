import { clampNumber } from '../numbers';
import { formatQuantity } from './text';

// The latency and the tolerance together stay below one cell, so a rhythm shifted by a whole eighth
// note fails at every tempo.
const MAX_LATENCY = { ms: 280, cellRatio: 0.55 };
const TOLERANCE = { ms: 150, cellRatio: 0.35 };
// People tend to tap slightly ahead of a click.
const MIN_LATENCY_MS = -50;

const resolveLimitMs = ({ ms, cellRatio }, cellDurationMs) =>
  Math.min(ms, cellRatio * cellDurationMs);

function getMedian(values) {
  const sortedValues = [...values].sort((a, b) => a - b);
  const middleIndex = (values.length - 1) / 2;
  return (sortedValues[Math.floor(middleIndex)] + sortedValues[Math.ceil(middleIndex)]) / 2;
}

/** Returns `{ title, detail }` for the first fault in `tapTimesMs`, or null if the rhythm is right. */
export function findRhythmMistake({ countInMs, targetTimesMs, cellDurationMs }, { tapTimesMs }) {
  const toleranceMs = resolveLimitMs(TOLERANCE, cellDurationMs);
  const countedTimesMs = tapTimesMs.filter(
    (timeMs) => timeMs >= countInMs + MIN_LATENCY_MS - toleranceMs,
  );
  if (countedTimesMs.length !== targetTimesMs.length) {
    return {
      title: countedTimesMs.length > targetTimesMs.length ? 'Too many taps' : 'Too few taps',
      detail: `You made ${formatQuantity(countedTimesMs.length, 'tap')} after the count-in, and this rhythm has ${targetTimesMs.length}.`,
    };
  }
  const offsetsMs = countedTimesMs.map((timeMs, index) => timeMs - targetTimesMs[index]);
  const latencyMs = clampNumber(
    getMedian(offsetsMs),
    MIN_LATENCY_MS,
    resolveLimitMs(MAX_LATENCY, cellDurationMs),
  );
  const tapIndex = offsetsMs.findIndex((offsetMs) => Math.abs(offsetMs - latencyMs) > toleranceMs);
  if (tapIndex === -1) return null;
  const direction = offsetsMs[tapIndex] > latencyMs ? 'late' : 'early';
  return {
    title: `A tap came ${direction}`,
    detail: `You had the right number of taps, but tap ${tapIndex + 1} came ${direction}.`,
  };
}
