import { MAX_BARS_PER_LINE } from '../../constants/limits';
import { buildChart } from '../chart/buildChart';

// 1,024 bars: over half an hour of 4/4 at 120 BPM.
const GRID_LINE_COUNT = 16;
const GRID_TEXT = `{x_bars: ${MAX_BARS_PER_LINE}}\n[N.C.]\n`.repeat(GRID_LINE_COUNT);

/**
 * Returns a chart of empty bars at the tempo of `song`. Lines are tapped against it, because the
 * song's own chart would end early wherever its timing is too short.
 */
export const buildGridChart = (song) => buildChart({ ...song, chordPro: GRID_TEXT });
