import { File } from 'expo-file-system';
import { WebView } from 'react-native-webview';
import { createIncomingFiles } from './createIncomingFiles';
import { createPdfReader } from './createPdfReader';
import { filePicker } from './filePicker';
import { loadPdfPageUri } from './pdfPageAsset';
import { tagReader } from './tagReader';

const loadPageHtml = async () => new File(await loadPdfPageUri()).text();

export function createImportServices() {
  return {
    filePicker,
    incomingFiles: createIncomingFiles(),
    pdfReader: createPdfReader({ WebView, loadPageHtml }),
    tagReader,
  };
}
