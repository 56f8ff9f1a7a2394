import { BYTES_PER_KILOBYTE, BYTES_PER_MEGABYTE } from '../../constants/limits';

const BYTES_PER_GIGABYTE = 1024 * BYTES_PER_MEGABYTE;

const roundToTenths = (value) => Math.round(value * 10) / 10;

/** formatByteCount(1572864) returns "1.5 MB". */
export function formatByteCount(byteCount) {
  if (byteCount >= BYTES_PER_GIGABYTE) return `${roundToTenths(byteCount / BYTES_PER_GIGABYTE)} GB`;
  if (byteCount >= BYTES_PER_MEGABYTE) return `${roundToTenths(byteCount / BYTES_PER_MEGABYTE)} MB`;
  return `${Math.ceil(byteCount / BYTES_PER_KILOBYTE)} KB`;
}
