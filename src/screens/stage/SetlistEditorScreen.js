import { useCallback, useState } from 'react';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SplitPanes } from '../../components/ui/SplitPanes';
import { useAppStore } from '../../contexts/StoresContext';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { formatCount, formatDuration } from '../../lib/format';
import { EntryList } from './editor/EntryList';
import { EntrySheet } from './editor/EntrySheet';
import { ReadinessDock, ReadinessPane } from './editor/Readiness';
import { SetlistMenu } from './editor/SetlistMenu';
import { useRememberSetlist } from './useRememberSetlist';
import { useSetlistItems } from './useSetlistItems';

export function SetlistEditorScreen({ route, navigation }) {
  const { setlistId } = route.params;
  const setlist = useAppStore('setlists', ({ setlistsById }) => setlistsById.get(setlistId));
  const summary = useSetlistItems(setlist);
  const { items, durationMs } = summary;
  const hasReadinessPane = useWindowLayout().isSplit && items.length > 0;
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [entrySheet, setEntrySheet] = useState({ entryId: null, isVisible: false });
  useRememberSetlist(setlistId);

  const openEntry = useCallback((entryId) => setEntrySheet({ entryId, isVisible: true }), []);
  const openSongPicker = useCallback(
    () => navigation.navigate('SetlistSongs', { setlistId }),
    [navigation, setlistId],
  );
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
        <EntryList
          setlistId={setlistId}
          items={items}
          onOpenEntry={openEntry}
          onAddSongs={openSongPicker}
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
