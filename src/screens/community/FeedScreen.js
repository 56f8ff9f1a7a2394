import { AccountGate } from '../../components/remote/AccountGate';
import { Screen } from '../../components/ui/Screen';
import { TabHeader } from '../../components/ui/TabHeader';
import { useUid } from '../../hooks/useRemoteQuery';
import { FeedActions } from './feed/FeedActions';
import { FeedBrowser } from './feed/FeedBrowser';

export function FeedScreen() {
  const uid = useUid();
  return (
    <Screen hasBottomBar>
      <TabHeader title="Community">{uid !== null && <FeedActions />}</TabHeader>
      <AccountGate
        feature="community"
        icon="people-outline"
        title="Play with others"
        message="Share your arrangements, copy other players’ charts and climb the leaderboard."
      >
        <FeedBrowser key={uid} />
      </AccountGate>
    </Screen>
  );
}
