import { useMemo } from 'react';
import { shallow } from 'zustand/shallow';
import { createChartCache } from '../lib/chart/createChartCache';

// Shared by all screens, so that those opened from the studio reuse its chart.
const getChart = createChartCache(shallow);

/** Returns the chart of `song`, rebuilt only when a field that affects it changes. */
export function useChart({
  title,
  artist,
  chordPro,
  originalKey,
  bpm,
  timeSig,
  capo,
  writtenCapo,
  transpose,
}) {
  return useMemo(
    () =>
      getChart({
        title,
        artist,
        chordPro,
        originalKey,
        bpm,
        timeSig,
        capo,
        writtenCapo,
        transpose,
      }),
    [title, artist, chordPro, originalKey, bpm, timeSig, capo, writtenCapo, transpose],
  );
}
