import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

const MARKER_WIDTH_EM = 0.36;
const MARKER_ASPECT_RATIO = 1.6;

/** Tints the rows from `top` to `bottom` across the whole width, behind the text, and points at them from the left edge. */
export const CurrentLineBand = memo(function CurrentLineBand({ top, bottom, fontSize, palette }) {
  const markerWidth = Math.round(fontSize * MARKER_WIDTH_EM);
  return (
    <View
      aria-hidden
      style={[styles.band, { top, height: bottom - top, backgroundColor: palette.currentLine }]}
    >
      <Svg width={markerWidth} height={markerWidth * MARKER_ASPECT_RATIO} viewBox="0 0 10 16">
        <Path d="M0 0 10 8 0 16z" fill={palette.currentBar} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  band: { position: 'absolute', left: 0, right: 0, justifyContent: 'center' },
});
