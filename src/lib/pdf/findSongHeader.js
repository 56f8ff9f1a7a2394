import { hasChords, hasSameFont } from './classifySegments';
import { groupRows, MAX_LINE_PITCH_EM } from './segments';

const MAX_TITLE_LENGTH = 100;
const CENTER_TOLERANCE_RATIO = 0.05;
const MAX_HEADER_ROW_COUNT = 8;

export const canBeTitle = ({ kind, text }) =>
  kind === 'lyrics' && text.length <= MAX_TITLE_LENGTH && /\p{L}/u.test(text);

export const startsBody = (segment) =>
  hasChords(segment) || segment.kind === 'heading' || segment.kind === 'tab';

const isCentered = ({ x, endX }, pageWidth) =>
  Math.abs((x + endX) / 2 / pageWidth - 0.5) < CENTER_TOLERANCE_RATIO;

const isOnNextLine = (upper, lower) =>
  lower.y > upper.y && lower.y - upper.y < MAX_LINE_PITCH_EM * upper.fontSize;

const isSetApart = (segment, segments) =>
  !segments.some((other) => other.kind === 'lyrics' && isOnNextLine(segment, other));

function listTopRows(segments) {
  const rows = groupRows(segments).slice(0, MAX_HEADER_ROW_COUNT);
  const bodyIndex = rows.findIndex((row) => row.some(startsBody));
  return bodyIndex < 0 ? rows : rows.slice(0, bodyIndex);
}

// The first title needs less evidence than a later one, which would split a song.
function isTitle(segment, segments, { bodyFont, minTitleSize, titleFont, pageWidth }) {
  const hasOwnFont = !hasSameFont(segment, bodyFont);
  if (!titleFont)
    return (hasOwnFont && segment.fontSize >= bodyFont.fontSize) || isSetApart(segment, segments);
  return (
    segment.fontSize > minTitleSize ||
    (hasOwnFont && hasSameFont(segment, titleFont) && isCentered(segment, pageWidth))
  );
}

// The header ends at the first untagged text in the font of the lyrics, unless that is a name on
// its own directly below the title.
function listHeaderSegments(topRows, title, segments, bodyFont) {
  const isArtistLine = (segment) => isOnNextLine(title, segment) && isSetApart(segment, segments);
  const isLyric = (segment) =>
    segment.y > title.y &&
    segment.kind !== 'tags' &&
    hasSameFont(segment, bodyFont) &&
    !isArtistLine(segment);
  const endIndex = topRows.findIndex((row) => row.some(isLyric));
  return (endIndex < 0 ? topRows : topRows.slice(0, endIndex)).flat();
}

/**
 * Finds the header at the top of `segments`. Returns null, or `{ title, details, segments }`: the
 * title as one segment, the header's other segments, and all that it consumes. In `context`,
 * `titleFont` is that of the previous title, or null on the first page.
 */
export function findSongHeader(segments, context) {
  const topRows = listTopRows(segments);
  const [largest] = topRows
    .flat()
    .filter(canBeTitle)
    .sort((a, b) => b.fontSize - a.fontSize);
  if (!largest || !isTitle(largest, segments, context)) return null;

  const headerSegments = listHeaderSegments(topRows, largest, segments, context.bodyFont);
  const isWrappedTitle = (segment) =>
    largest.fontSize > context.minTitleSize &&
    canBeTitle(segment) &&
    hasSameFont(segment, largest) &&
    isOnNextLine(largest, segment) &&
    !/^by /i.test(segment.text);
  const titleParts = [largest, ...headerSegments.filter(isWrappedTitle)];
  return {
    title: { ...largest, text: titleParts.map(({ text }) => text).join(' ') },
    details: headerSegments.filter((segment) => !titleParts.includes(segment)),
    segments: headerSegments,
  };
}
