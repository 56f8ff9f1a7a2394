import { filePicker } from './filePicker';

export function createImportServices() {
  return { filePicker };
}
