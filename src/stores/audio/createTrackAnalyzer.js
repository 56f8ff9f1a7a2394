import {
  ANALYSIS_SAMPLE_RATE,
  MAX_ANALYZED_TRACK_MINUTES,
  MS_PER_MINUTE,
} from '../../constants/audio';
import { createCorruptAudioError } from '../../lib/audio/audioFile';
import { extractTempoExcerpt } from '../../lib/audio/detectTempo';
import { computePeaks } from '../../lib/audio/waveform';

const MIN_DURATION_MS = 500;

async function decodeTrack(audioDecoder, uri) {
  const headerDurationMs = Math.round(await audioDecoder.readDurationMs(uri));
  if (headerDurationMs > MAX_ANALYZED_TRACK_MINUTES * MS_PER_MINUTE)
    return { durationMs: headerDurationMs, peaks: null, tempoExcerpt: null };
  const channels = await audioDecoder.decodeChannels(uri, ANALYSIS_SAMPLE_RATE);
  // The header overstates the duration of a truncated file.
  const durationMs = Math.round((channels[0].length / ANALYSIS_SAMPLE_RATE) * 1000);
  if (durationMs < MIN_DURATION_MS)
    throw new RangeError(`durationMs (${durationMs}) must be at least ${MIN_DURATION_MS}`);
  return {
    durationMs,
    peaks: await computePeaks(channels, ANALYSIS_SAMPLE_RATE),
    tempoExcerpt: await extractTempoExcerpt(channels, ANALYSIS_SAMPLE_RATE),
  };
}

/**
 * Returns `analyzeTrack(trackId, uri)`, which resolves to `{ durationMs, peaks, tempoExcerpt }`. The
 * last two are null for a very long track. The latest result is cached, because the alignment
 * screen opens right after the decoding that validates a new file.
 */
export function createTrackAnalyzer({ audioDecoder }) {
  let latest = null;
  return async function analyzeTrack(trackId, uri) {
    if (latest?.trackId === trackId) return latest.analysis;
    try {
      latest = { trackId, analysis: await decodeTrack(audioDecoder, uri) };
    } catch (cause) {
      throw createCorruptAudioError(cause);
    }
    return latest.analysis;
  };
}
