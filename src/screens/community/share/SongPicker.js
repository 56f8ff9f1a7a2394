import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { SongChoiceList } from '../../../components/music/SongChoiceList';
import { SongCover } from '../../../components/music/SongCover';
import { SummaryLayout } from '../../../components/SummaryLayout';
import { Badge } from '../../../components/ui/Badge';
import { EmptyView } from '../../../components/ui/EmptyView';
import { ListRow } from '../../../components/ui/ListRow';
import { sizes } from '../../../constants/tokens';
import { useAppStore } from '../../../contexts/StoresContext';
import { useSongSearch } from '../../../hooks/useSongSearch';
import { SharingSummary } from './SharingSummary';
import { useFindShare } from './useFindShare';

const SHARED_BADGE = <Badge label="Shared" icon="people" color="accentSecondaryText" />;

export function SongPicker() {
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

  const renderSong = (song) => (
    <ListRow
      leading={<SongCover title={song.title} size={sizes.touchTarget} />}
      title={song.title}
      subtitle={song.artist || null}
      trailing={findShare(song.id) && SHARED_BADGE}
      onPress={() => navigation.navigate('ShareArrangement', { songId: song.id })}
    />
  );
  const renderSongs = () => (
    <SongChoiceList
      songs={matchingSongs}
      query={searchText}
      onChangeQuery={setSearchText}
      renderSong={renderSong}
    />
  );
  return <SummaryLayout summary={<SharingSummary />} renderDetails={renderSongs} />;
}
