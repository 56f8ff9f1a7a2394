import { EmptyView } from '../../../components/ui/EmptyView';
import { useRemoteQuery } from '../../../hooks/useRemoteQuery';
import { FOLLOWING_FEED } from '../../../lib/arrangements/feeds';
import { useRelations } from '../members/useRelations';
import { ArrangementList } from './ArrangementList';
import { useFeed } from './useFeed';

export function FollowingFeed({ onShowLatest }) {
  const { followedIds } = useRelations();
  // The server writes the feed items some time after a follow, so the first page is also observed.
  const feedItems = useRemoteQuery(FOLLOWING_FEED.getQuery).documents;
  const listProps = useFeed(FOLLOWING_FEED, {
    isIncluded: ({ ownerId }) => followedIds.has(ownerId),
    revision: feedItems?.map(({ id }) => id).join(),
  });
  const isFollowingAnyone = followedIds.size > 0;
  const emptyView = (
    <EmptyView
      icon="people-outline"
      title={isFollowingAnyone ? 'Nothing here yet' : 'Follow a few players'}
      message="When someone you follow shares an arrangement, it appears here."
      action={{ label: 'Browse the latest', onPress: onShowLatest }}
    />
  );
  return <ArrangementList {...listProps} emptyView={emptyView} />;
}
