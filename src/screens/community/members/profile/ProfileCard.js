import { useNavigation } from '@react-navigation/native';
import { AppText } from '../../../../components/ui/AppText';
import { Divider, FeaturedCard } from '../../../../components/ui/Card';
import { Column, FLEXIBLE, Row } from '../../../../components/ui/Stack';
import { Touchable } from '../../../../components/ui/Touchable';
import { formatNumber } from '../../../../lib/format';
import { MemberIdentity } from '../MemberIdentity';
import { useRelations } from '../useRelations';

// Three labels share the width of a phone.
const MAX_LABEL_SCALE = 1.3;

function Statistic({ label, value, color, testID }) {
  return (
    <Column accessible isFlexible align="center">
      <AppText testID={testID} variant="title" color={color} isTabular>
        {formatNumber(value)}
      </AppText>
      <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
        {label}
      </AppText>
    </Column>
  );
}

function FollowingStatistic() {
  const navigation = useNavigation();
  const followingCount = useRelations().followedIds.size;
  return (
    <Touchable
      accessibilityLabel={`Following ${followingCount}`}
      onPress={() => navigation.navigate('Following')}
      style={FLEXIBLE}
    >
      <Statistic label="Following" value={followingCount} color="accentText" />
    </Touchable>
  );
}

export function ProfileCard({ profile: { displayName, handle, bio, points, followers }, isOwn }) {
  return (
    <FeaturedCard>
      <MemberIdentity displayName={displayName} handle={handle} />
      {bio !== '' && <AppText>{bio}</AppText>}
      <Divider />
      <Row align="stretch">
        <Statistic testID="point-count" label="Points" value={points} />
        <Statistic
          testID="follower-count"
          label={followers === 1 ? 'Follower' : 'Followers'}
          value={followers}
        />
        {isOwn && <FollowingStatistic />}
      </Row>
    </FeaturedCard>
  );
}
