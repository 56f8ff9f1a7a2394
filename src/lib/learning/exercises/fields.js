// Parameter descriptors shared by the exercise types. `clues` limits a descriptor to exercises whose
// `clue` parameter has one of those values; `findProblem` returns a message for an invalid value.
import { parseChord } from '../../music/chordSymbols';
import { getStringName, MAX_FRET, STRING_NUMBERS } from '../fretboard';
import { isValidPattern, METERS } from '../rhythm';
import { capitalizeText, splitWords } from '../text';
import { getChord } from '../theory/chords';
import { DEGREES, formatKeyName } from '../theory/degrees';
import { getIntervalName, INTERVALS } from '../theory/intervals';
import { SCALE_TYPES } from '../theory/scales';
import { COMMON_NOTES, formatNote, hasDoubleAccidental } from '../theory/spelling';

const MAJOR_KEYS_BY_FIFTHS = 'C G D A E B F# F Bb Eb Ab Db'.split(' ');
const MINOR_KEYS_BY_FIFTHS = 'Am Em Bm F#m Dm Gm Cm'.split(' ');
const MAX_PATTERN_LENGTH = 17;

export const createOptions = (values, getLabel = String) =>
  values.map((value) => ({ value, label: getLabel(value) }));

export const createSelectField = (name, label, labelsByValue) => ({
  name,
  label,
  kind: 'select',
  options: createOptions(Object.keys(labelsByValue), (value) => labelsByValue[value]),
});

export const createMultiSelectField = (name, label, options) => ({
  name,
  label,
  kind: 'multiSelect',
  options,
  minCount: 1,
});

export const createClueField = (labelsByClue) =>
  createSelectField('clue', 'What to ask', labelsByClue);

function findChordProblem(symbol) {
  if (!parseChord(symbol)) return `“${symbol}” is not a chord`;
  const chord = getChord(symbol);
  if (!chord || chord.notes.some(hasDoubleAccidental))
    return `Exercises cannot ask about ${symbol}`;
  return null;
}

function findProgressionProblem(progression) {
  const words = splitWords(progression);
  const isValid =
    words.length >= 2 &&
    words.length <= 5 &&
    new Set(words).size === words.length &&
    words.every((word) => /^[1-7](\/[1-7])?$/.test(word));
  return isValid ? null : 'Use two to five different numbers from 1 to 7, such as 1 5 6 4';
}

function findPatternProblem(pattern, { timeSignature }) {
  // An invalid time signature is reported by its own descriptor.
  if (!METERS[timeSignature] || isValidPattern(pattern, timeSignature)) return null;
  return `Write ${METERS[timeSignature].cellsPerBar} signs for each bar, with at least one to play`;
}

export const STRINGS_FIELD = createMultiSelectField(
  'strings',
  'Strings',
  createOptions([...STRING_NUMBERS].reverse(), (string) => capitalizeText(getStringName(string))),
);
export const MAX_FRET_FIELD = {
  name: 'maxFret',
  label: 'Highest fret',
  kind: 'number',
  minimum: 0,
  maximum: MAX_FRET,
  step: 1,
};
export const NOTES_FIELD = createMultiSelectField(
  'notes',
  'Notes',
  createOptions(COMMON_NOTES, formatNote),
);
export const ROOTS_FIELD = createMultiSelectField(
  'roots',
  'Roots',
  createOptions(COMMON_NOTES, formatNote),
);
export const DEGREES_FIELD = createMultiSelectField('degrees', 'Degrees', createOptions(DEGREES));
export const INTERVALS_FIELD = createMultiSelectField(
  'intervals',
  'Intervals',
  createOptions(INTERVALS, (interval) => capitalizeText(getIntervalName(interval))),
);
export const SCALES_FIELD = createMultiSelectField(
  'scales',
  'Scales',
  createOptions(Object.keys(SCALE_TYPES), (type) => capitalizeText(SCALE_TYPES[type].name)),
);
export const MAJOR_KEYS_FIELD = createMultiSelectField(
  'keys',
  'Keys',
  createOptions(MAJOR_KEYS_BY_FIFTHS, formatNote),
);
export const ALL_KEYS_FIELD = createMultiSelectField(
  'keys',
  'Keys',
  createOptions([...MAJOR_KEYS_BY_FIFTHS, ...MINOR_KEYS_BY_FIFTHS], formatKeyName),
);
export const SHAPE_KEYS_FIELD = createMultiSelectField(
  'shapeKeys',
  'Shapes to play',
  createOptions(['C', 'A', 'G', 'E', 'D']),
);
export const TIME_SIGNATURE_FIELD = {
  name: 'timeSignature',
  label: 'Time signature',
  kind: 'select',
  options: createOptions(Object.keys(METERS)),
};
export const TIME_SIGNATURES_FIELD = createMultiSelectField(
  'timeSignatures',
  'Time signatures',
  createOptions(['2/4', '3/4', '4/4']),
);

export const CHORDS_FIELD = {
  name: 'chords',
  label: 'Chords',
  kind: 'text',
  hint: 'Separate them with spaces: G C D Em',
  maxLength: 200,
  emptyMessage: 'Add at least one chord',
  findProblem: (text) => splitWords(text).map(findChordProblem).find(Boolean),
};

export const PROGRESSIONS_FIELD = {
  name: 'progressions',
  label: 'Progressions',
  kind: 'textList',
  itemLabel: 'Progression',
  hint: 'Write the chords as numbers: 1 5 6 4. Add a bass note like this: 5/7.',
  minCount: 1,
  maxCount: 12,
  maxLength: 24,
  emptyMessage: 'Add a progression',
  findProblem: findProgressionProblem,
};

export const PATTERNS_FIELD = {
  name: 'patterns',
  label: 'Rhythms',
  kind: 'textList',
  itemLabel: 'Rhythm',
  hint: 'One sign for each eighth note: x plays, D and U strum, - rings on and . is silent.',
  minCount: 1,
  maxCount: 12,
  maxLength: MAX_PATTERN_LENGTH,
  emptyMessage: 'Add a rhythm',
  findProblem: findPatternProblem,
};

export const PROMPT_FIELD = {
  name: 'prompt',
  label: 'Question',
  kind: 'text',
  isMultiline: true,
  maxLength: 240,
  emptyMessage: 'Write the question',
};

export const EXPLANATION_FIELD = {
  name: 'explanation',
  label: 'Explanation',
  kind: 'text',
  hint: 'Optional. Shown after the answer.',
  isMultiline: true,
  maxLength: 400,
};
