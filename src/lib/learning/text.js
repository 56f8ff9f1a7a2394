/** joinWords(['C', 'E', 'G']) returns "C, E and G". */
export const joinWords = (words) =>
  words.length > 1 ? `${words.slice(0, -1).join(', ')} and ${words.at(-1)}` : words.join('');

/** Splits `text` at whitespace and commas. */
export const splitWords = (text) => text.split(/[\s,]+/).filter(Boolean);

/** Joins the non-empty `sentences` with spaces. */
export const joinSentences = (...sentences) => sentences.filter(Boolean).join(' ');

export const capitalizeText = (text) => text.charAt(0).toUpperCase() + text.slice(1);

/** addArticle('octave') returns "an octave". */
export const addArticle = (noun) => `${/^[aeiou]/.test(noun) ? 'an' : 'a'} ${noun}`;
