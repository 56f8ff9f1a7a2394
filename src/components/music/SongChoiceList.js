import { sizes, spacingScale } from '../../constants/tokens';
import { useStyles } from '../../hooks/useStyles';
import { Divider } from '../ui/Card';
import { EmptyView } from '../ui/EmptyView';
import { SearchField } from '../ui/SearchField';
import { Column } from '../ui/Stack';
import { VirtualList } from '../ui/VirtualList';

const NO_MATCH_VIEW = (
  <EmptyView
    icon="search"
    title="No songs match"
    message="Search by title, artist or a few words of the lyrics."
  />
);

const getSongId = (song) => song.id;

/** A search field above the `songs` that match `query`. `renderSong(song)` returns a row. */
export function SongChoiceList({ songs, query, onChangeQuery, renderSong }) {
  const styles = useStyles(createStyles);
  return (
    <Column isFlexible gap="sm" style={styles.column}>
      <SearchField label="Search your library" value={query} onChangeText={onChangeQuery} />
      <VirtualList
        data={songs}
        keyExtractor={getSongId}
        renderItem={({ item }) => renderSong(item)}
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
    width: '100%',
    maxWidth: sizes.contentWidth + 2 * gutter,
    alignSelf: 'center',
    paddingHorizontal: gutter,
    paddingTop: spacingScale.xs,
  },
});
