import { parseLabel, splitLeadingHeading } from '../parse/headings';
import { countChordWords, isPlainWord, meetsChordRatio, splitWords } from '../parse/tokens';

// "Intro G D" or "Outro - G C". With one chord, "Verse A" is more likely a label alone.
const BARE_LABEL_PATTERN =
  /^ {0,8}([A-Za-z][A-Za-z-]{2,12}(?: \d)?)(?: ?[-–])? (?= {0,8}[A-H|]\S{0,12} +\S)/;
const CUSTOM_LABEL_PATTERN = /^\s*[A-Za-z][\w ]{0,23}:(?=\s)/;
const UNCERTAIN_CHORD_RATIO = 0.5;

function getLabelLength(text) {
  const rest = splitLeadingHeading(text.trim())?.rest;
  if (rest) return text.length - rest.length;
  const bareLabel = BARE_LABEL_PATTERN.exec(text);
  if (bareLabel && parseLabel(bareLabel[1]).isKnownType) return bareLabel[0].length;
  return CUSTOM_LABEL_PATTERN.exec(text)?.[0].length ?? 0;
}

// Replaces a leading label with spaces, so that the chords keep their columns.
function splitLabel(text) {
  const labelLength = getLabelLength(text);
  return {
    label: text
      .slice(0, labelLength)
      .trim()
      .replace(/ ?[-–]$/, ''),
    chordText: ' '.repeat(labelLength) + text.slice(labelLength),
  };
}

/** Applies the 70% rule to a line. Returns `{ kind, label, words, isUncertain }`. */
export function classifyWords(text) {
  const { label, chordText } = splitLabel(text);
  const words = splitWords(chordText);
  const counts = countChordWords(words);
  const isNotationOnly =
    !words.some((word) => isPlainWord(word.text)) && /\||N\.?C/.test(chordText);
  const isChordLine = meetsChordRatio(counts) || isNotationOnly;
  const { chordCount, otherCount } = counts;
  const isUncertain =
    !isChordLine &&
    chordCount > 1 &&
    chordCount / (chordCount + otherCount) >= UNCERTAIN_CHORD_RATIO;
  return { kind: isChordLine ? 'chords' : 'lyrics', label, words, isUncertain };
}
