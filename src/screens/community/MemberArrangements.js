import { useNavigation } from '@react-navigation/native';
import { EmptyView } from '../../components/ui/EmptyView';
import { useUid } from '../../hooks/useRemoteQuery';
import { createOwnerFeed } from '../../lib/arrangements/feeds';
import { ArrangementList } from './feed/ArrangementList';
import { useFeed } from './feed/useFeed';
import { useOwnEntries } from './feed/useOwnEntries';

/**
 * The arrangements of `ownerId` under `header`, in a list that scrolls itself. The user's own need no
 * plan. `results` are further useRemoteQuery results for the connection notice.
 */
export function MemberArrangements({ ownerId, results = [], ...listProps }) {
  const List = useUid() === ownerId ? OwnArrangements : OtherArrangements;
  return <List ownerId={ownerId} results={results} showsOwner={false} {...listProps} />;
}

function OwnArrangements({ ownerId, results, ...listProps }) {
  const navigation = useNavigation();
  const ownResult = useOwnEntries();
  const emptyView = (
    <EmptyView
      icon="musical-notes-outline"
      title="You have shared nothing yet"
      message="You earn 5 points for each player who copies one of your arrangements."
      action={{
        label: 'Share a song',
        icon: 'add',
        onPress: () => navigation.navigate('SongToShare'),
      }}
    />
  );
  return (
    <ArrangementList
      {...listProps}
      entries={ownResult.documents}
      results={[ownResult, ...results]}
      emptyView={emptyView}
    />
  );
}

function OtherArrangements({ ownerId, results, ...listProps }) {
  const feedProps = useFeed(createOwnerFeed(ownerId), {
    isIncluded: (entry) => entry.ownerId === ownerId,
  });
  const emptyView = (
    <EmptyView
      icon="musical-notes-outline"
      title="Nothing shared yet"
      message="The arrangements that this player shares will appear here."
    />
  );
  return (
    <ArrangementList
      {...listProps}
      {...feedProps}
      results={[...feedProps.results, ...results]}
      emptyView={emptyView}
    />
  );
}
