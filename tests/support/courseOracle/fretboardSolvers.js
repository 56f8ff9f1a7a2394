// A solver is `[promptPattern, solve]`. Here `solve(groups, question)` returns a predicate on a position.
import {
  getMidiNote,
  getPitchClass,
  INTERVAL_SEMITONES,
  parseChord,
  spellDegree,
  spellKey,
  STRINGS_BY_NAME,
  wrapOctave,
} from './theory';

const matchNote = (note) => (position) => wrapOctave(getMidiNote(position)) === getPitchClass(note);

const matchNoteOnString = (note, stringName) => (position) =>
  position.string === STRINGS_BY_NAME[stringName] && matchNote(note)(position);

const matchOpenString =
  (expectedString) =>
  ({ string, fret }) =>
    string === expectedString && fret === 0;

export const FRETBOARD_SOLVERS = [
  [/^Tap the open (.+) string$/, ([name]) => matchOpenString(STRINGS_BY_NAME[name])],
  [/^Tap open string (\d)$/, ([number]) => matchOpenString(Number(number))],
  [/^Tap any (\S+) /, ([note]) => matchNote(note)],
  [/^Tap (\S+) on the (.+) string$/, ([note, name]) => matchNoteOnString(note, name)],
  [
    /^Tap degree (\d) of (.+) on the (.+) string$/,
    ([degree, key, name]) => matchNoteOnString(spellKey(key)[degree - 1], name),
  ],
  [
    /^Tap the blue note of (\S+) blues on the (.+) string$/,
    ([root, name]) => matchNoteOnString(spellDegree(root, '♭5'), name),
  ],
  [
    /^Tap the root of (\S+) on the (.+) string$/,
    ([symbol, name]) => matchNoteOnString(parseChord(symbol).root, name),
  ],
  [
    /^Tap the bass note of (\S+) on the (.+) string$/,
    ([symbol, name]) => matchNoteOnString(parseChord(symbol).bass ?? parseChord(symbol).root, name),
  ],
  [
    /^On the (.+) string, tap the note that matches the open (.+) string$/,
    ([name, openName]) =>
      (position) =>
        position.string === STRINGS_BY_NAME[name] &&
        getMidiNote(position) === getMidiNote({ string: STRINGS_BY_NAME[openName], fret: 0 }),
  ],
  [
    /^Tap the note an? (.+) above the marked (\S+)$/,
    ([interval, note], { figure }) =>
      (position) =>
        matchNote(note)(figure.markers[0]) &&
        getMidiNote(position) - getMidiNote(figure.markers[0]) === INTERVAL_SEMITONES[interval],
  ],
];
