import { createGigSong } from '../../../tests/support/gigFixtures';
import { createChartCache } from './createChartCache';

const [OPENER, ...OTHER_SONGS] = ['Opener', 'Ballad', 'Waltz', 'Closer'].map((title) =>
  createGigSong(title),
);

it('keeps the chart of a song that is used between other songs', () => {
  const getChart = createChartCache();
  const expectedChart = getChart(OPENER);
  for (const song of OTHER_SONGS) {
    getChart(OPENER);
    getChart(song);
  }
  expect(getChart(OPENER)).toBe(expectedChart);
});

it('evicts a chart after three other songs', () => {
  const getChart = createChartCache();
  const evictedChart = getChart(OPENER);
  OTHER_SONGS.forEach(getChart);
  expect(getChart(OPENER)).not.toBe(evictedChart);
});

it('shares a chart between songs for which isSameSong returns true', () => {
  const getChart = createChartCache((a, b) => a.title === b.title);
  expect(getChart({ ...OPENER })).toBe(getChart(OPENER));
});
