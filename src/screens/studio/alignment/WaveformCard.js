import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Card, Divider } from '../../../components/ui/Card';
import { LoadingIndicator } from '../../../components/ui/LoadingIndicator';
import { radii, sizes, spacingScale } from '../../../constants/tokens';
import { useAppearance } from '../../../contexts/AppearanceContext';
import { formatDuration } from '../../../lib/format';
import { clampNumber } from '../../../lib/numbers';
import { usePlayhead, WINDOW_MS } from './usePlayhead';
import { WaveformColumns } from './WaveformColumns';
import { WaveformDetail } from './WaveformDetail';

const DETAIL_HEIGHT = 160;
const OVERVIEW_INSET = 6;
const MIN_WINDOW_WIDTH = 16;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

// The whole track, with a frame around the part that the detail shows.
function WaveformOverview({ alignment: { peaks, track }, playhead, width }) {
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
      accessible
      // iOS maps only this name to its adjustable trait, and ignores role="slider".
      accessibilityRole="adjustable"
      aria-label="Track position"
      aria-valuetext={formatDuration(Math.max(windowStartMs, 0))}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        goToTrackMs(
          playheadMs.get() + (nativeEvent.actionName === 'increment' ? WINDOW_MS : -WINDOW_MS),
        )
      }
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

/** The waveform of the alignment screen. A tap on either of its parts moves the playhead. */
export function WaveformCard({ alignment }) {
  const playhead = usePlayhead(alignment);
  const [width, setWidth] = useState(0);
  const partProps = { alignment, playhead, width };
  return (
    <Card style={styles.card}>
      <View
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.content}
      >
        {!alignment.isReady || width === 0 ? (
          <LoadingIndicator label="Drawing the track…" />
        ) : (
          <>
            <View
              testID="waveform"
              aria-hidden
              onStartShouldSetResponder={() => true}
              onResponderRelease={({ nativeEvent }) =>
                playhead.seekToTrackMs(
                  playhead.windowStartMs + (nativeEvent.locationX / width) * WINDOW_MS,
                )
              }
            >
              <WaveformDetail {...partProps} height={DETAIL_HEIGHT} />
            </View>
            <Divider />
            <WaveformOverview {...partProps} />
          </>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  content: { height: DETAIL_HEIGHT + sizes.outline + sizes.touchTarget, justifyContent: 'center' },
  graphic: { pointerEvents: 'none' },
});
