// Shorthand for the lesson files. docs/lesson-format.md describes the data that it expands to.

const PASS_SCORE = 80;
const LESSONS_PER_UNIT = 6;
// Progress is stored by lesson id, so the id of a released lesson must never change.
const LESSON_ID_PREFIX = '5c0e7a10-0000-4000-8000-0000000000';
const MARKER_PATTERN = /^([1-6]):(\d+)=([^*]*)(\*?)$/;

export const ALL_STRINGS = [6, 5, 4, 3, 2, 1];
export const NATURAL_NOTES = ['A', 'B', 'C', 'D', 'E', 'F', 'G'];

export const defineLesson = ({ order, pages, ...content }) => ({
  id: LESSON_ID_PREFIX + String(order).padStart(2, '0'),
  authorId: null,
  builtIn: true,
  unit: Math.ceil(order / LESSONS_PER_UNIT),
  order,
  pages: pages.map((page) => ({ figure: null, ...page })),
  passScore: PASS_SCORE,
  ...content,
});

/** `markers` lists `string:fret=label`, with `*` after a root: "5:3=C* 4:2=E". */
export const createFretboard = (markers) => ({
  kind: 'fretboard',
  markers: markers.split(' ').map((marker) => {
    const [, string, fret, label, rootSign] = MARKER_PATTERN.exec(marker);
    return { string: Number(string), fret: Number(fret), label, isRoot: rootSign === '*' };
  }),
});

export const createChords = (symbols) => ({ kind: 'chords', symbols: symbols.split(' ') });

export const createSounds = (...sounds) => ({ kind: 'sounds', sounds });

export const createRhythm = (timeSignature, bpm, pattern) => ({
  kind: 'rhythm',
  timeSignature,
  bpm,
  pattern,
});

const formatSymbol = (symbol) => symbol.replace(/([A-G])b/g, '$1♭').replace(/#/g, '♯');

function createRow(items, captions) {
  const captionList = captions?.split(' ');
  return {
    kind: 'row',
    items: items.map((item, index) =>
      captionList ? { ...item, caption: captionList[index] } : item,
    ),
  };
}

/** `notes` have octaves, as in "C3 Eb3". `captions` has one word for each note. */
export const createNoteRow = (notes, captions) =>
  createRow(
    notes.split(' ').map((note) => ({ label: formatSymbol(note.slice(0, -1)), notes: note })),
    captions,
  );

/** `captions` has one word for each chord symbol. */
export const createChordRow = (symbols, captions) =>
  createRow(
    symbols.split(' ').map((symbol) => ({ label: formatSymbol(symbol), chords: symbol })),
    captions,
  );

/** Each row is `{ bars: 'G | C D', label, lyrics: 'first bar | second bar' }`; the last two are optional. */
export const createChart = (...rows) => ({
  kind: 'chart',
  rows: rows.map(({ bars, lyrics, ...row }) => ({
    ...row,
    bars: bars.split(' | '),
    ...(lyrics && { lyrics: lyrics.split(' | ') }),
  })),
});

export const createChoice = (prompt, correctAnswer, wrongAnswers, explanation) => ({
  type: 'multipleChoice',
  prompt,
  correctAnswer,
  wrongAnswers,
  explanation,
});

/** `items` lists the right order, separated by commas. */
export const createOrdering = (prompt, items, explanation) => ({
  type: 'orderItems',
  prompt,
  items: items.split(', '),
  explanation,
});
