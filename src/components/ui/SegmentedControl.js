import { View } from 'react-native';
import { maxFontScales, radii, sizes, spacingScale } from '../../constants/tokens';
import { useStyles } from '../../hooks/useStyles';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Touchable } from './Touchable';

const SEGMENT_INSET = 3;

/** One choice of a few. An option is `{ value, label, icon, accessibilityLabel }`. */
export function SegmentedControl({ accessibilityLabel, options, value, onChange, style }) {
  const styles = useStyles(createStyles);
  return (
    <Row
      role="radiogroup"
      aria-label={accessibilityLabel}
      align="stretch"
      style={[styles.track, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onAccent' : 'textSecondary';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={option.accessibilityLabel ?? option.label}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              {option.icon && <Icon name={option.icon} color={color} size="sm" />}
              {option.label && (
                <AppText
                  variant="captionStrong"
                  color={color}
                  align="center"
                  maxFontSizeMultiplier={maxFontScales.compact}
                >
                  {option.label}
                </AppText>
              )}
            </View>
          </Touchable>
        );
      })}
    </Row>
  );
}

const createStyles = ({ colors }) => ({
  track: {
    borderRadius: radii.field,
    borderWidth: sizes.outline,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  target: {
    flex: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    padding: SEGMENT_INSET,
  },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacingScale.xs,
    borderRadius: radii.badge,
  },
  selected: { backgroundColor: colors.accentFill },
});
