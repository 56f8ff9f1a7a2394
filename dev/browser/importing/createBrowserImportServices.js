import { browserFilePicker } from './browserFilePicker';

export function createBrowserImportServices() {
  return { filePicker: browserFilePicker };
}
