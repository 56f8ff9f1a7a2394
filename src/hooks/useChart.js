import { useMemo } from 'react';
import { buildChart } from '../lib/chart/buildChart';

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
      buildChart({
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
