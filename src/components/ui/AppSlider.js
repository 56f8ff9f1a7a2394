import Slider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';
import { sizes } from '../../constants/tokens';
import { useAppearance } from '../../contexts/AppearanceContext';

/** The platform's slider in the app's colours. Other props are those of the library's Slider. */
export function AppSlider({ accessibilityLabel, ...sliderProps }) {
  const { colors, isDark } = useAppearance();
  return (
    <Slider
      accessibilityLabel={accessibilityLabel}
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.outline}
      thumbTintColor={isDark ? colors.text : colors.accentFill}
      tapToSeek
      style={styles.slider}
      {...sliderProps}
    />
  );
}

const styles = StyleSheet.create({ slider: { flex: 1, height: sizes.touchTarget } });
