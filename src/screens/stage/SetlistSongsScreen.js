import { useState } from 'react';
import { SongChoiceList } from '../../components/music/SongChoiceList';
import { Button } from '../../components/ui/Button';
import { EmptyView } from '../../components/ui/EmptyView';
import { Screen, ScreenFooter } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SplitPanes } from '../../components/ui/SplitPanes';
import { useAppStore, useStoreActions } from '../../contexts/StoresContext';
import { useBusyAction } from '../../hooks/useBusyAction';
import { useSongSearch } from '../../hooks/useSongSearch';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { formatCount } from '../../lib/format';
import { SelectableSongRow } from './editor/SelectableSongRow';
import { SelectedSongs } from './editor/SelectedSongs';

/** Appends library songs to a setlist, in the order in which they are selected. */
export function SetlistSongsScreen({ route, navigation }) {
  const { setlistId } = route.params;
  const { isSplit } = useWindowLayout();
  const setlist = useAppStore('setlists', ({ setlistsById }) => setlistsById.get(setlistId));
  const hasLibrarySongs = useAppStore('songs', (state) => state.songs.length > 0);
  const { appendSongs } = useStoreActions('setlists');
  const [query, setQuery] = useState('');
  const [selectedIds, setSelectedIds] = useState([]);
  const songs = useSongSearch(query, 'title');
  const [addSelectedSongs, isBusy] = useBusyAction(async () => {
    await appendSongs(setlistId, selectedIds);
    navigation.goBack();
  });

  const toggleSong = (songId) =>
    setSelectedIds((ids) =>
      ids.includes(songId) ? ids.filter((id) => id !== songId) : [...ids, songId],
    );
  const renderSong = (song) => (
    <SelectableSongRow
      song={song}
      selectionIndex={selectedIds.indexOf(song.id)}
      isInSetlist={setlist.entries.some(({ songId }) => songId === song.id)}
      onToggle={toggleSong}
    />
  );

  const footer = (
    <ScreenFooter>
      <Button
        label={
          selectedIds.length > 0
            ? `Add ${formatCount(selectedIds.length, 'song')}`
            : 'Tap songs in playing order'
        }
        isDisabled={selectedIds.length === 0}
        isBusy={isBusy}
        onPress={addSelectedSongs}
      />
    </ScreenFooter>
  );
  const selectionPane = (
    <>
      <SelectedSongs songIds={selectedIds} onRemove={toggleSong} />
      {footer}
    </>
  );

  return (
    <Screen>
      <ScreenHeader title="Add songs" subtitle={setlist.name} isModal />
      {hasLibrarySongs ? (
        <SplitPanes secondPane={isSplit && selectionPane}>
          <SongChoiceList
            songs={songs}
            query={query}
            onChangeQuery={setQuery}
            renderSong={renderSong}
          />
          {!isSplit && footer}
        </SplitPanes>
      ) : (
        <EmptyView
          icon="musical-notes-outline"
          title="Your library is empty"
          message="Import a chord sheet, and it can go in any setlist."
          action={{
            label: 'Import',
            icon: 'download-outline',
            onPress: () => navigation.navigate('Import'),
          }}
        />
      )}
    </Screen>
  );
}
