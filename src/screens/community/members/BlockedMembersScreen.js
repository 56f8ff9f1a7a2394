import { useStoreActions } from '../../../contexts/StoresContext';
import { getBlocksQuery } from '../../../lib/members/queries';
import { MemberPage } from './MemberPage';
import { RelationList } from './relations/RelationList';

const SUMMARY_PROPS = {
  label: 'Blocked',
  subtitle: 'Their arrangements are hidden, and they can’t follow you. We don’t tell them.',
};
const EMPTY_VIEW_PROPS = {
  icon: 'shield-checkmark-outline',
  title: 'Nobody is blocked',
  message: 'To block a player, open their profile and then its menu.',
};

export function BlockedMembersScreen() {
  const { blockMember, unblockMember } = useStoreActions('members');
  return (
    <MemberPage title="Blocked players" isOnAnyPlan>
      <RelationList
        getQuery={getBlocksQuery}
        memberIdField="blockedId"
        subject="the players you blocked"
        summaryProps={SUMMARY_PROPS}
        emptyViewProps={EMPTY_VIEW_PROPS}
        removeLabel="Unblock"
        removedLabel="Unblocked"
        onRemove={unblockMember}
        onRestore={blockMember}
      />
    </MemberPage>
  );
}
