import { StyleSheet } from 'react-native';
import { alphaSuffixes, maxFontScales, radii, spacingScale } from '../../constants/tokens';
import { useAppearance } from '../../contexts/AppearanceContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Stack';

export function Badge({ label, icon, color = 'textSecondary', style }) {
  const { colors } = useAppearance();
  return (
    <Row
      gap="xs"
      justify="center"
      style={[styles.badge, { backgroundColor: colors[color] + alphaSuffixes.tint }, style]}
    >
      {icon && <Icon name={icon} color={color} size="xs" />}
      <AppText
        variant="captionStrong"
        color={color}
        maxFontSizeMultiplier={maxFontScales.compact}
        style={styles.label}
      >
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: spacingScale.sm,
    paddingVertical: spacingScale.xs,
    borderRadius: radii.full,
  },
  label: { flexShrink: 1 },
});
