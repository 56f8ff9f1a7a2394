import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { alphaSuffixes, radii, sizes, spacingScale, textStyles } from '../../../constants/tokens';
import { formatLoop } from '../../../lib/playback/loops';

const PADDING = 3;
const TAG_OFFSET = -13;

function getLoopBounds(chart, layout, { startBar, endBar }) {
  const rows = chart.bars.slice(startBar - 1, endBar).flatMap((bar) => layout.getBarRows(bar));
  return rows.reduce(
    (bounds, row) => ({
      top: Math.min(bounds.top, row.top),
      bottom: Math.max(bounds.bottom, row.top + row.height),
    }),
    { top: Infinity, bottom: 0 },
  );
}

/** Tints the rows that hold the bars of `loop`, behind the text. */
export const LoopHighlight = memo(function LoopHighlight({ chart, layout, loop, palette }) {
  const { top, bottom } = getLoopBounds(chart, layout, loop);
  const frameStyle = {
    top: top - PADDING,
    height: bottom - top + 2 * PADDING,
    backgroundColor: palette.loop + alphaSuffixes.tint,
    borderColor: palette.loop + alphaSuffixes.border,
  };
  return (
    <>
      <View style={[styles.frame, frameStyle]} />
      <View style={[styles.tag, { top: top + TAG_OFFSET, backgroundColor: palette.loop }]}>
        <Text allowFontScaling={false} style={[textStyles.micro, { color: palette.background }]}>
          {formatLoop(loop)}
        </Text>
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    left: spacingScale.xs,
    right: spacingScale.xs,
    borderRadius: radii.field,
    borderWidth: sizes.outline,
    pointerEvents: 'none',
  },
  tag: {
    position: 'absolute',
    zIndex: 1,
    pointerEvents: 'none',
    right: spacingScale.lg,
    paddingHorizontal: spacingScale.sm,
    borderRadius: radii.full,
  },
});
