import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/ui/Button';
import { useStoreActions } from '../../../contexts/StoresContext';
import { useBusyAction } from '../../../hooks/useBusyAction';
import { useUid } from '../../../hooks/useRemoteQuery';
import { useOwnProfile } from './useOwnProfile';
import { useRelations } from './useRelations';

/** Follows or unfollows `member`, which is `{ id, displayName }`. It is absent for the user's own id. */
export function FollowButton({ member: { id, displayName }, isProminent = false }) {
  const navigation = useNavigation();
  const uid = useUid();
  const { followMember, unfollowMember } = useStoreActions('members');
  const { profile, result } = useOwnProfile();
  const isFollowed = useRelations().followedIds.has(id);
  const [toggleFollow] = useBusyAction(isFollowed ? unfollowMember : followMember);
  if (id === uid) return null;

  function handlePress() {
    const member = { id, displayName };
    if (profile) toggleFollow(member);
    else navigation.navigate('ChooseHandle', { memberToFollow: member });
  }

  const label = isFollowed ? 'Following' : 'Follow';
  return (
    <Button
      label={label}
      accessibilityLabel={`${label} ${displayName}`}
      accessibilityHint={isFollowed ? 'Unfollows this player' : undefined}
      icon={isFollowed ? 'checkmark' : 'add'}
      variant={isProminent && !isFollowed ? 'filled' : 'raised'}
      isCompact={!isProminent}
      isDisabled={result.documents === null}
      onPress={handlePress}
    />
  );
}
