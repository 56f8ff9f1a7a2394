import { useEffect, useEffectEvent, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { clampNumber } from '../../../lib/numbers';

export const WINDOW_MS = 8000;
// How much of the window precedes the time that it shows.
const LEAD_MS = 1600;
const PREROLL_MS = 1200;
// Leaves room for the marker's label when bar 1 is at the very start.
const MIN_WINDOW_START_MS = -1000;

/**
 * Follows the player in track time. Returns `playheadMs`, a shared value that moves without a
 * render, and the start of the visible window, which jumps when the playhead leaves it.
 */
export function usePlayhead({ player, track, isReady, draft: { trackOffsetMs } }) {
  const isPlaying = useStore(player, (state) => state.isPlaying);
  const endCount = useStore(player, (state) => state.endCount);
  const clampWindowStart = (startMs) =>
    clampNumber(
      startMs,
      MIN_WINDOW_START_MS,
      Math.max(track.durationMs - WINDOW_MS, MIN_WINDOW_START_MS),
    );
  const [windowStartMs, setWindowStartMs] = useState(() =>
    clampWindowStart(trackOffsetMs - LEAD_MS),
  );
  const playheadMs = useSharedValue(0);
  const showTime = (trackMs) => setWindowStartMs(clampWindowStart(trackMs - LEAD_MS));
  const isInWindow = (trackMs) => trackMs >= windowStartMs && trackMs <= windowStartMs + WINDOW_MS;

  function seekToTrackMs(requestedMs) {
    const trackMs = clampNumber(requestedMs, 0, track.durationMs);
    player.getState().seekToMs(trackMs - trackOffsetMs);
    playheadMs.set(trackMs);
  }

  function rewindToFirstBar() {
    seekToTrackMs(trackOffsetMs - PREROLL_MS);
    showTime(trackOffsetMs);
  }
  const handleTrackBoundary = useEffectEvent(rewindToFirstBar);
  useEffect(() => handleTrackBoundary(), [endCount, isReady]);

  // A typed or nudged offset can leave the window. During playback the window follows the playhead.
  const followFirstBar = useEffectEvent(() => {
    if (!isPlaying && !isInWindow(trackOffsetMs)) rewindToFirstBar();
  });
  useEffect(() => followFirstBar(), [trackOffsetMs]);

  const followPlayer = useEffectEvent(() => {
    const trackMs = player.getState().getPositionMs() + trackOffsetMs;
    playheadMs.set(trackMs);
    if (!isInWindow(trackMs)) showTime(trackMs);
  });
  useEffect(() => {
    if (!isPlaying) return undefined;
    let frameId = requestAnimationFrame(function updateFrame() {
      frameId = requestAnimationFrame(updateFrame);
      followPlayer();
    });
    return () => cancelAnimationFrame(frameId);
  }, [isPlaying]);

  return {
    playheadMs,
    windowStartMs,
    seekToTrackMs,
    rewindToFirstBar,
    /** Moves both the window and the playhead. */
    goToTrackMs(trackMs) {
      seekToTrackMs(trackMs);
      showTime(trackMs);
    },
  };
}
