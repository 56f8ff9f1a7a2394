import './installTextDecoder';

const UPPER_BYTES = Uint8Array.from({ length: 128 }, (_, index) => 128 + index);
const NON_ASCII_PATTERN = /[\u0080-\uffff]/g;
const WORD_PATTERN = /[A-Za-z\u0080-\uffff]+/g;
const SAMPLE_WORD_COUNT = 4;

/** The encodings that a file does not declare, with their names for users. */
export const CODE_PAGE_LABELS = {
  'windows-1252': 'Western European',
  'windows-1250': 'Central European',
  'windows-1251': 'Cyrillic',
};

const UPPER_CHARACTERS = Object.fromEntries(
  Object.keys(CODE_PAGE_LABELS).map((codePage) => [
    codePage,
    new TextDecoder(codePage).decode(UPPER_BYTES),
  ]),
);

/** Returns `text`, which was decoded with `sourceCodePage`, as `targetCodePage` would have decoded it. */
export function switchCodePage(text, sourceCodePage, targetCodePage) {
  const sourceCharacters = UPPER_CHARACTERS[sourceCodePage];
  const targetCharacters = UPPER_CHARACTERS[targetCodePage];
  return text.replace(
    NON_ASCII_PATTERN,
    (character) => targetCharacters[sourceCharacters.indexOf(character)] ?? character,
  );
}

/** Returns the first words of `text` that another code page than `codePage` spells differently, or ''. */
export function getAmbiguousSample(text, codePage) {
  const isAmbiguous = (word) =>
    Object.keys(CODE_PAGE_LABELS).some((target) => switchCodePage(word, codePage, target) !== word);
  return [...new Set(text.match(WORD_PATTERN))]
    .filter(isAmbiguous)
    .slice(0, SAMPLE_WORD_COUNT)
    .join(', ');
}

/** Returns `encoding` if it is a code page that decides the spelling of `text`, or else null. */
export const getAmbiguousCodePage = (text, encoding) =>
  encoding in CODE_PAGE_LABELS && getAmbiguousSample(text, encoding) ? encoding : null;
