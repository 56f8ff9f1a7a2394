import { ConnectionNotice } from '../../../../components/remote/ConnectionNotice';
import { EmptyView } from '../../../../components/ui/EmptyView';
import { ScreenBody } from '../../../../components/ui/Screen';
import { useStoreActions } from '../../../../contexts/StoresContext';
import { useBusyAction } from '../../../../hooks/useBusyAction';

export function BlockedProfile({ profile, results }) {
  const { unblockMember } = useStoreActions('members');
  const [startUnblocking] = useBusyAction(() => unblockMember(profile));
  return (
    <ScreenBody>
      <ConnectionNotice results={results} />
      <EmptyView
        icon="ban-outline"
        color="textSecondary"
        title={`You blocked @${profile.handle}`}
        message="Their profile and arrangements are hidden, and they can’t follow you."
        action={{ label: 'Unblock', onPress: startUnblocking }}
      />
    </ScreenBody>
  );
}
