import { LITERAL_ENVIRONMENTS, parseDirective } from '../parse/directives';
import { parseHeadingLine, splitLeadingHeading } from '../parse/headings';
import { parseBracketContent } from '../parse/inlineChords';
import { countChordWords, isPlainWord, meetsChordRatio, splitWords } from '../parse/tokens';
import { parseHeaderTags } from './headerTags';

const TAB_STOP_WIDTH = 8;
const MAX_HEADER_LINE_LENGTH = 400;
const SITE_MARKUP_PATTERN = /\[\/?(?:ch|tab)\]/g;
const BRACKET_PATTERN = /\[([^[\]]*)\]/g;
const TABLATURE_PATTERN =
  /^(?:[A-Ha-h1-6][#b]?\s{0,2})?[|:[]{0,2}[-\d|hpbrsxvt/\\~^*.()<>=[\] –—]{6,}(?:\s.{0,24})?$/;
const TABLATURE_STRING_PATTERN = /[-–—]{2}.*[-–—]|-\d+-.*-/;
const RULE_PATTERN = /^(?:-{3,}|={3,}|_{3,}|\*{3,})$/;
const HEADER_HINT_PATTERN = /[:=]|capo|key|bpm|tuning/i;
const CUSTOM_LABEL_PATTERN = /^\s*[A-Za-z][\w ]{0,23}:(?=\s)/;
const SINGLE_WORD_LYRIC_PATTERN = /^(?:A|Am|E|Em)[.,!]*$/;
const UNCERTAIN_CHORD_RATIO = 0.5;

function expandTabs(line) {
  if (!line.includes('\t')) return line;
  return line
    .split('\t')
    .reduce(
      (expanded, part) =>
        expanded + ' '.repeat(TAB_STOP_WIDTH - (expanded.length % TAB_STOP_WIDTH)) + part,
    );
}

function hasInlineChord(line) {
  if (!line.includes('[')) return false;
  return Array.from(line.matchAll(BRACKET_PATTERN)).some(([, content]) =>
    parseBracketContent(content).some(({ kind }) => kind === 'chord'),
  );
}

// Replaces a leading label with spaces, so that the chords keep their columns.
function splitLabel(text) {
  const trimmedText = text.trim();
  const rest = splitLeadingHeading(trimmedText)?.rest;
  const labelLength = rest
    ? text.length - rest.length
    : (CUSTOM_LABEL_PATTERN.exec(text)?.[0].length ?? 0);
  return {
    label: text.slice(0, labelLength).trim(),
    chordText: ' '.repeat(labelLength) + text.slice(labelLength),
  };
}

function classifyWords(text) {
  const hasLabel = text.includes(':') || text.includes(']');
  const { label, chordText } = hasLabel ? splitLabel(text) : { label: '', chordText: text };
  const words = splitWords(chordText);
  const counts = countChordWords(words);
  const isNotationOnly =
    !words.some((word) => isPlainWord(word.text)) && /\||N\.?C/.test(chordText);
  const isChordLine = meetsChordRatio(counts) || isNotationOnly;
  const { chordCount, otherCount } = counts;
  const isUncertain =
    !isChordLine &&
    chordCount > 1 &&
    chordCount / (chordCount + otherCount) >= UNCERTAIN_CHORD_RATIO;
  return { kind: isChordLine ? 'chords' : 'lyrics', label, words, isUncertain };
}

function classifyLine(text, trimmedText) {
  if (!trimmedText) return { kind: 'blank' };
  if (RULE_PATTERN.test(trimmedText)) return { kind: 'rule' };
  if (
    TABLATURE_STRING_PATTERN.test(trimmedText.slice(0, MAX_HEADER_LINE_LENGTH)) &&
    TABLATURE_PATTERN.test(trimmedText)
  ) {
    return { kind: 'tab' };
  }
  const canBeHeader =
    trimmedText.length <= MAX_HEADER_LINE_LENGTH && HEADER_HINT_PATTERN.test(trimmedText);
  const tags = canBeHeader ? parseHeaderTags(trimmedText) : null;
  if (tags?.[0].isKnown && (tags[0].name === 'key' || !hasInlineChord(text)))
    return { kind: 'tags', tags };
  if (hasInlineChord(text)) return { kind: 'inline' };
  if (parseHeadingLine(trimmedText)) return { kind: 'heading' };
  return { ...classifyWords(text), tags };
}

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

function resolveAmbiguousLines(lines, lineOverrides) {
  lines.forEach((line, index) => {
    if (line.kind === 'chords' && isLoneWordLyric(lines, index)) {
      Object.assign(line, { kind: 'lyrics', isUncertain: true });
    }
    // Chords directly above "She said:" or "#1 fan" show that the line is sung.
    const isUnderChords =
      lines[index - 1]?.kind === 'chords' && lines[index + 1]?.kind !== 'lyrics';
    const isCustomHeading =
      line.kind === 'heading' &&
      /^[^[]/.test(line.text) &&
      !parseHeadingLine(line.text.trim()).isKnownType;
    if (isUnderChords && (isCustomHeading || /^#\w/.test(line.text))) {
      Object.assign(line, classifyWords(line.text), { kind: 'lyrics' });
    }
  });
  for (const [index, kind] of Object.entries(lineOverrides)) {
    if (lines[index]?.words)
      Object.assign(lines[index], { kind, isUncertain: false, isOverridden: true });
  }
}

/**
 * Returns `{ index, text, kind }` for each line of a normalized song text. `kind` is blank, rule,
 * directive, verbatim, tags, heading, tab, inline (bracketed chords), chords or lyrics.
 * `lineOverrides` maps a line index to "chords" or "lyrics".
 */
export function classifyLines(songText, lineOverrides) {
  let blockName = null;
  let isContinuation = false;
  const lines = songText
    .replace(SITE_MARKUP_PATTERN, '')
    .split('\n')
    .map((writtenText, index) => {
      const text = expandTabs(writtenText).trimEnd();
      const trimmedText = text.trim();
      const directive = trimmedText.startsWith('{') ? parseDirective(trimmedText) : null;
      const isVerbatim =
        blockName !== null || isContinuation || (!directive && text.startsWith('#'));
      if (directive?.closes === blockName) blockName = null;
      isContinuation = blockName === null && text.endsWith('\\') && text.includes('[');
      if (isVerbatim) return { index, text, kind: 'verbatim' };
      if (!directive) return { index, text, ...classifyLine(text, trimmedText) };
      if (directive.opens === 'grid' || LITERAL_ENVIRONMENTS.includes(directive.opens))
        blockName = directive.opens;
      return { index, text, kind: 'directive', directive };
    });
  resolveAmbiguousLines(lines, lineOverrides);
  return lines;
}
