import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { SongCover } from '../../../components/music/SongCover';
import { Badge } from '../../../components/ui/Badge';
import { Divider } from '../../../components/ui/Card';
import { EmptyView } from '../../../components/ui/EmptyView';
import { ListRow } from '../../../components/ui/ListRow';
import { SearchField } from '../../../components/ui/SearchField';
import { Column } from '../../../components/ui/Stack';
import { VirtualList } from '../../../components/ui/VirtualList';
import { sizes } from '../../../constants/tokens';
import { useAppStore } from '../../../contexts/StoresContext';
import { useSongSearch } from '../../../hooks/useSongSearch';
import { useStyles } from '../../../hooks/useStyles';
import { useFindShare } from './useFindShare';

const SHARED_BADGE = <Badge label="Shared" icon="people" color="accentSecondaryText" />;
const NO_MATCH_VIEW = (
  <EmptyView icon="search" title="No songs match" message="Try part of the title or the artist." />
);

export function SongPicker() {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const findShare = useFindShare();
  const hasSongs = useAppStore('songs', ({ songs }) => songs.length > 0);
  const [searchText, setSearchText] = useState('');
  const matchingSongs = useSongSearch(searchText, 'title');

  if (!hasSongs) {
    return (
      <EmptyView
        icon="musical-notes-outline"
        title="No songs to share yet"
        message="Import or write a song, then share the way you play it."
        action={{
          label: 'Import',
          icon: 'download-outline',
          onPress: () => navigation.navigate('Import'),
        }}
      />
    );
  }

  const renderSong = ({ item: song }) => (
    <ListRow
      leading={<SongCover title={song.title} size={sizes.touchTarget} />}
      title={song.title}
      subtitle={song.artist || null}
      trailing={findShare(song.id) && SHARED_BADGE}
      onPress={() => navigation.navigate('ShareArrangement', { songId: song.id })}
    />
  );
  return (
    <Column isFlexible gap="sm" style={styles.column}>
      <SearchField label="Search your library" value={searchText} onChangeText={setSearchText} />
      <VirtualList
        key={searchText}
        data={matchingSongs}
        keyExtractor={({ id }) => id}
        renderItem={renderSong}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={NO_MATCH_VIEW}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
    </Column>
  );
}

const createStyles = ({ gutter }) => ({
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.contentWidth,
    paddingHorizontal: gutter,
  },
});
