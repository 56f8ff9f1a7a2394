import { createMelodyAudio, createStepAudio, listMidiNotes } from '../../audio';
import { getMidiNote } from '../../fretboard';
import { createShapeFigure, listIntervalShapes } from '../../fretboardShapes';
import { createChoiceInput } from '../../inputs';
import { listCombinations } from '../../lists';
import { formatQuantity } from '../../text';
import { formatKeyName, getKeyNotes } from '../../theory/degrees';
import { getSemitoneCount } from '../../theory/intervals';
import { SCALE_TYPES } from '../../theory/scales';
import { formatNote } from '../../theory/spelling';
import { createIntervalInput, explainIntervalSize } from '../intervalChoices';

const COMPARISON_STEP_MS = 900;
const SHAPE_MAX_FRET = 7;
// Indexed by the sign of the pitch change plus one.
const DIRECTIONS = [
  { label: 'Lower', feedback: 'Your voice would have to drop to follow it.' },
  { label: 'The same', feedback: 'You could hum both without moving your voice.' },
  { label: 'Higher', feedback: 'Your voice would have to rise to follow it.' },
];
const ENDINGS = {
  home: {
    label: 'On the home note',
    feedback: 'That would sound finished, on the note it began with.',
  },
  away: { label: 'Away from home', feedback: 'That would leave you waiting for another note.' },
};
const MELODY_DEGREES = [
  [1, 2, 3, 4, 5, 3, 2, 1],
  [1, 3, 5, 6, 5, 4, 2, 1],
  [1, 5, 4, 3, 4, 3, 2, 1],
  [1, 2, 3, 1, 5, 4, 3, 2],
  [1, 3, 5, 3, 1, 2, 3, 4],
  [1, 2, 3, 4, 5, 5, 6, 7],
];

export const pitch = {
  listVariants: () =>
    listCombinations({ string: [5, 4, 3], fret: [2, 3], offset: [-2, -1, 0, 1, 2] }),
  createQuestion({ string, fret, offset }, exercise, random) {
    const start = { string, fret };
    const end = { string, fret: fret + offset };
    const change = `**${formatQuantity(Math.abs(offset), 'half step')} ${offset > 0 ? 'higher' : 'lower'}**`;
    return {
      prompt: 'Is the second note higher, lower or the same?',
      audio: createStepAudio([[getMidiNote(start)], [getMidiNote(end)]], COMPARISON_STEP_MS),
      audioAlternative:
        offset === 0
          ? { kind: 'fretboard', markers: [{ ...start, label: '1,2' }] }
          : createShapeFigure({ start, end }),
      input: createChoiceInput(DIRECTIONS[Math.sign(offset) + 1].label, DIRECTIONS, random),
      explanation:
        offset === 0 ? 'It was **the same note** twice.' : `The second note was ${change}.`,
    };
  },
};

export const interval = {
  listVariants: ({ intervals }) =>
    intervals.flatMap((name) =>
      listIntervalShapes(getSemitoneCount(name), [5, 4], SHAPE_MAX_FRET).map((shape) => ({
        name,
        shape,
      })),
    ),
  createQuestion({ name, shape }, { intervals }, random) {
    const midiNotes = [shape.start, shape.end].map(getMidiNote);
    return {
      prompt: 'Which interval is this?',
      audio: createStepAudio([[midiNotes[0]], [midiNotes[1]], midiNotes], COMPARISON_STEP_MS),
      audioAlternative: createShapeFigure(shape),
      input: createIntervalInput(name, intervals, random),
      explanation: explainIntervalSize(name),
    };
  },
};

export const home = {
  listVariants: ({ keys }) => listCombinations({ key: keys, degrees: MELODY_DEGREES }),
  createQuestion({ key, degrees }, exercise, random) {
    const notes = degrees.map((degree) => formatNote(getKeyNotes(key)[degree - 1]));
    const lastDegree = degrees.at(-1);
    return {
      prompt: `This tune is in **${formatKeyName(key)}**. Where does it end?`,
      audio: createMelodyAudio(
        listMidiNotes(
          key,
          degrees.map((degree) => SCALE_TYPES.major.intervals[degree - 1]),
        ),
      ),
      audioAlternative: { kind: 'row', items: notes.map((label) => ({ label })) },
      input: createChoiceInput(
        ENDINGS[lastDegree === 1 ? 'home' : 'away'].label,
        Object.values(ENDINGS),
        random,
      ),
      explanation: `It ends on ${notes.at(-1)}, **degree ${lastDegree}**, so it sounds ${lastDegree === 1 ? 'settled' : 'unfinished'}.`,
    };
  },
};
