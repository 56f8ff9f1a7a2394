import { View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { Column } from '../../components/ui/Stack';
import { Touchable } from '../../components/ui/Touchable';
import { alphaSuffixes, radii, sizes, spacingScale } from '../../constants/tokens';
import { useStyles } from '../../hooks/useStyles';

/**
 * The large target of "Tap the lines". It fills the free height, so it is hit without looking.
 * `isCompact` leaves out the artwork.
 */
export function TapPad({ accessibilityLabel, icon, title, caption, isCompact, onPress }) {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      accessibilityHint={title}
      haptic="impact"
      onPress={onPress}
      style={styles.pad}
    >
      {isCompact ? (
        <Icon name={icon} color="accentText" size="lg" />
      ) : (
        <View style={styles.ring}>
          <View style={styles.ring}>
            <View style={styles.circle}>
              <Icon name={icon} color="onAccent" size="xxl" />
            </View>
          </View>
        </View>
      )}
      <Column gap="xs">
        <AppText variant="captionStrong" color="accentText" align="center">
          {caption}
        </AppText>
        <AppText variant={isCompact ? 'heading' : 'title'} align="center" numberOfLines={2}>
          {title}
        </AppText>
      </Column>
    </Touchable>
  );
}

const createStyles = ({ colors }) => ({
  pad: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacingScale.md,
    padding: spacingScale.md,
    borderRadius: radii.sheet,
    borderWidth: sizes.outline,
    borderColor: colors.accent,
    backgroundColor: colors.selected,
  },
  ring: {
    padding: spacingScale.sm,
    borderRadius: radii.full,
    backgroundColor: colors.accent + alphaSuffixes.tint,
  },
  circle: {
    padding: spacingScale.xxl,
    borderRadius: radii.full,
    backgroundColor: colors.accentFill,
  },
});
