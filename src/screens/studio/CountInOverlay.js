import { View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/ui/AppText';
import { radii, sizes } from '../../constants/tokens';
import { useStyles } from '../../hooks/useStyles';

const DIAMETER = 120;

/** The count-in's beat, above the lower part of the chart so that the first line stays readable. */
export function CountInOverlay({ player }) {
  const styles = useStyles(createStyles);
  const beat = useStore(player, (state) => state.countInBeat);
  if (beat === null) return null;
  return (
    <View testID="count-in" style={styles.circle}>
      <AppText variant="giant" color="onAccent" allowFontScaling={false} isTabular>
        {beat}
      </AppText>
    </View>
  );
}

const createStyles = ({ colors }) => ({
  circle: {
    position: 'absolute',
    bottom: '12%',
    alignSelf: 'center',
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 4 * sizes.outline,
    borderColor: colors.background,
    backgroundColor: colors.accentFill,
    pointerEvents: 'none',
  },
});
