import { ActivityIndicator, StyleSheet } from 'react-native';
import { radii, sizes, spacingScale } from '../../constants/tokens';
import { useAppearance } from '../../contexts/AppearanceContext';
import { AppText } from './AppText';
import { getVariantColors } from './controlVariants';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** `variant` is a key of VARIANTS in controlVariants.js. A screen has one full-size "filled". */
export function Button({
  label,
  accessibilityLabel = label,
  icon,
  variant = 'filled',
  isCompact = false,
  isBusy = false,
  onPress,
  style,
  ...touchableProps
}) {
  const { colors, isTextCrowded } = useAppearance();
  // Two full-size buttons in a row have the width for their labels only.
  const isLabelOnly = isTextCrowded && !isCompact;
  const { contentColor, ...surfaceColors } = getVariantColors(variant, colors);
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isBusy}
      haptic={variant === 'filled' ? 'impact' : 'selection'}
      onPress={isBusy ? undefined : onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        isLabelOnly && styles.labelOnly,
        surfaceColors,
        style,
      ]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {icon && !isBusy && !isLabelOnly && (
        <Icon name={icon} color={contentColor} size={isCompact ? 'sm' : 'md'} />
      )}
      <AppText
        variant={isCompact ? 'captionStrong' : 'button'}
        color={contentColor}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

/** The style of a plain, compact Button at the end of a Row, which aligns its label with the Row's edge. */
export const FLUSH_END = { marginRight: -spacingScale.md };

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacingScale.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacingScale.lg,
    borderRadius: radii.button,
    borderWidth: sizes.outline,
  },
  compact: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacingScale.md,
    borderRadius: radii.field,
  },
  labelOnly: { paddingHorizontal: spacingScale.sm },
  label: { flexShrink: 1, paddingVertical: spacingScale.xs },
});
