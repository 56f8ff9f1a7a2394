import { BYTES_PER_MEGABYTE } from '../../../constants/limits';

export const MAX_ZIP_ENTRY_COUNT = 20000;
/** The total of all entries of one zip that are read into memory. Streamed audio is not counted. */
export const MAX_BUFFERED_BYTES = 200 * BYTES_PER_MEGABYTE;
/** JSZip writes no Zip64 records, so every offset must fit 32 bits. */
export const MAX_ZIP_FILE_BYTES = 2 ** 32 - 1;
export const STREAM_CHUNK_BYTES = BYTES_PER_MEGABYTE;
