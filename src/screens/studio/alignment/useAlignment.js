import { useMemo, useState } from 'react';
import { useChart } from '../../../hooks/useChart';
import { usePlayer } from '../../../hooks/usePlayer';
import { clampOffset, fitBars, snapToOnset } from '../../../lib/audio/alignment';
import { transposeKey } from '../../../lib/music/keys';
import { useTrackAnalysis } from './useTrackAnalysis';

/** Returns the unsaved alignment of `track`, as changes to `song`, and a player that plays it. */
export function useAlignment(song, track) {
  const analysis = useTrackAnalysis(track.id);
  const [edits, setEdits] = useState({});
  const [hasClick, setHasClick] = useState(false);
  const changeDraft = (changes) => setEdits((current) => ({ ...current, ...changes }));
  const { detectedBpm = null } = analysis;
  const draft = useMemo(
    () => ({
      trackOffsetMs: song.trackOffsetMs,
      trackKeyOffset: song.trackKeyOffset,
      bpm: song.bpm ?? detectedBpm,
      ...edits,
    }),
    [song, detectedBpm, edits],
  );

  // The track plays as it was recorded, without a key shift.
  const playedSong = useMemo(
    () => ({ ...song, ...draft, transpose: 0, trackKeyOffset: 0 }),
    [song, draft],
  );
  const chart = useChart(playedSong);
  const grid = useMemo(
    () => ({ bars: fitBars(chart.bars, playedSong, track.durationMs - playedSong.trackOffsetMs) }),
    [chart, playedSong, track.durationMs],
  );
  // The decoding for playback waits for the waveform, which it would otherwise slow down.
  const isReady = analysis.peaks !== undefined;
  const sound = { hasTrack: isReady, hasClick, isSampleAccurate: true };
  const player = usePlayer({ song: playedSong, chart: grid, speed: 1, sound });
  const setOffset = (offsetMs) =>
    changeDraft({ trackOffsetMs: clampOffset(offsetMs, track.durationMs) });

  return {
    ...analysis,
    track,
    draft,
    player,
    bars: grid.bars,
    isReady,
    hasClick,
    hasChanges: Object.keys(draft).some((name) => draft[name] !== song[name]),
    recordingKey: transposeKey(chart.soundingKey, draft.trackKeyOffset),
    changeDraft,
    setHasClick,
    setOffset,

    markFirstBar() {
      const trackMs = player.getState().getPositionMs() + draft.trackOffsetMs;
      setOffset(analysis.peaks ? snapToOnset(analysis.peaks, trackMs) : trackMs);
    },
  };
}
