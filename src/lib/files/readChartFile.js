import { BYTES_PER_MEGABYTE, MAX_CHART_FILE_BYTES } from '../../constants/limits';
import { UserFacingError } from '../errors';
import { decodeText } from './decodeText';

/** getFileTitle('amazing_grace.cho') returns "amazing grace". */
const getFileTitle = (fileName) =>
  fileName
    .replace(/\.[A-Za-z]{2,8}$/, '')
    .replace(/[_\s]+/g, ' ')
    .trim();

async function readBytes(file) {
  try {
    return await file.readBytes();
  } catch (cause) {
    throw new UserFacingError(
      'unreadable-file',
      'This file could not be opened. Try choosing it again.',
      { cause },
    );
  }
}

/**
 * Reads a picked `file` of `{ name, size, readBytes }` into `{ text, fileTitle }`. The size limit
 * is checked before any byte is read.
 */
export async function readChartFile(file) {
  if (file.size > MAX_CHART_FILE_BYTES) {
    throw new UserFacingError(
      'file-too-large',
      `This file is too large. A chord sheet can be up to ${MAX_CHART_FILE_BYTES / BYTES_PER_MEGABYTE} MB.`,
    );
  }
  return { text: decodeText(await readBytes(file)), fileTitle: getFileTitle(file.name) };
}
