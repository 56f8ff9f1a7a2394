// Bytes 0x80 to 0xFF of code page 437, the encoding of a name that is not UTF-8.
const CP437_UPPER_HALF =
  'ÇüéâäàåçêëèïîìÄÅÉæÆôöòûùÿÖÜ¢£¥₧ƒáíóúñÑªº¿⌐¬½¼¡«»░▒▓│┤╡╢╖╕╣║╗╝╜╛┐' +
  '└┴┬├─┼╞╟╚╔╩╦╠═╬╧╨╤╥╙╘╒╓╫╪┘┌█▄▌▐▀αßΓπΣσµτΦΘΩδ∞φε∩≡±≥≤⌠⌡÷≈°∙·√ⁿ²■\u00a0';
const UNSAFE_PATH_PATTERN = /^\/|^[A-Za-z]:\/|(^|\/)\.\.(\/|$)|\0/;
const SYSTEM_FILE_PATTERN = /(^|\/)(__MACOSX\/|\._[^/]*$|\.DS_Store$|Thumbs\.db$|desktop\.ini$)/i;

const decodeCp437Byte = (byte) =>
  byte < 0x80 ? String.fromCharCode(byte) : CP437_UPPER_HALF[byte - 0x80];

/** Returns the path with forward slashes, in NFC. Many tools write UTF-8 without setting its flag. */
export function decodeEntryPath(bytes) {
  const utf8Path = new TextDecoder().decode(bytes);
  const path = utf8Path.includes('\ufffd') ? Array.from(bytes, decodeCp437Byte).join('') : utf8Path;
  return path
    .replaceAll('\\', '/')
    .replace(/^(\.\/)+/, '')
    .normalize('NFC');
}

/** Returns whether `path` is absolute or leaves the zip's root directory. */
export const isUnsafePath = (path) => UNSAFE_PATH_PATTERN.test(path);

/** Returns whether `path` is a directory, or metadata that macOS or Windows added. */
export const isSystemPath = (path) =>
  path === '' || path.endsWith('/') || SYSTEM_FILE_PATTERN.test(path);
