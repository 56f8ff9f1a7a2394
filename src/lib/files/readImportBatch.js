import { listSongTexts } from '../chart/importCharts';
import { UserFacingError } from '../errors';
import { formatNumber } from '../format';
import { createImportItem } from '../library/importPreview';
import { getAmbiguousCodePage } from './codePages';
import { createFileError } from './fileErrors';
import { inspectPickedFile } from './inspectPickedFile';
import { readChartFile } from './readChartFile';

const MAX_SONGS_PER_IMPORT = 5000;
// Hermes has no workers, so the reader returns to the event loop after each time slice.
const TIME_SLICE_MS = 50;
// Each report renders the screen, which would take a third of the time at one for each slice.
const PROGRESS_INTERVAL_MS = 250;
const CONCURRENT_INSPECTION_COUNT = 50;

function createBatchReader({ pdfReader, signal, onProgress }) {
  const batch = { items: [], refusals: [], delegatedFile: null };
  let progress = { fileName: '', fileIndex: 0, fileCount: 1, part: null };
  let sliceStartMs = Date.now();
  let reportedAtMs = 0;

  async function reportProgress(changes) {
    progress = { ...progress, ...changes };
    if (Date.now() - sliceStartMs < TIME_SLICE_MS) return;
    if (Date.now() - reportedAtMs >= PROGRESS_INTERVAL_MS) {
      reportedAtMs = Date.now();
      onProgress?.(progress);
    }
    await new Promise((resolve) => setTimeout(resolve, 0));
    sliceStartMs = Date.now();
  }

  async function captureRefusal(name, readSource) {
    try {
      await readSource();
    } catch (error) {
      if (signal?.aborted) return;
      if (!(error instanceof UserFacingError)) console.error(error);
      batch.refusals.push({
        name,
        error: error instanceof UserFacingError ? error : createFileError('unreadable-file'),
      });
    }
  }

  async function addText(sourceName, { text, fileTitle, encoding }) {
    const songTexts = listSongTexts(text);
    if (batch.items.length + songTexts.length > MAX_SONGS_PER_IMPORT) {
      throw new UserFacingError(
        'import-too-large',
        `One import can hold up to ${formatNumber(MAX_SONGS_PER_IMPORT)} songs. Import this file next.`,
      );
    }
    const isSongbook = songTexts.length > 1;
    for (const [index, songText] of songTexts.entries()) {
      if (signal?.aborted) return;
      const item = createImportItem({
        id: batch.items.length,
        sourceName,
        text: songText,
        fileTitle: isSongbook ? '' : fileTitle,
        codePage: getAmbiguousCodePage(songText, encoding),
      });
      if (!item.error) batch.items.push(item);
      else
        batch.refusals.push({
          name: isSongbook ? `${sourceName}, song ${index + 1}` : sourceName,
          error: item.error,
        });
      if (isSongbook)
        await reportProgress({
          part: { unit: 'Song', number: index + 1, count: songTexts.length },
        });
    }
  }

  async function listChartFiles(files) {
    const chartFiles = [];
    let inspections = [];
    for (const [index, file] of files.entries()) {
      if (signal?.aborted) break;
      if (inspections.length === 0) {
        inspections = files
          .slice(index, index + CONCURRENT_INSPECTION_COUNT)
          .map(inspectPickedFile);
        await Promise.allSettled(inspections);
      }
      await captureRefusal(file.name, async () => {
        const { kind, chartFiles: ownFiles } = await inspections.shift();
        if (kind === 'charts') ownFiles.forEach((chartFile) => chartFiles.push(chartFile));
        else if (files.length === 1) batch.delegatedFile = { kind, file };
        else throw createFileError(`${kind}-file`);
      });
      await reportProgress({ fileName: file.name });
    }
    return chartFiles;
  }

  async function addFiles(files) {
    const chartFiles = await listChartFiles(files);
    const onPdfProgress = ({ pageNumber, pageCount }) =>
      onProgress?.({ ...progress, part: { unit: 'Page', number: pageNumber, count: pageCount } });
    for (const [fileIndex, file] of chartFiles.entries()) {
      await reportProgress({
        fileName: file.name,
        fileIndex,
        fileCount: chartFiles.length,
        part: null,
      });
      if (signal?.aborted) return;
      await captureRefusal(file.name, async () =>
        addText(file.name, await readChartFile(file, { pdfReader, signal, onPdfProgress })),
      );
    }
  }

  return {
    batch,
    addFiles,
    addPastedText: (name, text) =>
      captureRefusal(name, () => addText(name, { text, fileTitle: '' })),
  };
}

/**
 * Reads a `source` of `{ files }` (picked files, with zips unpacked) or `{ name, text }`. Resolves
 * to `{ items, refusals, delegatedFile }`, or to null once `options.signal` is aborted.
 *
 * `items` come from createImportItem, with a `codePage` that is null unless their letters depend on
 * a guessed encoding. `refusals` holds `{ name, error }` for each file or song
 * that failed. `delegatedFile` is `{ kind, file }` if the only file is of kind "audio" or "export".
 * `options.onProgress` receives `{ fileName, fileIndex, fileCount, part }`, where `part` is null
 * or `{ unit, number, count }` within that file.
 */
export async function readImportBatch(source, options) {
  const { batch, addFiles, addPastedText } = createBatchReader(options);
  await (source.files ? addFiles(source.files) : addPastedText(source.name, source.text));
  return options.signal?.aborted ? null : batch;
}
