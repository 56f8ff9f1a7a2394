import { createRange } from '../../numbers';
import { createChoiceInput } from '../inputs';
import { listCombinations } from '../lists';
import { shuffleItems } from '../random';
import { formatQuantity } from '../text';
import { createClueField, TIME_SIGNATURES_FIELD } from './fields';

const REPEAT_BAR = '%';
const CHORD_ORDERS = [
  ['G', 'Em', 'C', 'D'],
  ['Em', 'C', 'G', 'D'],
  ['C', 'G', 'D', 'Em'],
];
// The length of each chord in bars. Every layout fills four bars.
const CHORD_LENGTHS = [
  [2, 1, 1],
  [1, 1, 2],
  [1, 3],
  [1, 0.5, 0.5, 2],
  [2, 1, 0.5, 0.5],
  [0.5, 0.5, 2, 1],
];

const getBeatCount = (timeSignature) => Number(timeSignature.split('/')[0]);

function createCountInput(count, noun, likelyMistakes, random) {
  const distractors = [...shuffleItems(likelyMistakes, random), count + 1, count + 2, count + 3]
    .filter((mistake) => mistake > 0)
    .map((mistake) => ({ label: formatQuantity(mistake, noun) }));
  return createChoiceInput(formatQuantity(count, noun), distractors, random);
}

function createArithmeticQuestion({ timeSignature, barCount, answerNoun }, random) {
  const beatsPerBar = getBeatCount(timeSignature);
  const beatCount = barCount * beatsPerBar;
  const explanation = `Each bar of ${timeSignature} has ${beatsPerBar} beats, so **${barCount} bars** hold **${beatCount} beats**.`;
  if (answerNoun === 'bar') {
    return {
      prompt: `How many bars of **${timeSignature}** do **${beatCount} beats** fill?`,
      input: createCountInput(barCount, 'bar', [barCount - 1, barCount + 1, barCount * 2], random),
      explanation,
    };
  }
  return {
    prompt: `How many beats are in **${barCount} bars** of **${timeSignature}**?`,
    input: createCountInput(
      beatCount,
      'beat',
      [barCount * 2, barCount * 3, barCount * 4, beatCount + beatsPerBar],
      random,
    ),
    explanation,
  };
}

function createBars(symbols, lengths) {
  const bars = [];
  let startBar = 0;
  lengths.forEach((length, index) => {
    if (Number.isInteger(startBar))
      bars.push(symbols[index], ...Array(Math.ceil(length) - 1).fill(REPEAT_BAR));
    else bars.push(`${bars.pop()} ${symbols[index]}`);
    startBar += length;
  });
  return bars;
}

function createChordLengthQuestion({ timeSignature, symbols, lengths, chordIndex }, random) {
  const beatsPerBar = getBeatCount(timeSignature);
  const symbol = symbols[chordIndex];
  const length = lengths[chordIndex];
  const bars = createBars(symbols, lengths);
  const barNumber = bars.findIndex((bar) => bar.split(' ').includes(symbol)) + 1;
  const extent =
    length < 1
      ? `shares bar ${barNumber} equally with another chord`
      : `starts in bar ${barNumber} and fills ${formatQuantity(length, 'bar')}`;
  return {
    prompt: `This line is in **${timeSignature}**. How long does **${symbol}** last?`,
    figure: { kind: 'chart', rows: [{ bars }] },
    input: createCountInput(
      length * beatsPerBar,
      'beat',
      [1, 2, beatsPerBar, beatsPerBar * 2],
      random,
    ),
    explanation: `${symbol} ${extent}. At ${beatsPerBar} beats to the bar, that is **${formatQuantity(length * beatsPerBar, 'beat')}**.`,
  };
}

function createSectionsQuestion({ symbols, introBarCount, verseCount, chorusCount }, random) {
  const sections = [
    {
      name: 'Intro',
      playCount: 1,
      bars: [symbols[0], REPEAT_BAR, symbols[2], REPEAT_BAR].slice(0, introBarCount),
    },
    { name: 'Verse', playCount: verseCount, bars: symbols },
    {
      name: 'Chorus',
      playCount: chorusCount,
      bars: [symbols[2], symbols[3], symbols[0], REPEAT_BAR],
    },
  ];
  const barCounts = sections.map(({ playCount, bars }) => playCount * bars.length);
  const totalCount = barCounts.reduce((sum, count) => sum + count);
  return {
    prompt: 'With the repeats, how many bars do you play?',
    figure: {
      kind: 'chart',
      rows: sections.map(({ name, playCount, bars }) => ({
        label: playCount > 1 ? `${name} ×${playCount}` : name,
        bars,
      })),
    },
    input: createCountInput(
      totalCount,
      'bar',
      [introBarCount + 8, totalCount - introBarCount, totalCount + 4, totalCount - 4],
      random,
    ),
    explanation: `The intro gives ${barCounts[0]}, the verse ${barCounts[1]} and the chorus ${barCounts[2]}: **${totalCount} bars**.`,
  };
}

const CLUES = {
  beats: {
    listVariants: ({ timeSignatures }) =>
      listCombinations({
        timeSignature: timeSignatures,
        barCount: [2, 3, 4, 6, 8],
        answerNoun: ['bar', 'beat'],
      }),
    createQuestion: createArithmeticQuestion,
  },
  chordLength: {
    listVariants: ({ timeSignatures }) =>
      listCombinations({
        timeSignature: timeSignatures,
        symbols: CHORD_ORDERS,
        lengths: CHORD_LENGTHS,
        chordIndex: createRange(0, 3),
      }).filter(
        ({ timeSignature, lengths, chordIndex }) =>
          chordIndex < lengths.length &&
          lengths.every((length) => Number.isInteger(length * getBeatCount(timeSignature))),
      ),
    createQuestion: createChordLengthQuestion,
  },
  sections: {
    listVariants: () =>
      listCombinations({
        symbols: CHORD_ORDERS,
        introBarCount: [2, 4],
        verseCount: [2, 3, 4],
        chorusCount: [1, 2],
      }),
    createQuestion: createSectionsQuestion,
  },
};

export const countBars = {
  label: 'Count the bars',
  description: 'Count the beats and bars of a short chart.',
  fields: [
    createClueField({
      beats: 'Beats and bars',
      chordLength: 'How long a chord lasts',
      sections: 'Sections with repeats',
    }),
    { ...TIME_SIGNATURES_FIELD, clues: ['beats', 'chordLength'] },
  ],
  defaults: { clue: 'chordLength', timeSignatures: ['3/4', '4/4'] },
  listVariants: (exercise) => CLUES[exercise.clue].listVariants(exercise),
  createQuestion: (variant, { clue }, random) => CLUES[clue].createQuestion(variant, random),
};
