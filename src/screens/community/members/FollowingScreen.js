import { useStoreActions } from '../../../contexts/StoresContext';
import { getFollowsQuery } from '../../../lib/members/queries';
import { MemberPage } from './MemberPage';
import { RelationList } from './relations/RelationList';

const SUMMARY_PROPS = {
  label: 'Following',
  subtitle: 'What they share appears in Community, under Following.',
};
const EMPTY_VIEW_PROPS = {
  icon: 'people-outline',
  title: 'You follow nobody yet',
  message: 'Follow players in Community, and what they share appears under Following.',
};

export function FollowingScreen() {
  const { followMember, unfollowMember } = useStoreActions('members');
  return (
    <MemberPage title="Players you follow" isOnAnyPlan>
      <RelationList
        getQuery={getFollowsQuery}
        memberIdField="followeeId"
        subject="the players you follow"
        summaryProps={SUMMARY_PROPS}
        emptyViewProps={EMPTY_VIEW_PROPS}
        removeLabel="Unfollow"
        removedLabel="Unfollowed"
        onRemove={unfollowMember}
        onRestore={followMember}
      />
    </MemberPage>
  );
}
