import { memoize } from '../memoize';

const formatWord = (word) => (word >>> 0).toString(16).padStart(8, '0');

/**
 * Returns 16 hexadecimal digits from two independent multiplicative hashes of the UTF-16 code
 * units. It detects changes and is not cryptographic. The result is part of the file format.
 */
export function hashText(text) {
  let first = 0x811c9dc5;
  let second = 0x9e3779b9;
  for (let index = 0; index < text.length; index += 1) {
    const codeUnit = text.charCodeAt(index);
    first = Math.imul(first ^ codeUnit, 0x85ebca6b);
    first ^= first >>> 15;
    second = Math.imul(second ^ codeUnit, 0xc2b2ae35);
    second ^= second >>> 13;
  }
  return formatWord(first) + formatWord(second);
}

/** `value` must list its keys in the order of its schema, as zod's output does. */
export const hashValue = (value) => hashText(JSON.stringify(value));

export const NULL_HASH = hashValue(null);

/** For short texts that recur, such as ids and settings. */
export const hashShortText = memoize(hashText);
