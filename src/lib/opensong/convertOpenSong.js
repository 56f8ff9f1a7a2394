import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { assertSongTextSize } from '../chart/chartLimits';
import { parseCapo } from '../chart/import/headerTags';
import { importSong } from '../chart/import/importSong';
import { normalizeText } from '../chart/import/normalizeText';
import { UserFacingError } from '../errors';
import { parseKey } from '../music/keys';
import { parseLyrics } from './parseLyrics';

const XML_START_PATTERN = /^\s*<(?:\?xml|song[\s>])/;
const SECTION_ID_PATTERN = /^([A-Z])(\d*)$/i;
const SECTION_NAMES = {
  V: 'Verse',
  C: 'Chorus',
  B: 'Bridge',
  P: 'Pre-Chorus',
  T: 'Tag',
  I: 'Intro',
  O: 'Outro',
  E: 'Ending',
};
const ENVIRONMENTS = ['verse', 'chorus', 'bridge'];
const DIRECTIVES_BY_ELEMENT = {
  title: 'title',
  author: 'artist',
  key: 'key',
  tempo: 'tempo',
  time_sig: 'time',
  timesig: 'time',
  copyright: 'copyright',
  ccli: 'ccli',
};

const parser = new XMLParser({ parseTagValue: false, trimValues: false, htmlEntities: true });

function parseSongElement(xml) {
  if (XMLValidator.validate(xml) !== true) {
    throw new UserFacingError('damaged-xml', 'This XML file is damaged or incomplete.');
  }
  const { song } = parser.parse(xml);
  if (typeof song?.lyrics !== 'string') {
    throw new UserFacingError(
      'unsupported-xml',
      'This XML file is not an OpenSong song. Export it as ChordPro and import that.',
    );
  }
  return song;
}

// OpenSong stores a slide's background image in the file as base64, which can exceed the song limit.
function removeBackgrounds(xml) {
  const startIndex = xml.indexOf('<backgrounds');
  const endIndex = xml.lastIndexOf('</backgrounds>');
  return startIndex < 0 || endIndex < startIndex
    ? xml
    : `${xml.slice(0, startIndex)}<backgrounds>${xml.slice(endIndex)}`;
}

const getValue = (element) =>
  typeof element === 'string' ? element.replace(/\s+/g, ' ').trim() : '';

function getLabel(sectionId) {
  const [, letter = '', number] = SECTION_ID_PATTERN.exec(sectionId) ?? [];
  const name = SECTION_NAMES[letter.toUpperCase()];
  return name ? `${name} ${number}`.trim() : sectionId;
}

function formatSection({ id, lines }) {
  if (id === null) return lines.join('\n');
  const label = getLabel(id);
  const environment = ENVIRONMENTS.find((name) => label.toLowerCase().startsWith(name)) ?? 'part';
  return [`{start_of_${environment}: ${label}}`, ...lines, `{end_of_${environment}}`].join('\n');
}

function formatFlow(presentation, sections) {
  const labelsById = new Map(
    sections.filter(({ id }) => id).map(({ id }) => [id.toLowerCase(), getLabel(id)]),
  );
  const labels = presentation
    .toLowerCase()
    .split(' ')
    .map((id) => labelsById.get(id))
    .filter(Boolean);
  return labels.length > 1 ? [`{flow: ${labels.join(', ')}}`] : [];
}

// OpenSong's chords are sounding chords. {x_capo} with {x_transpose} and {key} sets the capo without
// declaring them to be shapes, as {capo} would.
function formatCapo(capo, chordPro, hasKey) {
  if (!capo) return [];
  const keyLines = hasKey ? [] : [`{key: ${importSong(chordPro).draft.originalKey}}`];
  return [...keyLines, `{x_capo: ${capo}}`, '{x_transpose: 0}'];
}

export const isXmlText = (text) => XML_START_PATTERN.test(text);

/** Converts OpenSong `xml` to ChordPro. Throws a UserFacingError for damaged or other XML. */
export function convertOpenSong(xml) {
  const songXml = removeBackgrounds(xml);
  assertSongTextSize(songXml);
  const song = parseSongElement(normalizeText(songXml).trim());
  const sections = parseLyrics(normalizeText(song.lyrics));
  const fields = Object.entries(DIRECTIVES_BY_ELEMENT)
    .map(([element, name]) => [name, getValue(song[element])])
    // <tempo> can hold a word such as "Moderate".
    .filter(([name, value]) => value && (name !== 'tempo' || /^\d/.test(value)));
  const body = sections.map(formatSection).join('\n\n');
  const hasKey = parseKey(getValue(song.key)) !== null;
  return [
    ...fields.map(([name, value]) => `{${name}: ${value}}`),
    ...formatCapo(parseCapo(getValue(song.capo)), body, hasKey),
    ...formatFlow(getValue(song.presentation), sections),
    '',
    body,
  ].join('\n');
}
