import { View } from 'react-native';
import { radii } from '../../constants/tokens';
import { useStyles } from '../../hooks/useStyles';
import { ListRow } from './ListRow';

const TRACK_WIDTH = 50;
const THUMB_DIAMETER = 26;
const TRACK_PADDING = 2;

/** A ListRow that is one switch: the whole row is its touch target. */
export function SwitchRow({ isOn, onChange, ...rowProps }) {
  const styles = useStyles(createStyles);
  const indicator = (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <View style={styles.thumb} />
    </View>
  );
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={indicator}
      {...rowProps}
    />
  );
}

const createStyles = ({ colors }) => ({
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: radii.full,
    backgroundColor: colors.textMuted,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accentFill },
  thumb: {
    width: THUMB_DIAMETER,
    height: THUMB_DIAMETER,
    borderRadius: radii.full,
    backgroundColor: colors.onAccent,
  },
});
