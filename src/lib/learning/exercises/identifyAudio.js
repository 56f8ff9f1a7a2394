import { capitalizeText } from '../text';
import { CHORD_TYPES } from '../theory/chords';
import {
  createClueField,
  createMultiSelectField,
  createOptions,
  INTERVALS_FIELD,
  MAJOR_KEYS_FIELD,
  PATTERNS_FIELD,
  PROGRESSIONS_FIELD,
  ROOTS_FIELD,
  SCALES_FIELD,
  TIME_SIGNATURE_FIELD,
  TIME_SIGNATURES_FIELD,
} from './fields';
import { chord, progression, scale } from './listening/harmonyClues';
import { home, interval, pitch } from './listening/pitchClues';
import { meter, rhythm } from './listening/timingClues';

const CLUES = { pitch, interval, home, scale, chord, progression, meter, rhythm };

const CHORD_TYPES_FIELD = createMultiSelectField(
  'chordTypes',
  'Kinds of chord',
  createOptions(Object.keys(CHORD_TYPES), (type) => capitalizeText(CHORD_TYPES[type].name)),
);

export const identifyAudio = {
  label: 'By ear',
  description: 'Listen, then choose what was played.',
  fields: [
    createClueField({
      pitch: 'Higher or lower',
      interval: 'Intervals',
      home: 'The home note',
      scale: 'Scales',
      chord: 'Chords',
      progression: 'Progressions',
      meter: 'Beats in a bar',
      rhythm: 'Strumming rhythms',
    }),
    { ...INTERVALS_FIELD, minCount: 2, clues: ['interval'] },
    { ...SCALES_FIELD, minCount: 2, clues: ['scale'] },
    { ...CHORD_TYPES_FIELD, minCount: 2, clues: ['chord'] },
    { ...ROOTS_FIELD, clues: ['scale', 'chord'] },
    { ...MAJOR_KEYS_FIELD, clues: ['home', 'progression'] },
    {
      ...PROGRESSIONS_FIELD,
      minCount: 2,
      emptyMessage: 'Add at least two progressions',
      clues: ['progression'],
    },
    { ...TIME_SIGNATURES_FIELD, minCount: 2, clues: ['meter'] },
    { ...TIME_SIGNATURE_FIELD, clues: ['rhythm'] },
    { ...PATTERNS_FIELD, minCount: 2, emptyMessage: 'Add at least two rhythms', clues: ['rhythm'] },
  ],
  defaults: {
    clue: 'chord',
    intervals: ['3M', '5P', '8P'],
    scales: ['major', 'minor'],
    chordTypes: ['major', 'minor'],
    roots: ['C', 'D', 'E', 'G', 'A'],
    keys: ['C', 'G'],
    progressions: ['1 5 6 4', '2 5 1'],
    timeSignatures: ['3/4', '4/4'],
    timeSignature: '4/4',
    patterns: ['D-D-D-D-', 'D-DU-UDU'],
  },
  listVariants: (exercise) => CLUES[exercise.clue].listVariants(exercise),
  createQuestion: (variant, exercise, random) =>
    CLUES[exercise.clue].createQuestion(variant, exercise, random),
};
