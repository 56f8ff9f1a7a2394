import { foldText } from '../library/searchSongs';

// firestore.rules allows this many terms.
const MAX_TERM_COUNT = 200;
const MAX_TERM_LENGTH = 8;
const MAX_UNSPACED_TERM_LENGTH = 3;
const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+/gu;
// Thai, Lao, Burmese, Khmer, kana and Han, which are written without spaces between words.
const UNSPACED_SCRIPT_PATTERN =
  /[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3040-\u30ff\u3400-\u9fff]/;

// NFC recomposes Hangul and kana. The final sigma of a typed prefix is a medial one in the title.
const listWords = (text) =>
  foldText(text).normalize('NFC').replaceAll('ς', 'σ').match(WORD_PATTERN) ?? [];

/** In a script without spaces, a word may start at any character. */
function listWordStarts(word) {
  if (!UNSPACED_SCRIPT_PATTERN.test(word)) return [word];
  return Array.from(word).map((_, index, characters) => characters.slice(index).join(''));
}

const listNameWords = ({ title, artist }) =>
  listWords(`${title} ${artist ?? ''}`).flatMap(listWordStarts);

function listPrefixes(word) {
  const prefixes = [];
  let prefix = '';
  for (const character of word) {
    prefix += character;
    prefixes.push(prefix);
    const maxLength = UNSPACED_SCRIPT_PATTERN.test(prefix)
      ? MAX_UNSPACED_TERM_LENGTH
      : MAX_TERM_LENGTH;
    if (prefixes.length >= maxLength) break;
  }
  return prefixes;
}

/** Returns the word prefixes under which the server finds `{ title, artist }`. */
export const createSearchTerms = (names) =>
  [...new Set(listNameWords(names).flatMap(listPrefixes))].slice(0, MAX_TERM_COUNT);

/** Returns the one term that the server filters by: that of the longest word, or null for no word. */
export function selectSearchTerm(searchText) {
  const [longestWord] = listWords(searchText).sort((a, b) => b.length - a.length);
  return longestWord ? listPrefixes(longestWord).at(-1) : null;
}

/** Whether every word of `searchText` starts a word of the title or the artist. */
export function matchesSearch(names, searchText) {
  const nameWords = listNameWords(names);
  return listWords(searchText).every((prefix) => nameWords.some((word) => word.startsWith(prefix)));
}
