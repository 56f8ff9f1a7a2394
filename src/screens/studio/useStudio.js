import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useAppStore, useStoreActions } from '../../contexts/StoresContext';
import { useChart } from '../../hooks/useChart';
import { usePlayer } from '../../hooks/usePlayer';
import { useRecordPractice } from '../../hooks/useRecordPractice';
import { useRunAction } from '../../hooks/useRunAction';
import { useSetting } from '../../hooks/useSetting';
import { UserFacingError } from '../../lib/errors';
import { DEFAULT_PRACTICE } from '../../lib/library/songSchema';
import { changeTranspose } from '../../lib/music/songKeys';
import {
  createLoopBetween,
  findLoopError,
  getSectionLoop,
  isSameLoop,
} from '../../lib/playback/loops';
import { findCellBarIndex } from '../../lib/playback/position';
import { useSpeedTrainer } from './useSpeedTrainer';
import { useStudioSound } from './useStudioSound';

function useSavedLoop(savedLoop, barCount, savePractice) {
  const { showToast } = useStoreActions('toasts');
  const isStale = savedLoop !== null && findLoopError(savedLoop, barCount) !== null;
  useEffect(() => {
    if (!isStale) return;
    savePractice({ loop: null });
    showToast({ message: 'The loop no longer fits this song, so it was cleared.' });
  }, [isStale, savePractice, showToast]);
  return isStale ? null : savedLoop;
}

/** Returns the studio's state and commands for `song`, which its phone and tablet layouts share. */
export function useStudio(song) {
  const runAction = useRunAction();
  const { updateSong } = useStoreActions('songs');
  const { updatePractice } = useStoreActions('practice');
  const practice = useAppStore(
    'practice',
    ({ practiceBySongId }) => practiceBySongId.get(song.id) ?? DEFAULT_PRACTICE,
  );
  const [keepsShapes, saveKeepsShapes] = useSetting('keepsShapes');
  const savePractice = useCallback(
    (changes) => runAction(() => updatePractice(song.id, changes)),
    [runAction, updatePractice, song.id],
  );
  const saveSong = (changes) => runAction(() => updateSong(song.id, changes));

  const chart = useChart(song);
  const loop = useSavedLoop(practice.loop, chart.bars.length, savePractice);
  const { speed } = practice;
  const { sound, accompaniment } = useStudioSound(song);
  const trainer = useSpeedTrainer({ speed, loop, savePractice });
  const player = usePlayer({ song, chart, speed, loop, sound, trainer: trainer.option });
  const recordPractice = useRecordPractice();
  const isPlaying = useStore(player, (state) => state.isPlaying);
  // null, or `{ firstBarIndex }` while the user taps the two ends of a loop.
  const [loopSelection, setLoopSelection] = useState(null);

  const saveLoop = useCallback(
    (nextLoop) =>
      runAction(() => {
        const message = nextLoop && findLoopError(nextLoop, chart.bars.length);
        if (message) throw new UserFacingError('invalid-loop', message);
        return updatePractice(song.id, { loop: nextLoop });
      }),
    [chart.bars.length, runAction, song.id, updatePractice],
  );

  const handlePressCell = useCallback(
    async (lineIndex, cellIndex) => {
      const barIndex = findCellBarIndex(chart, lineIndex, cellIndex, player.getState().barIndex);
      if (loopSelection?.firstBarIndex === undefined) {
        player.getState().seekToBar(barIndex);
        if (loopSelection) setLoopSelection({ firstBarIndex: barIndex });
      } else if (await saveLoop(createLoopBetween(loopSelection.firstBarIndex, barIndex))) {
        setLoopSelection(null);
      }
    },
    [chart, loopSelection, player, saveLoop],
  );

  const handlePressSection = useCallback(
    (sectionIndex) => {
      const sectionLoop = getSectionLoop(chart.sections[sectionIndex]);
      return saveLoop(isSameLoop(sectionLoop, loop) ? null : sectionLoop);
    },
    [chart, loop, saveLoop],
  );

  return {
    song,
    chart,
    player,
    isPlaying,
    isFirstVisit: practice === DEFAULT_PRACTICE,
    loop,
    loopSelection,
    speed,
    accompaniment,
    trainer,
    keepsShapes,
    handlePressCell,
    handlePressSection,
    saveKeepsShapes,
    saveLoop,
    saveSong,
    saveSpeed: (nextSpeed) => savePractice({ speed: nextSpeed }),
    shiftKey: (semitones) =>
      saveSong((current) => changeTranspose(current, current.transpose + semitones, keepsShapes)),
    cancelLoopSelection: () => setLoopSelection(null),

    startLoopSelection() {
      player.getState().pausePlayback();
      setLoopSelection({});
    },

    togglePlayback() {
      if (isPlaying) {
        player.getState().pausePlayback();
      } else {
        player.getState().startPlayback();
        savePractice({});
        recordPractice();
      }
    },
  };
}
