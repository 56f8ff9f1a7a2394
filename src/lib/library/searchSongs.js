import { memoizeWeakly } from '../memoize';

// Chords, annotations, directives and remarks are not lyrics. Bar lines can stand inside a word.
const NON_LYRIC_PATTERN = /\[[^[\]\n]*\]|^[{#].*|\|/gm;
const NON_ASCII_PATTERN = /[^\0-\x7f]/;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;
// Letters without a canonical decomposition.
const LETTER_FOLDS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ð: 'd', ı: 'i' };
const FOLDED_LETTER_PATTERN = /[ßæœøłđðı]/g;
const APOSTROPHE_PATTERN = /['’‘`]/g;

/** Removes differences of case, accents and apostrophes: "Où t’es" becomes "ou tes". */
export function foldText(text) {
  const lowerCaseText = text.toLowerCase().replace(APOSTROPHE_PATTERN, '');
  if (!NON_ASCII_PATTERN.test(lowerCaseText)) return lowerCaseText;
  return lowerCaseText
    .normalize('NFD')
    .replace(COMBINING_MARK_PATTERN, '')
    .replace(FOLDED_LETTER_PATTERN, (letter) => LETTER_FOLDS[letter]);
}

/** Returns the folded `{ names, lyrics }` of `song`, computed once for each record. */
export const getSearchText = memoizeWeakly((song) => ({
  names: foldText(`${song.title} ${song.artist ?? ''}`),
  lyrics: foldText(song.chordPro.replace(NON_LYRIC_PATTERN, '')).replace(
    /[\s,.;:!?]{2,}|[\n,.;:!?]/g,
    ' ',
  ),
}));

/**
 * Returns the songs whose title and artist contain every word of `query`, followed by those whose
 * lyrics contain it as a phrase. Each group keeps the order of `songs`.
 */
export function searchSongs(songs, query) {
  const words = foldText(query)
    .split(/[\s,.;:!?]+/)
    .filter(Boolean);
  if (words.length === 0) return songs;
  const phrase = words.join(' ');
  const nameMatches = [];
  const lyricMatches = [];
  for (const song of songs) {
    const { names, lyrics } = getSearchText(song);
    let wordIndex = 0;
    while (wordIndex < words.length && names.includes(words[wordIndex])) wordIndex += 1;
    if (wordIndex === words.length) nameMatches.push(song);
    else if (lyrics.includes(phrase)) lyricMatches.push(song);
  }
  return nameMatches.concat(lyricMatches);
}
