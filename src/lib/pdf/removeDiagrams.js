import { isLyricPhrase } from './classifySegments';
import { groupRows } from './segments';

// Finger numbers, open and muted strings, fret labels, and the dot of the ZapfDingbats font ("l").
const MARK_TEXT_PATTERN = /^(?:[\dxXoOTl×○●•◦ ]|fr\.?)+$/;
const DIAGRAM_HEADING_PATTERN = /^chords(?: used| diagrams)?:?$/i;
const MIN_MARK_COUNT = 3;
const MAX_MARK_SIZE_RATIO = 0.9;
const DIAGRAM_HALF_WIDTH_EM = 2.5;
const MAX_DIAGRAM_HEIGHT_EM = 7;
const MIN_DIAGRAM_HEIGHT_EM = 3;
const MIN_CAPTION_COUNT = 3;
const PITCH_TOLERANCE_EM = 0.2;

const getCenterX = ({ x, endX }) => (x + endX) / 2;

function listSegmentsBelow(caption, segments, heightEm) {
  const { x, endX, y, fontSize } = caption;
  const halfWidth = DIAGRAM_HALF_WIDTH_EM * fontSize;
  return segments.filter(
    (other) =>
      other.y > y &&
      other.y < y + heightEm * fontSize &&
      other.endX > x - halfWidth &&
      other.x < endX + halfWidth,
  );
}

// A caption whose diagram is partly text: returns the caption and those marks.
function findMarkedDiagram(caption, segments) {
  const isMark = ({ text, fontSize }) =>
    MARK_TEXT_PATTERN.test(text) && fontSize < MAX_MARK_SIZE_RATIO * caption.fontSize;
  const below = listSegmentsBelow(caption, segments, MAX_DIAGRAM_HEIGHT_EM);
  const endIndex = below.findIndex((segment) => !isMark(segment));
  const marks = endIndex < 0 ? below : below.slice(0, endIndex);
  const markCount = marks.map(({ text }) => text.replaceAll(' ', '')).join('').length;
  return markCount > 0 ? { parts: [caption, ...marks], markCount } : null;
}

// Captions of drawn diagrams are distinct chords, centred at equal distances over empty space. A
// line of played chords starts at the margin of the lyrics instead, so without lyrics it is kept.
function isCaptionRow(row, segments) {
  if (row.length < MIN_CAPTION_COUNT || !segments.some(isLyricPhrase)) return false;
  const { x, fontSize } = row[0];
  const tolerance = PITCH_TOLERANCE_EM * fontSize;
  const pitches = row
    .slice(1)
    .map((caption, index) => getCenterX(caption) - getCenterX(row[index]));
  return (
    row.every(({ kind, text }) => kind === 'chords' && !text.includes(' ')) &&
    new Set(row.map(({ text }) => text)).size === row.length &&
    Math.max(...pitches) - Math.min(...pitches) < tolerance &&
    row.every(
      (caption) => listSegmentsBelow(caption, segments, MIN_DIAGRAM_HEIGHT_EM).length === 0,
    ) &&
    !segments.some((other) => isLyricPhrase(other) && Math.abs(other.x - x) < tolerance)
  );
}

function findDiagramParts(row, segments) {
  const diagrams = row
    .filter(({ kind }) => kind === 'chords')
    .map((caption) => findMarkedDiagram(caption, segments))
    .filter(Boolean);
  const markCount = diagrams.reduce((sum, diagram) => sum + diagram.markCount, 0);
  if (markCount >= MIN_MARK_COUNT) return diagrams.flatMap(({ parts }) => parts);
  return isCaptionRow(row, segments) ? row : [];
}

/** Removes chord diagrams, with their captions and heading, from the row-ordered `segments`. */
export function removeDiagrams(segments) {
  const diagramParts = new Set(
    groupRows(segments).flatMap((row) => findDiagramParts(row, segments)),
  );
  if (diagramParts.size === 0) return segments;
  return segments.filter(
    (segment) => !diagramParts.has(segment) && !DIAGRAM_HEADING_PATTERN.test(segment.text),
  );
}
