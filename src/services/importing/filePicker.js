import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

function createPickedFile({ name, uri }) {
  const file = new File(uri);
  return { name, uri, size: file.size, readBytes: () => file.bytes() };
}

export const filePicker = {
  /**
   * Resolves to `{ name, uri, size, readBytes }` for each picked file, or [] if the user cancels.
   * Chord sheets have no system MIME type, so the default `mimeType` accepts every file.
   */
  async pickFiles({ mimeType = '*/*', allowsMultiple = false } = {}) {
    const result = await getDocumentAsync({
      type: mimeType,
      multiple: allowsMultiple,
      copyToCacheDirectory: true,
    });
    return result.canceled ? [] : result.assets.map(createPickedFile);
  },
};
