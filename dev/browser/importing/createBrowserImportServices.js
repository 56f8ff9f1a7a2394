import { createPdfReader } from '../../../src/services/importing/createPdfReader';
import { loadPdfPageUri } from '../../../src/services/importing/pdfPageAsset';
import { tagReader } from '../../../src/services/importing/tagReader';
import { browserFilePicker } from './browserFilePicker';
import { browserIncomingFiles } from './browserIncomingFiles';
import { FrameWebView } from './FrameWebView';

const loadPageHtml = async () => (await fetch(await loadPdfPageUri())).text();

export function createBrowserImportServices() {
  return {
    filePicker: browserFilePicker,
    incomingFiles: browserIncomingFiles,
    pdfReader: createPdfReader({ WebView: FrameWebView, loadPageHtml }),
    tagReader,
  };
}
