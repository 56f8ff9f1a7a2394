import { MAX_TITLE_LENGTH } from '../../../constants/limits';
import { MAX_TRANSPOSE } from '../../../constants/music';
import { parseKey } from '../../music/keys';
import { parseBpm, parseTimeSignature } from '../../music/tempo';
import { splitLeadingHeading } from '../parse/headings';
import { resolveMarkup } from '../parse/markup';
import { parseCapo, parseHeaderTags } from './headerTags';

const MAX_SHORT_LINE_LENGTH = 80;
const CAPITALIZED_WORD_PATTERN = /^\P{L}*\p{Lu}/u;
const CHORD_SITE_TITLE_PATTERN = /^(.+?) (?:guitar )?(?:chords|tabs?)(?: by (.+))?$/i;
const DISPLAYED_TAG_NAMES = [
  'tuning',
  'strumming',
  'notes',
  'chords',
  'key',
  'capo',
  'tempo',
  'time',
];
const CHANGEABLE_FIELD_NAMES = ['key', 'tempo', 'time'];
const NO_METADATA = new Map();

const parseName = (text) =>
  resolveMarkup(text, NO_METADATA).trim().slice(0, MAX_TITLE_LENGTH).trim() || null;

function parseTranspose(text) {
  const semitones = Number(text);
  return Number.isInteger(semitones) && Math.abs(semitones) <= MAX_TRANSPOSE ? semitones : null;
}

const FIELD_PARSERS = new Map(
  Object.entries({
    title: parseName,
    artist: parseName,
    key: parseKey,
    tempo: parseBpm,
    time: parseTimeSignature,
    capo: parseCapo,
    x_capo: parseCapo,
    x_transpose: parseTranspose,
  }),
);

function setOutput(line, outputLines) {
  line.kind = 'converted';
  line.outputLines = outputLines;
}

// Stores the first valid value of a field, and returns whether it did.
function takeField(fields, name, text) {
  const value = name in fields ? null : (FIELD_PARSERS.get(name)?.(text) ?? null);
  if (value !== null) fields[name] = value;
  return value !== null;
}

function convertTag(fields, { name, value, text }, isInHeader) {
  if (isInHeader && takeField(fields, name, value)) return [];
  const changedValue = CHANGEABLE_FIELD_NAMES.includes(name) && FIELD_PARSERS.get(name)(value);
  if (changedValue) return [`{${name}: ${changedValue}}`];
  if (!isInHeader || DISPLAYED_TAG_NAMES.includes(name)) return [`{comment: ${text}}`];
  return [name === 'flow' ? `{flow: ${value}}` : `{meta: ${name} ${value}}`];
}

function readDirective(fields, line, isInHeader) {
  const { name, value, isSelected } = line.directive;
  if (!isSelected) return;
  const isField = FIELD_PARSERS.has(name) && (isInHeader || !CHANGEABLE_FIELD_NAMES.includes(name));
  if (isField && (!value || takeField(fields, name, value))) setOutput(line, []);
  if (isInHeader && (name === 'comment' || name === 'subtitle')) {
    const tags = parseHeaderTags(value.slice(0, MAX_TITLE_LENGTH)) ?? [];
    const capoTag = tags.find((tag) => tag.name === 'capo');
    // The comment would contradict the capo picker as soon as the user changes the capo.
    if (capoTag && takeField(fields, 'capo', capoTag.value) && tags.length === 1)
      setOutput(line, []);
    else if (name === 'subtitle' && !capoTag) fields.subtitle ??= parseName(value);
  }
}

// Unknown "name: value" lines are tags only next to known ones, as in front matter.
function includeUnknownTags(headerLines) {
  const canBeTag = (line) =>
    line.tags && !line.isOverridden && !splitLeadingHeading(line.text.trim());
  const includeNeighbours = (lines) => {
    let isAfterTag = false;
    for (const line of lines) {
      if (isAfterTag && canBeTag(line)) line.kind = 'tags';
      if (line.kind !== 'verbatim') isAfterTag = line.kind === 'tags';
    }
  };
  includeNeighbours(headerLines);
  includeNeighbours([...headerLines].reverse());
}

// A long first line is usually a note in prose, unless most of its words are capitalized.
function isNameText(text) {
  if (text.length <= MAX_SHORT_LINE_LENGTH) return true;
  if (text.length > MAX_TITLE_LENGTH) return false;
  const words = text.split(/\s+/);
  return words.filter((word) => CAPITALIZED_WORD_PATTERN.test(word)).length > words.length / 2;
}

// One or two lines at the top, set apart from the lyrics, are the title and the artist.
function readTitleLines(fields, lines) {
  const firstIndex = lines.findIndex(({ kind }) => kind !== 'blank' && kind !== 'rule');
  const [first, second, third] = lines.slice(firstIndex, firstIndex + 3);
  const isNameLine = (line) =>
    line?.kind === 'lyrics' && !line.isOverridden && isNameText(line.text.trim());
  const isSeparator = (line) => ['blank', 'rule', 'converted', 'heading'].includes(line?.kind);
  const hasBody = lines
    .slice(firstIndex + 2)
    .some(({ kind }) => ['chords', 'inline', 'lyrics'].includes(kind));
  const hasArtistLine = isNameLine(second) && isSeparator(third);
  if (!isNameLine(first) || !hasBody) return;
  if (!hasArtistLine && !isSeparator(second) && second.kind !== 'chords') return;

  const [, title = first.text, artist = ''] =
    CHORD_SITE_TITLE_PATTERN.exec(first.text.trim()) ?? [];
  takeField(fields, 'title', title);
  takeField(fields, 'artist', artist);
  setOutput(first, []);
  if (hasArtistLine && takeField(fields, 'artist', second.text.replace(/^\s*by /i, '')))
    setOutput(second, []);
}

const hasChords = ({ kind, directive }) =>
  kind === 'chords' || kind === 'inline' || directive?.opens === 'grid';

function countLinesBefore(lines, isMatch) {
  const index = lines.findIndex(isMatch);
  return index < 0 ? lines.length : index;
}

// OnSong writes "Name: value" tags above bracketed chords, and puts the key in brackets.
function isOnSongText(lines) {
  const tags = lines.flatMap((line) => (line.kind === 'tags' ? line.tags : []));
  if (tags.some(({ name, value }) => name === 'key' && value.startsWith('['))) return true;
  const hasKind = (kind) => lines.some((line) => line.kind === kind);
  const hasColonHeading = lines.some(({ kind, text }) => kind === 'heading' && text.endsWith(':'));
  const hasOnSongHeader = hasColonHeading || tags.some(({ name }) => name === 'title');
  const hasCapoTag = tags.some(({ text }) => /^capo:/i.test(text));
  return hasCapoTag && hasOnSongHeader && hasKind('inline') && !hasKind('directive');
}

/**
 * Returns the song's fields (title, artist, subtitle, key, tempo, time, capo) from directives, tags
 * and title lines, and `isOnSong`. Consumed `lines` become kind "converted" with `outputLines`.
 */
export function readHeader(lines) {
  const fields = {};
  const isOnSong = isOnSongText(lines);
  includeUnknownTags(
    lines.slice(
      0,
      countLinesBefore(lines, (line) => hasChords(line) && !line.tags),
    ),
  );
  const headerLength = countLinesBefore(lines, hasChords);
  for (const [index, line] of lines.entries()) {
    const isInHeader = index < headerLength;
    if (line.kind === 'directive') readDirective(fields, line, isInHeader);
    else if (line.kind === 'tags')
      setOutput(
        line,
        line.tags.flatMap((tag) => convertTag(fields, tag, isInHeader)),
      );
  }
  if (!fields.title) readTitleLines(fields, lines);
  return { fields, isOnSong };
}
