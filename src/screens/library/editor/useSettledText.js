import { useDebouncedValue } from '../../../hooks/useDebouncedValue';

// About 150 lines. Parsing a longer chart at every keystroke would delay the next one.
const MAX_IMMEDIATE_LENGTH = 10000;
const TYPING_PAUSE_MS = 300;

/** Returns the chart text to parse: a short `text` at once, and a long one after a pause in typing. */
export function useSettledText(text) {
  const debouncedText = useDebouncedValue(text, TYPING_PAUSE_MS);
  return text.length <= MAX_IMMEDIATE_LENGTH ? text : debouncedText;
}
