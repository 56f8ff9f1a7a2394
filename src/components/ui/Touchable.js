import { Pressable, StyleSheet } from 'react-native';
import { useHaptics } from '../../hooks/useHaptics';

/**
 * The base of every control: it has a role and a label, and shows that it is pressed. `haptic` is
 * the feedback kind, or null for none.
 */
export function Touchable({
  accessibilityLabel,
  role = 'button',
  haptic = 'selection',
  isDisabled = false,
  onPress,
  style,
  ...pressableProps
}) {
  const playHaptic = useHaptics();
  if (!accessibilityLabel) throw new TypeError('Touchable requires a non-empty accessibilityLabel');

  function handlePress(event) {
    if (haptic) playHaptic(haptic);
    onPress?.(event);
  }

  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
