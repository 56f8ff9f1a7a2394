import { useNavigation } from '@react-navigation/native';
import { CardList } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { useRemoteQuery } from '../../hooks/useRemoteQuery';
import { getBlocksQuery, getProfileQuery } from '../../lib/members/queries';

/** Reaches the user's own community records on any plan. It is hidden while there are none. */
export function CommunitySection() {
  const navigation = useNavigation();
  const profile = useRemoteQuery(getProfileQuery).documents?.[0];
  // Blocking needs no profile.
  const hasBlocks = useRemoteQuery(getBlocksQuery).documents?.length > 0;
  if (!profile && !hasBlocks) return null;
  return (
    <>
      <SectionLabel label="Community" />
      <CardList>
        {profile && (
          <ListRow
            icon="at"
            title="Your profile and shares"
            subtitle={`@${profile.handle}`}
            onPress={() => navigation.navigate('Member', { userId: profile.id })}
          />
        )}
        {profile && (
          <ListRow
            icon="people-outline"
            iconColor="violet"
            title="Players you follow"
            onPress={() => navigation.navigate('Following')}
          />
        )}
        <ListRow
          icon="ban-outline"
          iconColor="textSecondary"
          title="Blocked players"
          onPress={() => navigation.navigate('BlockedMembers')}
        />
      </CardList>
    </>
  );
}
