import { useState } from 'react';
import { useStoreActions } from '../../contexts/StoresContext';
import { useStableCallback } from '../../hooks/useStableCallback';
import {
  createLoopBetween,
  getSectionLoop,
  isSameLoop,
  MIN_LOOP_BAR_COUNT,
} from '../../lib/playback/loops';
import { findCellBarIndex } from '../../lib/playback/position';

/**
 * Returns ChartView's press handlers. A press on a bar seeks to it, or selects an end of the loop
 * after `startLoopSelection`. The handlers keep their identity, so a new loop renders no line.
 */
export function useChartPresses({ chart, player, loop, saveLoop }) {
  const { showToast } = useStoreActions('toasts');
  // null, or `{ firstBarIndex }` while the user taps the two ends of a loop.
  const [loopSelection, setLoopSelection] = useState(null);

  const handlePressCell = useStableCallback(async (lineIndex, cellIndex) => {
    const barIndex = findCellBarIndex(chart, lineIndex, cellIndex, player.getState().barIndex);
    if (loopSelection?.firstBarIndex === undefined) {
      player.getState().seekToBar(barIndex);
      if (loopSelection) setLoopSelection({ firstBarIndex: barIndex });
    } else if (await saveLoop(createLoopBetween(loopSelection.firstBarIndex, barIndex))) {
      setLoopSelection(null);
    }
  });

  const handlePressSection = useStableCallback((sectionIndex) => {
    const section = chart.sections[sectionIndex];
    if (section.barCount < MIN_LOOP_BAR_COUNT) {
      showToast({ message: 'This section is too short to loop.' });
      return;
    }
    const sectionLoop = getSectionLoop(section);
    saveLoop(isSameLoop(sectionLoop, loop) ? null : sectionLoop);
  });

  return {
    loopSelection,
    handlePressCell,
    handlePressSection,
    cancelLoopSelection: () => setLoopSelection(null),

    startLoopSelection() {
      player.getState().pausePlayback();
      setLoopSelection({});
    },
  };
}
