import { classifyLines } from '../chart/import/classifyLines';

const FONT_SIZE_TOLERANCE = 0.05;
const MIN_PHRASE_LENGTH = 8;

/** Adds `kind`, the line kind of classifyLines, to each segment. */
export const classifySegments = (segments) =>
  segments.map((segment) => ({ ...segment, kind: classifyLines(segment.text, {})[0].kind }));

export const hasChords = ({ kind }) => kind === 'chords' || kind === 'inline';

/** Returns whether `segment` reads as sung words, unlike a label or a remark in the margin. */
export const isLyricPhrase = ({ kind, text }) =>
  (kind === 'lyrics' || kind === 'inline') &&
  text.length >= MIN_PHRASE_LENGTH &&
  !text.startsWith('(');

export const hasSameFont = (a, b) =>
  a.fontName === b.fontName && Math.abs(a.fontSize / b.fontSize - 1) < FONT_SIZE_TOLERANCE;

/** Returns the `{ fontName, fontSize }` of most lyric characters, or of most characters. */
export function findBodyFont(segments) {
  const lyricSegments = segments.filter(isLyricPhrase);
  const hasLyricBody = lyricSegments.length > 2;
  const fontsByKey = new Map();
  for (const { text, fontName, fontSize } of hasLyricBody ? lyricSegments : segments) {
    const key = `${fontName} ${Math.round(fontSize)}`;
    const characterCount = (fontsByKey.get(key)?.characterCount ?? 0) + text.length;
    fontsByKey.set(key, { fontName, fontSize, characterCount });
  }
  return Array.from(fontsByKey.values()).reduce((a, b) =>
    b.characterCount > a.characterCount ? b : a,
  );
}
