import { StyleSheet } from 'react-native';
import { AppText } from '../../../../components/ui/AppText';
import { Avatar } from '../../../../components/ui/Avatar';
import { Column, Row } from '../../../../components/ui/Stack';
import { sizes, spacingScale } from '../../../../constants/tokens';
import { formatNumber } from '../../../../lib/format';

/** The content of a leaderboard row. `entry.rank` is null for a player without a rank. */
export function RankRow({ entry: { displayName, points, rank, isOwn, isBlocked }, caption }) {
  return (
    <Row gap="sm" style={styles.row}>
      <AppText
        variant="bodyStrong"
        color="textSecondary"
        align="center"
        isTabular
        style={styles.rank}
      >
        {rank === null ? '–' : formatNumber(rank)}
      </AppText>
      <Avatar name={displayName} color={isBlocked ? 'textSecondary' : undefined} />
      <Column isFlexible style={styles.name}>
        <Row gap="xs">
          <AppText
            variant="bodyStrong"
            color={isBlocked ? 'textSecondary' : 'text'}
            numberOfLines={1}
            style={styles.shrinking}
          >
            {displayName}
          </AppText>
          {isOwn && <AppText variant="bodyStrong">(you)</AppText>}
        </Row>
        {caption && (
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        )}
      </Column>
      <AppText variant="bodyStrong" isTabular>
        {formatNumber(points)}
        <AppText variant="caption" color="textSecondary">
          {' pts'}
        </AppText>
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.row, paddingVertical: spacingScale.sm },
  rank: { minWidth: spacingScale.xl },
  name: { paddingLeft: spacingScale.xs },
  shrinking: { flexShrink: 1 },
});
