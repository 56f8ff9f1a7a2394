import './installTextDecoder';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { chardet } from 'jschardet';
import { createBinaryFileError } from '../errors';

// Maps jschardet's encoding names to the labels of the WHATWG Encoding Standard.
const ENCODING_LABELS = {
  ascii: 'utf-8',
  'utf-8': 'utf-8',
  'utf-8-sig': 'utf-8',
  'utf-16': 'utf-16le',
  'utf-16-le': 'utf-16le',
  'utf-16-be': 'utf-16be',
  cp1250: 'windows-1250',
  cp1251: 'windows-1251',
  cp1252: 'windows-1252',
};

/** Decodes `bytes` in their detected encoding. Throws a UserFacingError if they are not text. */
export function decodeText(bytes) {
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: Object.keys(ENCODING_LABELS),
    compatNames: false,
    maxBytes: bytes.length + 1,
  });
  if (!encoding) throw createBinaryFileError();
  return legacyHookDecode(bytes, ENCODING_LABELS[encoding]);
}

/** jschardet decompresses its model on first use, which takes seconds. Call this while the user waits anyway. */
export function preloadTextDecoder() {
  // "déjà" in Windows-1252: only bytes that are not valid UTF-8 are sure to need the model.
  decodeText(Uint8Array.of(0x64, 0xe9, 0x6a, 0xe0));
}
