import { useServices } from '../contexts/ServicesContext';
import { useStoreActions } from '../contexts/StoresContext';
import { useBusyAction } from './useBusyAction';

/**
 * Returns `[attachTrack, isAttaching]`. `attachTrack(songId, file)` pairs `file` with the song, or
 * opens the file picker if `file` is omitted. It resolves to whether a track was attached, and
 * shows a failure as a toast.
 */
export function useAttachTrack() {
  const { filePicker } = useServices();
  const { attachTrack } = useStoreActions('tracks');
  const [startAction, isAttaching] = useBusyAction((runSteps) => runSteps());

  async function pickAndAttachTrack(songId, givenFile) {
    let file = givenFile;
    const hasSucceeded = await startAction(async () => {
      file ??= (await filePicker.pickFiles({ mimeType: 'audio/*' }))[0];
      if (file) await attachTrack(songId, file);
    });
    return hasSucceeded && file !== undefined;
  }

  return [pickAndAttachTrack, isAttaching];
}
