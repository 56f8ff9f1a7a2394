import { Button } from '../../components/ui/Button';
import { FLEXIBLE, Row } from '../../components/ui/Stack';
import { useStoreActions } from '../../contexts/StoresContext';
import { useBusyAction } from '../../hooks/useBusyAction';

export function ShareSongButtons({ song }) {
  const actions = useStoreActions('songSharing');
  const [shareSongFile, isSharingFile] = useBusyAction(() => actions.shareSongFile(song));
  const [sharePdf, isSharingPdf] = useBusyAction(() => actions.shareSongPdf(song));
  const [printSong, isPrinting] = useBusyAction(() => actions.printSong(song));
  return (
    <>
      <Row gap="sm" align="stretch">
        <Button
          label="Print"
          icon="print-outline"
          variant="raised"
          isBusy={isPrinting}
          onPress={printSong}
          style={FLEXIBLE}
        />
        <Button
          label="Save PDF"
          icon="document-outline"
          variant="raised"
          isBusy={isSharingPdf}
          onPress={sharePdf}
          style={FLEXIBLE}
        />
      </Row>
      <Button
        label="Share ChordPro file"
        icon="share-outline"
        isBusy={isSharingFile}
        onPress={shareSongFile}
      />
    </>
  );
}
