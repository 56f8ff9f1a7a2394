import { createTestChart } from '../../../tests/support/playerFixtures';
import {
  fitBars,
  listGridBeats,
  matchTempoOctave,
  parseOffset,
  scaleBpm,
  snapToOnset,
} from './alignment';

it.each([
  ['1840', 1840],
  [' 1,840 ', 1840],
  ['−200', -200],
  ['1.84', null],
  ['1,84', null],
  ['', null],
  ['60001', null],
])('parses the offset %j in a 1-minute track as %p', (text, expectedMs) => {
  expect(parseOffset(text, 60000)).toBe(expectedMs);
});

describe('snapToOnset', () => {
  // An attack at 1,000 ms.
  const peaks = new Float32Array(300).fill(0.8, 100);

  it('moves a late tap to the attack', () => expect(snapToOnset(peaks, 1060)).toBe(1000));
  it('returns timeMs unchanged if no attack is near', () =>
    expect(snapToOnset(peaks, 1503)).toBe(1503));
});

it.each([
  [190, 96, 95],
  [70, 138, 140],
  [120, 100, 120],
  [120, null, 120],
])('matches a detected %p BPM to a chart at %p as %p', (detectedBpm, chartBpm, expectedBpm) => {
  expect(matchTempoOctave(detectedBpm, chartBpm)).toBe(expectedBpm);
});

it('does not scale a tempo beyond the limits', () => expect(scaleBpm(210, 2)).toBeNull());

it.each([
  [16, 5000, 3],
  [16, 39000, 20],
  [0, 5000, 3],
])('fits a chart of %i bars to %i ms with %i bars', (barCount, durationMs, expectedCount) => {
  const bars = createTestChart().bars.slice(0, barCount);
  expect(fitBars(bars, { bpm: 120, timeSig: '4/4' }, durationMs)).toHaveLength(expectedCount);
});

it('lists the beats of a range across a change of metre and tempo', () => {
  const { bars } = createTestChart({ chordPro: '| [G] |\n{time: 3/4}\n{tempo: 60}\n| [D] |' });
  expect(listGridBeats(bars, 1200, 3500)).toEqual([
    { timeMs: 1500, barNumber: null },
    { timeMs: 2000, barNumber: 2 },
    { timeMs: 3000, barNumber: null },
  ]);
});
