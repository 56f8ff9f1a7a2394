import { memo, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { Teleprompter } from '../../../components/music/chart/Teleprompter';
import { useChart } from '../../../hooks/useChart';
import { useChordFormatter } from '../../../hooks/useChordFormatter';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { useStageFontSize } from '../../../hooks/useStageFontSize';

// A hidden chart rests at its first bar.
const RESTING_PLAYER = createStore(() => ({
  barIndex: 0,
  isPlaying: false,
  getPositionMs: () => 0,
}));

const SongPrompter = memo(function SongPrompter({ song, ...prompterProps }) {
  const [fontSize] = useStageFontSize();
  const chart = useChart(song);
  const formatChord = useChordFormatter(song, chart);
  return (
    <Teleprompter chart={chart} fontSize={fontSize} formatChord={formatChord} {...prompterProps} />
  );
});

/**
 * Shows the chart of the current song. The next song's chart is mounted, hidden, after that frame,
 * so a song change only has to reveal it. `size` and `anchorY` are those of a ChartViewport.
 */
export function SongPrompters({ gig, size, anchorY }) {
  const { item, nextItem } = gig;
  const handleSeek = useStableCallback(gig.continueFromBar);
  const preparedItem = useDeferredValue(nextItem, null);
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
          player={isCurrent ? gig.player : RESTING_PLAYER}
          speed={isCurrent ? gig.tempo.speed : 1}
          isLocked={gig.isLocked}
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
