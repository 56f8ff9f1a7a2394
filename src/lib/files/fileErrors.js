import { BYTES_PER_MEGABYTE, MAX_CHART_FILE_BYTES } from '../../constants/limits';
import { UserFacingError } from '../errors';

const ERROR_MESSAGES = {
  'unreadable-file': 'This file could not be opened. Try choosing it again.',
  'file-too-large': `This file is too large. A chord sheet can be up to ${MAX_CHART_FILE_BYTES / BYTES_PER_MEGABYTE} MB.`,
  'document-file':
    'This is a word processor document. Save it as PDF or plain text and import that.',
  'image-file': 'This is a picture. Strumcue needs a chord sheet with text in it.',
  'audio-file': 'This is an audio file. Add it on its own as a backing track.',
  'zip-file': 'This is a zip inside a zip. Unpack it first.',
  'export-file': 'This is a Strumcue export. Choose it on its own to restore it.',
  'empty-zip': 'This zip holds no files.',
};

/** `code` is a key of ERROR_MESSAGES. */
export const createFileError = (code, options) =>
  new UserFacingError(code, ERROR_MESSAGES[code], options);

/** Resolves to `readData()`. A failure of the file system becomes a UserFacingError. */
export async function guardFileRead(readData) {
  try {
    return await readData();
  } catch (cause) {
    throw cause instanceof UserFacingError ? cause : createFileError('unreadable-file', { cause });
  }
}
