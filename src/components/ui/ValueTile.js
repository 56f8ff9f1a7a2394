import { radii, sizes, spacingScale } from '../../constants/tokens';
import { useStyles } from '../../hooks/useStyles';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** A named value that opens its editor. Several share a Row. */
export function ValueTile({ label, value, valueColor, onPress }) {
  const styles = useStyles(createStyles);
  return (
    <Touchable accessibilityLabel={`${label} ${value}`} onPress={onPress} style={styles.tile}>
      <AppText variant="micro" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {label}
      </AppText>
      <AppText variant="button" color={valueColor} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {value}
      </AppText>
    </Touchable>
  );
}

const createStyles = ({ colors }) => ({
  tile: {
    flex: 1,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    paddingVertical: spacingScale.xs,
    borderRadius: radii.field,
    borderWidth: sizes.outline,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceElevated,
  },
});
