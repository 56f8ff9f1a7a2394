import { StyleSheet, View } from 'react-native';
import { sizes, spacingScale } from '../../constants/tokens';
import { useAppearance } from '../../contexts/AppearanceContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconCircle } from './IconCircle';
import { Column } from './Stack';
import { Touchable } from './Touchable';

const CHEVRON = <Icon name="chevron-forward" color="textMuted" />;

/** A row of a list or card. A pressable row ends in a chevron unless `trailing` replaces it. */
export function ListRow({
  icon,
  iconColor,
  leading,
  title,
  titleColor,
  subtitle,
  onPress,
  trailing = onPress && CHEVRON,
  ...touchableProps
}) {
  const { isTextCrowded } = useAppearance();
  const content = (
    <>
      {icon && !isTextCrowded && <IconCircle name={icon} color={iconColor} />}
      {!icon && leading}
      <Column isFlexible>
        <AppText variant="bodyStrong" color={titleColor}>
          {title}
        </AppText>
        {subtitle && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </Column>
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      accessibilityLabel={title}
      accessibilityHint={subtitle ?? undefined}
      onPress={onPress}
      style={styles.row}
      {...touchableProps}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.md,
    minHeight: sizes.row,
    paddingVertical: spacingScale.sm,
  },
});
