const SPECIAL_CHARACTER_PATTERN = /[<%\\{]/;
const MARKUP_TAG_PATTERN =
  /<\/?(?:b|i|u|s|tt|big|small|sub|sup|span|img|sym|strut)(?:\s[^<>]*)?\/?>|\{[se]oh\}/gi;
const UNICODE_ESCAPE_PATTERN = /\\u([0-9a-f]{4})/gi;
const SUBSTITUTION_PATTERN =
  /%\{([\w.]{1,40})(?:\|((?:%\{\}|[^{}|]){0,200}))?(?:\|([^{}|]{0,200}))?\}/g;

function substituteMetadata(text, metadata) {
  return text.replace(SUBSTITUTION_PATTERN, (_, name, textIfSet = '%{}', textIfUnset = '') => {
    const value = metadata.get(name);
    return value ? textIfSet.replaceAll('%{}', () => value) : textIfUnset;
  });
}

/** Removes Pango and highlight tags, decodes `\uXXXX` and substitutes `%{name}` from the `metadata` Map. */
export function resolveMarkup(text, metadata) {
  if (!SPECIAL_CHARACTER_PATTERN.test(text)) return text;
  return substituteMetadata(text, metadata)
    .replace(MARKUP_TAG_PATTERN, '')
    .replace(UNICODE_ESCAPE_PATTERN, (_, hex) => String.fromCharCode(parseInt(hex, 16)));
}
