import { useEffect, useState } from 'react';
import { useStoreActions } from '../../../contexts/StoresContext';

/**
 * Returns `{ peaks, detectedBpm, error }` of a track. The first two are undefined until they are
 * known, and null for a track that is too long to draw or has no steady beat.
 */
export function useTrackAnalysis(trackId) {
  const { analyzeTrack, detectTrackTempo } = useStoreActions('tracks');
  const [analysis, setAnalysis] = useState({});

  useEffect(() => {
    let isCancelled = false;
    async function runAnalysis() {
      const { peaks } = await analyzeTrack(trackId);
      setAnalysis({ peaks });
      if (!isCancelled) setAnalysis({ peaks, detectedBpm: await detectTrackTempo(trackId) });
    }
    runAnalysis().catch((error) =>
      setAnalysis(({ peaks = null }) => ({ peaks, detectedBpm: null, error })),
    );
    return () => {
      isCancelled = true;
    };
  }, [analyzeTrack, detectTrackTempo, trackId]);

  return analysis;
}
