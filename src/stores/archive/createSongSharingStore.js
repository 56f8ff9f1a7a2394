import { createStore } from 'zustand/vanilla';
import { getSafeStem } from '../../lib/archive/fileNames';
import { formatSongFile } from '../../lib/chart/songFile';
import { formatChartsHtml } from '../../lib/print/formatChartsHtml';
import { writeExportFile } from './writeExportFile';

// ChordPro has no registered type, and Android apps rename a "text/plain" file to ".txt".
const SONG_FILE_MIME_TYPE = 'application/octet-stream';

export function createSongSharingStore({ exportFiles, printer }) {
  return createStore(() => ({
    async shareSongFile(song) {
      const { file } = await writeExportFile(
        exportFiles,
        `${getSafeStem(song.title)}.cho`,
        (appendBytes) => appendBytes(new TextEncoder().encode(formatSongFile(song))),
      );
      await exportFiles.shareFile(file, SONG_FILE_MIME_TYPE);
    },
    shareSongPdf: (song) =>
      printer.sharePdf(formatChartsHtml([song]), `${getSafeStem(song.title)}.pdf`),
    printSong: (song) => printer.printHtml(formatChartsHtml([song])),
  }));
}
