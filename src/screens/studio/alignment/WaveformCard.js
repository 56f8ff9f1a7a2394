import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card, Divider } from '../../../components/ui/Card';
import { LoadingIndicator } from '../../../components/ui/LoadingIndicator';
import { sizes } from '../../../constants/tokens';
import { useAppearance } from '../../../contexts/AppearanceContext';
import { useIsShortWindow } from '../../../hooks/useIsShortWindow';
import { WINDOW_MS } from './usePlayhead';
import { WaveformDetail } from './WaveformDetail';
import { WaveformOverview } from './WaveformOverview';

const PHONE_DETAIL_HEIGHTS = { short: 124, tall: 160 };
const TABLET_DETAIL_HEIGHT_RATIO = 0.38;

function useDetailHeight() {
  const { isTablet } = useAppearance();
  const { height } = useWindowDimensions();
  const isShort = useIsShortWindow();
  if (isTablet) return Math.round(height * TABLET_DETAIL_HEIGHT_RATIO);
  return PHONE_DETAIL_HEIGHTS[isShort ? 'short' : 'tall'];
}

/** The waveform of the alignment screen. A tap on either of its parts moves the playhead. */
export function WaveformCard({ alignment, playhead }) {
  const detailHeight = useDetailHeight();
  const [width, setWidth] = useState(0);
  const partProps = { alignment, playhead, width };
  return (
    <Card style={styles.card}>
      <View
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={[styles.content, { height: detailHeight + sizes.outline + sizes.touchTarget }]}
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
              <WaveformDetail {...partProps} height={detailHeight} />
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
  content: { justifyContent: 'center' },
});
