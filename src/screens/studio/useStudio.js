import { useCallback, useEffect } from 'react';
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
import { findLoopError } from '../../lib/playback/loops';
import { useChartPresses } from './useChartPresses';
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

  const saveLoop = (nextLoop) =>
    runAction(() => {
      const message = nextLoop && findLoopError(nextLoop, chart.bars.length);
      if (message) throw new UserFacingError('invalid-loop', message);
      return updatePractice(song.id, { loop: nextLoop });
    });
  const chartPresses = useChartPresses({ chart, player, loop, saveLoop });

  return {
    ...chartPresses,
    song,
    chart,
    player,
    isPlaying,
    isFirstVisit: practice === DEFAULT_PRACTICE,
    loop,
    speed,
    accompaniment,
    trainer,
    keepsShapes,
    saveKeepsShapes,
    saveLoop,
    saveSong,
    saveSpeed: (nextSpeed) => savePractice({ speed: nextSpeed }),
    shiftKey: (semitones) =>
      saveSong((current) => changeTranspose(current, current.transpose + semitones, keepsShapes)),

    togglePlayback() {
      if (isPlaying) {
        player.getState().pausePlayback();
      } else {
        player.getState().startPlayback();
        // Updates the record's time, which selects the library's "Keep practising" song.
        savePractice({});
        recordPractice();
      }
    },
  };
}
