// Here `solve(groups, question)` returns a predicate on a label, calculated from the audio alone.
import { matchInterval } from './choiceSolvers';
import {
  getChordPitchSet,
  getPitchClass,
  getPitchSet,
  resolveChordNumber,
  SCALE_FORMULAS,
  spellFormula,
  wrapOctave,
} from './theory';

const TRIAD_SEMITONES = { Major: '0,4,7', Minor: '0,3,7' };
const DIRECTION_SIGNS = { Lower: -1, 'The same': 0, Higher: 1 };

const listMelody = ({ audio }) => audio.strums.map(({ midiNotes }) => midiNotes[0]);

const formatOffsets = (midiNotes) => midiNotes.map((midiNote) => midiNote - midiNotes[0]).join();

const getFirstInterval = (question) => listMelody(question)[1] - listMelody(question)[0];

function matchRhythmCounts(groups, { audio }) {
  const beatDurationMs = audio.clicks.timesMs[1];
  const playedBeats = audio.strums.map(({ atMs }) => atMs / beatDurationMs + 1).join();
  return (label) => {
    let beat = 0;
    const writtenBeats = label.split(' ').flatMap((count) => {
      if (count === '&') return [beat + 0.5];
      beat += 1;
      return count.startsWith('(') ? [] : [beat];
    });
    return writtenBeats.join() === playedBeats;
  };
}

export const AUDIO_SOLVERS = [
  [
    /^Is the second note higher/,
    (groups, question) => (label) =>
      DIRECTION_SIGNS[label] === Math.sign(getFirstInterval(question)),
  ],
  [/^Which interval is this/, (groups, question) => matchInterval(getFirstInterval(question))],
  [
    /^This tune is in (\S+) major/,
    ([tonic], question) =>
      (label) =>
        (label === 'On the home note') ===
        (wrapOctave(listMelody(question).at(-1)) === getPitchClass(tonic)),
  ],
  [
    /^Which kind of scale is this/,
    (groups, question) => (label) =>
      formatOffsets(listMelody(question)) ===
      [...spellFormula('C', SCALE_FORMULAS[label.toLowerCase()]).map(getPitchClass), 12].join(),
  ],
  [
    /^Which kind of chord is this/,
    (groups, { audio }) =>
      (label) =>
        TRIAD_SEMITONES[label] === formatOffsets(audio.strums.at(-1).midiNotes),
  ],
  [
    /^Which progression is this, in (.+)\?$/,
    ([key], { audio }) =>
      (label) =>
        label
          .split(' – ')
          .map((number) => getChordPitchSet(resolveChordNumber(key, number)))
          .join(' ') === audio.strums.map(({ midiNotes }) => getPitchSet(midiNotes)).join(' '),
  ],
  [
    /^The bass note marks beat 1/,
    (groups, question) => (label) =>
      label.includes(`(${listMelody(question).indexOf(listMelody(question)[0], 1)}/4)`),
  ],
  [/^Which count fits this 4\/4 strum/, matchRhythmCounts],
];
