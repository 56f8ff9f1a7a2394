import { memoize } from '../../memoize';
import { parseBracketContent } from './inlineChords';
import { parseRepeatCount, splitTrailingRepeat } from './tokens';

const MAX_HEADING_LENGTH = 60;
// The length of "Repeat instrumental 2 x 2", the longest heading without punctuation.
const MAX_BARE_HEADING_LENGTH = 26;
const HEADING_PUNCTUATION_PATTERN = /[[(:]/;
const SECTION_TYPES_BY_WORD = new Map(
  Object.entries({
    verse: 'verse',
    verso: 'verse',
    vers: 'verse',
    strophe: 'verse',
    couplet: 'verse',
    chorus: 'chorus',
    refrain: 'chorus',
    coro: 'chorus',
    estribillo: 'chorus',
    prechorus: 'prechorus',
    postchorus: 'postchorus',
    bridge: 'bridge',
    middle8: 'bridge',
    intro: 'intro',
    introduction: 'intro',
    outro: 'outro',
    ending: 'outro',
    coda: 'outro',
    tag: 'tag',
    solo: 'solo',
    guitarsolo: 'solo',
    instrumental: 'instrumental',
    interlude: 'instrumental',
    turnaround: 'instrumental',
    riff: 'instrumental',
    vamp: 'instrumental',
  }),
);
const SECTION_NAME_PATTERN =
  /^(?:repeat |final |last |\d(?:st|nd|rd|th) )?(middle 8|[a-z]+(?:[- ]?(?:chorus|solo))?)\.? ?(\d{1,2}[a-z]?|\b[ivx]{1,4})?(?: ?\(.*\)|: .*)?$/i;
const DELIMITED_PATTERN = /^\[([^[\]]+)\]:?$|^\(([^()]+)\):?$|^([^[\]:]+):$/;
const LEADING_HEADING_PATTERN = /^(?:\[([^[\]]{3,24})\]:?|([A-Za-z][\w -]{2,23}):)\s+(?=\S)/;
const MAX_CUSTOM_HEADING_WORD_COUNT = 2;

function splitRepeatSuffix(text) {
  const { rest, repeatText } = splitTrailingRepeat(text);
  return { name: rest, repeatCount: repeatText ? parseRepeatCount(repeatText) : 1 };
}

/**
 * Describes a section label. `type` groups sections that share timing; `id` is the type with the
 * number ("verse2") and identifies the section that an empty heading recalls.
 */
export const parseLabel = memoize((text) => {
  const label = text.replace(/:$/, '').trim();
  const { name, repeatCount } = splitRepeatSuffix(label.slice(0, MAX_HEADING_LENGTH));
  const [, word = '', number = ''] = SECTION_NAME_PATTERN.exec(name) ?? [];
  const knownType = SECTION_TYPES_BY_WORD.get(word.toLowerCase().replace(/[- ]/, ''));
  const customId = name.toLowerCase();
  return {
    label,
    name,
    repeatCount,
    isKnownType: Boolean(knownType),
    type: knownType ?? customId.replace(/\s*\d+$/, ''),
    id: knownType ? knownType + number.toLowerCase() : customId,
  };
});

function isBracketedLabel(content) {
  const tokens = parseBracketContent(content);
  return !content.startsWith('*') && tokens.length === 1 && tokens[0].kind === 'word';
}

/**
 * Returns the label of a trimmed line that is only a heading, or null. Headings are "[Any text]",
 * "Two words:" and a known section name with or without punctuation, each with an optional "x2".
 */
export function parseHeadingLine(line) {
  if (line.length > MAX_HEADING_LENGTH) return null;
  if (line.length > MAX_BARE_HEADING_LENGTH && !HEADING_PUNCTUATION_PATTERN.test(line)) return null;
  const { name, repeatCount } = splitRepeatSuffix(line);
  const [, bracketed, parenthesized, beforeColon] = DELIMITED_PATTERN.exec(name) ?? [];
  const text = bracketed ?? parenthesized ?? beforeColon ?? name;
  // Without brackets, the text after "Chorus:" is a lyric and not part of the label.
  if (!bracketed && text.includes(':')) return null;
  const heading = parseLabel(repeatCount > 1 ? `${text} x${repeatCount}` : text);
  if (heading.isKnownType) return heading;
  if (bracketed) return isBracketedLabel(bracketed) ? heading : null;
  const isShort = text.split(' ').length <= MAX_CUSTOM_HEADING_WORD_COUNT && !text.includes('|');
  return beforeColon && isShort ? heading : null;
}

/** Splits "Intro: G C" or "[Intro] G C" into `{ heading, rest }`, or returns null. */
export function splitLeadingHeading(line) {
  const match = LEADING_HEADING_PATTERN.exec(line);
  const heading = match && parseLabel(match[1] ?? match[2]);
  return heading?.isKnownType ? { heading, rest: line.slice(match[0].length) } : null;
}
