import { getDocumentAsync } from 'expo-document-picker';

export function createPickedFile({ name, uri, file }) {
  return {
    name,
    uri,
    size: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    readRange: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
  };
}

/** The filePicker service on a browser's File objects, since expo-file-system has no web build. */
export const browserFilePicker = {
  async pickFiles({ mimeType = '*/*', allowsMultiple = false } = {}) {
    const result = await getDocumentAsync({
      type: mimeType,
      multiple: allowsMultiple,
      base64: false,
    });
    return result.canceled ? [] : result.assets.map(createPickedFile);
  },
};
