import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { Touchable } from '../../components/ui/Touchable';
import { radii, spacingScale } from '../../constants/tokens';
import { useStyles } from '../../hooks/useStyles';

const MIN_HEIGHT = 120;

/** The large target of "Tap the lines". It fills the free height, so it is hit without looking. */
export function TapPad({ accessibilityLabel, icon, title, caption, onPress }) {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      accessibilityHint={title}
      haptic="impact"
      onPress={onPress}
      style={styles.pad}
    >
      <Icon name={icon} color="onAccent" size="xl" />
      <AppText variant="captionStrong" color="onAccent" align="center">
        {caption}
      </AppText>
      <AppText variant="title" color="onAccent" align="center" numberOfLines={3}>
        {title}
      </AppText>
    </Touchable>
  );
}

const createStyles = ({ colors }) => ({
  pad: {
    flexGrow: 1,
    minHeight: MIN_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacingScale.sm,
    padding: spacingScale.lg,
    borderRadius: radii.sheet,
    backgroundColor: colors.accentFill,
  },
});
