import { View } from 'react-native';
import { radii } from '../../constants/tokens';
import { useStyles } from '../../hooks/useStyles';
import { clampNumber, createRange } from '../../lib/numbers';
import { Row } from './Stack';

const SEGMENT_HEIGHT = 6;
const MAX_SEGMENT_COUNT = 12;

/** Shows `value` of `total`, as one segment for each step if there are few. */
export function SegmentedProgress({ accessibilityLabel, value, total }) {
  const styles = useStyles(createStyles);
  const segmentCount = total <= MAX_SEGMENT_COUNT ? total : 1;
  const filledCount = (value / total) * segmentCount;
  return (
    <Row
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={Math.min(value, total)}
      gap="xs"
    >
      {createRange(0, segmentCount - 1).map((index) => (
        <View key={index} style={styles.segment}>
          <View
            style={[styles.fill, { width: `${clampNumber(filledCount - index, 0, 1) * 100}%` }]}
          />
        </View>
      ))}
    </Row>
  );
}

const createStyles = ({ colors }) => ({
  segment: {
    flex: 1,
    height: SEGMENT_HEIGHT,
    borderRadius: radii.full,
    backgroundColor: colors.outline,
    overflow: 'hidden',
  },
  fill: { height: SEGMENT_HEIGHT, backgroundColor: colors.accent },
});
