import { memo, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { spacingScale } from '../../../constants/tokens';
import { createRange } from '../../../lib/numbers';
import { findBarIndexAtY, getBarTravel, isInBar } from '../../../lib/stage/prompterPosition';
import { ChartLine } from './ChartLine';
import { CurrentBar } from './CurrentBar';
import { CurrentLineBand } from './CurrentLineBand';
import { DRAG_REPORT_DISTANCE, usePrompterGesture } from './usePrompterGesture';
import { usePrompterLayout } from './usePrompterLayout';
import { usePrompterScroll } from './usePrompterScroll';

// Lines this far outside the viewport are rendered too.
const RENDER_MARGINS = { following: spacingScale.xxl, held: 2 * DRAG_REPORT_DISTANCE };

const ScrollingChart = memo(function ScrollingChart({
  isScrolling,
  chart,
  player,
  speed,
  fontSize,
  formatChord,
  isLocked,
  onSeek,
  size,
  anchorY,
}) {
  const { layout, lineProps } = usePrompterLayout(chart, {
    viewportWidth: size.width,
    fontSize,
    formatChord,
  });
  const barIndex = useStore(player, (state) => state.barIndex);
  // null, or `{ y }` where the user holds the chart. With `barIndex`, it was left there on tablature.
  const [hold, setHold] = useState(null);
  if (hold?.barIndex !== undefined && (hold.barIndex !== barIndex || isScrolling)) setHold(null);

  const bar = chart.bars[barIndex];
  const barRows = bar && layout.getBarRows(bar);
  const restY = bar ? barRows[0].top : anchorY;
  const { startY, endY } =
    bar && isScrolling
      ? getBarTravel(chart, layout, barIndex, anchorY)
      : { startY: restY, endY: restY };
  const readingY = usePrompterScroll({
    player,
    bar,
    speed,
    startY,
    endY,
    isFollowing: Boolean(bar) && !hold,
    viewportHeight: size.height,
  });
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: anchorY - readingY.get() }],
  }));

  const renderMargin = RENDER_MARGINS[hold ? 'held' : 'following'];
  const blocks = createRange(
    layout.findLineIndex((hold?.y ?? startY) - anchorY - renderMargin),
    layout.findLineIndex((hold?.y ?? endY) - anchorY + size.height + renderMargin),
  ).map(layout.getBlock);

  function seekToOffset(y) {
    const targetIndex = findBarIndexAtY(chart, layout, y, barIndex);
    if (targetIndex === null) return false;
    setHold(null);
    onSeek(targetIndex);
    return true;
  }

  function handleDrop(y) {
    // A resting row has its top at the reading position, so the nearest row is the one just below.
    if (!seekToOffset(isScrolling ? y : y + fontSize)) setHold({ y, barIndex });
  }

  const height = layout.estimateHeight();
  const gesture = usePrompterGesture({
    readingY,
    anchorY,
    maxY: Math.max(height - fontSize, anchorY),
    isEnabled: !isLocked,
    onDrag: (y) => setHold({ y }),
    onDrop: handleDrop,
    onTap: seekToOffset,
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View testID="prompter-content" style={[styles.content, { height }, scrollStyle]}>
          {bar && (
            <CurrentLineBand
              top={barRows[0].top}
              bottom={barRows.at(-1).top + barRows.at(-1).height}
              fontSize={fontSize}
              palette={lineProps.palette}
            />
          )}
          <View testID="chart-lines" style={StyleSheet.absoluteFill}>
            {blocks.map((block) => (
              <ChartLine key={block.lineIndex} block={block} {...lineProps} />
            ))}
          </View>
          <CurrentBar player={player} chart={chart} layout={layout} {...lineProps} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
});

/**
 * The chart of gig mode: ChartView's layout and lines, moved continuously in step with `player`.
 * A tap or a drag calls `onSeek(barIndex)` unless `isLocked`. `size` and `anchorY` are those of a
 * ChartViewport. It needs a StageAppearanceProvider.
 */
export function Teleprompter(props) {
  // Starting and stopping can mount lines. Deferring that lets the play button respond first.
  const isScrolling = useDeferredValue(useStore(props.player, isInBar));
  return <ScrollingChart {...props} isScrolling={isScrolling} />;
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { position: 'absolute', top: 0, left: 0, right: 0 },
});
