import { startTransition, useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';
import { useAppStore } from '../../../contexts/StoresContext';
import { usePlayer } from '../../../hooks/usePlayer';
import { getNudgedTempo } from '../../../lib/stage/tempoNudge';

// `isTrackOn` null follows the setting.
const INITIAL_ADJUSTMENTS = { tempoStepCount: 0, isTrackOn: null, hasEnded: false };

/**
 * Plays `song`, which is absent for a deleted song and after the set, on one player for the whole
 * gig. A new `cue` resets the position, the tempo nudge and the track switch.
 */
export function useGigPlayback(song, chart, cue) {
  const playsTracks = useAppStore('settings', (settings) => settings.playsStageTracks);
  const hasCountIn = useAppStore('settings', (settings) => settings.hasStageCountIn);
  const startsAutomatically = useAppStore(
    'settings',
    (settings) => settings.startsSongsAutomatically,
  );
  const [saved, setSaved] = useState({ ...INITIAL_ADJUSTMENTS, cue });
  const adjustments = saved.cue === cue ? saved : INITIAL_ADJUSTMENTS;
  const updateAdjustments = (changes) => setSaved({ ...adjustments, ...changes, cue });

  const tempo = getNudgedTempo(song?.bpm, adjustments.tempoStepCount);
  const hasTrack = Boolean(song?.backingTrackId);
  const isTrackOn = hasTrack && (adjustments.isTrackOn ?? playsTracks);
  const player = usePlayer({
    song,
    chart,
    speed: tempo.speed,
    sound: { hasTrack: isTrackOn, countIn: hasCountIn ? 'silent' : 'off' },
  });
  const { seekToBar, seekToTop, startPlayback, pausePlayback } = player.getState();

  const handleCue = useEffectEvent(() => {
    if (cue.requestSongId === null && cue.barIndex > 0) {
      seekToBar(cue.barIndex);
      return;
    }
    seekToTop();
    if (startsAutomatically) startPlayback();
  });
  useLayoutEffect(() => handleCue(), [cue]);

  // The player returns to the top at the end, but the band may still be on the last line.
  const handleEnd = useEffectEvent(() => {
    seekToBar(chart.bars.length - 1);
    // A transition lets the stop appear before the rest of the screen renders.
    startTransition(() => updateAdjustments({ hasEnded: true }));
  });
  useEffect(
    () =>
      player.subscribe((state, previousState) => {
        if (state.endCount > previousState.endCount) handleEnd();
      }),
    [player],
  );

  return {
    player,
    tempo,
    hasTrack,
    isTrackOn,
    hasEnded: adjustments.hasEnded,
    nudgeTempo: (tempoStepCount) => updateAdjustments({ tempoStepCount }),
    toggleTrack: () => updateAdjustments({ isTrackOn: !isTrackOn }),

    /** A song that has run out continues from `barIndex`, since the band is still playing. */
    continueFromBar(barIndex) {
      if (barIndex === 0 && !player.getState().isPlaying && !adjustments.hasEnded) seekToTop();
      else seekToBar(barIndex);
      if (!adjustments.hasEnded) return;
      updateAdjustments({ hasEnded: false });
      startPlayback({ hasCountIn: false });
    },

    togglePlayback() {
      if (player.getState().isPlaying) {
        pausePlayback();
        return;
      }
      if (adjustments.hasEnded) {
        seekToTop();
        updateAdjustments({ hasEnded: false });
      }
      startPlayback({ hasCountIn: player.getState().barIndex === 0 });
    },
  };
}
