import { useRef } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { appendTap, getTappedBpm } from '../lib/music/tempo';

/** Returns the handler of a tap. From the second tap on it calls `onTempo(bpm)`. */
export function useTapTempo(onTempo) {
  const { clock } = useServices();
  const tapTimesRef = useRef([]);
  return () => {
    tapTimesRef.current = appendTap(tapTimesRef.current, clock.getMonotonicMs());
    const bpm = getTappedBpm(tapTimesRef.current);
    if (bpm !== null) onTempo(bpm);
  };
}
