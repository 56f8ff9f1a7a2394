import { maxFontScales, radii, sizes, spacingScale } from '../../constants/tokens';
import { useStyles } from '../../hooks/useStyles';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Touchable } from './Touchable';

/** A named value that opens its editor. Several share a Row. `icon` follows the value. */
export function ValueTile({ label, value, valueColor, icon, ...touchableProps }) {
  const styles = useStyles(createStyles);
  return (
    <Touchable accessibilityLabel={`${label} ${value}`} style={styles.tile} {...touchableProps}>
      <AppText
        variant="micro"
        color="textSecondary"
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScales.compact}
      >
        {label}
      </AppText>
      <Row style={styles.valueRow}>
        <AppText
          variant="button"
          color={valueColor}
          style={styles.value}
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScales.compact}
        >
          {value}
        </AppText>
        {icon && <Icon name={icon} size="xs" color={valueColor} />}
      </Row>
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
  valueRow: { maxWidth: '100%' },
  value: { flexShrink: 1 },
});
