/** joinWords(['C', 'E', 'G']) returns "C, E and G". */
export const joinWords = (words) =>
  words.length > 1 ? `${words.slice(0, -1).join(', ')} and ${words.at(-1)}` : words.join('');

/** Splits `text` at whitespace and at commas outside parentheses, so "C7(b9,#11)" stays whole. */
export const splitWords = (text) => text.split(/\s+|,(?![^\s(]*\))/).filter(Boolean);

/** Joins the non-empty `sentences` with spaces. */
export const joinSentences = (...sentences) => sentences.filter(Boolean).join(' ');

export const capitalizeText = (text) => text.charAt(0).toUpperCase() + text.slice(1);

/** addArticle('octave') returns "an octave". */
export const addArticle = (noun) => `${/^[aeiou]/.test(noun) ? 'an' : 'a'} ${noun}`;

/**
 * formatQuantity(2, 'fret') returns "2 frets". Unlike formatCount it does not group digits, because
 * the first use of Intl takes longer than generating a round.
 */
export const formatQuantity = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;
