import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Card } from '../../../../components/ui/Card';
import { Icon } from '../../../../components/ui/Icon';
import { ListRow } from '../../../../components/ui/ListRow';
import { formatCount } from '../../../../lib/format';
import { describeStanding, formatOrdinal } from '../../../../lib/members/leaderboard';
import { RankRow } from './RankRow';
import { useStanding } from './useStanding';

function StandingCard({ profile, topResult }) {
  const navigation = useNavigation();
  const { id, displayName, points } = profile;
  const standing = useStanding(points, topResult);
  const caption = describeStanding({ points, standing, topProfiles: topResult.documents });
  const details = [standing && formatOrdinal(standing.rank), formatCount(points, 'point'), caption];
  return (
    <Card
      isSelected
      accessibilityLabel={`You: ${details.filter(Boolean).join(', ')}`}
      onPress={() => navigation.navigate('Member', { userId: id })}
      style={styles.card}
    >
      <RankRow
        entry={{ displayName, points, rank: standing?.rank ?? null, isOwn: true }}
        caption={caption}
      />
    </Card>
  );
}

/** The user's pinned row, or the way to get one if `profile` is null. */
export function OwnRankCard({ profile, topResult }) {
  const navigation = useNavigation();
  if (profile) return <StandingCard profile={profile} topResult={topResult} />;
  return (
    <Card
      isSelected
      accessibilityLabel="Join the leaderboard"
      onPress={() => navigation.navigate('ChooseHandle')}
      style={styles.card}
    >
      <ListRow
        icon="at"
        title="Join the leaderboard"
        subtitle="Choose a handle to get your rank"
        trailing={<Icon name="chevron-forward" color="textMuted" />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 0 } });
