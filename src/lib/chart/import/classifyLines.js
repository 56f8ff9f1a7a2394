import { LITERAL_ENVIRONMENTS, parseDirective } from '../parse/directives';
import { parseHeadingLine } from '../parse/headings';
import { parseBracketContent } from '../parse/inlineChords';
import { isBareChord } from '../parse/tokens';
import { classifyWords } from './classifyWords';
import { parseHeaderTags } from './headerTags';
import { resolveAmbiguousLines } from './resolveAmbiguousLines';

const TAB_STOP_WIDTH = 8;
const MAX_HEADER_LINE_LENGTH = 400;
const SITE_MARKUP_PATTERN = /\[\/?(?:ch|tab)\]/g;
const DIRECTIVE_RUN_PATTERN = /^(?:\{[^{}\n]*\} *){2,20}$/gm;
const BRACKET_PATTERN = /\[([^[\]]*)\]/g;
const TABLATURE_PATTERN =
  /^(?:[A-Ha-h1-6][#b]?\s{0,2})?[|:[]{0,2}[-\d|hpbrsxvt/\\~^*.()<>=[\] –—]{6,}(?:\s.{0,24})?$/;
const TABLATURE_STRING_PATTERN = /[-–—]{2}.*[-–—]|-\d+-.*-|^[A-Ha-h][#b]? ?\|[-\d]/;
const FINGERING_LINE_PATTERN = /^([A-H][^\s:=]{0,12})[\s:=-]{1,16}\(?([x\d]{6})\)?$/i;
const RULE_PATTERN = /^(?:-{3,}|={3,}|_{3,}|\*{3,})$/;
const HEADER_HINT_PATTERN = /^(?:[^:=]{1,24}[:=]|[(*[]*(?:no capo|capo|key|tuning|tempo|\d))/i;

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

function isTablature(text) {
  if (!text.includes('-') && !text.includes('–') && !text.includes('—')) return false;
  return (
    TABLATURE_PATTERN.test(text) &&
    TABLATURE_STRING_PATTERN.test(text.slice(0, MAX_HEADER_LINE_LENGTH))
  );
}

function classifyLine(text, trimmedText) {
  if (!trimmedText) return { kind: 'blank' };
  if (RULE_PATTERN.test(trimmedText)) return { kind: 'rule' };
  if (isTablature(trimmedText)) return { kind: 'tab' };
  const fingeringMatch = FINGERING_LINE_PATTERN.exec(trimmedText);
  if (fingeringMatch && isBareChord(fingeringMatch[1])) {
    const [, symbol, frets] = fingeringMatch;
    return {
      kind: 'converted',
      outputLines: [`{define: ${symbol} base-fret 1 frets ${[...frets].join(' ')}}`],
    };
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

/**
 * Returns `{ index, text, kind }` for each line of a normalized song text. `kind` is blank, rule,
 * directive, verbatim, tags, heading, tab, inline (bracketed chords), chords, lyrics, or converted,
 * which has its `outputLines`.
 * `lineOverrides` maps a line index to "chords" or "lyrics".
 */
export function classifyLines(songText, lineOverrides) {
  let blockName = null;
  let isContinuation = false;
  const lines = songText
    .replace(SITE_MARKUP_PATTERN, '')
    .replace(DIRECTIVE_RUN_PATTERN, (line) => line.replace(/\} *\{/g, '}\n{'))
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
  return resolveAmbiguousLines(lines, lineOverrides);
}
