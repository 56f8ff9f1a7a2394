import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Icon } from '../../../components/ui/Icon';
import { Column, Row } from '../../../components/ui/Stack';
import { spacingScale } from '../../../constants/tokens';
import { useAppearance } from '../../../contexts/AppearanceContext';
import { formatCount } from '../../../lib/format';
import { IconCard } from '../common/IconCard';
import { Tile } from '../common/Tile';
import { useDueItems } from '../hooks/useDueItems';
import { PracticeCalendar } from '../progress/PracticeCalendar';
import { ContinueCard } from './ContinueCard';

const SHORTCUTS = [
  { routeName: 'Progress', label: 'Progress', icon: 'stats-chart', color: 'warning' },
  { routeName: 'Reference', label: 'Reference', icon: 'book', color: 'accentSecondaryText' },
  { routeName: 'OwnLessons', label: 'My lessons', icon: 'create', color: 'violet' },
];

/** Everything on the map apart from the lessons. */
export function MapOverview(continueProps) {
  const navigation = useNavigation();
  const { isTablet } = useAppearance();
  const dueCount = useDueItems().length;
  return (
    <Column gap="md">
      <ContinueCard {...continueProps} />
      {dueCount > 0 && (
        <IconCard
          icon="refresh"
          color="rose"
          overline="Daily review"
          title={`${formatCount(dueCount, 'question')} to revisit`}
          onPress={() => navigation.navigate('Review')}
        />
      )}
      <Row gap="sm" align="stretch">
        {SHORTCUTS.map(({ routeName, label, icon, color }) => (
          <Tile
            key={routeName}
            accessibilityLabel={label}
            onPress={() => navigation.navigate(routeName)}
            style={styles.shortcut}
          >
            <Icon name={icon} color={color} />
            <AppText variant="captionStrong" align="center">
              {label}
            </AppText>
          </Tile>
        ))}
      </Row>
      {isTablet && <PracticeCalendar />}
    </Column>
  );
}

const styles = StyleSheet.create({
  shortcut: { flex: 1, gap: spacingScale.xs, paddingHorizontal: spacingScale.xs },
});
