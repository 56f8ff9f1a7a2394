import { computePeaks, getColumnLevels } from './waveform';

it('takes the largest magnitude of any channel in each interval', async () => {
  const channels = [Float32Array.of(0.125, 0, 0, 0), Float32Array.of(0, 0, -0.5, 0.25)];
  expect(await computePeaks(channels, 200)).toEqual(Float32Array.of(0.25, 1));
});

it('returns zero peaks for silence', async () => {
  expect(await computePeaks([new Float32Array(4)], 200)).toEqual(new Float32Array(2));
});

it('returns zero levels outside the track', () => {
  const range = { startMs: -20, durationMs: 60, columnCount: 3 };
  expect(getColumnLevels(Float32Array.of(1, 1), range)).toEqual([0, 1, 0]);
});
