import { createRange } from '../../../numbers';
import { createStepAudio, getRhythmAudio } from '../../audio';
import { getMidiNote, listChordPositions } from '../../fretboard';
import { createChoiceInput } from '../../inputs';
import { listCombinations } from '../../lists';
import { shuffleItems } from '../../random';
import { formatCounts } from '../../rhythm';

const BEAT_DURATION_MS = 550;
const BAR_COUNT = 3;
const STRUMMED_STRING_COUNT = 3;
const RHYTHM_BPM = 60;
const GROUPINGS = {
  '2/4': { beatCount: 2, label: 'In twos (2/4)' },
  '3/4': { beatCount: 3, label: 'In threes (3/4)' },
  '4/4': { beatCount: 4, label: 'In fours (4/4)' },
};

const describeGrouping = ({ beatCount }) => `**bass**${', strum'.repeat(beatCount - 1)}`;

export const meter = {
  listVariants: ({ timeSignatures }) =>
    listCombinations({ timeSignature: timeSignatures, symbol: ['G', 'C', 'D', 'Em'] }),
  createQuestion({ timeSignature, symbol }, { timeSignatures }, random) {
    const grouping = GROUPINGS[timeSignature];
    const midiNotes = listChordPositions(symbol).map(getMidiNote);
    const downbeatFlags = createRange(0, grouping.beatCount * BAR_COUNT - 1).map(
      (index) => index % grouping.beatCount === 0,
    );
    const steps = downbeatFlags.map((isDownbeat) =>
      isDownbeat ? [midiNotes[0]] : midiNotes.slice(-STRUMMED_STRING_COUNT),
    );
    const distractors = timeSignatures.map((other) => ({
      label: GROUPINGS[other].label,
      feedback: `That would go ${describeGrouping(GROUPINGS[other])}.`,
    }));
    return {
      prompt: 'The bass note marks beat 1. How are the beats grouped?',
      audio: createStepAudio(steps, BEAT_DURATION_MS),
      audioAlternative: {
        kind: 'row',
        items: downbeatFlags.map((isDownbeat) => ({ label: isDownbeat ? 'Bass' : 'Strum' })),
      },
      input: createChoiceInput(grouping.label, distractors, random),
      explanation: `This goes ${describeGrouping(grouping)}: **${grouping.beatCount} beats** to the bar.`,
    };
  },
};

export const rhythm = {
  listVariants({ timeSignature, patterns }) {
    const rhythms = patterns.map((pattern) => ({ timeSignature, bpm: RHYTHM_BPM, pattern }));
    // Patterns that differ only in stroke direction or note length have equal counts.
    return new Set(rhythms.map(formatCounts)).size > 1 ? rhythms : [];
  },
  createQuestion(playedRhythm, { patterns }, random) {
    const distractors = shuffleItems(patterns, random).map((pattern) => ({
      label: formatCounts({ ...playedRhythm, pattern }),
    }));
    return {
      prompt: `Which count fits this ${playedRhythm.timeSignature} strum? A beat in brackets is not struck.`,
      audio: getRhythmAudio(playedRhythm),
      audioAlternative: { kind: 'rhythm', ...playedRhythm },
      input: createChoiceInput(formatCounts(playedRhythm), distractors, random),
      explanation: `The strums fall on **${formatCounts(playedRhythm)}**. Play it again and count aloud with the clicks.`,
    };
  },
};
