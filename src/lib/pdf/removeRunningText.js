import { hasChords, hasSameFont } from './classifySegments';
import { MAX_LINE_PITCH_EM } from './segments';

const MARGIN_RATIO = 0.12;
const POSITION_STEP_POINTS = 4;
const PAGE_LABEL_PATTERNS = [
  /^[-–— ]*(?:page|p\.|seite|página)? ?\d{1,4}(?: ?(?:of|\/|von|de) ?\d{1,4})?[-–— ]*$/i,
  /^(?:https?:\/\/|file:\/\/|www\.|about:blank)\S*$/i,
  /^\d{1,4}[/.-]\d{1,2}[/.-]\d{1,4}$/,
];
// A browser prints the time and the web page's title in one row.
const PRINT_TIME_PATTERN = /^\d{1,4}[/.-]\d{1,2}[/.-]\d{1,4},? \d{1,2}:\d{2}.{0,6}$/;

const isInMargin = ({ y }, { height }) =>
  y < MARGIN_RATIO * height || y > (1 - MARGIN_RATIO) * height;

const getRepeatKey = ({ text, y }) =>
  `${Math.round(y / POSITION_STEP_POINTS)} ${text.replace(/\d+/g, '0')}`;

const listCandidates = (page) =>
  page.segments.filter(
    (segment) =>
      isInMargin(segment, page) &&
      !hasChords(segment) &&
      segment.kind !== 'heading' &&
      segment.kind !== 'tab',
  );

function countPagesByKey(pages) {
  const pageCounts = new Map();
  for (const page of pages) {
    for (const key of new Set(listCandidates(page).map(getRepeatKey))) {
      pageCounts.set(key, (pageCounts.get(key) ?? 0) + 1);
    }
  }
  return pageCounts;
}

const areAdjacent = (segment, other) =>
  other.y !== segment.y && Math.abs(other.y - segment.y) < MAX_LINE_PITCH_EM * segment.fontSize;

// A chorus can recur at the same position of two pages, but its lines adjoin the body, directly or
// through each other.
function excludeBodyText(recurring, page, bodyFont) {
  const body = page.segments.filter((segment) => !recurring.includes(segment));
  const isBodyText = (segment) =>
    hasSameFont(segment, bodyFont) && body.some((other) => areAdjacent(segment, other));
  const remaining = recurring.filter((segment) => !isBodyText(segment));
  return remaining.length < recurring.length
    ? excludeBodyText(remaining, page, bodyFont)
    : remaining;
}

// "3/4" has the form of a page label, but a time signature stands at the top of a song.
const isPageLabel = ({ text, y }, { height }) =>
  PAGE_LABEL_PATTERNS.some((pattern) => pattern.test(text)) &&
  !(y < height / 2 && /^\d+\/[48]$/.test(text));

/**
 * Removes page numbers, print dates, addresses and repeated footers from `pages`. A repeated header
 * stays, marked `isRepeated`, because it holds the title and the key on a song's first page.
 */
export function removeRunningText(pages, bodyFont) {
  const pageCounts = countPagesByKey(pages);
  return pages.map((page) => {
    const candidates = listCandidates(page);
    const recurring = candidates.filter((segment) => pageCounts.get(getRepeatKey(segment)) > 1);
    const runningText = excludeBodyText(recurring, page, bodyFont);
    const printTime = candidates.find(({ text }) => PRINT_TIME_PATTERN.test(text));
    const segments = page.segments.flatMap((segment) => {
      if (!candidates.includes(segment)) return [segment];
      if (isPageLabel(segment, page) || segment.y === printTime?.y) return [];
      if (!runningText.includes(segment)) return [segment];
      // Two songs of a book can state the same capo at the same position.
      return segment.y < page.height / 2
        ? [{ ...segment, isRepeated: segment.kind !== 'tags' }]
        : [];
    });
    return { ...page, segments };
  });
}
