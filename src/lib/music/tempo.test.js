import { appendTap, getTappedBpm, parseBpm } from './tempo';

const tapAt = (...timesMs) => getTappedBpm(timesMs.reduce(appendTap, []));

it.each([
  ['84', 84],
  ['♩ = 120', 120],
  ['92,456 bpm', 92.46],
  ['19', null],
  ['1200', null],
  ['12:30', null],
  ['fast', null],
])('parses the tempo "%s" as %s', (text, expectedBpm) => {
  expect(parseBpm(text)).toBe(expectedBpm);
});

it('averages the tap intervals', () => {
  expect(tapAt(0, 480, 1020, 1500)).toBe(120);
});

it('discards the earlier taps after a pause', () => {
  expect(tapAt(0, 300, 9000, 10000)).toBe(60);
});

it('returns null for one tap', () => {
  expect(tapAt(0)).toBeNull();
});
