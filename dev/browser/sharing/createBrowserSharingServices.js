import { browserPrinter } from './browserPrinter';
import { createBrowserExportFiles } from './createBrowserExportFiles';

export function createBrowserSharingServices(controls) {
  return { exportFiles: createBrowserExportFiles(controls), printer: browserPrinter };
}
