import { StyleSheet, View } from 'react-native';
import { alphaSuffixes, radii, sizes } from '../../constants/tokens';
import { useAppearance } from '../../contexts/AppearanceContext';
import { AppText } from './AppText';

const AVATAR_COLORS = ['rose', 'violet', 'accentText', 'accentSecondaryText', 'success', 'warning'];

function getNameColor(name) {
  const codeSum = Array.from(name).reduce((sum, character) => sum + character.codePointAt(0), 0);
  return AVATAR_COLORS[codeSum % AVATAR_COLORS.length];
}

/** A person's initial in a tinted circle. It is decoration: the name always stands beside it. */
export function Avatar({ name, color = getNameColor(name), isLarge = false }) {
  const { colors } = useAppearance();
  const diameter = sizes.iconCircle * (isLarge ? 1.6 : 1);
  const backgroundColor = colors[color] + alphaSuffixes.tint;
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: diameter, height: diameter, backgroundColor }]}
    >
      <AppText variant={isLarge ? 'title' : 'bodyStrong'} color={color} allowFontScaling={false}>
        {Array.from(name)[0]?.toUpperCase()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
