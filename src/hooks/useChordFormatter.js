import { useMemo } from 'react';
import { createChordFormatter } from '../lib/music/chordNotation';
import { useSetting } from './useSetting';

/** Returns ChartView's `formatChord` for the user's chord notation. `chart` is the chart of `song`. */
export function useChordFormatter({ capo }, { shapeKey }) {
  const [notation] = useSetting('chordNotation');
  return useMemo(() => {
    const formatChord = createChordFormatter(notation, capo);
    return (symbol, lineKey = shapeKey) => formatChord(symbol, lineKey);
  }, [notation, capo, shapeKey]);
}
