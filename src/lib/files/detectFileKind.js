/** detectFileKind needs this many bytes from the start of a file. */
export const SIGNATURE_BYTE_COUNT = 16;

// Matched against the first bytes as Latin-1 text.
const SIGNATURES = [
  ['pdf', /^(?:\xef\xbb\xbf)?\s*%PDF-/],
  ['zip', /^PK(?:\x03\x04|\x05\x06)/],
  ['document', /^(?:\{\\rtf|\xd0\xcf\x11\xe0)/],
  ['image', /^(?:\xff\xd8\xff|\x89PNG|GIF8[79]a|RIFF[^]{4}WEBP|[^]{4}ftyp(?:hei|mif|avif))/],
  // 0xFF 0xFE would be an MPEG frame header too, but it is the byte order mark of UTF-16.
  [
    'audio',
    /^(?:ID3[\x02-\x04]|\xff[\xe2\xe3\xf0-\xf3\xf8-\xfb]|RIFF[^]{4}WAVE|FORM[^]{4}AIF|fLaC|OggS\0|caff\0|\0[^]{3}ftyp)/,
  ],
];

/** Returns "pdf", "zip", "document", "image", "audio" or "text" from the first `bytes` of a file. */
export function detectFileKind(bytes) {
  const start = String.fromCharCode(...bytes.subarray(0, SIGNATURE_BYTE_COUNT));
  return SIGNATURES.find(([, pattern]) => pattern.test(start))?.[0] ?? 'text';
}
