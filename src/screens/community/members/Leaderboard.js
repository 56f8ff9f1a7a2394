import { ConnectionNotice } from '../../../components/remote/ConnectionNotice';
import { RemoteContent } from '../../../components/remote/RemoteContent';
import { ScreenBody, ScreenFooter } from '../../../components/ui/Screen';
import { SplitPanes } from '../../../components/ui/SplitPanes';
import { useIsShortWindow } from '../../../hooks/useIsShortWindow';
import { useRemoteQuery, useUid } from '../../../hooks/useRemoteQuery';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { listLeaderboardEntries } from '../../../lib/members/leaderboard';
import { getLeaderboardQuery } from '../../../lib/members/queries';
import { OwnRankCard } from './leaderboard/OwnRankCard';
import { Podium } from './leaderboard/Podium';
import { PointRules } from './leaderboard/PointRules';
import { RankList } from './leaderboard/RankList';
import { useOwnProfile } from './useOwnProfile';
import { useRelations } from './useRelations';

/** The top 50 and the user's own rank. It fills its parent, scrolls itself and shows its own notices. */
export function Leaderboard() {
  const uid = useUid();
  const { isSplit } = useWindowLayout();
  const isShortWindow = useIsShortWindow();
  const topResult = useRemoteQuery(getLeaderboardQuery);
  const { profile, result: profileResult } = useOwnProfile();
  const { blockedIds, results: relationResults } = useRelations();
  const results = [topResult, profileResult, ...relationResults];

  function renderLeaderboard() {
    const entries = listLeaderboardEntries(topResult.documents, { uid, blockedIds });
    const ownRank = <OwnRankCard profile={profile} topResult={topResult} />;
    const podium = (
      <>
        <ConnectionNotice results={results} />
        <Podium entries={entries} />
      </>
    );
    if (isSplit) {
      return (
        <SplitPanes
          secondPane={
            <ScreenBody>
              <RankList entries={entries} />
            </ScreenBody>
          }
        >
          <ScreenBody>
            {isShortWindow && ownRank}
            {podium}
            {!isShortWindow && ownRank}
            <PointRules />
          </ScreenBody>
        </SplitPanes>
      );
    }
    return (
      <>
        <ScreenBody>
          {podium}
          <RankList entries={entries} />
        </ScreenBody>
        <ScreenFooter>{ownRank}</ScreenFooter>
      </>
    );
  }

  return (
    <RemoteContent results={results} subject="the leaderboard">
      {renderLeaderboard}
    </RemoteContent>
  );
}
