import { CardList } from '../../../components/ui/Card';
import { EmptyView } from '../../../components/ui/EmptyView';
import { IconButton } from '../../../components/ui/IconButton';
import { ListRow } from '../../../components/ui/ListRow';
import { ScreenBody } from '../../../components/ui/Screen';
import { SectionLabel } from '../../../components/ui/SectionLabel';
import { useAppStore } from '../../../contexts/StoresContext';

/** The selection in playing order, which stays in view while a search changes the library list. */
export function SelectedSongs({ songIds, onRemove }) {
  const songsById = useAppStore('songs', (state) => state.songsById);
  function renderSong(songId, index) {
    const title = songsById.get(songId)?.title;
    const removeButton = (
      <IconButton
        icon="close"
        accessibilityLabel={`Deselect ${title}`}
        onPress={() => onRemove(songId)}
      />
    );
    return <ListRow key={songId} title={`${index + 1}. ${title}`} trailing={removeButton} />;
  }
  return (
    <ScreenBody>
      {songIds.length === 0 ? (
        <EmptyView icon="list" title="Nothing selected" message="The songs you tap appear here." />
      ) : (
        <>
          <SectionLabel label="Selected" />
          <CardList>{songIds.map(renderSong)}</CardList>
        </>
      )}
    </ScreenBody>
  );
}
