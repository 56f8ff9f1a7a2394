import { useStoreActions } from '../contexts/StoresContext';
import { useRunAction } from './useRunAction';

/** Returns the song commands that report their result in a toast. Each resolves to its success. */
export function useSongActions() {
  const songActions = useStoreActions('songs');
  const { showToast } = useStoreActions('toasts');
  const { confirmDeletion } = useStoreActions('songDeletion');
  const runAction = useRunAction();
  const createUndoAction = (undoChange) => ({
    label: 'Undo',
    onPress: () => runAction(undoChange),
  });

  return {
    duplicateSong: (song) =>
      runAction(async () => {
        const copy = await songActions.duplicateSong(song.id);
        showToast({
          message: `Added “${copy.title}”`,
          action: createUndoAction(() => songActions.deleteSong(copy.id)),
        });
      }),
    /** Asks first if a setlist uses `song`. */
    deleteSong: async (song) =>
      (await confirmDeletion(song)) &&
      runAction(async () => {
        await songActions.deleteSong(song.id);
        showToast({
          message: `Deleted “${song.title}”`,
          action: createUndoAction(() => songActions.restoreSong(song.id)),
        });
      }),
  };
}
