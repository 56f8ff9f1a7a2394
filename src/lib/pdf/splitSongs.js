import { hasChords, hasSameFont } from './classifySegments';
import { groupRows } from './segments';
import { splitColumns } from './splitColumns';

const MIN_TITLE_SIZE_RATIO = 1.1;
const MAX_TITLE_LENGTH = 100;
const CENTER_TOLERANCE_RATIO = 0.05;
const MAX_HEADER_ROW_COUNT = 8;
const MAX_LINE_PITCH_EM = 1.7;
const CONTINUATION_PATTERN = /[\s,(–-]*(?:cont(?:inued|'d|’d|d)?\.?|page \d+|p\. ?\d+|\(\d\))\)?$/i;

const getTitleKey = ({ text }) => text.replace(CONTINUATION_PATTERN, '').toLowerCase();
const canBeTitle = ({ kind, text }) =>
  kind === 'lyrics' && text.length <= MAX_TITLE_LENGTH && /\p{L}/u.test(text);
const startsBody = (segment) =>
  hasChords(segment) || segment.kind === 'heading' || segment.kind === 'tab';
const isCentered = ({ x, endX }, { width }) =>
  Math.abs((x + endX) / width - 1) < 2 * CENTER_TOLERANCE_RATIO;

function listTopRows(segments) {
  const rows = groupRows(segments).slice(0, MAX_HEADER_ROW_COUNT);
  const bodyIndex = rows.findIndex((row) => row.some(startsBody));
  return bodyIndex < 0 ? rows : rows.slice(0, bodyIndex);
}

// Returns whether no lyric continues on the line below `segment`.
const isSetApart = (segment, { segments }) =>
  !segments.some(
    (other) =>
      other.kind === 'lyrics' &&
      other.y > segment.y &&
      other.y - segment.y < MAX_LINE_PITCH_EM * segment.fontSize,
  );

// The first title needs less evidence than a later one, which would split a song.
function findPageTitle(page, topRows, { bodyFont, minTitleSize, currentTitle }) {
  const candidates = topRows.flat().filter(canBeTitle);
  const [largest] = [...candidates].sort((a, b) => b.fontSize - a.fontSize);
  if (!largest) return null;
  if (!currentTitle) {
    const isProminent = largest.fontSize >= bodyFont.fontSize && !hasSameFont(largest, bodyFont);
    return isProminent || isSetApart(largest, page) ? largest : null;
  }
  const isLikeTitle =
    hasSameFont(largest, currentTitle) &&
    !hasSameFont(largest, bodyFont) &&
    isCentered(largest, page);
  return largest.fontSize > minTitleSize || isLikeTitle ? largest : null;
}

// The header ends at the first untagged text in the font of the lyrics, unless that is a name on
// its own directly below the title.
function listHeaderSegments(page, topRows, title, bodyFont) {
  const titleIndex = topRows.findIndex((row) => row.includes(title));
  const isLyric = (segment, index) =>
    segment.kind !== 'tags' &&
    hasSameFont(segment, bodyFont) &&
    !(
      index === titleIndex + 1 &&
      isSetApart(segment, page) &&
      segment.y - title.y < MAX_LINE_PITCH_EM * title.fontSize
    );
  const endIndex = topRows.findIndex(
    (row, index) => index > titleIndex && row.some((segment) => isLyric(segment, index)),
  );
  return (endIndex < 0 ? topRows : topRows.slice(0, endIndex)).flat();
}

// A songbook can start a song in the middle of a page or column, in the font of its other titles.
function appendBlock(songs, block, isTitle) {
  const titleIndex = block.findIndex(isTitle);
  const ownSegments = titleIndex < 0 ? block : block.slice(0, titleIndex);
  if (ownSegments.length > 0) songs.at(-1).blocks.push(ownSegments);
  if (titleIndex < 0) return;
  songs.push({ title: block[titleIndex], headerSegments: [], blocks: [] });
  appendBlock(songs, block.slice(titleIndex + 1), isTitle);
}

/**
 * Splits `pages` of classified segments into songs of `{ title, headerSegments, blocks }`. `title`
 * is a segment or null, and `blocks` holds the segments of each column in reading order.
 */
export function splitSongs(pages, bodyFont) {
  const labelSizes = pages.flatMap(({ segments }) =>
    segments.filter(({ kind }) => kind === 'heading').map(({ fontSize }) => fontSize),
  );
  const minTitleSize = labelSizes.reduce(
    (a, b) => Math.max(a, b),
    MIN_TITLE_SIZE_RATIO * bodyFont.fontSize,
  );
  const songs = [{ title: null, headerSegments: [], blocks: [] }];
  const isInnerTitle = (segment) => {
    const { title } = songs.at(-1);
    return (
      title !== null &&
      canBeTitle(segment) &&
      segment.fontSize > minTitleSize &&
      hasSameFont(segment, title)
    );
  };

  pages.forEach((page, pageIndex) => {
    const currentTitle = pageIndex === 0 ? null : (songs.at(-1).title ?? bodyFont);
    const topRows = listTopRows(page.segments);
    const title = findPageTitle(page, topRows, { bodyFont, minTitleSize, currentTitle });
    const headerSegments = title ? listHeaderSegments(page, topRows, title, bodyFont) : [];
    const previousTitle = songs.at(-1).title;
    if (title && (!previousTitle || getTitleKey(title) !== getTitleKey(previousTitle))) {
      songs.push({
        title,
        headerSegments: headerSegments.filter((segment) => segment !== title),
        blocks: [],
      });
    }
    const bodySegments = page.segments.filter(
      (segment) => !segment.isRepeated && !headerSegments.includes(segment),
    );
    for (const block of splitColumns(bodySegments)) appendBlock(songs, block, isInnerTitle);
  });
  return songs.filter(({ title, blocks }) => title || blocks.length > 0);
}
