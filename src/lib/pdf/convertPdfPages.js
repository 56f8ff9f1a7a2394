import { classifySegments, findBodyFont } from './classifySegments';
import { createLines } from './createLines';
import { formatHeader } from './formatHeader';
import { formatLines } from './formatLines';
import { createPdfError } from './pdfErrors';
import { removeDiagrams } from './removeDiagrams';
import { removeRunningText } from './removeRunningText';
import { createSegments } from './segments';
import { splitSongs } from './splitSongs';

// Fonts without a Unicode mapping yield symbols instead of letters.
const MIN_LETTER_RATIO = 0.05;

function isReadable(pages) {
  const text = pages.flatMap(({ segments }) => segments.map((segment) => segment.text)).join('');
  return text.replace(/\P{L}/gu, '').length > MIN_LETTER_RATIO * text.length;
}

/** Converts a page of `{ width, height, runs }` to the input of convertPdfPages. */
export function analyzePdfPage({ width, height, runs }) {
  return { width, height, segments: removeDiagrams(classifySegments(createSegments(runs))) };
}

/**
 * Returns the ChordPro text of `pages` (see analyzePdfPage), with `{new_song}` between songs.
 * Throws a UserFacingError if they hold no readable text.
 */
export function convertPdfPages(pages, fileTitle) {
  if (!isReadable(pages)) throw createPdfError('no-text');
  const bodyFont = findBodyFont(pages.flatMap(({ segments }) => segments));
  const songs = splitSongs(removeRunningText(pages, bodyFont), bodyFont);
  // A scan can carry a printed title or footer and nothing else.
  if (songs.length === 0) throw createPdfError('no-text');
  const formatSong = (song) =>
    [...formatHeader(song, fileTitle), '', ...formatLines(createLines(song.blocks, bodyFont))].join(
      '\n',
    );
  return songs.map(formatSong).join('\n{new_song}\n');
}
