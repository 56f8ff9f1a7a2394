import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { ScrollView } from 'react-native';
import { SyncNotice } from '../../../components/SyncNotice';
import { Button } from '../../../components/ui/Button';
import { Divider } from '../../../components/ui/Card';
import { EmptyView } from '../../../components/ui/EmptyView';
import { ScreenFooter } from '../../../components/ui/Screen';
import { SearchField } from '../../../components/ui/SearchField';
import { SectionLabel } from '../../../components/ui/SectionLabel';
import { Column, FLEXIBLE, Row } from '../../../components/ui/Stack';
import { VirtualList } from '../../../components/ui/VirtualList';
import { spacingScale } from '../../../constants/tokens';
import { useSetting } from '../../../hooks/useSetting';
import { useSongSearch } from '../../../hooks/useSongSearch';
import { useStyles } from '../../../hooks/useStyles';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { formatCount } from '../../../lib/format';
import { DamagedRecordsNotice } from './DamagedRecordsNotice';
import { KeepPractisingCard } from './KeepPractisingCard';
import { PlanUsageCard } from './PlanUsageCard';
import { RecentlyDeletedLink } from './RecentlyDeletedLink';
import { SongMenu } from './SongMenu';
import { SongRow } from './SongRow';
import { SortButton } from './SortButton';

const SIDE_PANEL_WIDTH = 340;

const getSongId = (song) => song.id;

function AddSongButtons() {
  const navigation = useNavigation();
  return (
    <Row gap="sm" align="stretch">
      <Button
        label="Import"
        icon="download-outline"
        style={FLEXIBLE}
        onPress={() => navigation.navigate('Import')}
      />
      <Button
        label="New song"
        icon="add"
        variant="raised"
        style={FLEXIBLE}
        onPress={() => navigation.navigate('SongEditor')}
      />
    </Row>
  );
}

/** The library's search field and list. A wide window moves the cards and actions to a side panel. */
export function SongBrowser() {
  const styles = useStyles(createStyles);
  const hasSidePanel = useWindowLayout().isSplit;
  const [query, setQuery] = useState('');
  const [sortOrder, saveSortOrder] = useSetting('sortOrder');
  const [menu, setMenu] = useState({ song: null, isVisible: false });
  const songs = useSongSearch(query, sortOrder);
  const isSearching = query.trim() !== '';
  const showsCardsInList = !hasSidePanel && !isSearching;

  const openMenu = useCallback((song) => setMenu({ song, isVisible: true }), []);
  const renderSong = useCallback(
    ({ item }) => <SongRow song={item} onOpenMenu={openMenu} />,
    [openMenu],
  );

  const header = (
    <Column gap="sm" style={styles.header}>
      <DamagedRecordsNotice />
      <SyncNotice />
      {showsCardsInList && <KeepPractisingCard />}
      {songs.length > 0 && (
        <SectionLabel label={isSearching ? formatCount(songs.length, 'result') : 'All songs'} />
      )}
    </Column>
  );
  const footer = (
    <Column gap="md" style={styles.footer}>
      {showsCardsInList && <PlanUsageCard />}
      <RecentlyDeletedLink />
    </Column>
  );
  const noResults = (
    <EmptyView
      icon="search"
      title="No songs match"
      message="Search by title, artist or a few words of the lyrics."
      action={{ label: 'Show all songs', onPress: () => setQuery('') }}
    />
  );

  return (
    <Row isFlexible align="stretch">
      <Column isFlexible>
        <Row gap="sm" style={styles.search}>
          <SearchField
            label="Search songs"
            value={query}
            onChangeText={setQuery}
            style={FLEXIBLE}
          />
          <SortButton sortOrder={sortOrder} onChange={saveSortOrder} />
        </Row>
        <VirtualList
          data={songs}
          keyExtractor={getSongId}
          renderItem={renderSong}
          ItemSeparatorComponent={Divider}
          ListHeaderComponent={header}
          ListEmptyComponent={noResults}
          ListFooterComponent={isSearching ? null : footer}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
        />
        {showsCardsInList && (
          <ScreenFooter>
            <AddSongButtons />
          </ScreenFooter>
        )}
      </Column>
      {hasSidePanel && (
        <ScrollView style={styles.sidePanel} contentContainerStyle={styles.sidePanelContent}>
          <KeepPractisingCard />
          <AddSongButtons />
          <PlanUsageCard />
        </ScrollView>
      )}
      <SongMenu {...menu} onClose={() => setMenu({ ...menu, isVisible: false })} />
    </Row>
  );
}

const createStyles = ({ gutter }) => ({
  search: { paddingHorizontal: gutter, paddingBottom: spacingScale.md },
  list: { paddingHorizontal: gutter },
  header: { paddingBottom: spacingScale.xs },
  footer: { marginVertical: spacingScale.md },
  sidePanel: { width: SIDE_PANEL_WIDTH, flexGrow: 0 },
  sidePanelContent: { gap: spacingScale.md, paddingRight: gutter, paddingBottom: gutter },
});
