import { ActionSheet } from '../../../components/ui/ActionSheet';
import { ConfirmSheet } from '../../../components/ui/ConfirmSheet';
import { IconButton } from '../../../components/ui/IconButton';
import { useStoreActions } from '../../../contexts/StoresContext';
import { useRunAction } from '../../../hooks/useRunAction';
import { useSheetGroup } from '../../../hooks/useSheetGroup';

/** The header button that replaces or removes the song's track. */
export function TrackMenu({ songId, onReplace }) {
  const runAction = useRunAction();
  const { removeTrack } = useStoreActions('tracks');
  const { openSheet, getSheetProps } = useSheetGroup();
  const actions = [
    { label: 'Replace track', icon: 'swap-horizontal', onPress: onReplace },
    {
      label: 'Remove track',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => openSheet('remove'),
    },
  ];
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        accessibilityLabel="Track options"
        onPress={() => openSheet('menu')}
      />
      <ActionSheet title="Backing track" actions={actions} {...getSheetProps('menu')} />
      <ConfirmSheet
        title="Remove this track?"
        message="The song and its chart stay, and so does the original file that you picked."
        confirmLabel="Remove"
        onConfirm={() => runAction(() => removeTrack(songId))}
        {...getSheetProps('remove')}
      />
    </>
  );
}
