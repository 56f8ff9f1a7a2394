import { AccountGate } from '../../../components/remote/AccountGate';
import { Screen } from '../../../components/ui/Screen';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';

/** The frame of a pushed community screen. With `isOnAnyPlan` it needs a sign-in but not Premium. */
export function MemberPage({ title, headerAction, isOnAnyPlan = false, children }) {
  return (
    <Screen>
      <ScreenHeader title={title}>{headerAction}</ScreenHeader>
      <AccountGate
        feature={isOnAnyPlan ? undefined : 'community'}
        icon="people-outline"
        title="Play with others"
        message="Share your arrangements, follow other players and climb the leaderboard."
      >
        {children}
      </AccountGate>
    </Screen>
  );
}
