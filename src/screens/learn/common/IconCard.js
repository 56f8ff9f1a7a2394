import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { IconCircle } from '../../../components/ui/IconCircle';
import { Column } from '../../../components/ui/Stack';
import { spacingScale } from '../../../constants/tokens';

/** A card of one row: an icon, a coloured `overline` and a `title`. With `onPress` it has a chevron. */
export function IconCard({ icon, color = 'accentText', overline, title, onPress, isSelected }) {
  return (
    <Card
      accessibilityLabel={`${overline}: ${title}`}
      isSelected={isSelected}
      onPress={onPress}
      style={styles.card}
    >
      <IconCircle name={icon} color={color} />
      <Column isFlexible>
        <AppText variant="overline" color={color}>
          {overline}
        </AppText>
        <AppText variant="bodyStrong">{title}</AppText>
      </Column>
      {onPress && <Icon name="chevron-forward" color="textMuted" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacingScale.md },
});
