import { MS_PER_MINUTE } from '../../constants/audio';
import { MAX_BPM, MIN_BPM } from '../../constants/music';
import { memoize } from '../memoize';

const TIME_SIGNATURE_PATTERN = /^([1-9]|1\d|2[0-4]) ?\/ ?(1|2|4|8|16)$/;
const COMPOUND_TIME_SIGNATURES = ['6/8', '9/8', '12/8'];
const BPM_PATTERN = /^[^\d-]{0,16}(\d{2,3}(?:[.,]\d+)?)(?![\d:])/;
const MAX_TAP_COUNT = 8;
const MAX_TAP_INTERVAL_MS = MS_PER_MINUTE / MIN_BPM;

export const roundBpm = (bpm) => Math.round(bpm * 100) / 100;

/** Reads "84", "84,5 bpm" or "♩ = 84". Returns null outside MIN_BPM to MAX_BPM. */
export function parseBpm(text) {
  const match = BPM_PATTERN.exec(text);
  const bpm = match ? roundBpm(Number(match[1].replace(',', '.'))) : NaN;
  return bpm >= MIN_BPM && bpm <= MAX_BPM ? bpm : null;
}

/** Returns a time signature such as "3/4", or null for other text, such as the duration "3:45". */
export function parseTimeSignature(text) {
  const match = TIME_SIGNATURE_PATTERN.exec(text.trim());
  return match ? `${match[1]}/${match[2]}` : null;
}

/** Returns the numerator of `timeSig`, or a third of it in compound time. */
export const getBeatsPerBar = memoize((timeSig) => {
  const numerator = parseInt(timeSig, 10);
  return COMPOUND_TIME_SIGNATURES.includes(timeSig) ? numerator / 3 : numerator;
});

/** Returns the duration of one bar at 100% speed. */
export const getBarDurationMs = (bpm, beatsPerBar) => (MS_PER_MINUTE / bpm) * beatsPerBar;

/** Returns the latest taps including `nowMs`. A gap longer than the slowest beat starts again. */
export function appendTap(tapTimesMs, nowMs) {
  const isContinuation = nowMs - tapTimesMs.at(-1) <= MAX_TAP_INTERVAL_MS;
  return isContinuation ? [...tapTimesMs, nowMs].slice(-MAX_TAP_COUNT) : [nowMs];
}

/** Returns the mean tempo of `tapTimesMs` as an integer, or null for fewer than two taps. */
export function getTappedBpm(tapTimesMs) {
  if (tapTimesMs.length < 2) return null;
  const meanIntervalMs = (tapTimesMs.at(-1) - tapTimesMs[0]) / (tapTimesMs.length - 1);
  return Math.min(Math.round(MS_PER_MINUTE / meanIntervalMs), MAX_BPM);
}
