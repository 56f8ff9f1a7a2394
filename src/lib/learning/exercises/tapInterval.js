import { createMelodyAudio } from '../audio';
import { describePosition, getMidiNote, getPositionName, listPositions } from '../fretboard';
import { listIntervalShapes } from '../fretboardShapes';
import { createFretboardInput } from '../inputs';
import { addArticle, capitalizeText, formatQuantity } from '../text';
import { getIntervalName, getSemitoneCount } from '../theory/intervals';
import { isNaturalPitch } from '../theory/spelling';
import { createClueField, INTERVALS_FIELD, MAX_FRET_FIELD, STRINGS_FIELD } from './fields';

const STEP_DISTANCES = [
  { name: 'half step', semitoneCount: 1 },
  { name: 'whole step', semitoneCount: 2 },
];

function listVariants({ clue, intervals, strings, maxFret }) {
  const distances =
    clue === 'steps'
      ? STEP_DISTANCES
      : intervals.map((interval) => ({
          name: getIntervalName(interval),
          semitoneCount: getSemitoneCount(interval),
        }));
  return distances.flatMap((distance) =>
    listIntervalShapes(distance.semitoneCount, strings, maxFret)
      .filter(({ start }) => isNaturalPitch(getMidiNote(start)))
      .map((shape) => ({ ...distance, ...shape })),
  );
}

function describeShape(start, end) {
  const stringMove = ['stay on the string', 'cross to the next thinner string', 'skip one string'][
    start.string - end.string
  ];
  const fretOffset = end.fret - start.fret;
  if (fretOffset === 0) return `${stringMove} and keep the same fret`;
  return `${stringMove} and go ${fretOffset > 0 ? 'up' : 'back'} ${formatQuantity(Math.abs(fretOffset), 'fret')}`;
}

function createQuestion({ name, semitoneCount, start, end }, { clue, maxFret }) {
  const startMidiNote = getMidiNote(start);
  const endMidiNote = getMidiNote(end);
  const positions = listPositions(undefined, maxFret).filter(
    (position) => getMidiNote(position) === endMidiNote,
  );
  const size = formatQuantity(semitoneCount, clue === 'steps' ? 'fret' : 'half step');
  return {
    prompt: `Tap the note **${addArticle(name)}** above the marked **${getPositionName(start)}**`,
    figure: {
      kind: 'fretboard',
      markers: [{ ...start, label: getPositionName(start), isRoot: true }],
    },
    input: createFretboardInput(positions, { maxFret, startMidiNote }),
    explanation: `${capitalizeText(addArticle(name))} is ${size}. From the marked note, ${describeShape(start, end)}: **${describePosition(end)}**.`,
    answerAudio: createMelodyAudio([startMidiNote, endMidiNote]),
  };
}

export const tapInterval = {
  label: 'Find the interval',
  description: 'Tap the note that lies a given distance above a marked note.',
  fields: [
    createClueField({ interval: 'Intervals by name', steps: 'Half and whole steps' }),
    { ...INTERVALS_FIELD, clues: ['interval'] },
    { ...STRINGS_FIELD, label: 'Starting strings' },
    MAX_FRET_FIELD,
  ],
  defaults: { clue: 'interval', intervals: ['3M', '5P', '8P'], strings: [6, 5], maxFret: 7 },
  listVariants,
  createQuestion,
};
