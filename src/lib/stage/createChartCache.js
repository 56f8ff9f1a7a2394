import { buildChart } from '../chart/buildChart';

// The current, the next and the previous song.
const MAX_CHART_COUNT = 3;

/** Returns `getChart(song)`, a buildChart that keeps the charts of the most recently used songs. */
export function createChartCache() {
  const chartsBySong = new Map();
  return (song) => {
    const chart = chartsBySong.get(song) ?? buildChart(song);
    // A Map iterates in insertion order, so its first key is the least recently used.
    chartsBySong.delete(song);
    chartsBySong.set(song, chart);
    if (chartsBySong.size > MAX_CHART_COUNT) chartsBySong.delete(chartsBySong.keys().next().value);
    return chart;
  };
}
