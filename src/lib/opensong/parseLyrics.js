import { convertChordLine, mergeChords } from '../chart/import/mergeChords';
import { splitWords } from '../chart/parse/tokens';

const SECTION_PATTERN = /^\s*\[([^\]]*)\]/;
const PRINT_BREAK_PATTERN = /^-(?:--|!!|__)/;
const VERSE_NUMBER_PATTERN = /^[1-9]/;
const DEFAULT_SECTION_ID = 'V';

// "|" breaks the line on a slide, and "_" pads a syllable to the column of its chord.
function formatLyric(chordWords, lyric) {
  const text = lyric.replaceAll('|', ' ').trimEnd();
  const line = (chordWords ? mergeChords(chordWords, text) : text)
    .replaceAll('_', '')
    .replace(/ {2,}/g, ' ')
    .trim();
  return line.startsWith('#') ? ` ${line}` : line;
}

// The first column holds the kind of line, so chords and lyrics both start in the second.
function readLyric(line) {
  const verseNumber = VERSE_NUMBER_PATTERN.exec(line)?.[0] ?? null;
  return { verseNumber, lyric: verseNumber || line.startsWith(' ') ? line.slice(1) : line };
}

const isLyricLine = (line = '') =>
  line.trim() !== '' && !/^[.;]/.test(line) && !PRINT_BREAK_PATTERN.test(line);

// Returns `{ text, verseNumber }` for each line. Numbered verses share the chord line above them.
function convertLines(lines) {
  let chordWords = null;
  return lines.flatMap((line, index) => {
    if (isLyricLine(line)) {
      const { verseNumber, lyric } = readLyric(line);
      const text = formatLyric(chordWords, lyric);
      if (!verseNumber) chordWords = null;
      return [{ text, verseNumber }];
    }
    chordWords = line.startsWith('.') ? splitWords(line.slice(1)) : null;
    if (line.startsWith(';'))
      return [{ text: `{comment: ${line.slice(1).trim()}}`, verseNumber: null }];
    const standsAlone = chordWords?.length > 0 && !isLyricLine(lines[index + 1]);
    return standsAlone ? [{ text: convertChordLine(chordWords), verseNumber: null }] : [];
  });
}

function expandVerses({ id, lines }) {
  const rows = convertLines(lines);
  const verseNumbers = [...new Set(rows.map((row) => row.verseNumber))].filter(Boolean).sort();
  if (verseNumbers.length === 0) return [{ id, lines: rows.map((row) => row.text) }];
  return verseNumbers.map((verseNumber) => ({
    id: (id ?? DEFAULT_SECTION_ID) + verseNumber,
    lines: rows
      .filter((row) => [null, verseNumber].includes(row.verseNumber))
      .map((row) => row.text),
  }));
}

/**
 * Converts the text of OpenSong's `<lyrics>` to sections of `{ id, lines }` with ChordPro lines.
 * `id` is the text in brackets, such as "V1", or null before the first section.
 */
export function parseLyrics(lyrics) {
  const sections = [{ id: null, lines: [] }];
  for (const line of lyrics.split('\n')) {
    const id = SECTION_PATTERN.exec(line)?.[1].trim();
    if (id === undefined) sections.at(-1).lines.push(line);
    else sections.push({ id: id || null, lines: [] });
  }
  return sections.flatMap(expandVerses).filter(({ id, lines }) => id !== null || lines.length > 0);
}
