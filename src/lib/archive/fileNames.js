// 60 code points take at most 240 bytes, which leaves room within a file system's 255.
const MAX_STEM_LENGTH = 60;
const FALLBACK_STEM = 'Untitled';
// Reserved on Windows or FAT, control characters, and marks that reorder the displayed name.
const UNSAFE_CHARACTER_PATTERN =
  /[<>:"/\\|?*^\0-\x1f\x7f-\x9f\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const LONE_SURROGATE_PATTERN = /^[\ud800-\udfff]$/;
const WINDOWS_DEVICE_PATTERN = /^(con|prn|aux|nul|com\d|lpt\d)(?= *(\.|$))/i;
const EXTENSION_PATTERN = /\.[A-Za-z0-9]{1,5}$/;

/** Returns `text` as a file name without extension that is valid on every common file system. */
export function getSafeStem(text) {
  // expo-file-system leaves "[", "]" and "^" unescaped in a URI, which Android then rejects.
  const cleanText = text
    .normalize('NFC')
    .replaceAll('[', '(')
    .replaceAll(']', ')')
    .replace(UNSAFE_CHARACTER_PATTERN, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+/, '');
  const stem = Array.from(cleanText)
    .filter((character) => !LONE_SURROGATE_PATTERN.test(character))
    .slice(0, MAX_STEM_LENGTH)
    .join('')
    .replace(/^[. ]+|[. ]+$/g, '');
  return stem.replace(WINDOWS_DEVICE_PATTERN, '$1_').normalize('NFC') || FALLBACK_STEM;
}

/** splitExtension('Take 2.MP3') returns `{ stem: 'Take 2', extension: '.mp3' }`. */
export function splitExtension(fileName) {
  const [extension = ''] = EXTENSION_PATTERN.exec(fileName) ?? [];
  return {
    stem: fileName.slice(0, fileName.length - extension.length),
    extension: extension.toLowerCase(),
  };
}

/** Returns `allocatePath(text, extension)`, whose results in `directory` differ also when case is ignored. */
export function createPathAllocator(directory) {
  const usedKeys = new Set();
  const lastNumberByKey = new Map();
  return (text, extension) => {
    const stem = getSafeStem(text);
    const baseKey = (stem + extension).toUpperCase();
    let number = lastNumberByKey.get(baseKey) ?? 1;
    let name = stem + extension;
    while (usedKeys.has(name.toUpperCase())) {
      number += 1;
      name = `${stem} (${number})${extension}`;
    }
    usedKeys.add(name.toUpperCase());
    lastNumberByKey.set(baseKey, number);
    return `${directory}/${name}`;
  };
}
