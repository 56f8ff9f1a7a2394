import { useNavigation } from '@react-navigation/native';
import { EmptyView } from '../../../components/ui/EmptyView';
import { LATEST_FEED } from '../../../lib/arrangements/feeds';
import { ArrangementList } from './ArrangementList';
import { useFeed } from './useFeed';

export function LatestFeed() {
  const navigation = useNavigation();
  const listProps = useFeed(LATEST_FEED);
  const emptyView = (
    <EmptyView
      icon="musical-notes-outline"
      title="Nothing shared yet"
      message="Be the first. Share the way you play a song, with or without its lyrics."
      action={{
        label: 'Share a song',
        icon: 'add',
        onPress: () => navigation.navigate('SongToShare'),
      }}
    />
  );
  return <ArrangementList {...listProps} emptyView={emptyView} />;
}
