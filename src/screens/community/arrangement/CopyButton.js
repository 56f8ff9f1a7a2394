import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/ui/Button';
import { useAppStore, useStoreActions } from '../../../contexts/StoresContext';
import { useBusyAction } from '../../../hooks/useBusyAction';
import { findLibraryCopy } from '../../../lib/arrangements/arrangements';

/** Copies `arrangement`, or opens the copy that the library already holds. */
export function CopyButton({ arrangement, isCompact }) {
  const navigation = useNavigation();
  const { copyArrangement } = useStoreActions('arrangements');
  const { showToast } = useStoreActions('toasts');
  const copyId = useAppStore('songs', ({ songs }) => findLibraryCopy(songs, arrangement)?.id);
  const openSong = (songId) => navigation.navigate('Studio', { songId });
  const [startCopy, isBusy] = useBusyAction(async () => {
    const song = await copyArrangement(arrangement);
    showToast({
      message: `Added “${song.title}”`,
      action: { label: 'Open', onPress: () => openSong(song.id) },
    });
  });

  if (copyId) {
    return (
      <Button
        label="In your library"
        accessibilityLabel={`In your library: ${arrangement.title}`}
        accessibilityHint="Opens your copy"
        icon="checkmark-circle"
        variant="active"
        isCompact={isCompact}
        onPress={() => openSong(copyId)}
      />
    );
  }
  return (
    <Button
      label="Copy to library"
      accessibilityLabel={`Copy to library: ${arrangement.title}`}
      icon="download-outline"
      variant={isCompact ? 'tinted' : 'filled'}
      isCompact={isCompact}
      isBusy={isBusy}
      onPress={startCopy}
    />
  );
}
