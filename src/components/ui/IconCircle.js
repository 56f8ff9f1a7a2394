import { StyleSheet, View } from 'react-native';
import { alphaSuffixes, radii, sizes } from '../../constants/tokens';
import { useAppearance } from '../../contexts/AppearanceContext';
import { Icon } from './Icon';

/** An icon in a circle tinted with its own colour. */
export function IconCircle({ name, color = 'accentText', isLarge = false }) {
  const { colors } = useAppearance();
  const diameter = sizes.iconCircle * (isLarge ? 2 : 1);
  return (
    <View
      style={[
        styles.circle,
        { width: diameter, height: diameter, backgroundColor: colors[color] + alphaSuffixes.tint },
      ]}
    >
      <Icon name={name} color={color} size={isLarge ? 'xl' : 'md'} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
