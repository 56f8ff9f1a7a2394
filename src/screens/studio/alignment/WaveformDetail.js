import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Line } from 'react-native-svg';
import { AppText } from '../../../components/ui/AppText';
import { radii, spacingScale } from '../../../constants/tokens';
import { useAppearance } from '../../../contexts/AppearanceContext';
import { useStyles } from '../../../hooks/useStyles';
import { listGridBeats } from '../../../lib/audio/alignment';
import { formatDuration } from '../../../lib/format';
import { createRange } from '../../../lib/numbers';
import { WINDOW_MS } from './usePlayhead';
import { WaveformColumns } from './WaveformColumns';

const GRID_TOP = 34;
const TIME_AXIS_HEIGHT = 24;
const LABEL_WIDTH = 52;
const TIME_LABEL_INTERVAL_MS = 2000;

function Label({ x, text, color = 'textSecondary', style }) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.label, { left: x - LABEL_WIDTH / 2 }, style]}>
      <AppText variant="micro" color={color} allowFontScaling={false} isTabular>
        {text}
      </AppText>
    </View>
  );
}

/** WINDOW_MS of the track under the bar grid, with the marker of bar 1 and the playhead. */
export function WaveformDetail({ alignment: { peaks, bars, draft }, playhead, width, height }) {
  const styles = useStyles(createStyles);
  const { colors } = useAppearance();
  const { playheadMs, windowStartMs } = playhead;
  const pixelsPerMs = width / WINDOW_MS;
  const getX = (trackMs) => (trackMs - windowStartMs) * pixelsPerMs;
  const isLabelVisible = (x) => x > spacingScale.lg && x < width - spacingScale.lg;
  const gridBottom = height - TIME_AXIS_HEIGHT;
  const chartStartMs = windowStartMs - draft.trackOffsetMs;
  const beats = listGridBeats(bars, chartStartMs, chartStartMs + WINDOW_MS).map((beat) => ({
    ...beat,
    x: getX(beat.timeMs + draft.trackOffsetMs),
  }));
  const labelTimesMs = createRange(0, WINDOW_MS / TIME_LABEL_INTERVAL_MS)
    .map(
      (index) =>
        (Math.ceil(windowStartMs / TIME_LABEL_INTERVAL_MS) + index) * TIME_LABEL_INTERVAL_MS,
    )
    .filter((timeMs) => isLabelVisible(getX(timeMs)));
  const markerX = getX(draft.trackOffsetMs);
  const playheadStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (playheadMs.get() - windowStartMs) * pixelsPerMs }],
  }));

  return (
    <View style={styles.detail}>
      <Svg width={width} height={height}>
        {beats.map(({ x, barNumber, timeMs }) => (
          <Line
            key={timeMs}
            x1={x}
            x2={x}
            y1={barNumber ? GRID_TOP : GRID_TOP + spacingScale.md}
            y2={gridBottom}
            stroke={barNumber ? colors.textMuted : colors.outline}
          />
        ))}
        {peaks && (
          <WaveformColumns
            peaks={peaks}
            startMs={windowStartMs}
            durationMs={WINDOW_MS}
            splitMs={draft.trackOffsetMs}
            width={width}
            centerY={(GRID_TOP + gridBottom) / 2 + spacingScale.xs}
            height={gridBottom - GRID_TOP - spacingScale.lg}
            color={colors.accent}
            mutedColor={colors.textMuted}
          />
        )}
        <Line
          x1={markerX}
          x2={markerX}
          y1={GRID_TOP - spacingScale.xs}
          y2={gridBottom}
          stroke={colors.warning}
          strokeWidth={2}
        />
      </Svg>
      {beats
        .filter(({ x, barNumber }) => barNumber > 1 && isLabelVisible(x))
        .map(({ x, barNumber }) => (
          <Label key={barNumber} x={x} text={barNumber} style={styles.barLabel} />
        ))}
      <Label x={markerX} text="Bar 1" color="background" style={[styles.barLabel, styles.marker]} />
      {labelTimesMs.map((timeMs) => (
        <Label
          key={timeMs}
          x={getX(timeMs)}
          text={formatDuration(timeMs)}
          style={styles.timeLabel}
        />
      ))}
      <Animated.View style={[styles.playhead, playheadStyle]} />
    </View>
  );
}

const createStyles = ({ colors }) => ({
  // locationX is relative to the touched view, so this one must not receive touches.
  detail: { pointerEvents: 'none' },
  label: { position: 'absolute', width: LABEL_WIDTH, alignItems: 'center', paddingVertical: 3 },
  barLabel: { top: spacingScale.sm },
  timeLabel: { bottom: 0 },
  marker: { borderRadius: radii.full, backgroundColor: colors.warning },
  playhead: {
    position: 'absolute',
    top: GRID_TOP,
    bottom: TIME_AXIS_HEIGHT,
    left: -1,
    width: 2,
    borderRadius: radii.full,
    backgroundColor: colors.text,
  },
});
