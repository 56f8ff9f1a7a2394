import { StyleSheet } from 'react-native';
import { SummaryLayout } from '../../../components/SummaryLayout';
import { Button } from '../../../components/ui/Button';
import { CardList, FeaturedCard } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { Notice } from '../../../components/ui/Notice';
import { ScreenBody, ScreenFooter } from '../../../components/ui/Screen';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { SectionLabel } from '../../../components/ui/SectionLabel';
import { FLEXIBLE, Row } from '../../../components/ui/Stack';
import { TextField } from '../../../components/ui/TextField';
import { spacingScale } from '../../../constants/tokens';
import { useServices } from '../../../contexts/ServicesContext';
import { useBusyAction } from '../../../hooks/useBusyAction';
import { UserFacingError } from '../../../lib/errors';
import { preloadTextDecoder } from '../../../lib/files/decodeText';

const PLACEHOLDER = 'G            C         G\nAmazing grace, how sweet the sound';
const PICKER_OPENING_MS = 300;
const MIN_PASTE_BOX_HEIGHT = 140;

/** The file picker and the paste box. */
export function ImportSource({
  pastedText,
  errorMessage,
  onChangePastedText,
  onReadFiles,
  onReadText,
  onPickTrack,
}) {
  const { filePicker, clipboard } = useServices();

  const [pickFiles, isPicking] = useBusyAction(async () => {
    const filesPromise = filePicker.pickFiles({ allowsMultiple: true });
    setTimeout(preloadTextDecoder, PICKER_OPENING_MS);
    const files = await filesPromise;
    if (files.length > 0) await onReadFiles(files);
  });
  const [pickTrack] = useBusyAction(async () => {
    const [file] = await filePicker.pickFiles({ mimeType: 'audio/*' });
    if (file) await onPickTrack(file);
  });
  const [previewText] = useBusyAction(() => onReadText(pastedText));
  const [pasteText] = useBusyAction(async () => {
    const text = await clipboard.readText();
    if (!text)
      throw new UserFacingError(
        'empty-clipboard',
        'There is no text to paste. Copy a chord sheet first.',
      );
    onChangePastedText(pastedText + text);
  });

  const fileSources = (
    <>
      <FeaturedCard style={styles.fileCard}>
        <ListRow
          icon="document-text"
          title="Choose a file"
          subtitle={
            isPicking
              ? 'Opening…'
              : 'ChordPro, PDF, text, OnSong or OpenSong. Pick several, or a zip of your whole songbook.'
          }
          onPress={pickFiles}
        />
      </FeaturedCard>
      {errorMessage && <Notice tone="error" message={errorMessage} />}
      <CardList>
        <ListRow
          icon="headset"
          iconColor="accentSecondaryText"
          title="Add a backing track"
          subtitle="Pair an audio file with a song"
          onPress={pickTrack}
        />
      </CardList>
    </>
  );
  const renderPasteBox = (header) => (
    <>
      <ScreenBody>
        {header}
        <SectionLabel label="Or paste a chord sheet" />
        <TextField
          label="Chord sheet"
          isLabelHidden
          isSource
          placeholder={PLACEHOLDER}
          value={pastedText}
          onChangeText={onChangePastedText}
          style={styles.pasteBox}
        />
      </ScreenBody>
      <ScreenFooter>
        <Row gap="sm">
          <Button label="Paste" icon="clipboard-outline" variant="raised" onPress={pasteText} />
          <Button
            label="Preview"
            isDisabled={pastedText === ''}
            onPress={previewText}
            style={FLEXIBLE}
          />
        </Row>
      </ScreenFooter>
    </>
  );

  return (
    <>
      <ScreenHeader title="Import" />
      <SummaryLayout summary={fileSources} renderDetails={renderPasteBox} />
    </>
  );
}

const styles = StyleSheet.create({
  fileCard: { paddingVertical: spacingScale.md },
  pasteBox: { minHeight: MIN_PASTE_BOX_HEIGHT },
});
