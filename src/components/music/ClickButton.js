import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { iconSizes, radii, sizes } from '../../constants/tokens';
import { useAppearance } from '../../contexts/AppearanceContext';
import { getVariantColors } from '../ui/controlVariants';
import { Touchable } from '../ui/Touchable';

// Ionicons has no metronome.
const METRONOME_PATH = 'M9.5 3h5L19 21H5L9.5 3ZM6.3 16h11.4M12 16l7-10';

export function ClickButton({ isOn, onChange }) {
  const { colors } = useAppearance();
  const { contentColor, ...surfaceColors } = getVariantColors(isOn ? 'active' : 'raised', colors);
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      accessibilityLabel="Click"
      onPress={() => onChange(!isOn)}
      style={[styles.button, surfaceColors]}
    >
      <Svg width={iconSizes.md} height={iconSizes.md} viewBox="0 0 24 24">
        <Path
          d={METRONOME_PATH}
          fill="none"
          stroke={colors[contentColor]}
          strokeWidth={1.8}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: sizes.outline,
  },
});
