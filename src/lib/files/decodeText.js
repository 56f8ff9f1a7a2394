import './installTextDecoder';
import { decode } from 'iconv-lite';
import { chardet } from 'jschardet';
import { createBinaryFileError } from '../errors';

const ENCODINGS = [
  'ascii',
  'utf-8',
  'utf-8-sig',
  'utf-16',
  'utf-16-le',
  'utf-16-be',
  'utf-32',
  'utf-32-le',
  'utf-32-be',
  'cp1250',
  'cp1251',
  'cp1252',
];

/** Decodes `bytes` in their detected encoding. Throws a UserFacingError if they are not text. */
export function decodeText(bytes) {
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: ENCODINGS,
    compatNames: false,
    maxBytes: bytes.length + 1,
  });
  if (!encoding) throw createBinaryFileError();
  // jschardet names UTF-8 with a byte order mark "utf-8-sig". iconv-lite removes the mark itself.
  return decode(bytes, encoding.replace('-sig', ''));
}

/** jschardet decompresses its model on first use, which takes seconds. Call this while the user waits anyway. */
export function preloadTextDecoder() {
  // "déjà" in Windows-1252: only bytes that are not valid UTF-8 are sure to need the model.
  decodeText(Uint8Array.of(0x64, 0xe9, 0x6a, 0xe0));
}
