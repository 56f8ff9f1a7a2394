import { memo, startTransition, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { Teleprompter } from '../../../components/music/chart/Teleprompter';
import { useChordFormatter } from '../../../hooks/useChordFormatter';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { useStageFontSize } from '../../../hooks/useStageFontSize';
import { useGig } from './GigContext';

// Long enough for the frame of a song change to be drawn before the next chart is built.
const PREPARATION_DELAY_MS = 50;

// A hidden chart rests at its first bar.
const RESTING_PLAYER = createStore(() => ({
  barIndex: 0,
  isPlaying: false,
  getPositionMs: () => 0,
}));

// Returns `nextItem` once PREPARATION_DELAY_MS has passed, and the previous one until then.
function usePreparedItem(nextItem) {
  const [preparedItem, setPreparedItem] = useState(null);
  useEffect(() => {
    const timerId = setTimeout(
      () => startTransition(() => setPreparedItem(nextItem)),
      PREPARATION_DELAY_MS,
    );
    return () => clearTimeout(timerId);
  }, [nextItem]);
  return preparedItem;
}

const SongPrompter = memo(function SongPrompter({ song, chart, ...prompterProps }) {
  const [fontSize] = useStageFontSize();
  const formatChord = useChordFormatter(song, chart);
  return (
    <Teleprompter chart={chart} fontSize={fontSize} formatChord={formatChord} {...prompterProps} />
  );
});

/**
 * Shows the chart of the current song. The next song's chart is mounted, hidden, after that frame,
 * so a song change only has to reveal it. `size` and `anchorY` are those of a ChartViewport.
 */
export function SongPrompters({ size, anchorY }) {
  const { item, nextItem, getChart, player, tempo, isLocked, continueFromBar } = useGig();
  const handleSeek = useStableCallback(continueFromBar);
  const preparedItem = usePreparedItem(nextItem);
  const hasPreparedItem = preparedItem?.status === 'playable' && preparedItem.id !== item.id;

  return (hasPreparedItem ? [item, preparedItem] : [item]).map(({ id, song }) => {
    const isCurrent = id === item.id;
    return (
      <View
        key={id}
        testID={isCurrent ? 'current-chart' : undefined}
        collapsable={false}
        aria-hidden={!isCurrent}
        style={[StyleSheet.absoluteFill, !isCurrent && styles.hidden]}
      >
        <SongPrompter
          song={song}
          chart={getChart(song)}
          player={isCurrent ? player : RESTING_PLAYER}
          speed={isCurrent ? tempo.speed : 1}
          isLocked={isLocked}
          onSeek={handleSeek}
          size={size}
          anchorY={anchorY}
        />
      </View>
    );
  });
}

// With `display: 'none'` there would be no native view for the gesture to attach to.
const styles = StyleSheet.create({ hidden: { opacity: 0, pointerEvents: 'none' } });
