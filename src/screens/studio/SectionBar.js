import { memo } from 'react';
import { View } from 'react-native';
import { alphaSuffixes, radii } from '../../constants/tokens';
import { useAppearance } from '../../contexts/AppearanceContext';
import { useStyles } from '../../hooks/useStyles';

const SECTION_COLORS = ['accentText', 'violet', 'accentSecondaryText', 'rose'];
const MAX_SEGMENT_COUNT = 24;
const TRACK_HEIGHT = 6;
const THUMB_DIAMETER = 14;

const Segments = memo(function Segments({ sections, barCount }) {
  const styles = useStyles(createStyles);
  const { colors } = useAppearance();
  const segments = sections.length <= MAX_SEGMENT_COUNT ? sections : [{ barCount }];
  return segments.map((segment, index) => {
    const color = colors[SECTION_COLORS[index % SECTION_COLORS.length]];
    return (
      <View key={index} style={{ flex: segment.barCount }}>
        <View style={[styles.segment, { backgroundColor: color + alphaSuffixes.border }]} />
      </View>
    );
  });
});

/** Draws `sections` in proportion, with the played bars, `loop` and a thumb at `barIndex`. */
export function SectionBar({ sections, barCount, barIndex, loop }) {
  const styles = useStyles(createStyles);
  const formatLength = (bars) => `${(bars / barCount) * 100}%`;
  const loopStyle = loop && {
    left: formatLength(loop.startBar - 1),
    width: formatLength(loop.endBar - loop.startBar + 1),
  };
  return (
    <View style={styles.track}>
      <Segments sections={sections} barCount={barCount} />
      <View style={[styles.fill, { width: formatLength(barIndex) }]} />
      {loop && <View style={[styles.fill, styles.loop, loopStyle]} />}
      <View style={[styles.thumb, { left: formatLength(barIndex + 0.5) }]} />
    </View>
  );
}

const createStyles = ({ colors }) => ({
  track: { flexDirection: 'row', alignItems: 'center' },
  segment: { height: TRACK_HEIGHT, marginRight: 3, borderRadius: radii.full },
  fill: {
    position: 'absolute',
    left: 0,
    height: TRACK_HEIGHT,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
  loop: { backgroundColor: colors.accentSecondaryText },
  thumb: {
    position: 'absolute',
    width: THUMB_DIAMETER,
    height: THUMB_DIAMETER,
    marginLeft: -THUMB_DIAMETER / 2,
    borderRadius: radii.full,
    backgroundColor: colors.text,
  },
});
