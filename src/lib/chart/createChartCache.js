import { buildChart } from './buildChart';

// In gig mode: the current, the next and the previous song.
const MAX_CHART_COUNT = 3;

/**
 * Returns `getChart(song)`, a buildChart that keeps the charts of the most recently used songs.
 * Two songs share a chart if `isSameSong` returns true for them.
 */
export function createChartCache(isSameSong = Object.is) {
  // The most recently used entry is first.
  let entries = [];
  return (song) => {
    const entry = entries.find((cached) => isSameSong(cached.song, song)) ?? {
      song,
      chart: buildChart(song),
    };
    entries = [entry, ...entries.filter((other) => other !== entry)].slice(0, MAX_CHART_COUNT);
    return entry.chart;
  };
}
