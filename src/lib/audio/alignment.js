import { DEFAULT_BPM, MAX_BPM, MIN_BPM } from '../../constants/music';
import { getBarDurationMs, getBeatsPerBar, roundBpm } from '../music/tempo';
import { clampNumber } from '../numbers';
import { findBarIndex, getBarEndMs } from '../playback/position';
import { PEAK_INTERVAL_MS } from './waveform';

// A negative offset suits a recording that starts after the chart's first bar.
const MIN_OFFSET_MS = -60000;
const ONSET_SEARCH_MS = 80;
const MIN_ONSET_RISE = 0.15;

export const clampOffset = (offsetMs, trackDurationMs) =>
  clampNumber(Math.round(offsetMs), MIN_OFFSET_MS, trackDurationMs);

/** Reads "1840" or "1,840". Returns null for other text or an offset outside the track. */
export function parseOffset(text, trackDurationMs) {
  const digits = text
    .trim()
    .replace('−', '-')
    .replace(/,(?=\d{3}\b)/g, '');
  const offsetMs = /^-?\d+$/.test(digits) ? Number(digits) : NaN;
  return clampOffset(offsetMs, trackDurationMs) === offsetMs ? offsetMs : null;
}

/** Returns the sharpest attack near `timeMs`, which corrects an imprecise tap, or else `timeMs`. */
export function snapToOnset(peaks, timeMs) {
  const getIndex = (ms) => clampNumber(Math.round(ms / PEAK_INTERVAL_MS), 0, peaks.length - 1);
  let best = { rise: MIN_ONSET_RISE, timeMs };
  for (
    let index = getIndex(timeMs - ONSET_SEARCH_MS);
    index <= getIndex(timeMs + ONSET_SEARCH_MS);
    index += 1
  ) {
    const rise = peaks[index] - (peaks[index - 1] ?? 0);
    if (rise > best.rise) best = { rise, timeMs: index * PEAK_INTERVAL_MS };
  }
  return best.timeMs;
}

/** Returns `bpm` times `factor`, or null if a song cannot have that tempo. */
export function scaleBpm(bpm, factor) {
  const scaledBpm = roundBpm(bpm * factor);
  return scaledBpm >= MIN_BPM && scaledBpm <= MAX_BPM ? scaledBpm : null;
}

/** Returns whichever of `detectedBpm`, its half and its double is nearest to `chartBpm`. */
export function matchTempoOctave(detectedBpm, chartBpm) {
  if (chartBpm === null) return detectedBpm;
  const octaveCount = clampNumber(Math.round(Math.log2(chartBpm / detectedBpm)), -1, 1);
  return scaleBpm(detectedBpm, 2 ** octaveCount) ?? detectedBpm;
}

/** Returns the bars that cover `durationMs`: `bars` cut short, or continued at their last tempo. */
export function fitBars(bars, { bpm, timeSig }, durationMs) {
  const beatsPerBar = getBeatsPerBar(timeSig);
  const firstBar = {
    startMs: 0,
    beatsPerBar,
    durationMs: getBarDurationMs(bpm ?? DEFAULT_BPM, beatsPerBar),
  };
  const fittedBars =
    bars.length > 0 ? bars.slice(0, findBarIndex(bars, durationMs) + 1) : [firstBar];
  while (getBarEndMs(fittedBars.at(-1)) < durationMs)
    fittedBars.push({ ...fittedBars.at(-1), startMs: getBarEndMs(fittedBars.at(-1)) });
  return fittedBars;
}

/** Returns the beats from `startMs` to `endMs` of chart time. A first beat has its `barNumber`. */
export function listGridBeats(bars, startMs, endMs) {
  const firstIndex = findBarIndex(bars, startMs);
  return bars
    .slice(firstIndex, findBarIndex(bars, endMs) + 1)
    .flatMap((bar, index) =>
      Array.from({ length: bar.beatsPerBar }, (_, beatIndex) => ({
        timeMs: bar.startMs + (beatIndex * bar.durationMs) / bar.beatsPerBar,
        barNumber: beatIndex === 0 ? firstIndex + index + 1 : null,
      })),
    )
    .filter(({ timeMs }) => timeMs >= startMs && timeMs <= endMs);
}
