import { getDocumentAsync } from 'expo-document-picker';
import { createPickedFile } from './createPickedFile';

export const filePicker = {
  /**
   * Resolves to the picked files (see createPickedFile), or [] if the user cancels.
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
