import { MAX_CAPO } from '../../../constants/music';
import { parseKey } from '../../music/keys';
import { parseBpm, parseTimeSignature } from '../../music/tempo';

const TAG_PATTERN = /^([A-Za-z][\w -]{0,23}?) ?[:=] *(.*)$/;
const TAG_SEPARATOR_PATTERN =
  /\s[|·•]\s|,\s(?=(?:key|capo|tempo|bpm|time|tuning)\b)|\s{2,}(?=\w+:)/i;
const PHRASE_PATTERNS = [
  ['capo', /^[(*[]*(no capo|capo\b.{0,40}?)[)*\]]*$/i],
  ['key', /^key(?: of| -)? ([A-H][#b♯♭]?(?:m| ?major| ?minor)?)$/i],
  ['tempo', /^(?:tempo )?(\d{2,3}(?:\.\d+)?) ?bpm$/i],
  ['tuning', /^tuning ((?:[A-H][#b]? ?){4,7})$/i],
];
const TAG_NAMES = new Map(
  Object.entries({
    title: 'title',
    song: 'title',
    artist: 'artist',
    author: 'artist',
    band: 'artist',
    key: 'key',
    capo: 'capo',
    tempo: 'tempo',
    bpm: 'tempo',
    time: 'time',
    'time signature': 'time',
    flow: 'flow',
    tuning: 'tuning',
    strumming: 'strumming',
    notes: 'notes',
    note: 'notes',
    chords: 'chords',
    'chords used': 'chords',
    'original key': 'original_key',
    album: 'album',
    copyright: 'copyright',
    ccli: 'ccli',
    difficulty: 'difficulty',
  }),
);
const ROMAN_NUMERALS = 'i ii iii iv v vi vii viii ix x xi'.split(' ');
const ORDINALS = 'first second third fourth fifth sixth seventh eighth ninth tenth eleventh'.split(
  ' ',
);
const CAPO_VALUE_PATTERN = /^(?:capo\b)?[\s:=-]*(?:(?:on|at|in|the|fret)\s+)*(\d+|[a-z]+)/i;

/** Reads "2", "2nd fret", "capo on III" or "no capo". Returns null if no fret 0-11 is named. */
export function parseCapo(text) {
  const word = CAPO_VALUE_PATTERN.exec(text)?.[1].toLowerCase();
  if (word === 'no' || word === 'none') return 0;
  if (/^\d+$/.test(word)) return Number(word) <= MAX_CAPO ? Number(word) : null;
  const fretIndex = Math.max(ROMAN_NUMERALS.indexOf(word), ORDINALS.indexOf(word));
  return fretIndex < 0 ? null : fretIndex + 1;
}

const MUSICAL_VALUE_PARSERS = new Map(
  Object.entries({ key: parseKey, capo: parseCapo, tempo: parseBpm, time: parseTimeSignature }),
);

/** Returns whether `tag` states a tuning, or a valid key, capo, tempo or time signature. */
export function isMusicalTag({ name, value }) {
  return name === 'tuning' || (MUSICAL_VALUE_PARSERS.get(name)?.(value) ?? null) !== null;
}

function parseTag(text) {
  const match = TAG_PATTERN.exec(text);
  if (match) {
    const writtenName = match[1].toLowerCase();
    const name = TAG_NAMES.get(writtenName);
    return {
      name: name ?? writtenName.replaceAll(' ', '_'),
      value: match[2],
      text,
      isKnown: Boolean(name),
    };
  }
  for (const [name, pattern] of PHRASE_PATTERNS) {
    const value = pattern.exec(text)?.[1];
    if (value) return { name, value, text, isKnown: true };
  }
  return null;
}

/**
 * Reads a trimmed header line such as "Key: G", "Capo 2" or "Key: C | Tempo: 80 BPM" into
 * `{ name, value, text, isKnown }` tags. Returns null for any other line.
 */
export function parseHeaderTags(line) {
  const partTags = line.split(TAG_SEPARATOR_PATTERN).map((part) => parseTag(part.trim()));
  const tags = (partTags.includes(null) ? [parseTag(line)] : partTags).filter((tag) => tag?.value);
  return tags.length > 0 ? tags : null;
}
