import { createStore } from 'zustand/vanilla';
import { createSpaceError } from '../../lib/archive/archiveErrors';
import { createProgressTracker } from '../../lib/archive/createProgressTracker';
import { planExport, sumSizes } from '../../lib/archive/planExport';
import { selectExportContents } from '../../lib/archive/selectExportContents';
import { writeZip } from '../../lib/archive/zip/writeZip';
import { readLibrary, readMediaByTrackId } from './readLibrary';
import { writeExportFile } from './writeExportFile';

const ZIP_MIME_TYPE = 'application/zip';

export function createExportStore({ exportFiles, mediaStore, clock, appVersion }, stores) {
  // The files of an export outlive the share sheet, whose recipient may still be reading them.
  const writtenZips = [];

  async function deleteWrittenZips() {
    for (const { deleteFile } of writtenZips.splice(0)) await deleteFile();
  }

  async function writeParts(parts, advanceProgress) {
    for (const { name, entries } of parts) {
      const writtenZip = await writeExportFile(exportFiles, name, (appendBytes) =>
        writeZip(entries, async (bytes) => {
          await appendBytes(bytes);
          await advanceProgress(bytes.length);
        }),
      );
      writtenZips.push(writtenZip);
    }
  }

  return createStore(() => ({
    /** Deletes the temporary files of the last run, including those of a job that was killed. */
    loadState: () =>
      exportFiles
        .deleteAllFiles()
        .catch((error) =>
          console.warn('deleteAllFiles failed and runs again at the next launch', error),
        ),

    /** Resolves to the contents (selectExportContents) with the count and size of their audio. */
    async describeExport(setlistId) {
      const library = readLibrary(stores);
      const audioTrackIds = new Set(library.records.tracks.map(({ id }) => id));
      const contents = selectExportContents(library, { setlistId, audioTrackIds });
      const mediaByTrackId = await readMediaByTrackId(mediaStore, contents.records.tracks);
      return {
        ...contents,
        trackCount: mediaByTrackId.size,
        missingTrackCount: contents.records.tracks.length - mediaByTrackId.size,
        audioByteCount: sumSizes(Array.from(mediaByTrackId.values())),
      };
    },

    /**
     * Writes the library, or the setlist `setlistId`, and resolves to the zip files. `job` is
     * `{ signal, onProgress }`. A failure or cancellation leaves no file.
     */
    async writeExport({ setlistId, includesAudio }, job) {
      await deleteWrittenZips();
      const library = readLibrary(stores);
      const mediaByTrackId = await readMediaByTrackId(
        mediaStore,
        includesAudio ? library.records.tracks : [],
      );
      const audioTrackIds = new Set(mediaByTrackId.keys());
      const contents = selectExportContents(library, { setlistId, audioTrackIds });
      const parts = planExport(contents, {
        mediaByTrackId,
        appVersion,
        nowMs: clock.getTimestampMs(),
      });
      const totalAmount = sumSizes(parts);
      if (totalAmount > (await exportFiles.getAvailableBytes()))
        throw createSpaceError(totalAmount);
      try {
        await writeParts(parts, createProgressTracker({ ...job, clock, totalAmount }));
      } catch (error) {
        await deleteWrittenZips();
        throw error;
      }
      return writtenZips.map(({ file }) => file);
    },

    shareZip: (file) => exportFiles.shareFile(file, ZIP_MIME_TYPE),
  }));
}
