// Music theory for checking the course. It imports neither tonal nor application code, and it works
// on displayed text, with ♭ and ♯.

const LETTERS = 'CDEFGAB';
const MAJOR_SEMITONES = [0, 2, 4, 5, 7, 9, 11];
const OPEN_MIDI_NOTES = { 6: 40, 5: 45, 4: 50, 3: 55, 2: 59, 1: 64 };
const NUMERALS = ['I', 'II', 'III', 'IV', 'V', 'VI', 'VII'];

export const STRINGS_BY_NAME = { 'low E': 6, A: 5, D: 4, G: 3, B: 2, 'high E': 1 };

export const INTERVAL_SEMITONES = {
  'half step': 1,
  'whole step': 2,
  'minor second': 1,
  'major second': 2,
  'minor third': 3,
  'major third': 4,
  'perfect fourth': 5,
  tritone: 6,
  'perfect fifth': 7,
  'minor sixth': 8,
  'major sixth': 9,
  'minor seventh': 10,
  'major seventh': 11,
  octave: 12,
};

export const SCALE_FORMULAS = {
  major: '1 2 3 4 5 6 7',
  'natural minor': '1 2 ♭3 4 5 ♭6 ♭7',
  'major pentatonic': '1 2 3 5 6',
  'minor pentatonic': '1 ♭3 4 5 ♭7',
  blues: '1 ♭3 4 ♭5 5 ♭7',
};

const CHORD_FORMULAS = {
  '': '1 3 5',
  m: '1 ♭3 5',
  5: '1 5',
  dim: '1 ♭3 ♭5',
  aug: '1 3 ♯5',
  7: '1 3 5 ♭7',
  maj7: '1 3 5 7',
  m7: '1 ♭3 5 ♭7',
  sus2: '1 2 5',
  sus4: '1 4 5',
  add9: '1 3 5 9',
};

export const wrapOctave = (semitones) => ((semitones % 12) + 12) % 12;

const getAlteration = (text) => text.split('♯').length - text.split('♭').length;

export const getPitchClass = (note) =>
  wrapOctave(MAJOR_SEMITONES[LETTERS.indexOf(note[0])] + getAlteration(note));

export const getDistance = (lowerNote, upperNote) =>
  wrapOctave(getPitchClass(upperNote) - getPitchClass(lowerNote));

export const getLetterCount = (lowerNote, upperNote) =>
  ((LETTERS.indexOf(upperNote[0]) - LETTERS.indexOf(lowerNote[0]) + 7) % 7) + 1;

export const getMidiNote = ({ string, fret }) => OPEN_MIDI_NOTES[string] + fret;

/** spellDegree('C', '♭3') returns "E♭". */
export function spellDegree(root, degree) {
  const stepCount = (Number(degree.replace(/\D/g, '')) - 1) % 7;
  const letter = LETTERS[(LETTERS.indexOf(root[0]) + stepCount) % 7];
  const alteration =
    wrapOctave(MAJOR_SEMITONES[stepCount] + getAlteration(degree) - getDistance(root, letter) + 6) -
    6;
  return letter + (alteration < 0 ? '♭' : '♯').repeat(Math.abs(alteration));
}

export const spellFormula = (root, formula) =>
  formula.split(' ').map((degree) => spellDegree(root, degree));

export function parseChord(symbol) {
  const [, root, suffix, bass] = /^([A-G][♭♯]?)([^/]*)(?:\/(.+))?$/.exec(symbol);
  return { root, suffix, bass };
}

export function spellChord(symbol) {
  const { root, suffix } = parseChord(symbol);
  return spellFormula(root, CHORD_FORMULAS[suffix]);
}

/** Returns a key that is equal for equal sets of pitch classes. */
export const getPitchSet = (pitches) => [...new Set(pitches.map(wrapOctave))].sort().join();

export const getChordPitchSet = (symbol) => getPitchSet(spellChord(symbol).map(getPitchClass));

/** `key` is a displayed name such as "F♯ minor". */
export function spellKey(key) {
  const [tonic, mode] = key.split(' ');
  return spellFormula(tonic, SCALE_FORMULAS[mode === 'minor' ? 'natural minor' : 'major']);
}

/** Returns the seven triads of `key`, found by stacking thirds and measuring them. */
export function listKeyChords(key) {
  const notes = spellKey(key);
  return notes.map((root, index) => {
    if (getDistance(root, notes[(index + 4) % 7]) === 6) return `${root}dim`;
    return getDistance(root, notes[(index + 2) % 7]) === 3 ? `${root}m` : root;
  });
}

/** Resolves a Roman or Nashville number, whose own notation gives the quality: "vi", "6m", "5/7". */
export function resolveChordNumber(key, number) {
  const notes = spellKey(key);
  const nashvilleMatch = /^(\d)(m|dim)?(?:\/(\d))?$/.exec(number);
  if (nashvilleMatch) {
    const [, degree, suffix = '', bassDegree] = nashvilleMatch;
    return notes[degree - 1] + suffix + (bassDegree ? `/${notes[bassDegree - 1]}` : '');
  }
  const root = notes[NUMERALS.indexOf(number.replace('°', '').toUpperCase())];
  if (number.endsWith('°')) return `${root}dim`;
  return number === number.toLowerCase() ? `${root}m` : root;
}

/** Moves every note name in `symbol` by the letters and semitones from `sourceNote` to `targetNote`. */
export function transposeSymbol(symbol, sourceNote, targetNote) {
  return symbol.replace(/[A-G][♭♯]?/g, (note) => {
    const degree = String(getLetterCount(sourceNote, note));
    return ['', '♭', '♯']
      .map((sign) => sign + degree)
      .filter((candidate) => spellDegree(sourceNote, candidate) === note)
      .map((match) => spellDegree(targetNote, match))[0];
  });
}
