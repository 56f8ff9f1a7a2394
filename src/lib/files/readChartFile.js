import { MAX_CHART_FILE_BYTES } from '../../constants/limits';
import { analyzePdfPage, convertPdfPages } from '../pdf/convertPdfPages';
import { decodeText } from './decodeText';
import { detectFileKind } from './detectFileKind';
import { createFileError, guardFileRead } from './fileErrors';
import { getFileTitle } from './fileNames';

const UNTITLED = 'Untitled';

async function readPdfText(bytes, fileTitle, { pdfReader, signal, onPdfProgress }) {
  const pages = [];
  await pdfReader.readPages(bytes, {
    signal,
    onPage(page, pageCount) {
      pages.push(analyzePdfPage(page));
      onPdfProgress?.({ pageNumber: pages.length, pageCount });
    },
  });
  return convertPdfPages(pages, fileTitle || UNTITLED);
}

/**
 * Reads a picked file or zip entry of `{ name, size, readBytes }` into `{ text, fileTitle, encoding }`.
 * The size limit is checked before any byte is read, and the content, not the name, decides the format.
 * A PDF needs `pdfOptions`: `{ pdfReader, signal, onPdfProgress }`.
 */
export async function readChartFile(file, pdfOptions) {
  if (file.size > MAX_CHART_FILE_BYTES) throw createFileError('file-too-large');
  const bytes = await guardFileRead(() => file.readBytes());
  const fileTitle = getFileTitle(file.name);
  const kind = detectFileKind(bytes);
  if (kind === 'pdf') return { text: await readPdfText(bytes, fileTitle, pdfOptions), fileTitle };
  if (kind !== 'text') throw createFileError(`${kind}-file`);
  return { ...decodeText(bytes), fileTitle };
}
