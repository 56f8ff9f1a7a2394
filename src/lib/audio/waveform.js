import { runInSlices } from './runInSlices';

export const PEAK_INTERVAL_MS = 10;
const PEAKS_PER_STEP = 32;

function* scanPeaks(channels, sampleRate) {
  const framesPerPeak = (sampleRate * PEAK_INTERVAL_MS) / 1000;
  const frameCount = channels[0].length;
  const peaks = new Float32Array(Math.ceil(frameCount / framesPerPeak));
  let maxPeak = 0;
  for (let peakIndex = 0; peakIndex < peaks.length; peakIndex += 1) {
    const startIndex = Math.round(peakIndex * framesPerPeak);
    const endIndex = Math.min(Math.round((peakIndex + 1) * framesPerPeak), frameCount);
    let peak = 0;
    // A comparison of both signs avoids two function calls per sample on Hermes, which has no JIT.
    for (const samples of channels) {
      for (let index = startIndex; index < endIndex; index += 1) {
        const sample = samples[index];
        if (sample > peak) peak = sample;
        else if (-sample > peak) peak = -sample;
      }
    }
    peaks[peakIndex] = peak;
    maxPeak = Math.max(maxPeak, peak);
    if (peakIndex % PEAKS_PER_STEP === 0) yield;
  }
  return maxPeak > 0 ? peaks.map((peak) => peak / maxPeak) : peaks;
}

/** Resolves to the peak amplitude of each PEAK_INTERVAL_MS of `channels`, scaled to a maximum of 1. */
export const computePeaks = (channels, sampleRate) => runInSlices(scanPeaks(channels, sampleRate));

/** Returns the level, from 0 to 1, of `columnCount` columns that divide a time range evenly. */
export function getColumnLevels(peaks, { startMs, durationMs, columnCount }) {
  const getPeakIndex = (columnIndex) =>
    Math.max(
      Math.round((startMs + (columnIndex * durationMs) / columnCount) / PEAK_INTERVAL_MS),
      0,
    );
  return Array.from({ length: columnCount }, (_, columnIndex) => {
    const columnPeaks = peaks.subarray(getPeakIndex(columnIndex), getPeakIndex(columnIndex + 1));
    // The root mean square keeps a mastered track from drawing as a solid block.
    const squareSum = columnPeaks.reduce((sum, peak) => sum + peak * peak, 0);
    return columnPeaks.length > 0 ? Math.sqrt(squareSum / columnPeaks.length) : 0;
  });
}
