import { formatAccidentals } from '../../music/notes';
import { createChordsAudio } from '../audio';
import { createSequenceInput } from '../inputs';
import { listCombinations } from '../lists';
import { shuffleItems } from '../random';
import { formatQuantity } from '../text';
import { listCapoPositions } from '../theory/capo';
import {
  describeKeyNotes,
  formatKeyName,
  formatProgression,
  getDegreeChord,
  getKeyNotes,
  getProgressionChords,
  parseProgression,
} from '../theory/degrees';
import { createClueField, MAJOR_KEYS_FIELD, PROGRESSIONS_FIELD, SHAPE_KEYS_FIELD } from './fields';
import { formatChords } from './progressionChoices';

const DISTRACTOR_COUNT = 4;
const COMMON_DEGREES = [1, 2, 3, 4, 5, 6];

// Every candidate is spelled from the scale of `key`, so none is enharmonic with a right answer.
function pickDistractors(key, progression, random) {
  const correctSymbols = getProgressionChords(key, progression);
  const wrongBassSymbols = parseProgression(progression)
    .filter(({ bassDegree }) => bassDegree)
    .map(({ degree, bassDegree }) =>
      getDegreeChord(key, degree, bassDegree === 1 ? 2 : bassDegree - 1),
    );
  const otherSymbols = COMMON_DEGREES.flatMap((degree) => [
    getKeyNotes(key)[degree - 1],
    `${getKeyNotes(key)[degree - 1]}m`,
  ]);
  return [...new Set([...wrongBassSymbols, ...shuffleItems(otherSymbols, random)])]
    .filter((symbol) => !correctSymbols.includes(symbol))
    .slice(0, DISTRACTOR_COUNT);
}

function describeTask({ sourceKey, targetKey, capo, progression }) {
  const numbers = formatProgression(targetKey, progression, 'nashville');
  if (!sourceKey)
    return {
      prompt: `Play **${numbers}** in **${formatKeyName(targetKey)}**`,
      reason: describeKeyNotes(targetKey),
    };
  const sourceChords = formatChords(getProgressionChords(sourceKey, progression));
  if (capo) {
    return {
      prompt: `The band plays **${sourceChords}**. With your capo at fret **${capo}**, which shapes match?`,
      reason: `The capo adds ${formatQuantity(capo, 'half step')}, so each shape is that much lower than the chord you hear.`,
    };
  }
  return {
    prompt: `Move **${sourceChords}** from **${formatKeyName(sourceKey)}** to **${formatKeyName(targetKey)}**`,
    reason: `In numbers it is ${numbers}, and ${describeKeyNotes(targetKey)}`,
  };
}

function createQuestion(variant, exercise, random) {
  const { sourceKey, targetKey, capo, progression } = variant;
  const symbols = getProgressionChords(targetKey, progression);
  const { prompt, reason } = describeTask(variant);
  return {
    prompt,
    input: createSequenceInput(
      symbols.map(formatAccidentals),
      pickDistractors(targetKey, progression, random).map(formatAccidentals),
      random,
    ),
    explanation: `${reason} That gives **${formatChords(symbols)}**.`,
    answerAudio: createChordsAudio(capo ? getProgressionChords(sourceKey, progression) : symbols),
  };
}

const KEY_CHANGE_LISTERS = {
  numbers: ({ keys }) => listCombinations({ targetKey: keys }),
  key: ({ keys }) =>
    listCombinations({ sourceKey: keys, targetKey: keys }).filter(
      ({ sourceKey, targetKey }) => sourceKey !== targetKey,
    ),
  capo: ({ keys, shapeKeys }) =>
    listCapoPositions(keys, shapeKeys).map(({ key, shapeKey, capo }) => ({
      sourceKey: key,
      targetKey: shapeKey,
      capo,
    })),
};

export const transposeChords = {
  label: 'Transpose',
  description: 'Move a line of chords into another key.',
  fields: [
    createClueField({
      key: 'From one key to another',
      numbers: 'From numbers to chords',
      capo: 'From chords to capo shapes',
    }),
    MAJOR_KEYS_FIELD,
    { ...SHAPE_KEYS_FIELD, clues: ['capo'] },
    PROGRESSIONS_FIELD,
  ],
  defaults: {
    clue: 'key',
    keys: ['C', 'G', 'D', 'A'],
    shapeKeys: ['G', 'C'],
    progressions: ['1 4 5', '1 5 6 4'],
  },
  listVariants: (exercise) =>
    KEY_CHANGE_LISTERS[exercise.clue](exercise).flatMap((keyChange) =>
      exercise.progressions.map((progression) => ({ ...keyChange, progression })),
    ),
  createQuestion,
};
