import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/ui/AppText';
import { Avatar } from '../../../../components/ui/Avatar';
import { Icon } from '../../../../components/ui/Icon';
import { Column, FLEXIBLE, Row } from '../../../../components/ui/Stack';
import { Touchable } from '../../../../components/ui/Touchable';
import { alphaSuffixes, radii, sizes, spacingScale } from '../../../../constants/tokens';
import { useAppearance } from '../../../../contexts/AppearanceContext';
import { useIsShortWindow } from '../../../../hooks/useIsShortWindow';
import { formatNumber } from '../../../../lib/format';
import { useEntryControl } from './useEntryControl';

// The indexes of the entries from left to right.
const ENTRY_INDEXES = [1, 0, 2];
// Tied players share a rank, and with it a colour and a height.
const MEDALS_BY_RANK = {
  1: { color: 'warning', height: 84 },
  2: { color: 'textSecondary', height: 62 },
  3: { color: 'bronze', height: 46 },
};
const ZERO_ALPHA_SUFFIX = '00';

function Pedestal({ rank }) {
  const { colors } = useAppearance();
  const { color, height } = MEDALS_BY_RANK[rank];
  return (
    <LinearGradient
      colors={[colors[color] + alphaSuffixes.tint, colors[color] + ZERO_ALPHA_SUFFIX]}
      style={[styles.pedestal, { minHeight: height }]}
    >
      <AppText variant="largeTitle" color={color} align="center">
        {rank}
      </AppText>
    </LinearGradient>
  );
}

function OccupiedStep({ entry }) {
  const { colors } = useAppearance();
  const isShortWindow = useIsShortWindow();
  const { displayName, points, rank, isOwn } = entry;
  const { color } = MEDALS_BY_RANK[rank];
  const { accessibilityLabel, onPress } = useEntryControl(entry);
  return (
    <Touchable accessibilityLabel={accessibilityLabel} onPress={onPress} style={FLEXIBLE}>
      <Column align="center">
        {rank === 1 && <Icon name="trophy" color={color} size="lg" />}
        <View style={[styles.ring, { borderColor: colors[color] }]}>
          <Avatar name={displayName} color={color} isLarge={!isShortWindow} />
        </View>
      </Column>
      <AppText
        variant="bodyStrong"
        color={isOwn ? 'accentText' : 'text'}
        align="center"
        numberOfLines={1}
      >
        {isOwn ? 'You' : displayName}
      </AppText>
      <AppText variant="caption" color="textSecondary" align="center">
        {formatNumber(points)} pts
      </AppText>
      <Pedestal rank={rank} />
    </Touchable>
  );
}

function VacantStep({ rank }) {
  const { colors } = useAppearance();
  return (
    <Column isFlexible>
      <View style={[styles.ring, styles.vacantRing, { borderColor: colors.textMuted }]}>
        <Icon name="person-outline" color="textMuted" size="lg" />
      </View>
      <AppText variant="caption" color="textSecondary" align="center">
        Nobody yet
      </AppText>
      <Pedestal rank={rank} />
    </Column>
  );
}

/** The first three of `entries` (listLeaderboardEntries), with a vacant step for each missing one. */
export function Podium({ entries }) {
  return (
    <Row align="flex-end" gap="sm">
      {ENTRY_INDEXES.map((index) =>
        entries[index] ? (
          <OccupiedStep key={index} entry={entries[index]} />
        ) : (
          <VacantStep key={index} rank={index + 1} />
        ),
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignSelf: 'center',
    marginVertical: spacingScale.xs,
    padding: 2 * sizes.outline,
    borderWidth: 2 * sizes.outline,
    borderRadius: radii.full,
  },
  vacantRing: { padding: spacingScale.lg, borderWidth: sizes.outline, borderStyle: 'dashed' },
  pedestal: {
    marginTop: spacingScale.xs,
    paddingTop: spacingScale.sm,
    borderTopLeftRadius: radii.field,
    borderTopRightRadius: radii.field,
  },
});
