// Here `solve(groups)` returns the expected labels of a multiSelect or sequence question.
import {
  getDistance,
  listKeyChords,
  parseChord,
  resolveChordNumber,
  SCALE_FORMULAS,
  spellChord,
  spellFormula,
  transposeSymbol,
} from './theory';

const SHAPE_KEYS = ['C', 'A', 'G', 'E', 'D'];
const MAJOR_TONICS = 'C G D A E B F♯ F B♭ E♭ A♭ D♭'.split(' ');

const splitChords = (text) => text.split(' – ');

function listCapoShapes([chords, capo]) {
  const symbols = splitChords(chords);
  const [tonic, shapeKey] = MAJOR_TONICS.filter((candidate) =>
    symbols.every((symbol) =>
      listKeyChords(`${candidate} major`).includes(
        parseChord(symbol).root + parseChord(symbol).suffix,
      ),
    ),
  )
    .map((candidate) => [
      candidate,
      SHAPE_KEYS.find((key) => getDistance(key, candidate) === Number(capo)),
    ])
    .find(([, key]) => key);
  return symbols.map((symbol) => transposeSymbol(symbol, tonic, shapeKey));
}

function listLetters([firstLetter, direction], { input }) {
  const letters = direction === 'up' ? 'ABCDEFG' : 'GFEDCBA';
  const startIndex = letters.indexOf(firstLetter);
  return [...letters.repeat(2).slice(startIndex, startIndex + input.options.length)];
}

export const LIST_SOLVERS = [
  [/^Pick the \d notes of (\S+)$/, ([symbol]) => spellChord(symbol)],
  [/^Pick the \d different notes in this (\S+) shape$/, ([symbol]) => spellChord(symbol)],
  [
    /^Pick the 3 notes of chord (\S+) in (.+)$/,
    ([number, key]) => spellChord(resolveChordNumber(key, number)),
  ],
  [/^Build the (\S+) (.+) scale:/, ([root, scale]) => spellFormula(root, SCALE_FORMULAS[scale])],
  [
    /^Put the notes of (\S+) (major) in order/,
    ([root, scale]) => spellFormula(root, SCALE_FORMULAS[scale]),
  ],
  [
    /^Play (.+) in (\S+ major)$/,
    ([numbers, key]) => splitChords(numbers).map((number) => resolveChordNumber(key, number)),
  ],
  [
    /^In (.+), put these in the order (.+)$/,
    ([key, numbers]) => numbers.split(', ').map((number) => resolveChordNumber(key, number)),
  ],
  [
    /^Move (.+) from (\S+) major to (\S+) major$/,
    ([chords, source, target]) =>
      splitChords(chords).map((symbol) => transposeSymbol(symbol, source, target)),
  ],
  [/^The band plays (.+)\. With your capo at fret (\d)/, listCapoShapes],
  [/^Start on (\S) and go (up|down)$/, listLetters],
];
