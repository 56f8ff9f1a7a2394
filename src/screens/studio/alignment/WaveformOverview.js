import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { radii, sizes, spacingScale } from '../../../constants/tokens';
import { useAppearance } from '../../../contexts/AppearanceContext';
import { formatDuration } from '../../../lib/format';
import { clampNumber } from '../../../lib/numbers';
import { createAdjustableProps } from '../createAdjustableProps';
import { WINDOW_MS } from './usePlayhead';
import { WaveformColumns } from './WaveformColumns';

const OVERVIEW_INSET = 6;
const MIN_WINDOW_WIDTH = 16;

/** The whole track, with a frame around the part that WaveformDetail shows. */
export function WaveformOverview({ alignment: { peaks, track }, playhead, width }) {
  const { colors } = useAppearance();
  const { windowStartMs, playheadMs, goToTrackMs } = playhead;
  const frameWidth = clampNumber(
    (WINDOW_MS / track.durationMs) * width,
    MIN_WINDOW_WIDTH,
    width - 2 * OVERVIEW_INSET,
  );
  const frameX = clampNumber(
    (windowStartMs / track.durationMs) * width,
    OVERVIEW_INSET,
    width - frameWidth - OVERVIEW_INSET,
  );
  return (
    <View
      {...createAdjustableProps({
        label: 'Track position',
        valueText: formatDuration(Math.max(windowStartMs, 0)),
        onAdjust: (direction) => goToTrackMs(playheadMs.get() + direction * WINDOW_MS),
      })}
      onStartShouldSetResponder={() => true}
      onResponderRelease={({ nativeEvent }) =>
        goToTrackMs((nativeEvent.locationX / width) * track.durationMs)
      }
    >
      <View style={styles.graphic}>
        <Svg width={width} height={sizes.touchTarget}>
          {peaks && (
            <WaveformColumns
              peaks={peaks}
              startMs={0}
              durationMs={track.durationMs}
              splitMs={0}
              width={width}
              centerY={sizes.touchTarget / 2}
              height={sizes.touchTarget - spacingScale.lg}
              color={colors.textMuted}
            />
          )}
          <Rect
            x={frameX}
            y={OVERVIEW_INSET}
            width={frameWidth}
            height={sizes.touchTarget - 2 * OVERVIEW_INSET}
            rx={radii.badge}
            fill={colors.accent}
            fillOpacity={0.25}
            stroke={colors.text}
            strokeWidth={1.5}
          />
        </Svg>
      </View>
    </View>
  );
}

// locationX is relative to the touched view, so the graphic must not receive touches.
const styles = StyleSheet.create({ graphic: { pointerEvents: 'none' } });
