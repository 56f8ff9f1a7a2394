import { transposeKey } from '../../music/keys';
import { createRange } from '../../numbers';
import { createChoiceInput } from '../inputs';
import { shuffleItems } from '../random';
import { formatQuantity } from '../text';
import { getKeyDistance, listCapoPositions, MAX_PRACTICAL_CAPO } from '../theory/capo';
import { formatKeyName } from '../theory/degrees';
import { formatNote } from '../theory/spelling';
import { createClueField, MAJOR_KEYS_FIELD, SHAPE_KEYS_FIELD } from './fields';

const describeSound = (shapeKey, capo) =>
  `That would sound in ${formatKeyName(transposeKey(shapeKey, capo))}.`;

const CLUES = {
  fret: ({ key, shapeKey, capo }) => ({
    prompt: `Where does the capo go to play in **${formatKeyName(key)}** with **${shapeKey}** shapes?`,
    correctLabel: `Fret ${capo}`,
    distractors: createRange(1, MAX_PRACTICAL_CAPO).map((fret) => ({
      label: `Fret ${fret}`,
      feedback: describeSound(shapeKey, fret),
    })),
  }),
  shapes: ({ key, shapeKey, capo }) => ({
    prompt: `The song is in **${formatKeyName(key)}** and your capo is at fret **${capo}**. Which shapes do you play?`,
    correctLabel: `${shapeKey} shapes`,
    distractors: SHAPE_KEYS_FIELD.options.map(({ value }) => ({
      label: `${value} shapes`,
      feedback: describeSound(value, capo),
    })),
  }),
  key: ({ key, shapeKey, capo }) => ({
    prompt: `You play **${shapeKey}** shapes with the capo at fret **${capo}**. Which key do you tell the band?`,
    correctLabel: formatKeyName(key),
    distractors: [0, -capo, capo - 1, capo + 1, capo + 2]
      .map((semitones) => transposeKey(shapeKey, semitones))
      .filter((otherKey) => getKeyDistance(otherKey, key) !== 0)
      .map((otherKey) => ({
        label: formatKeyName(otherKey),
        feedback:
          otherKey === shapeKey
            ? 'That is the key of the shapes, without the capo.'
            : `That would need the capo at fret ${getKeyDistance(shapeKey, otherKey)}.`,
      })),
  }),
};

function createQuestion(variant, { clue }, random) {
  const { key, shapeKey, capo } = variant;
  const { prompt, correctLabel, distractors } = CLUES[clue](variant);
  return {
    prompt,
    input: createChoiceInput(correctLabel, shuffleItems(distractors, random), random),
    explanation: `${shapeKey} up to ${formatNote(key)} is ${formatQuantity(capo, 'half step')}, so **${shapeKey} shapes** at **fret ${capo}** sound in **${formatKeyName(key)}**.`,
  };
}

export const chooseCapo = {
  label: 'Choose the capo',
  description: 'Work out the capo, the shapes or the real key.',
  fields: [
    createClueField({ fret: 'The capo fret', shapes: 'The shapes', key: 'The real key' }),
    { ...MAJOR_KEYS_FIELD, label: 'Keys that are heard' },
    SHAPE_KEYS_FIELD,
  ],
  defaults: { clue: 'fret', keys: ['F', 'Bb', 'Eb', 'Ab', 'B'], shapeKeys: ['C', 'G', 'D'] },
  listVariants: ({ keys, shapeKeys }) => listCapoPositions(keys, shapeKeys),
  createQuestion,
};
