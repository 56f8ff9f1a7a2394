import { MAX_BUFFERED_TRACK_MINUTES, MS_PER_MINUTE } from '../../constants/audio';

/**
 * Returns the player for the track of the player's `options`: "streaming", "buffered", or null if
 * the track must stay silent because it is too long to be shifted into the chart's key.
 */
export function selectTrackPlayer({ track, loop, hasClick, countIn }) {
  const isShifted = track.semitones !== 0;
  if (track.durationMs > MAX_BUFFERED_TRACK_MINUTES * MS_PER_MINUTE)
    return isShifted ? null : 'streaming';
  const needsAudioClock = loop || hasClick || countIn === 'audible' || track.isSampleAccurate;
  return isShifted || needsAudioClock ? 'buffered' : 'streaming';
}
