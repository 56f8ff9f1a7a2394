import { format } from 'date-fns/format';
import { Button } from '../../../../components/ui/Button';
import { ListRow } from '../../../../components/ui/ListRow';
import { useStoreActions } from '../../../../contexts/StoresContext';
import { useHasFeature } from '../../../../hooks/useHasFeature';
import { useRemoteQuery } from '../../../../hooks/useRemoteQuery';
import { useRunAction } from '../../../../hooks/useRunAction';
import { getProfileQuery } from '../../../../lib/members/queries';
import { MemberRow } from '../MemberRow';

/** A followed or blocked player. The relation can be removed also when the profile cannot be read. */
export function RelationRow({
  memberId,
  createdAt,
  removeLabel,
  removedLabel,
  onRemove,
  onRestore,
}) {
  const { showToast } = useStoreActions('toasts');
  const runAction = useRunAction();
  const hasCommunity = useHasFeature('community');
  const { documents } = useRemoteQuery(() => (hasCommunity ? getProfileQuery(memberId) : null));
  const profile = documents?.[0];
  const member = profile ?? { id: memberId, displayName: 'a player' };

  async function removeRelation() {
    await onRemove(member);
    if (!profile) return;
    showToast({
      message: `${removedLabel} @${profile.handle}`,
      action: { label: 'Undo', onPress: () => runAction(() => onRestore(member)) },
    });
  }

  const removeButton = (
    <Button
      label={removeLabel}
      accessibilityLabel={`${removeLabel} ${member.displayName}`}
      variant="raised"
      isCompact
      onPress={() => runAction(removeRelation)}
    />
  );
  if (profile) return <MemberRow profile={profile} trailing={removeButton} />;
  return (
    <ListRow
      icon="person-outline"
      iconColor="textSecondary"
      title="A player"
      subtitle={`Since ${format(createdAt, 'd MMM yyyy')}`}
      trailing={removeButton}
    />
  );
}
