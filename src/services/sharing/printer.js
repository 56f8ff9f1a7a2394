import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { exportFiles, reserveExportFile } from './exportFiles';

// iOS takes page margins from this option, in points; Android takes them from the CSS @page rule.
const MARGINS = { top: 45, right: 45, bottom: 45, left: 45 };

export const printer = {
  /** Opens the system's print dialog. Dismissing it is not an error. */
  async printHtml(html) {
    try {
      await printAsync({ html, margins: MARGINS });
    } catch (error) {
      if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
    }
  },

  /** Renders `html` to a PDF named `fileName` and opens the share sheet. */
  async sharePdf(html, fileName) {
    const { uri } = await printToFileAsync({ html, margins: MARGINS });
    const file = reserveExportFile(fileName);
    await new File(uri).move(file);
    await exportFiles.shareFile({ name: fileName, uri: file.uri }, 'application/pdf');
  },
};
