import { parseHeaderTags } from '../chart/import/headerTags';

const SITE_TITLE_PATTERN = /^(.+?) (?:guitar |ukulele )?(?:chords|tabs?) by (.+?)(?: ?@.*)?$/i;
const CREDIT_PATTERN =
  /^(?:(?:words|lyrics|music|written)(?: (?:and|&) (?:music|lyrics))? )?by:? /i;
const PART_SEPARATOR_PATTERN = /, | [|·•] /;
// Values that headers print without a name, or with a dash instead of a colon.
const TAG_REWRITES = [
  [/^(key|tempo|time|capo) [-–] /i, '$1: '],
  [/^[A-G][#b♯♭]? (?:major|minor)$/i, 'Key: $&'],
  [/^\d{1,2}\/(?:2|4|8)$/, 'Time: $&'],
  [/^[♩q] ?= ?(\d{2,3})$/, 'Tempo: $1'],
];
const PLACEHOLDER_PATTERN = /^(?:#?n\/a|unknown(?: bpm)?|#\d+)$/i;

const formatDirective = (name, value) => `{${name}: ${value.replace(/[{}]/g, '')}}`;
const rewriteTag = (text) =>
  TAG_REWRITES.reduce((result, [pattern, tag]) => result.replace(pattern, tag), text);
const isTagLine = (text) => Boolean(parseHeaderTags(text)?.[0].isKnown);

// Returns the tag lines of a text such as "120 bpm, 4/4", or null if it holds other words.
function readTagLines(text) {
  const parts = text
    .split(PART_SEPARATOR_PATTERN)
    .filter((part) => !PLACEHOLDER_PATTERN.test(part))
    .map(rewriteTag);
  if (parts.every(isTagLine)) return parts;
  return isTagLine(text) ? [text] : null;
}

/** Returns the header lines of a song of splitSongs. `fallbackTitle` is used if it has no title. */
export function formatHeader({ title, headerSegments }, fallbackTitle) {
  const titleText = title?.text ?? fallbackTitle;
  const [, songTitle = titleText, siteArtist] = SITE_TITLE_PATTERN.exec(titleText) ?? [];
  const tagLines = [];
  const remarks = [];
  for (const { text, y, isRepeated } of headerSegments) {
    const lines = readTagLines(text);
    if (lines) tagLines.push(...lines);
    // Text above the title is the running header of a book or a browser.
    else if (y > title.y - title.fontSize || !isRepeated)
      remarks.push({ text, isAboveTitle: y <= title.y - title.fontSize });
  }
  const hasArtist =
    siteArtist || tagLines.some((line) => parseHeaderTags(line)[0].name === 'artist');
  const credit = hasArtist
    ? null
    : (remarks.find(({ text }) => CREDIT_PATTERN.test(text)) ??
      remarks.find(({ text, isAboveTitle }) => !isAboveTitle && /^\p{L}/u.test(text)));
  const artist = siteArtist ?? credit?.text.replace(CREDIT_PATTERN, '');
  return [
    formatDirective('title', songTitle),
    ...(artist ? [formatDirective('artist', artist)] : []),
    ...tagLines,
    ...remarks
      .filter((remark) => remark !== credit)
      .map(({ text, isAboveTitle }) =>
        isAboveTitle ? `# ${text}` : formatDirective('comment', text),
      ),
  ];
}
