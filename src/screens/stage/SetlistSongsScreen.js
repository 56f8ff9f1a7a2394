import { useState } from 'react';
import { Button } from '../../components/ui/Button';
import { Divider } from '../../components/ui/Card';
import { EmptyView } from '../../components/ui/EmptyView';
import { Screen, ScreenFooter } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SearchField } from '../../components/ui/SearchField';
import { SplitPanes } from '../../components/ui/SplitPanes';
import { Column } from '../../components/ui/Stack';
import { VirtualList } from '../../components/ui/VirtualList';
import { sizes, spacingScale } from '../../constants/tokens';
import { useAppStore, useStoreActions } from '../../contexts/StoresContext';
import { useBusyAction } from '../../hooks/useBusyAction';
import { useSongSearch } from '../../hooks/useSongSearch';
import { useStyles } from '../../hooks/useStyles';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { formatCount } from '../../lib/format';
import { SelectableSongRow } from './editor/SelectableSongRow';
import { SelectedSongs } from './editor/SelectedSongs';

// FlashList would otherwise keep the old first row in view when the results change.
const NO_POSITION_TRACKING = { disabled: true };

/** Appends library songs to a setlist, in the order in which they are selected. */
export function SetlistSongsScreen({ route, navigation }) {
  const { setlistId } = route.params;
  const styles = useStyles(createStyles);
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
  const renderSong = ({ item: song }) => (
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
          <Column isFlexible gap="sm" style={styles.column}>
            <SearchField label="Search your library" value={query} onChangeText={setQuery} />
            <VirtualList
              data={songs}
              keyExtractor={(song) => song.id}
              renderItem={renderSong}
              ItemSeparatorComponent={Divider}
              ListEmptyComponent={
                <EmptyView
                  icon="search"
                  title="No songs match"
                  message="Try part of the title, the artist or the lyrics."
                />
              }
              maintainVisibleContentPosition={NO_POSITION_TRACKING}
              keyboardDismissMode="on-drag"
              keyboardShouldPersistTaps="handled"
            />
          </Column>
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

const createStyles = ({ gutter }) => ({
  column: {
    width: '100%',
    maxWidth: sizes.contentWidth + 2 * gutter,
    alignSelf: 'center',
    paddingHorizontal: gutter,
    paddingTop: spacingScale.xs,
  },
});
