import { hasChords, hasSameFont } from './classifySegments';
import { canBeTitle, findSongHeader, startsBody } from './findSongHeader';
import { splitColumns } from './splitColumns';

const MIN_TITLE_SIZE_RATIO = 1.1;
const CONTINUATION_PATTERN = /[\s,(–-]*\b(?:cont(?:inued|'d|’d|d)?\.?|page \d+|p\. ?\d+)\)?$/i;
const CONTENTS_TITLE_PATTERN = /^(?:table of )?contents$|^(?:song )?index$/i;

const getTitleKey = ({ text }) => text.replace(CONTINUATION_PATTERN, '').toLowerCase();
const createSong = (header) => ({
  title: header?.title ?? null,
  details: header?.details ?? [],
  blocks: [],
});
const removeHeader = (segments, header) =>
  segments.filter((segment) => !segment.isRepeated && !header?.segments.includes(segment));

// A title is larger than the lyrics and than every section label.
const getMinTitleSize = (pages, bodyFont) =>
  pages
    .flatMap(({ segments }) => segments.filter(({ kind }) => kind === 'heading'))
    .reduce(
      (size, { fontSize }) => Math.max(size, fontSize),
      MIN_TITLE_SIZE_RATIO * bodyFont.fontSize,
    );

// A header spans the page, unless a later column starts with song text beside it.
function getHeaderArea(segments, bodyFont) {
  const [firstBlock, ...otherBlocks] = splitColumns(removeHeader(segments, null));
  const isBesideTop = ([first]) =>
    first.y < firstBlock[0].y + firstBlock[0].fontSize &&
    (startsBody(first) || (first.kind === 'lyrics' && hasSameFont(first, bodyFont)));
  return otherBlocks.some(isBesideTop) ? firstBlock : segments;
}

// A songbook can start a song in the middle of a page or column, in the font of its other titles.
function appendBlock(songs, block, context) {
  const { title, blocks } = songs.at(-1);
  const titleIndex = block.findIndex(
    (segment) =>
      title &&
      canBeTitle(segment) &&
      segment.fontSize > context.minTitleSize &&
      hasSameFont(segment, title),
  );
  const header =
    titleIndex < 0
      ? null
      : findSongHeader(block.slice(titleIndex), { ...context, titleFont: title });
  const ownSegments = header ? block.slice(0, titleIndex) : block;
  if (ownSegments.length > 0) blocks.push(ownSegments);
  if (!header) return;
  songs.push(createSong(header));
  appendBlock(songs, removeHeader(block.slice(titleIndex), header), context);
}

const isContents = ({ title, blocks }) =>
  CONTENTS_TITLE_PATTERN.test(title?.text) && !blocks.flat().some(hasChords);

/**
 * Splits `pages` of classified segments into songs of `{ title, details, blocks }` (see
 * findSongHeader). `title` may be null, and `blocks` holds the segments of each column in reading
 * order. A cover and a table of contents are left out.
 */
export function splitSongs(pages, bodyFont) {
  const minTitleSize = getMinTitleSize(pages, bodyFont);
  const songs = [createSong(null)];
  pages.forEach(({ segments, width: pageWidth }, pageIndex) => {
    const previousTitle = songs.at(-1).title;
    const titleFont = pageIndex === 0 ? null : (previousTitle ?? bodyFont);
    const context = { bodyFont, minTitleSize, titleFont, pageWidth };
    const header = findSongHeader(getHeaderArea(segments, bodyFont), context);
    if (header && (!previousTitle || getTitleKey(header.title) !== getTitleKey(previousTitle)))
      songs.push(createSong(header));
    for (const block of splitColumns(removeHeader(segments, header)))
      appendBlock(songs, block, context);
  });
  const firstIndex = songs.findIndex(({ blocks }) => blocks.length > 0);
  return firstIndex < 0 ? [] : songs.slice(firstIndex).filter((song) => !isContents(song));
}
