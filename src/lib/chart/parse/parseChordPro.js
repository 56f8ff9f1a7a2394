import { MAX_BARS_PER_LINE } from '../../../constants/limits';
import { DEFAULT_BPM } from '../../../constants/music';
import { parseKey } from '../../music/keys';
import { parseBpm, parseTimeSignature } from '../../music/tempo';
import { parseChordDefinition } from './chordDefinitions';
import {
  DELEGATED_ENVIRONMENTS,
  getDirectiveLabel,
  LITERAL_ENVIRONMENTS,
  parseDirective,
} from './directives';
import { parseHeadingLine, parseLabel, splitLeadingHeading } from './headings';
import { parseGridRow, parseInlineChords } from './inlineChords';
import { resolveMarkup } from './markup';

const BLANK_ENTRY = { type: 'blank' };
const SECTION_END_ENTRY = { type: 'sectionEnd' };
const STRUM_ROW_PATTERN = /^[^|]*\|+[sS]\s/;
const MAX_METADATA_LENGTH = 200;

const createPlainContent = (text) => ({ text, marks: [] });

function addLine(parser, type, content) {
  const { state, sourceIndex } = parser;
  const savedBarCount = type === 'lyric' ? parser.savedBarCount : null;
  if (type === 'lyric') parser.savedBarCount = null;
  parser.entries.push({ type, content, state, sourceIndex, savedBarCount });
}

function addMarker(parser, type, heading) {
  parser.entries.push({ type, heading, state: parser.state, sourceIndex: parser.sourceIndex });
}

// `state` is immutable and shared by all entries up to the next change.
function changeState(parser, field, value) {
  if (value !== null) parser.state = { ...parser.state, [field]: value };
}

function applyTranspose(parser, value) {
  const semitones = /^[+-]?\d{1,2}(?!\d)/.exec(value);
  if (semitones) {
    parser.shiftStack.push(parser.state.shift);
    changeState(parser, 'shift', parser.state.shift + Number(semitones[0]));
  } else if (!value) {
    changeState(parser, 'shift', parser.shiftStack.pop() ?? 0);
  }
}

function addComment(parser, value) {
  const text = resolveMarkup(value, parser.metadata).trim();
  if (!text) return;
  const heading = parseHeadingLine(text);
  if (heading?.isKnownType) addMarker(parser, 'heading', heading);
  else addLine(parser, 'comment', parseInlineChords(text));
}

function readSectionHeading(parser, sectionType, value) {
  const label = resolveMarkup(getDirectiveLabel(value), parser.metadata).trim();
  const typeName = sectionType.replaceAll('_', ' ');
  const typeHeading = parseLabel(typeName.charAt(0).toUpperCase() + typeName.slice(1));
  if (!label) return { ...typeHeading, isDefault: true };
  const heading = parseLabel(label);
  return heading.isKnownType ? heading : { ...heading, type: typeHeading.type };
}

function openEnvironment(parser, { opens, value, isSelected }) {
  const isBlock = opens === 'grid' || LITERAL_ENVIRONMENTS.includes(opens);
  if (!isSelected || DELEGATED_ENVIRONMENTS.includes(opens)) {
    parser.block = { name: opens, isHidden: true };
  } else if (isBlock) {
    parser.block = { name: opens, isHidden: false };
    // A bare grid argument that starts with a digit is its shape, such as "4x4".
    if (!/^\d/.test(value)) addComment(parser, getDirectiveLabel(value));
  } else {
    addMarker(parser, 'sectionStart', readSectionHeading(parser, opens, value));
  }
}

function applyDirective(parser, directive) {
  const { name, value } = directive;
  if (directive.opens) return openEnvironment(parser, directive);
  if (directive.closes) return parser.entries.push(SECTION_END_ENTRY);
  if (!directive.isSelected) return undefined;
  switch (name) {
    case 'comment':
      return addComment(parser, value);
    case 'chorus':
      return addMarker(parser, 'recall', readSectionHeading(parser, 'chorus', value));
    case 'key':
      parser.metadata.set(name, parseKey(value) ?? parser.state.key);
      return changeState(parser, 'key', parseKey(value));
    case 'tempo':
      return changeState(parser, 'bpm', parseBpm(value));
    case 'time':
      return changeState(parser, 'timeSig', parseTimeSignature(value));
    case 'transpose':
      return applyTranspose(parser, value);
    case 'x_bars':
      if (/^\d+$/.test(value)) parser.savedBarCount = Math.min(Number(value), MAX_BARS_PER_LINE);
      return undefined;
    case 'define':
    case 'chord': {
      const definition = parseChordDefinition(value);
      return definition && parser.fingerings.set(definition.symbol, definition.fingering);
    }
    case 'flow':
      parser.flow = value;
      return undefined;
    default:
      return parser.metadata.set(name, value.slice(0, MAX_METADATA_LENGTH));
  }
}

function readBlockLine(parser, writtenLine) {
  const line = writtenLine.trim();
  const { name, isHidden } = parser.block;
  const directive = line.startsWith('{') ? parseDirective(line) : null;
  if (directive?.closes === name) parser.block = null;
  else if (isHidden || !line) return;
  else if (name === 'tab') addLine(parser, 'tab', createPlainContent(writtenLine.trimEnd()));
  else if (name === 'textblock')
    addLine(parser, 'comment', createPlainContent(resolveMarkup(line, parser.metadata)));
  else if (directive) applyDirective(parser, directive);
  else if (STRUM_ROW_PATTERN.test(line)) addLine(parser, 'tab', createPlainContent(line));
  else if (!line.startsWith('#')) addLine(parser, 'lyric', parseGridRow(line));
}

function readTextLine(parser, writtenText) {
  const text = resolveMarkup(writtenText, parser.metadata).trim();
  if (!text) return;
  const content = parseInlineChords(text);
  const heading = content.chordCount === 0 ? parseHeadingLine(text) : null;
  if (heading) return addMarker(parser, 'heading', heading);

  const canHaveHeading = text.includes(':') || content.marks[0]?.token.kind === 'word';
  const leading = canHaveHeading ? splitLeadingHeading(text) : null;
  if (leading) addMarker(parser, 'heading', leading.heading);
  addLine(parser, 'lyric', leading ? parseInlineChords(leading.rest) : content);
}

function readLine(parser, writtenLine) {
  const line = writtenLine.trim();
  const directive = line[0] === '{' ? parseDirective(line) : null;
  if (directive) applyDirective(parser, directive);
  else if (!line) parser.entries.push(BLANK_ENTRY);
  else if (writtenLine[0] !== '#') readTextLine(parser, line.replaceAll('\t', ' '));
}

/**
 * Parses `song.chordPro` into `entries` in written order. Each displayed entry has the `state`
 * (key, shift, bpm, timeSig) in effect where it stands, and `sourceIndex`, its line in the text.
 */
export function parseChordPro(song) {
  const parser = {
    entries: [],
    state: { key: song.originalKey, shift: 0, bpm: song.bpm ?? DEFAULT_BPM, timeSig: song.timeSig },
    metadata: new Map()
      .set('title', song.title)
      .set('artist', song.artist)
      .set('key', song.originalKey),
    fingerings: new Map(),
    flow: '',
    shiftStack: [],
    block: null,
    savedBarCount: null,
    sourceIndex: 0,
  };
  const lines = song.chordPro.split('\n');
  for (let index = 0; index < lines.length; index += 1) {
    parser.sourceIndex = index;
    if (parser.block) {
      readBlockLine(parser, lines[index]);
      continue;
    }
    let joinedText = '';
    let line = lines[index];
    while (line.endsWith('\\') && index + 1 < lines.length) {
      index += 1;
      joinedText += line.slice(0, -1);
      line = lines[index].trimStart();
    }
    readLine(parser, joinedText + line);
  }
  const { entries, fingerings, flow } = parser;
  return { entries, fingerings, flow };
}
