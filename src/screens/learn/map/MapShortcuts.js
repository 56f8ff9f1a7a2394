import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Icon } from '../../../components/ui/Icon';
import { Row } from '../../../components/ui/Stack';
import { spacingScale } from '../../../constants/tokens';
import { Tile, WRAPPING } from '../common/Tile';

const MIN_WIDTH_FOR_ONE_ROW = 375;
const SHORTCUTS = [
  { routeName: 'Progress', label: 'Progress', icon: 'stats-chart', color: 'warning' },
  { routeName: 'Reference', label: 'Reference', icon: 'book', color: 'accentText' },
  { routeName: 'OwnLessons', label: 'My lessons', icon: 'create', color: 'violet' },
  { routeName: 'Teachers', label: 'Teachers', icon: 'easel', color: 'accentSecondaryText' },
];

export function MapShortcuts() {
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const hasOneRow = fontScale <= 1 && width >= MIN_WIDTH_FOR_ONE_ROW;
  return (
    <Row gap="sm" align="stretch" style={WRAPPING}>
      {SHORTCUTS.map(({ routeName, label, icon, color }) => (
        <Tile
          key={routeName}
          accessibilityLabel={label}
          onPress={() => navigation.navigate(routeName)}
          style={hasOneRow ? styles.quarterTile : styles.halfTile}
        >
          <Icon name={icon} color={color} />
          <AppText variant="captionStrong" align="center" style={styles.label}>
            {label}
          </AppText>
        </Tile>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  quarterTile: { flex: 1, gap: spacingScale.xs, paddingHorizontal: 0 },
  halfTile: { flexGrow: 1, flexBasis: '40%', flexDirection: 'row', gap: spacingScale.sm },
  label: { flexShrink: 1 },
});
