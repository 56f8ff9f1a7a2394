import { listChordSymbols } from '../chart/chartChords';
import { parseChord } from '../music/chordSymbols';
import { createKeyScorer } from '../music/inferKey';
import { getKeyInfo, transposeKey } from '../music/keys';
import { formatAccidentals } from '../music/notes';
import { MAX_FRET } from './fretboard';
import { createChoiceInput } from './inputs';
import { completeQuestion, createQuestionPools, drawQuestions } from './questions';
import { createRandom, shuffleItems } from './random';
import { ROUND_QUESTION_COUNT } from './rounds';
import { getChord } from './theory/chords';
import {
  DEGREES,
  describeKeyNotes,
  formatKeyName,
  getChordNumber,
  getDegreeChord,
  getKeyNotes,
} from './theory/degrees';
import { hasDoubleAccidental } from './theory/spelling';

const MAX_CHORD_COUNT = 12;
const MIN_CHORD_COUNT_FOR_KEY = 3;
const MAX_KEY_PROMPT_CHORD_COUNT = 8;
const DISTRACTOR_KEY_SHIFTS = [5, 7, 2, 10, 3, 9, 4];
// A distractor key scores at most this share of the song's key, so it is no second right answer.
const MAX_DISTRACTOR_SCORE_RATIO = 0.75;
const MIN_KEY_SCORE = 2;
const DOMINANT_DEGREE = 5;
const BASS_STRINGS = [6, 5];

/** Returns `{ degree, number }` if the triad of `symbol` belongs to `key`, and null otherwise. */
function findChordNumber(symbol, key) {
  const { root, quality } = parseChord(symbol);
  const degree = getKeyNotes(key).indexOf(root) + 1;
  if (degree === 0 || /aug|\+|[#♯b♭-]5/.test(symbol.slice(root.length))) return null;
  if (getKeyInfo(key).isMinor && degree === DOMINANT_DEGREE && quality === 'major')
    return { degree, number: 'V' };
  const isDiatonic = parseChord(getDegreeChord(key, degree)).quality === quality;
  return isDiatonic ? { degree, number: getChordNumber(key, degree, 'roman') } : null;
}

function createNumberQuestion({ symbol, degree, number }, key, random) {
  const distractors = shuffleItems(DEGREES, random)
    .filter((otherDegree) => otherDegree !== degree)
    .map((otherDegree) => ({
      label: getChordNumber(key, otherDegree, 'roman'),
      feedback: `That would be ${formatAccidentals(getDegreeChord(key, otherDegree))}.`,
    }));
  return completeQuestion('nameDegree', {
    prompt: `In **${formatKeyName(key)}**, which number is the chord **${formatAccidentals(symbol)}**?`,
    input: createChoiceInput(number, distractors, random),
    explanation: `${describeKeyNotes(key)} The root of ${formatAccidentals(symbol)} is degree ${degree}, so the chord is **${number}**.`,
  });
}

function createNumberPool(symbols, key) {
  if (getKeyNotes(key).some(hasDoubleAccidental)) return [];
  return symbols.flatMap((symbol) => {
    const chordNumber = findChordNumber(symbol, key);
    return chordNumber
      ? [(random) => createNumberQuestion({ symbol, ...chordNumber }, key, random)]
      : [];
  });
}

/** Returns null if the chords do not point clearly enough at the key for the question to be fair. */
function createKeyQuestion(playedSymbols, symbols, { shapeKey: key, soundingKey }, random) {
  const shownSymbols = symbols.slice(0, MAX_KEY_PROMPT_CHORD_COUNT);
  const homeSymbol = shownSymbols.find((symbol) => findChordNumber(symbol, key)?.degree === 1);
  const scoreKey = createKeyScorer(playedSymbols.filter((symbol) => shownSymbols.includes(symbol)));
  if (symbols.length < MIN_CHORD_COUNT_FOR_KEY || !homeSymbol || scoreKey(key) < MIN_KEY_SCORE)
    return null;

  const familySymbols = shownSymbols.filter((symbol) => findChordNumber(symbol, key));
  const distractors = DISTRACTOR_KEY_SHIFTS.map((semitones) =>
    transposeKey(key, semitones),
  ).flatMap((otherKey) => {
    const outsider = familySymbols.find((symbol) => !findChordNumber(symbol, otherKey));
    if (!outsider || scoreKey(otherKey) > scoreKey(key) * MAX_DISTRACTOR_SCORE_RATIO) return [];
    return [
      {
        label: formatKeyName(otherKey),
        feedback: `${formatAccidentals(outsider)} does not belong to that key.`,
      },
    ];
  });
  if (distractors.length === 0) return null;
  const hasCapo = soundingKey !== key;
  const capoNote = hasCapo ? ` With the capo, they sound in ${formatKeyName(soundingKey)}.` : '';
  return completeQuestion('multipleChoice', {
    prompt: hasCapo
      ? 'Leaving the capo aside, which key are this song’s chords in?'
      : 'Which key are this song’s chords in?',
    figure: {
      kind: 'row',
      items: shownSymbols.map((symbol) => ({ label: formatAccidentals(symbol) })),
    },
    input: createChoiceInput(formatKeyName(key), distractors, random),
    explanation: `${describeKeyNotes(key)} The song’s home chord is ${formatAccidentals(homeSymbol)}, so the chords are in **${formatKeyName(key)}**.${capoNote}`,
  });
}

const createTapExercise = (clue, symbols) => ({
  type: 'tapNote',
  clue,
  chords: symbols.join(' '),
  strings: BASS_STRINGS,
  maxFret: MAX_FRET,
});

/** Returns up to ten questions on the chords that `chart` displays, or [] if it has none. */
export function generateSongQuiz(chart, seed) {
  const random = createRandom(seed);
  const playedSymbols = listChordSymbols(chart);
  const symbols = [...new Set(playedSymbols)].slice(0, MAX_CHORD_COUNT);
  const spelledSymbols = symbols.filter((symbol) =>
    getChord(symbol)?.notes.every((note) => !hasDoubleAccidental(note)),
  );
  const pools = [
    createNumberPool(symbols, chart.shapeKey),
    ...createQuestionPools([
      { type: 'buildChord', clue: 'symbol', chords: spelledSymbols.join(' ') },
      createTapExercise(
        'root',
        symbols.filter((symbol) => !parseChord(symbol).bass),
      ),
      createTapExercise(
        'bass',
        symbols.filter((symbol) => parseChord(symbol).bass),
      ),
    ]),
  ];
  // The key question comes first because the questions on numbers name the key.
  const keyQuestion = createKeyQuestion(playedSymbols, symbols, chart, random);
  const firstQuestions = keyQuestion ? [keyQuestion] : [];
  return [
    ...firstQuestions,
    ...drawQuestions(pools, ROUND_QUESTION_COUNT - firstQuestions.length, random),
  ];
}
