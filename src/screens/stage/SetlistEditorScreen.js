import { useCallback, useState } from 'react';
import { Divider } from '../../components/ui/Card';
import { EmptyView } from '../../components/ui/EmptyView';
import { IconButton } from '../../components/ui/IconButton';
import { ReorderableList } from '../../components/ui/ReorderableList';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SplitPanes } from '../../components/ui/SplitPanes';
import { sizes, spacingScale } from '../../constants/tokens';
import { useAppStore, useStoreActions } from '../../contexts/StoresContext';
import { useRunAction } from '../../hooks/useRunAction';
import { useStyles } from '../../hooks/useStyles';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { formatCount, formatDuration } from '../../lib/format';
import { EntryRow } from './editor/EntryRow';
import { EntrySheet } from './editor/EntrySheet';
import { ReadinessDock, ReadinessPane } from './editor/Readiness';
import { SetlistMenu } from './editor/SetlistMenu';
import { useRememberSetlist } from './useRememberSetlist';
import { useSetlistItems } from './useSetlistItems';

const getItemTitle = (item) => item.title;

export function SetlistEditorScreen({ route, navigation }) {
  const { setlistId } = route.params;
  const styles = useStyles(createStyles);
  const setlist = useAppStore('setlists', ({ setlistsById }) => setlistsById.get(setlistId));
  const summary = useSetlistItems(setlist);
  const { items, durationMs } = summary;
  const hasReadinessPane = useWindowLayout().isSplit && items.length > 0;
  const { moveEntry } = useStoreActions('setlists');
  const runAction = useRunAction();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [entrySheet, setEntrySheet] = useState({ entryId: null, isVisible: false });
  useRememberSetlist(setlistId);

  const openEntry = useCallback((entryId) => setEntrySheet({ entryId, isVisible: true }), []);
  const openSongPicker = () => navigation.navigate('SetlistSongs', { setlistId });
  const openedIndex = items.findIndex(({ id }) => id === entrySheet.entryId);

  return (
    <Screen hasBottomBar>
      <ScreenHeader
        title={setlist.name}
        subtitle={
          items.length > 0 &&
          `${formatCount(items.length, 'song')} · ${formatDuration(durationMs)} in total`
        }
      >
        <IconButton icon="add" accessibilityLabel="Add songs" onPress={openSongPicker} />
        <IconButton
          icon="ellipsis-vertical"
          accessibilityLabel="Setlist options"
          onPress={() => setIsMenuVisible(true)}
        />
      </ScreenHeader>
      <SplitPanes
        secondPane={hasReadinessPane && <ReadinessPane setlistId={setlistId} {...summary} />}
      >
        <ReorderableList
          items={items}
          getItemLabel={getItemTitle}
          renderItem={(rowProps) => <EntryRow {...rowProps} onOpen={openEntry} />}
          onMove={(fromIndex, toIndex) =>
            runAction(() => moveEntry(setlistId, items[fromIndex].id, toIndex))
          }
          ItemSeparatorComponent={Divider}
          ListEmptyComponent={
            <EmptyView
              icon="list"
              title="No songs in this setlist"
              message="Add songs from your library, then drag them into order."
              action={{
                label: 'Choose songs',
                icon: 'add',
                variant: 'filled',
                onPress: openSongPicker,
              }}
            />
          }
          contentContainerStyle={styles.list}
        />
      </SplitPanes>
      {!hasReadinessPane && <ReadinessDock setlistId={setlistId} {...summary} />}
      {openedIndex >= 0 && (
        <EntrySheet
          setlistId={setlistId}
          item={items[openedIndex]}
          index={openedIndex}
          isVisible={entrySheet.isVisible}
          onClose={() => setEntrySheet({ ...entrySheet, isVisible: false })}
        />
      )}
      <SetlistMenu
        setlist={setlist}
        items={items}
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
      />
    </Screen>
  );
}

const createStyles = ({ gutter }) => ({
  list: {
    flexGrow: 1,
    width: '100%',
    maxWidth: sizes.contentWidth + 2 * gutter,
    alignSelf: 'center',
    padding: spacingScale.sm,
  },
});
