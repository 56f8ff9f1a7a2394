import { hasChords, isLyricPhrase } from './classifySegments';

const MIN_GUTTER_WIDTH_EM = 0.8;
const MIN_COLUMN_WIDTH_EM = 8;
// The rows in columns must hold this share of the segments; the rest may span the page.
const MIN_BAND_RATIO = 0.5;
const MIN_PHRASE_COUNT_WITHOUT_CHORDS = 3;

function isColumn(segments) {
  const phraseCount = segments.filter(isLyricPhrase).length;
  return phraseCount >= (segments.some(hasChords) ? 1 : MIN_PHRASE_COUNT_WITHOUT_CHORDS);
}

// Returns the longest sequence of `segments`, sorted by y, whose rows leave the gutter empty.
function findBand(segments, edgeX) {
  const crossesGutter = ({ x, endX, fontSize }) =>
    x < edgeX && endX > edgeX - MIN_GUTTER_WIDTH_EM * fontSize;
  const bands = [[]];
  let crossingY = -Infinity;
  for (const segment of segments) {
    if (crossesGutter(segment)) {
      crossingY = segment.y;
      while (bands.at(-1).at(-1)?.y === crossingY) bands.at(-1).pop();
      bands.push([]);
    } else if (segment.y > crossingY) {
      bands.at(-1).push(segment);
    }
  }
  return bands.reduce((a, b) => (b.length > a.length ? b : a));
}

function findColumnPair(segments) {
  const marginX = Math.min(...segments.map(({ x }) => x));
  const edgeSegments = segments.filter(
    ({ x, fontSize }) => x - marginX > MIN_COLUMN_WIDTH_EM * fontSize,
  );
  const pairs = [];
  for (const edgeX of new Set(edgeSegments.map(({ x }) => Math.floor(x)))) {
    const band = findBand(segments, edgeX);
    if (band.length < MIN_BAND_RATIO * segments.length) continue;
    const left = band.filter(({ x }) => x < edgeX);
    const right = band.filter(({ x }) => x >= edgeX);
    if (!isColumn(left) || !isColumn(right)) continue;
    const gutterWidth = edgeX - Math.max(...left.map(({ endX }) => endX));
    pairs.push({ band, left, right, gutterWidth });
  }
  return pairs.sort((a, b) => b.band.length - a.band.length || b.gutterWidth - a.gutterWidth)[0];
}

/** Splits the classified `segments` of a page into blocks, in reading order. */
export function splitColumns(segments) {
  if (segments.length === 0) return [];
  const sortedSegments = [...segments].sort((a, b) => a.y - b.y);
  const pair = findColumnPair(sortedSegments);
  if (!pair) return [sortedSegments];
  const above = sortedSegments.slice(0, sortedSegments.indexOf(pair.band[0]));
  const below = sortedSegments.slice(sortedSegments.indexOf(pair.band.at(-1)) + 1);
  return [above, pair.left, pair.right, below].flatMap(splitColumns);
}
