import { parseHeadingLine } from '../parse/headings';
import { classifyWords } from './classifyWords';
import { isMusicalTag } from './headerTags';

const SINGLE_WORD_LYRIC_PATTERN = /^(?:A|Am|E|Em)[.,!]*$/;
const MIN_DOUBLE_SPACED_PAIR_COUNT = 2;

// In a verse that alternates chords and lyrics, a lone "A" where the lyric is due is the lyric.
function isLoneWordLyric(lines, index) {
  const [beforePrevious, previous, line, next, afterNext] = [-2, -1, 0, 1, 2].map(
    (offset) => lines[index + offset],
  );
  if (previous?.kind !== 'chords' || !SINGLE_WORD_LYRIC_PATTERN.test(line.text.trim()))
    return false;
  if (next?.kind === 'lyrics') return false;
  return (
    beforePrevious?.kind === 'lyrics' || (next?.kind === 'chords' && afterNext?.kind === 'lyrics')
  );
}

// Chords directly above "She said:", "#1 fan" or "Note: this well" show that the line is sung.
function isSungDespiteSyntax(lines, index) {
  const { kind, text, tags } = lines[index];
  if (lines[index - 1]?.kind !== 'chords') return false;
  if (kind === 'tags') return !tags.some(isMusicalTag);
  if (lines[index + 1]?.kind === 'lyrics') return false;
  if (kind === 'heading')
    return !text.startsWith('[') && !parseHeadingLine(text.trim()).isKnownType;
  return /^#\w/.test(text);
}

// Text copied from some pages has a blank line after every line, also between chords and lyric.
function removeDoubleSpacing(lines) {
  const getKind = (index) => lines[index]?.kind ?? 'blank';
  const hasAdjacentPair = lines.some(
    ({ kind }, index) => kind === 'chords' && getKind(index + 1) === 'lyrics',
  );
  if (hasAdjacentPair) return lines;
  const isInsidePair = ({ kind }, index) =>
    kind === 'blank' &&
    getKind(index - 1) === 'chords' &&
    getKind(index + 1) === 'lyrics' &&
    getKind(index + 2) === 'blank';
  if (lines.filter(isInsidePair).length < MIN_DOUBLE_SPACED_PAIR_COUNT) return lines;
  return lines.filter(({ kind }, index) => kind !== 'blank' || getKind(index - 1) === 'blank');
}

/** Reclassifies the lines whose kind depends on their neighbours, then applies `lineOverrides`. */
export function resolveAmbiguousLines(classifiedLines, lineOverrides) {
  const lines = removeDoubleSpacing(classifiedLines);
  lines.forEach((line, index) => {
    if (line.kind === 'chords' && isLoneWordLyric(lines, index)) {
      Object.assign(line, { kind: 'lyrics', isUncertain: true });
    } else if (isSungDespiteSyntax(lines, index)) {
      Object.assign(line, classifyWords(line.text), { kind: 'lyrics', tags: null });
    }
  });
  for (const line of lines) {
    const kind = lineOverrides[line.index];
    if (kind && line.words) Object.assign(line, { kind, isUncertain: false, isOverridden: true });
  }
  return lines;
}
