import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ActionSheet } from '../../../components/ui/ActionSheet';
import { useServices } from '../../../contexts/ServicesContext';
import { useStoreActions } from '../../../contexts/StoresContext';
import { useRunAction } from '../../../hooks/useRunAction';
import { formatChartsHtml } from '../../../lib/print/formatChartsHtml';
import { formatSetSheetHtml } from '../../../lib/stage/formatSetSheetHtml';
import { SetlistNameSheet } from '../SetlistNameSheet';

export function SetlistMenu({ setlist, items, ...sheetProps }) {
  const navigation = useNavigation();
  const runAction = useRunAction();
  const { printer } = useServices();
  const setlistActions = useStoreActions('setlists');
  const { showToast } = useStoreActions('toasts');
  const [isRenaming, setIsRenaming] = useState(false);
  const songs = items
    .filter(({ song }) => song)
    .map(({ song, entry }) => ({ ...song, notes: entry.notes }));

  async function duplicateSetlist() {
    const copy = await setlistActions.duplicateSetlist(setlist.id);
    navigation.replace('SetlistEditor', { setlistId: copy.id });
    showToast({ message: `Added “${copy.name}”` });
  }

  async function deleteSetlist() {
    await setlistActions.deleteSetlist(setlist.id);
    navigation.goBack();
    showToast({
      message: `Deleted “${setlist.name}”`,
      action: {
        label: 'Undo',
        onPress: () => runAction(() => setlistActions.restoreSetlist(setlist.id)),
      },
    });
  }

  const outputActions = [
    {
      label: 'Print the set sheet',
      subtitle: 'Titles and keys in large type',
      icon: 'list-outline',
      onPress: () => runAction(() => printer.printHtml(formatSetSheetHtml(setlist.name, items))),
    },
    {
      label: 'Print all charts',
      subtitle: 'In this setlist’s order and keys',
      icon: 'print-outline',
      onPress: () => runAction(() => printer.printHtml(formatChartsHtml(songs, setlist.name))),
    },
    {
      label: 'Share with a bandmate',
      subtitle: 'One file with the setlist and its songs',
      icon: 'share-outline',
      onPress: () => navigation.navigate('Export', { setlistId: setlist.id }),
    },
  ];
  const actions = [
    { label: 'Rename', icon: 'create-outline', onPress: () => setIsRenaming(true) },
    { label: 'Duplicate', icon: 'copy-outline', onPress: () => runAction(duplicateSetlist) },
    ...(songs.length > 0 ? outputActions : []),
    {
      label: 'Delete',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => runAction(deleteSetlist),
    },
  ];
  return (
    <>
      <ActionSheet title={setlist.name} actions={actions} {...sheetProps} />
      <SetlistNameSheet
        title="Rename setlist"
        submitLabel="Save"
        initialName={setlist.name}
        isVisible={isRenaming}
        onSubmit={(name) => setlistActions.renameSetlist(setlist.id, name)}
        onClose={() => setIsRenaming(false)}
      />
    </>
  );
}
