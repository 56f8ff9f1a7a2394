import { formatAccidentals } from '../../music/notes';
import { createArpeggioAudio } from '../audio';
import { createMultiSelectInput, pickDistractorNotes } from '../inputs';
import { listCombinations } from '../lists';
import { joinSentences } from '../text';
import { describeChordTones, formatChordNotes, getChord, listChords } from '../theory/chords';
import { describeKeyNotes, formatKeyName, getChordNumber, getDegreeChord } from '../theory/degrees';
import { formatNote } from '../theory/spelling';
import { describeDiagram, hasCompleteDiagram } from './chordDiagrams';
import { ALL_KEYS_FIELD, CHORDS_FIELD, createClueField, DEGREES_FIELD } from './fields';

const OPTION_COUNT = 8;

const formatSymbol = (chord) => `**${formatAccidentals(chord.symbol)}**`;

const VARIANT_LISTERS = {
  symbol: ({ chords }) =>
    listChords(chords).map((chord) => ({
      chord,
      prompt: `Pick the ${chord.notes.length} notes of ${formatSymbol(chord)}`,
      explanation: `${formatSymbol(chord)} is ${describeChordTones(chord)}.`,
    })),
  diagram: ({ chords }) =>
    listChords(chords)
      .filter(hasCompleteDiagram)
      .map((chord) => ({
        chord,
        prompt: `Pick the ${chord.notes.length} different notes in this ${formatSymbol(chord)} shape`,
        figure: { kind: 'chords', symbols: [chord.symbol] },
        explanation: joinSentences(
          describeDiagram(chord),
          `That is just **${formatChordNotes(chord)}**.`,
        ),
      })),
  degree: ({ keys, degrees }) =>
    listCombinations({ key: keys, degree: degrees }).map(({ key, degree }) => {
      const chord = getChord(getDegreeChord(key, degree));
      return {
        chord,
        prompt: `Pick the 3 notes of chord **${getChordNumber(key, degree, 'roman')}** in **${formatKeyName(key)}**`,
        explanation: `${describeKeyNotes(key)} Every other note from degree ${degree} gives ${formatChordNotes(chord)}, the chord ${formatSymbol(chord)}.`,
      };
    }),
};

function createQuestion({ chord, prompt, figure, explanation }, exercise, random) {
  const distractors = pickDistractorNotes(chord.notes, OPTION_COUNT - chord.notes.length, random);
  return {
    prompt,
    figure,
    input: createMultiSelectInput(chord.notes.map(formatNote), distractors.map(formatNote)),
    explanation,
    answerAudio: createArpeggioAudio(chord),
  };
}

export const buildChord = {
  label: 'Build the chord',
  description: 'Pick the notes that make a chord.',
  fields: [
    createClueField({
      symbol: 'From its name',
      diagram: 'From its diagram',
      degree: 'From its number in a key',
    }),
    { ...CHORDS_FIELD, clues: ['symbol', 'diagram'] },
    { ...ALL_KEYS_FIELD, clues: ['degree'] },
    { ...DEGREES_FIELD, clues: ['degree'] },
  ],
  defaults: { clue: 'symbol', chords: 'C G D Am Em', keys: ['C', 'G'], degrees: [1, 4, 5, 6] },
  listVariants: (exercise) => VARIANT_LISTERS[exercise.clue](exercise),
  createQuestion,
};
