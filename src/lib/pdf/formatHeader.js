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

function findCredit(remarks, isAboveTitle) {
  return (
    remarks.find(({ text }) => CREDIT_PATTERN.test(text)) ??
    remarks.find((remark) => !isAboveTitle(remark) && /^\p{L}/u.test(remark.text))
  );
}

/** Returns the header lines of a song of splitSongs. `fallbackTitle` is used if it has no title. */
export function formatHeader({ title, details }, fallbackTitle) {
  const titleText = title?.text ?? fallbackTitle;
  const [, songTitle = titleText, siteArtist] = SITE_TITLE_PATTERN.exec(titleText) ?? [];
  // Text above the title is usually the name of a book, so it is not displayed.
  const isAboveTitle = ({ y }) => y <= title.y - title.fontSize;
  const tagLines = details.flatMap(({ text }) => readTagLines(text) ?? []);
  const remarks = details.filter(
    (detail) => !readTagLines(detail.text) && !(detail.isRepeated && isAboveTitle(detail)),
  );
  const hasArtistTag = tagLines.some((line) => parseHeaderTags(line)[0].name === 'artist');
  const credit = siteArtist || hasArtistTag ? null : findCredit(remarks, isAboveTitle);
  const artist = siteArtist ?? credit?.text.replace(CREDIT_PATTERN, '');
  const formatRemark = (remark) =>
    isAboveTitle(remark) ? `# ${remark.text}` : formatDirective('comment', remark.text);
  return [
    formatDirective('title', songTitle),
    ...(artist ? [formatDirective('artist', artist)] : []),
    ...tagLines,
    ...remarks.filter((remark) => remark !== credit).map(formatRemark),
  ];
}
