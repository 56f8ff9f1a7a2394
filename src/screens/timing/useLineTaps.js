import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useChart } from '../../hooks/useChart';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { usePlayer } from '../../hooks/usePlayer';
import { useRunAction } from '../../hooks/useRunAction';
import { useSongTrack } from '../../hooks/useSongTrack';
import { findBarIndex } from '../../lib/playback/position';
import { buildGridChart } from '../../lib/timing/buildGridChart';
import {
  appendLineTap,
  applyLineTaps,
  findSkipIndex,
  getStepStartMs,
  listSteps,
  skipSteps,
  undoLineTap,
} from '../../lib/timing/lineTaps';

/** Returns the state and commands of tapping the lines of `song`. `chordPro` is the timed text. */
export function useLineTaps(song) {
  const runAction = useRunAction();
  const originalChart = useChart(song);
  const steps = useMemo(() => listSteps(originalChart), [originalChart]);
  const [{ taps, chordPro }, setResult] = useState({ taps: [], chordPro: song.chordPro });
  const chart = useChart({ ...song, chordPro });
  const gridChart = useMemo(() => buildGridChart(song), [song]);
  const { hasTrack } = useSongTrack(song);
  const [hasClick, setHasClick] = useState(!hasTrack);
  const sound = { hasTrack: true, hasClick, countIn: 'audible' };
  const player = usePlayer({ song, chart: gridChart, speed: 1, sound });
  const { isPlaying, barIndex, countInBeat, isInIntro, trackStatus, hasOutputFailed } =
    useStore(player);
  const { startPlayback, pausePlayback, seekToMs, seekToTop, getPositionMs } = player.getState();
  useKeepAwake(isPlaying);

  const saveTaps = (nextTaps) =>
    runAction(() =>
      setResult({ taps: nextTaps, chordPro: applyLineTaps(song, steps, nextTaps, originalChart) }),
    );
  // Plays from the start of the step that follows `completedTaps`, after a count-in.
  function playStep(completedTaps) {
    pausePlayback();
    if (completedTaps.length === 0) seekToTop();
    else seekToMs(getStepStartMs(steps, completedTaps));
    startPlayback();
  }

  function moveToStep(nextTaps) {
    saveTaps(nextTaps);
    if (isPlaying) playStep(nextTaps);
  }

  const skipIndex = findSkipIndex(chart, steps, taps);

  return {
    chart,
    chordPro,
    steps,
    taps,
    isPlaying,
    countInBeat,
    isInIntro,
    trackStatus,
    hasOutputFailed,
    hasClick,
    setHasClick,
    isFinished: taps.length === steps.length,
    hasTaps: taps.some(({ isSkipped }) => !isSkipped),
    /** The bar of the current line that is playing, from 1. */
    barNumber: Math.max(
      barIndex - findBarIndex(gridChart.bars, getStepStartMs(steps, taps)) + 1,
      1,
    ),
    skipStep: skipIndex === null ? null : steps[skipIndex],
    pausePlayback,
    undoTap: () => moveToStep(undoLineTap(taps)),
    skipAhead: () => moveToStep(skipSteps(chart, steps, taps, skipIndex)),
    playLine: () => playStep(taps),

    tapLine() {
      const nextTaps = appendLineTap(steps, taps, getPositionMs());
      if (nextTaps.length === steps.length) pausePlayback();
      if (nextTaps !== taps) saveTaps(nextTaps);
    },
  };
}
