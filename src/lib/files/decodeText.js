import './installTextDecoder';
import { decode } from 'iconv-lite';
import { chardet } from 'jschardet';
import { createBinaryFileError } from '../errors';

// Maps the encodings that jschardet may report to those that iconv-lite decodes them with.
const DECODER_NAMES = {
  ascii: 'utf-8',
  'utf-8': 'utf-8',
  'utf-8-sig': 'utf-8',
  'utf-16': 'utf-16',
  'utf-16-le': 'utf-16le',
  'utf-16-be': 'utf-16be',
  'utf-32': 'utf-32',
  'utf-32-le': 'utf-32le',
  'utf-32-be': 'utf-32be',
  cp1250: 'windows-1250',
  cp1252: 'windows-1252',
  // KZ-1048 has the Russian letters of Windows-1251 at the same bytes. jschardet's own models for
  // cp1251 take French and Italian words that end in "à" for Macedonian.
  kz1048: 'windows-1251',
};

/** Returns `{ text, encoding }` for `bytes` in their detected encoding. Throws a UserFacingError if they are not text. */
export function decodeText(bytes) {
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: Object.keys(DECODER_NAMES),
    compatNames: false,
    maxBytes: bytes.length + 1,
  });
  if (!encoding) throw createBinaryFileError();
  return { text: decode(bytes, DECODER_NAMES[encoding]), encoding: DECODER_NAMES[encoding] };
}

/** jschardet decompresses its model on first use, which takes seconds. Call this while the user waits anyway. */
export function preloadTextDecoder() {
  // "déjà" in Windows-1252: only bytes that are not valid UTF-8 are sure to need the model.
  decodeText(Uint8Array.of(0x64, 0xe9, 0x6a, 0xe0));
}
