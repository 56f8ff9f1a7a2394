// Here `solve(groups, question)` returns a predicate on the label of an option.
import guitarChords from '@tombatossals/chords-db/lib/guitar.json';
import {
  getChordPitchSet,
  getDistance,
  getLetterCount,
  getMidiNote,
  getPitchClass,
  getPitchSet,
  INTERVAL_SEMITONES,
  listKeyChords,
  parseChord,
  resolveChordNumber,
  spellChord,
  spellKey,
  wrapOctave,
} from './theory';

const ORDINALS = { second: 2, third: 3, fourth: 4, fifth: 5, sixth: 6, seventh: 7 };
const DATABASE_SUFFIXES = { '': 'major', m: 'minor' };

export const matchInterval = (semitoneCount) => (label) =>
  INTERVAL_SEMITONES[label.toLowerCase()] === semitoneCount;

const matchPitches = (pitches) => (symbol) => getChordPitchSet(symbol) === getPitchSet(pitches);

const matchCount = (count) => (label) => parseInt(label, 10) === count;

const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);

function matchSpelledInterval([lowerNote, upperNote]) {
  const hasLetterCount = (label) =>
    label === 'Tritone' || ORDINALS[label.split(' ')[1]] === getLetterCount(lowerNote, upperNote);
  return (label) =>
    matchInterval(getDistance(lowerNote, upperNote))(label) && hasLetterCount(label);
}

function listDiagramMidiNotes(symbol) {
  const { root, suffix } = parseChord(symbol);
  return guitarChords.chords[root].find((chord) => chord.suffix === DATABASE_SUFFIXES[suffix])
    .positions[0].midi;
}

function countChordBeats([beatsPerBar, symbol], { figure }) {
  let previousChords = [];
  const beatCounts = figure.rows[0].bars.map((bar) => {
    if (bar !== '%') previousChords = bar.split(' ');
    return previousChords.includes(symbol) ? beatsPerBar / previousChords.length : 0;
  });
  return matchCount(sumValues(beatCounts));
}

const countPlayedBars = (groups, { figure }) =>
  matchCount(
    sumValues(figure.rows.map(({ label, bars }) => bars.length * Number(label.split('×')[1] ?? 1))),
  );

const matchShiftedChord = (symbol, semitones) => (label) =>
  parseChord(label).suffix === parseChord(symbol).suffix &&
  getDistance(parseChord(symbol).root, parseChord(label).root) === wrapOctave(semitones);

const countSigns = (key, sign) => spellKey(key).filter((note) => note.endsWith(sign)).length;

const getFirstWord = (label) => label.split(' ')[0];

export const CHOICE_SOLVERS = [
  [
    /^Which note is (?:the )?marked/,
    (groups, { figure }) =>
      (label) =>
        label
          .split(' / ')
          .every((note) => getPitchClass(note) === wrapOctave(getMidiNote(figure.markers[0]))),
  ],
  [
    /^What is the interval from note 1/,
    (groups, { figure }) =>
      matchInterval(getMidiNote(figure.markers[1]) - getMidiNote(figure.markers[0])),
  ],
  [/^What is the interval from (\S+) up to (\S+)\?$/, matchSpelledInterval],
  [/\. What is (\S+) up to (\S+)\?$/, matchSpelledInterval, 'nameInterval'],
  [
    /^Counting letters, .* from (\S) up to (\S)\?$/,
    (notes) => (label) => ORDINALS[label.split(' ')[1]] === getLetterCount(...notes),
  ],
  [
    /^Which chord is this\?$/,
    (groups, { figure }) => matchPitches(listDiagramMidiNotes(figure.symbols[0])),
  ],
  [
    /^Which barre chord is this/,
    (groups, { figure }) => matchPitches(figure.markers.map(getMidiNote)),
  ],
  [
    /^Which chord is made of (.+)\?$/,
    ([text]) =>
      (label) =>
        [...spellChord(label)].sort().join() ===
        text
          .split(/, | and /)
          .sort()
          .join(),
  ],
  [
    /^With the capo at fret (\d), which chord does the (\S+) shape/,
    ([capo, symbol]) => matchShiftedChord(symbol, Number(capo)),
  ],
  [
    /^In (.+), what is degree (\d)\?$/,
    ([key, degree]) =>
      (label) =>
        label === spellKey(key)[degree - 1],
  ],
  [
    /^In (.+), which number is the note (\S+)\?$/,
    ([key, note]) =>
      (label) =>
        spellKey(key)[label - 1] === note,
  ],
  [
    /^In (.+), what is chord (\S+)\?$/,
    ([key, number]) =>
      (label) =>
        label === resolveChordNumber(key, number) && listKeyChords(key).includes(label),
  ],
  [
    /^In (.+), which number is the chord (\S+)\?$/,
    ([key, symbol]) =>
      (label) =>
        resolveChordNumber(key, label) === symbol,
  ],
  [
    /^In (.+), what is (.+) in numbers\?$/,
    ([key, chords]) =>
      (label) =>
        label
          .split(' – ')
          .map((number) => resolveChordNumber(key, number))
          .join(' – ') === chords,
  ],
  [
    /^How many bars of (\d)\/4 do (\d+) beats fill/,
    ([beatsPerBar, beatCount]) => matchCount(beatCount / beatsPerBar),
  ],
  [
    /^How many beats are in (\d+) bars of (\d)\/4/,
    ([barCount, beatsPerBar]) => matchCount(barCount * beatsPerBar),
  ],
  [/^This line is in (\d)\/4\. How long does (\S+) last/, countChordBeats],
  [/^With the repeats, how many bars/, countPlayedBars],
  [
    /^Where does the capo go to play in (\S+) major with (\S) shapes/,
    ([tonic, shapeKey]) =>
      (label) =>
        label === `Fret ${getDistance(shapeKey, tonic)}`,
  ],
  [
    /^The song is in (\S+) major and your capo is at fret (\d)/,
    ([tonic, capo]) =>
      (label) =>
        getDistance(label[0], tonic) === Number(capo),
  ],
  [
    /^You play (\S) shapes with the capo at fret (\d)/,
    ([shapeKey, capo]) =>
      (label) =>
        getDistance(shapeKey, getFirstWord(label)) === Number(capo),
  ],

  // Written questions whose answer can be calculated.
  [
    /^What is the other name of (\S+)\?$/,
    ([note]) =>
      (label) =>
        getDistance(note, label) === 0,
  ],
  [/^How many sharps does (.+) have\?$/, ([key]) => matchCount(countSigns(key, '♯'))],
  [
    /^What is the relative (?:minor|major) of (.+)\?$/,
    ([key]) =>
      (label) =>
        spellKey(label).sort().join() === spellKey(key).sort().join(),
  ],
  [
    /^Which major key has (?:the chords|both) (.+)\?$/,
    ([text]) =>
      (label) =>
        text.split(/, | and /).every((symbol) => listKeyChords(label).includes(symbol)),
  ],
  [
    /^Which chord is the outsider in (.+)\?$/,
    ([key]) =>
      (label) =>
        !listKeyChords(key).includes(label),
  ],
  [
    /^Which chord is the major V of (.+)\?$/,
    ([key]) =>
      (label) =>
        label === spellKey(key)[4],
  ],
  [
    /^Move (\S+) (up|down) a (half step|whole step)/,
    ([symbol, direction, step]) =>
      matchShiftedChord(symbol, INTERVAL_SEMITONES[step] * (direction === 'up' ? 1 : -1)),
  ],
];
