import { useEffect } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue } from 'react-native-reanimated';
import { textStyles } from '../../constants/tokens';
import { useAppearance } from '../../contexts/AppearanceContext';
import { useServices } from '../../contexts/ServicesContext';
import { formatDuration } from '../../lib/format';

const MS_PER_SECOND = 1000;
// Fits "100:00".
const WIDTH_EM = 3.6;

// TextInput is the only native view whose text Reanimated can set.
const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

/** Shows the time since the timestamp `startedAt`. It ticks without a React render. */
export function ElapsedTime({ accessibilityLabel, startedAt, variant }) {
  const { colors } = useAppearance();
  const { clock } = useServices();
  const text = useSharedValue('');
  const animatedProps = useAnimatedProps(() => ({ text: text.get(), defaultValue: text.get() }));

  useEffect(() => {
    let timerId;
    function updateText() {
      const elapsedMs = Math.max(clock.getTimestampMs() - startedAt, 0);
      text.set(formatDuration(elapsedMs));
      timerId = setTimeout(updateText, MS_PER_SECOND - (elapsedMs % MS_PER_SECOND));
    }
    updateText();
    return () => clearTimeout(timerId);
  }, [clock, startedAt, text]);

  const { fontFamily, fontSize, lineHeight } = textStyles[variant];
  return (
    <AnimatedTextInput
      aria-label={accessibilityLabel}
      readOnly
      allowFontScaling={false}
      animatedProps={animatedProps}
      style={[
        styles.text,
        {
          fontFamily,
          fontSize,
          height: lineHeight,
          width: fontSize * WIDTH_EM,
          color: colors.text,
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: {
    padding: 0,
    includeFontPadding: false,
    textAlign: 'right',
    fontVariant: ['tabular-nums'],
    pointerEvents: 'none',
  },
});
