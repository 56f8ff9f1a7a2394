// A segment is text on one baseline without a wide gap: `{ text, offsets, x, endX, y, fontSize,
// fontName }`. `offsets` holds the x position of each UTF-16 code unit of `text`.

// Distances are in em, multiples of the font size.
/** Consecutive lines of one paragraph are closer than this. */
export const MAX_LINE_PITCH_EM = 1.7;
const BASELINE_TOLERANCE_EM = 0.25;
const MIN_WORD_GAP_EM = 0.15;
const MIN_SEGMENT_GAP_EM = 1.2;
const DEFAULT_GLYPH_WIDTH_EM = 0.5;
const MAX_OVERPRINT_OFFSET_EM = 0.1;
const MAX_SCRIPT_SIZE_RATIO = 0.85;
const MAX_SCRIPT_SHIFT_EM = 0.55;
const MAX_SCRIPT_GAP_EM = 0.3;
// Control characters and the private use area: glyphs without a Unicode mapping.
const UNMAPPED_GLYPH_PATTERN = /[\0-\x1f\x7f-\x9f\ue000-\uf8ff\ufffd]/g;

const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);

// Spaces absorb the difference between the glyph widths and the run's width, as in justified text.
function getGlyphAdvances({ width, fontSize, glyphWidths }, characters) {
  const inkWidths = characters.map((character, index) =>
    character === ' ' ? 0 : (glyphWidths[index] ?? DEFAULT_GLYPH_WIDTH_EM * fontSize),
  );
  const inkWidth = sumValues(inkWidths);
  const spaceCount = characters.filter((character) => character === ' ').length;
  const spaceWidth =
    spaceCount > 0 ? Math.max((width - inkWidth) / spaceCount, MIN_WORD_GAP_EM * fontSize) : 0;
  const scale = width / (inkWidth + spaceCount * spaceWidth || 1);
  return characters.map(
    (character, index) => scale * (character === ' ' ? spaceWidth : inkWidths[index]),
  );
}

function convertRun(run) {
  const { x, y, width, fontSize, fontName } = run;
  const text = run.text.replace(UNMAPPED_GLYPH_PATTERN, '•').replace(/\s/g, ' ');
  const characters = Array.from(text);
  const offsets = [];
  let glyphX = x;
  getGlyphAdvances(run, characters).forEach((advance, index) => {
    offsets.push(...Array(characters[index].length).fill(glyphX));
    glyphX += advance;
  });
  return { text, offsets, x, endX: x + width, y, fontSize, fontName };
}

const isScriptOf = (script, base) =>
  script.fontSize < MAX_SCRIPT_SIZE_RATIO * base.fontSize &&
  Math.abs(script.y - base.y) < MAX_SCRIPT_SHIFT_EM * base.fontSize;

const isFollowedBy = (left, right) =>
  Math.abs(right.x - left.endX) < MAX_SCRIPT_GAP_EM * Math.max(left.fontSize, right.fontSize);

// Moves the superscript of a chord such as G⁷ to its baseline, and drops a raised number before a
// word, which is a footnote mark or a section counter.
function resolveScripts(parts) {
  const resolvedParts = [];
  parts.forEach((part, index) => {
    const [previous, next] = [resolvedParts.at(-1), parts[index + 1]];
    if (previous && isScriptOf(part, previous) && isFollowedBy(previous, part)) {
      resolvedParts.push({ ...part, y: previous.y, fontSize: previous.fontSize });
    } else if (!(
      next &&
      /^\d+$/.test(part.text) &&
      isScriptOf(part, next) &&
      isFollowedBy(part, next)
    )) {
      resolvedParts.push(part);
    }
  });
  return resolvedParts;
}

/** Groups `segments` by baseline into rows, top to bottom, each sorted left to right. */
export function groupRows(segments) {
  const rows = [];
  for (const segment of [...segments].sort((a, b) => a.y - b.y)) {
    const first = rows.at(-1)?.[0];
    if (first && segment.y - first.y <= BASELINE_TOLERANCE_EM * first.fontSize)
      rows.at(-1).push(segment);
    else rows.push([segment]);
  }
  return rows.map((row) => row.sort((a, b) => a.x - b.x));
}

/** Joins the sorted `segments` of a row into one, with the font of the longest. */
export function joinSegments(segments) {
  const longest = segments.reduce((a, b) => (b.text.length > a.text.length ? b : a));
  const joined = { ...longest, text: '', offsets: [], x: segments[0].x, endX: segments[0].x };
  for (const { text, offsets, x, endX, fontSize } of segments) {
    if (x - joined.endX >= MIN_WORD_GAP_EM * fontSize) {
      joined.text += ' ';
      joined.offsets.push(joined.endX);
    }
    joined.text += text;
    for (const offset of offsets) joined.offsets.push(offset);
    joined.endX = Math.max(joined.endX, endX);
  }
  return joined;
}

function splitAtWideGaps(row) {
  const groups = [];
  for (const part of row) {
    const previous = groups.at(-1)?.at(-1);
    // Some generators imitate bold type by printing the text twice.
    if (
      previous?.text === part.text &&
      part.x - previous.x < MAX_OVERPRINT_OFFSET_EM * part.fontSize
    )
      continue;
    if (previous && part.x - previous.endX < MIN_SEGMENT_GAP_EM * part.fontSize)
      groups.at(-1).push(part);
    else groups.push([part]);
  }
  return groups;
}

/** Converts the text `runs` of a page, in drawing order, to segments in row order. */
export function createSegments(runs) {
  return groupRows(resolveScripts(runs.map(convertRun)))
    .flatMap(splitAtWideGaps)
    .map(joinSegments);
}
