import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { FeaturedCard } from '../../../components/ui/Card';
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
import { readChartFile } from '../../../lib/files/readChartFile';
import { createImportItems } from '../../../lib/library/importPreview';

const PLACEHOLDER = 'G            C         G\nAmazing grace, how sweet the sound';
const MIN_PASTE_BOX_HEIGHT = 140;

/** The file picker and the paste box. `onRead` receives `{ sourceName, items }`. */
export function ImportSource({ pastedText, onChangePastedText, onRead }) {
  const { filePicker, clipboard } = useServices();
  const [errorMessage, setErrorMessage] = useState(null);

  async function readSource(sourceName, getItems) {
    try {
      onRead({ sourceName, items: await getItems() });
    } catch (error) {
      if (!(error instanceof UserFacingError)) throw error;
      setErrorMessage(`${sourceName}: ${error.message}`);
    }
  }

  const [pickFile, isReadingFile] = useBusyAction(async () => {
    const [file] = await filePicker.pickFiles();
    if (!file) return;
    await readSource(file.name, async () => {
      const { text, fileTitle } = await readChartFile(file);
      return createImportItems(text, fileTitle);
    });
  });
  const [previewText] = useBusyAction(() =>
    readSource('Pasted text', () => createImportItems(pastedText)),
  );
  const [pasteText] = useBusyAction(async () => {
    const text = await clipboard.readText();
    if (!text)
      throw new UserFacingError(
        'empty-clipboard',
        'There is no text to paste. Copy a chord sheet first.',
      );
    onChangePastedText(pastedText + text);
  });

  return (
    <>
      <ScreenHeader title="Import" />
      <ScreenBody>
        <FeaturedCard style={styles.fileCard}>
          <ListRow
            icon="document-text"
            title="Choose a file"
            subtitle={isReadingFile ? 'Opening…' : 'ChordPro, OnSong or plain text, up to 20 MB'}
            onPress={pickFile}
          />
        </FeaturedCard>
        {errorMessage && <Notice tone="error" message={errorMessage} />}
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
}

const styles = StyleSheet.create({
  fileCard: { paddingVertical: spacingScale.md },
  pasteBox: { minHeight: MIN_PASTE_BOX_HEIGHT },
});
