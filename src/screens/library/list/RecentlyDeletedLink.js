import { useNavigation } from '@react-navigation/native';
import { CardList } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { useAppStore } from '../../../contexts/StoresContext';
import { formatCount } from '../../../lib/format';

/** Shown only while there is a deleted song to restore. */
export function RecentlyDeletedLink() {
  const navigation = useNavigation();
  const deletedCount = useAppStore(
    'songs',
    ({ songs, songsById }) => songsById.size - songs.length,
  );
  if (deletedCount === 0) return null;
  return (
    <CardList>
      <ListRow
        icon="trash-outline"
        iconColor="textSecondary"
        title="Recently deleted"
        subtitle={formatCount(deletedCount, 'song')}
        onPress={() => navigation.navigate('RecentlyDeleted')}
      />
    </CardList>
  );
}
