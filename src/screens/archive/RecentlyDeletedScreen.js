import { useMemo, useState } from 'react';
import { SummaryList } from '../../components/SummaryLayout';
import { Button } from '../../components/ui/Button';
import { Divider } from '../../components/ui/Card';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { EmptyView } from '../../components/ui/EmptyView';
import { Screen, ScreenBody } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { DELETED_SONG_RETENTION_DAYS } from '../../constants/limits';
import { useServices } from '../../contexts/ServicesContext';
import { useAppStore, useStoreActions } from '../../contexts/StoresContext';
import { useRunAction } from '../../hooks/useRunAction';
import { listDeletedSongs } from '../../lib/archive/deletedSongs';
import { formatCount } from '../../lib/format';
import { ArchiveCard } from './ArchiveCard';
import { DeletedSongRow } from './deleted/DeletedSongRow';

const RETENTION_MESSAGE = `A deleted song waits here for ${DELETED_SONG_RETENTION_DAYS} days, with its settings and backing track.`;

const describeSongs = (songs) =>
  songs.length === 1 ? `“${songs[0].title}”` : formatCount(songs.length, 'song');

export function RecentlyDeletedScreen({ navigation }) {
  const { clock } = useServices();
  const runAction = useRunAction();
  const { restoreSong, eraseSongs } = useStoreActions('songs');
  const { deleteUnusedTracks } = useStoreActions('tracks');
  const { showToast } = useStoreActions('toasts');
  const songsById = useAppStore('songs', (state) => state.songsById);
  const items = useMemo(
    () => listDeletedSongs(songsById, clock.getTimestampMs()),
    [songsById, clock],
  );
  const songs = items.map(({ song }) => song);
  const [erasure, setErasure] = useState({ songs: [], isVisible: false });

  const confirmErasure = (erasedSongs) => setErasure({ songs: erasedSongs, isVisible: true });
  const handleRestore = (song) =>
    runAction(async () => {
      await restoreSong(song.id);
      showToast({ message: `“${song.title}” is back in your library` });
    });
  const handleErase = () =>
    runAction(async () => {
      await eraseSongs(erasure.songs.map(({ id }) => id));
      await deleteUnusedTracks();
    });

  return (
    <Screen>
      <ScreenHeader title="Recently deleted" />
      {items.length === 0 ? (
        <ScreenBody>
          <EmptyView
            icon="trash-outline"
            title="No deleted songs"
            message={RETENTION_MESSAGE}
            action={{ label: 'Go back', onPress: () => navigation.goBack() }}
          />
        </ScreenBody>
      ) : (
        <SummaryList
          summary={
            <ArchiveCard
              label="Not in your library"
              title={formatCount(songs.length, 'deleted song')}
              subtitle={RETENTION_MESSAGE}
              songs={songs}
            />
          }
          actions={
            <Button label="Erase all" variant="destructive" onPress={() => confirmErasure(songs)} />
          }
          data={items}
          keyExtractor={({ song }) => song.id}
          renderItem={({ item }) => (
            <DeletedSongRow {...item} onRestore={handleRestore} onErase={confirmErasure} />
          )}
          ItemSeparatorComponent={Divider}
        />
      )}
      <ConfirmSheet
        isVisible={erasure.isVisible}
        title={`Erase ${describeSongs(erasure.songs)}?`}
        message="An erased song cannot be brought back."
        confirmLabel="Erase for good"
        onConfirm={handleErase}
        onClose={() => setErasure({ ...erasure, isVisible: false })}
      />
    </Screen>
  );
}
