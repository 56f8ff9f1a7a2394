import { RemoteContent } from '../../../components/remote/RemoteContent';
import { EmptyView } from '../../../components/ui/EmptyView';
import { ScreenBody } from '../../../components/ui/Screen';
import { useHasFeature } from '../../../hooks/useHasFeature';
import { useRemoteQuery, useUid } from '../../../hooks/useRemoteQuery';
import { getProfileQuery } from '../../../lib/members/queries';
import { MemberPage } from './MemberPage';
import { BlockedProfile } from './profile/BlockedProfile';
import { MemberMenu } from './profile/MemberMenu';
import { NoProfileView } from './profile/NoProfileView';
import { ProfileBody } from './profile/ProfileBody';
import { useRelations } from './useRelations';

/** The profile of `route.params.userId`. The user's own stays open after the plan has lapsed. */
export function MemberScreen({ route, navigation }) {
  const { userId } = route.params;
  const isOwn = useUid() === userId;
  const canRead = useHasFeature('community') || isOwn;
  const profileResult = useRemoteQuery(() => (canRead ? getProfileQuery(userId) : null));
  const { blockedIds, results: relationResults } = useRelations();
  const results = [profileResult, ...relationResults];
  const profile = profileResult.documents?.[0];
  const isBlocked = blockedIds.has(userId);

  function renderProfile() {
    if (profile && isBlocked) return <BlockedProfile profile={profile} results={results} />;
    if (profile) return <ProfileBody profile={profile} isOwn={isOwn} results={results} />;
    if (isOwn) return <NoProfileView />;
    return (
      <ScreenBody>
        <EmptyView
          icon="person-outline"
          title="This player has left"
          message="Their profile and arrangements are no longer here."
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      </ScreenBody>
    );
  }

  return (
    <MemberPage
      title={isOwn ? 'Your profile' : 'Player'}
      isOnAnyPlan={isOwn}
      headerAction={profile && !isOwn && <MemberMenu profile={profile} isBlocked={isBlocked} />}
    >
      <RemoteContent results={results} subject="this profile">
        {renderProfile}
      </RemoteContent>
    </MemberPage>
  );
}
