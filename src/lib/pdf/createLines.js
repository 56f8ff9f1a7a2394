import { classifyLines } from '../chart/import/classifyLines';
import { countChordWords } from '../chart/parse/tokens';
import { hasSameFont } from './classifySegments';
import { groupRows, joinSegments } from './segments';

const MARKED_LABEL_PATTERN = /^\[|:$|\d$/;

// A section label in the left or right margin shares its row with a chord line or a lyric.
function findMarginLabel(row, bodyFont) {
  if (row.length < 2) return undefined;
  return [row[0], row.at(-1)].find(
    (segment) =>
      segment.kind === 'heading' &&
      !segment.text.startsWith('(') &&
      (MARKED_LABEL_PATTERN.test(segment.text) || !hasSameFont(segment, bodyFont)),
  );
}

function createBlockLines(block, bodyFont) {
  const rows = groupRows(block);
  const blockX = Math.min(...block.map(({ x }) => x));
  return rows.map((row, index) => {
    const label = findMarginLabel(row, bodyFont);
    return {
      ...joinSegments(row.filter((segment) => segment !== label)),
      marginLabel: label?.text ?? null,
      blockX,
      pitch: index === 0 ? null : row[0].y - rows[index - 1][0].y,
    };
  });
}

// The font settles a line that falls short of the 70% rule because of an unusual symbol.
function isChordLineByFont(line, bodyFont) {
  if (line.kind !== 'lyrics' || line.fontName === bodyFont.fontName) return false;
  const { chordCount, otherCount } = countChordWords(line.words);
  return chordCount > 1 && chordCount >= otherCount;
}

/**
 * Returns the rows of `blocks` as segments with the fields of classifyLines, and `marginLabel`,
 * `blockX` (the left edge of the block) and `pitch` (the distance to the line above, or null).
 */
export function createLines(blocks, bodyFont) {
  const lines = blocks.flatMap((block) => createBlockLines(block, bodyFont));
  const classifiedLines = classifyLines(lines.map(({ text }) => text).join('\n'), {});
  return lines
    .map((line, index) => ({ ...line, ...classifiedLines[index] }))
    .map((line) => (isChordLineByFont(line, bodyFont) ? { ...line, kind: 'chords' } : line));
}
