import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Icon } from '../../../components/ui/Icon';
import { Row } from '../../../components/ui/Stack';
import { spacingScale } from '../../../constants/tokens';
import { Tile, WRAPPING } from '../common/Tile';

// Four tiles of this width fit a 375-point phone.
const MIN_TILE_WIDTH = 79;
// The tiles wrap in pairs, so a narrow screen or large text gives two even rows.
const SHORTCUT_PAIRS = [
  [
    { routeName: 'Progress', label: 'Progress', icon: 'stats-chart', color: 'warning' },
    { routeName: 'Reference', label: 'Reference', icon: 'book', color: 'accentText' },
  ],
  [
    { routeName: 'OwnLessons', label: 'My lessons', icon: 'create', color: 'violet' },
    { routeName: 'Teachers', label: 'Teachers', icon: 'easel', color: 'accentSecondaryText' },
  ],
];

function ShortcutTile({ routeName, label, icon, color }) {
  const navigation = useNavigation();
  return (
    <Tile
      accessibilityLabel={label}
      onPress={() => navigation.navigate(routeName)}
      style={styles.tile}
    >
      <Icon name={icon} color={color} />
      <AppText variant="captionStrong">{label}</AppText>
    </Tile>
  );
}

export function MapShortcuts() {
  return (
    <Row gap="sm" style={WRAPPING}>
      {SHORTCUT_PAIRS.map(([first, second]) => (
        <Row key={first.routeName} gap="sm" style={styles.pair}>
          <ShortcutTile {...first} />
          <ShortcutTile {...second} />
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  pair: { flexGrow: 1 },
  tile: {
    flexGrow: 1,
    minWidth: MIN_TILE_WIDTH,
    gap: spacingScale.xs,
    paddingHorizontal: spacingScale.xs / 2,
  },
});
