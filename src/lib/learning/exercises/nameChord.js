import { getKeyInfo, transposeKey } from '../../music/keys';
import { formatAccidentals, getPitchClass, wrapSemitones } from '../../music/notes';
import { createRange } from '../../numbers';
import { createArpeggioAudio, createChordsAudio } from '../audio';
import { describePosition, getMidiNote, MAX_FRET } from '../fretboard';
import { createChoiceInput } from '../inputs';
import { listCombinations, removeDuplicates, rotateItems } from '../lists';
import { shuffleItems } from '../random';
import { formatQuantity, joinWords } from '../text';
import {
  describeChordTones,
  formatChordNotes,
  getChord,
  getPitchSetKey,
  listChords,
} from '../theory/chords';
import { formatNote, hasDoubleAccidental, isCommonNote } from '../theory/spelling';
import { describeDiagram, hasCompleteDiagram } from './chordDiagrams';
import { CHORDS_FIELD, createClueField } from './fields';

const CAPO_FRETS = createRange(1, 5);
const MAX_BARRE_FRET = 10;
// Fret offsets from the barre, from the root's string to string 1, by root string and suffix.
const BARRE_OFFSETS = {
  6: { '': [0, 2, 2, 1, 0, 0], m: [0, 2, 2, 0, 0, 0] },
  5: { '': [0, 2, 2, 2, 0], m: [0, 2, 2, 1, 0] },
};

const formatSymbol = (chord) => formatAccidentals(chord.symbol);

const getRootFret = ({ root }, string) =>
  wrapSemitones(getPitchClass(root) - getMidiNote({ string, fret: 0 }));

function shiftChord({ root, intervals, suffix }, semitones) {
  const key = intervals.includes('3m') ? `${root}m` : root;
  return getChord(getKeyInfo(transposeKey(key, semitones)).tonic + suffix);
}

// A candidate with the same pitch classes as `chord` would be a second right answer.
function createChordInput(
  chord,
  candidates,
  random,
  getFeedback = (other) => `Its notes are ${formatChordNotes(other)}.`,
) {
  const [, ...otherChords] = removeDuplicates([chord, ...candidates], getPitchSetKey);
  const distractors = otherChords
    .filter(({ notes }) => !notes.some(hasDoubleAccidental))
    .map((other) => ({ label: formatSymbol(other), feedback: getFeedback(other) }));
  return createChoiceInput(formatSymbol(chord), distractors, random);
}

// The shifted chords come last, so they are used only if the exercise lists too few chords.
const listOtherChords = (chord, chords, random) => [
  ...shuffleItems(chords, random),
  ...[5, 7, 2].map((semitones) => shiftChord(chord, semitones)),
];

const createDiagramQuestion = ({ chord }, chords, random) => ({
  prompt: 'Which chord is this?',
  figure: { kind: 'chords', symbols: [chord.symbol], hidesNames: true },
  input: createChordInput(chord, listOtherChords(chord, chords, random), random),
  explanation: `${describeDiagram(chord)} It is **${formatSymbol(chord)}**.`,
  answerAudio: createChordsAudio([chord.symbol]),
});

function createNotesQuestion({ chord, rotation }, chords, random) {
  const sameRootChords = shuffleItems(chords, random)
    .map(({ suffix }) => getChord(chord.root + suffix))
    .filter(({ notes }) => notes.every(isCommonNote));
  return {
    prompt: `Which chord is made of **${joinWords(rotateItems(chord.notes, rotation).map(formatNote))}**?`,
    input: createChordInput(
      chord,
      [...sameRootChords, ...listOtherChords(chord, chords, random)],
      random,
    ),
    explanation: `**${formatSymbol(chord)}** is ${describeChordTones(chord)}.`,
    answerAudio: createArpeggioAudio(chord),
  };
}

function createBarreQuestion({ chord, string, fret }, chords, random) {
  const isMinor = chord.suffix === 'm';
  const markers = BARRE_OFFSETS[string][chord.suffix].map((offset, index) => ({
    string: string - index,
    fret: fret + offset,
    label: index === 0 ? 'R' : '',
    isRoot: index === 0,
  }));
  const candidates = [
    getChord(chord.root + (isMinor ? '' : 'm')),
    ...shuffleItems([-2, 2, 5, -5], random).map((semitones) => shiftChord(chord, semitones)),
  ];
  const getFeedback = (other) =>
    other.root === chord.root
      ? `That would have its third one fret ${isMinor ? 'higher' : 'lower'}.`
      : `On this string, its root would be at fret ${getRootFret(other, string) || MAX_FRET}.`;
  return {
    prompt: 'Which barre chord is this? R marks its root.',
    figure: { kind: 'fretboard', markers },
    input: createChordInput(chord, candidates, random, getFeedback),
    explanation: `This is the ${string === 6 ? 'E' : 'A'}${chord.suffix} shape with its root on ${formatNote(chord.root)} (${describePosition({ string, fret })}), so it is **${formatSymbol(chord)}**.`,
    answerAudio: createArpeggioAudio(chord),
  };
}

function createCapoQuestion({ chord, capo }, chords, random) {
  const soundingChord = shiftChord(chord, capo);
  const candidates = shuffleItems([0, -capo, capo - 1, capo + 1, capo + 2], random).map(
    (semitones) => shiftChord(chord, semitones),
  );
  const getFeedback = (other) => {
    const fret = wrapSemitones(getPitchClass(other.root) - getPitchClass(chord.root));
    return fret === 0
      ? 'That is its sound without a capo.'
      : `That would need the capo at fret ${fret}.`;
  };
  return {
    prompt: `With the capo at fret **${capo}**, which chord does the **${formatSymbol(chord)}** shape sound?`,
    input: createChordInput(soundingChord, candidates, random, getFeedback),
    explanation: `The capo raises ${formatSymbol(chord)} by ${formatQuantity(capo, 'half step')}, to **${formatSymbol(soundingChord)}**.`,
    answerAudio: createArpeggioAudio(soundingChord),
  };
}

const listBarreVariants = (chords) =>
  listCombinations({ chord: chords, string: [6, 5] })
    .map(({ chord, string }) => ({
      chord,
      string,
      fret: getRootFret(chord, string),
    }))
    .filter(
      ({ chord, string, fret }) =>
        BARRE_OFFSETS[string][chord.suffix] && fret >= 1 && fret <= MAX_BARRE_FRET,
    );

const CLUES = {
  diagram: {
    listVariants: (chords) => listCombinations({ chord: chords.filter(hasCompleteDiagram) }),
    createQuestion: createDiagramQuestion,
  },
  notes: {
    listVariants: (chords) => listCombinations({ chord: chords, rotation: [0, 1] }),
    createQuestion: createNotesQuestion,
  },
  barre: { listVariants: listBarreVariants, createQuestion: createBarreQuestion },
  capo: {
    listVariants: (chords) =>
      listCombinations({ chord: chords, capo: CAPO_FRETS }).filter(
        ({ chord, capo }) => !shiftChord(chord, capo).notes.some(hasDoubleAccidental),
      ),
    createQuestion: createCapoQuestion,
  },
};

export const nameChord = {
  label: 'Name the chord',
  description: 'Name a chord from its shape or its notes.',
  fields: [
    createClueField({
      diagram: 'From its diagram',
      notes: 'From its notes',
      barre: 'From a barre shape',
      capo: 'From a shape and a capo',
    }),
    CHORDS_FIELD,
  ],
  defaults: { clue: 'diagram', chords: 'C G D Am Em' },
  listVariants: ({ clue, chords }) => CLUES[clue].listVariants(listChords(chords)),
  createQuestion: (variant, { clue, chords }, random) =>
    CLUES[clue].createQuestion(variant, listChords(chords), random),
};
