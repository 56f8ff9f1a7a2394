import { StyleSheet } from 'react-native';
import { radii, sizes } from '../../constants/tokens';
import { useAppearance } from '../../contexts/AppearanceContext';
import { getVariantColors } from './controlVariants';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A round button. `variant` is a key of VARIANTS in controlVariants.js. */
export function IconButton({
  icon,
  accessibilityLabel,
  variant = 'quiet',
  diameter = sizes.touchTarget,
  style,
  ...touchableProps
}) {
  const { colors } = useAppearance();
  const { contentColor, ...surfaceColors } = getVariantColors(variant, colors);
  const isLargeIcon = variant === 'quiet' || diameter > sizes.button;
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      style={[styles.button, { width: diameter, height: diameter }, surfaceColors, style]}
      {...touchableProps}
    >
      <Icon name={icon} color={contentColor} size={isLargeIcon ? 'lg' : 'md'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: sizes.outline,
  },
});
