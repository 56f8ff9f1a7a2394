import { getRhythmAudio, getRhythmClicks } from '../audio';
import { listCombinations } from '../lists';
import { formatCounts, getCellDurationMs, isOnset, listRhythmBars, METERS } from '../rhythm';
import {
  createMultiSelectField,
  createOptions,
  PATTERNS_FIELD,
  TIME_SIGNATURE_FIELD,
} from './fields';

// Leaves time for a late tap on the last cell.
const TRAILING_MS = 400;

function createRhythmInput(rhythm) {
  const { cellsPerBar } = METERS[rhythm.timeSignature];
  const rhythmWithCountIn = { ...rhythm, pattern: '.'.repeat(cellsPerBar) + rhythm.pattern };
  const cells = listRhythmBars(rhythmWithCountIn).flat();
  const cellDurationMs = getCellDurationMs(rhythm);
  return {
    kind: 'rhythm',
    audio: {
      strums: [],
      clicks: getRhythmClicks(rhythmWithCountIn),
      durationMs: Math.round(cells.length * cellDurationMs) + TRAILING_MS,
    },
    countInMs: cells[cellsPerBar].atMs,
    targetTimesMs: cells.filter(isOnset).map(({ atMs }) => atMs),
    cellDurationMs,
  };
}

function createQuestion(rhythm) {
  const counts = formatCounts(rhythm);
  const silentBeatNote = counts.includes('(')
    ? ' Count the beats in brackets without tapping.'
    : '';
  return {
    prompt: `After the count-in, tap this rhythm at **${rhythm.bpm} BPM**`,
    figure: { kind: 'rhythm', ...rhythm },
    input: createRhythmInput(rhythm),
    explanation: `The taps fall on **${counts}**.${silentBeatNote}`,
    answerAudio: getRhythmAudio(rhythm),
  };
}

export const tapRhythm = {
  label: 'Tap the rhythm',
  description: 'Tap a written rhythm in time with the clicks.',
  fields: [
    TIME_SIGNATURE_FIELD,
    PATTERNS_FIELD,
    createMultiSelectField('tempos', 'Tempos (BPM)', createOptions([50, 60, 70, 80, 90, 100])),
  ],
  defaults: { timeSignature: '4/4', patterns: ['D-D-D-D-', 'D-DUD-DU'], tempos: [70] },
  listVariants: ({ timeSignature, patterns, tempos }) =>
    listCombinations({ timeSignature: [timeSignature], bpm: tempos, pattern: patterns }),
  createQuestion,
};
