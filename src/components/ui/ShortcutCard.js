import { AppText } from './AppText';
import { Card } from './Card';
import { IconCircle } from './IconCircle';
import { Column, FLEXIBLE } from './Stack';

/** A tile that opens something. Two of them share a Row. */
export function ShortcutCard({ icon, color, title, subtitle, onPress }) {
  return (
    <Card accessibilityLabel={title} onPress={onPress} style={FLEXIBLE}>
      <IconCircle name={icon} color={color} />
      <Column>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {subtitle}
        </AppText>
      </Column>
    </Card>
  );
}
