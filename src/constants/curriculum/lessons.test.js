import {
  getChordPitchSet,
  getDistance,
  getMidiNote,
  getPitchClass,
  getPitchSet,
  parseChord,
  spellChord,
  spellDegree,
  wrapOctave,
} from '../../../tests/support/courseOracle/theory';
import { getSoundAudio } from '../../lib/learning/audio';
import { EXERCISE_TYPE_OPTIONS } from '../../lib/learning/exerciseTypes';
import { validateLesson } from '../../lib/learning/lessonSchema';
import { formatAccidentals } from '../../lib/music/notes';
import { createRange } from '../../lib/numbers';
import { COURSE_LESSONS, COURSE_UNITS } from '.';

// Before this lesson, a numeric label is a string number or a fret number; from it on, a degree.
const FIRST_DEGREE_LESSON = 26;

const listFigures = (kind) =>
  COURSE_LESSONS.flatMap(({ order, pages }) =>
    pages
      .filter(({ figure }) => figure?.kind === kind)
      .map(({ title, figure }) => ({ ...figure, order, title })),
  );

const listRowItems = () => listFigures('row').flatMap(({ items }) => items);

function hasMatchingLabel(marker, { order, markers }) {
  const { label, string, fret } = marker;
  if (/^[A-G]/.test(label)) return getPitchClass(label) === wrapOctave(getMidiNote(marker));
  if (order < FIRST_DEGREE_LESSON)
    return Number(label) === (markers.every((other) => other.fret === 0) ? string : fret);
  const root = markers.find(({ isRoot }) => isRoot);
  return (
    wrapOctave(getMidiNote(marker) - getMidiNote(root)) ===
    getDistance('C', spellDegree('C', label))
  );
}

const getPlayedMidiNotes = (sound) => getSoundAudio(sound).strums[0].midiNotes;

it('has 48 lessons in order, six in each of 8 units', () => {
  const expectedPairs = COURSE_UNITS.flatMap(({ number }) =>
    createRange(1, 6).map((index) => [number, (number - 1) * 6 + index]),
  );
  expect(expectedPairs).toHaveLength(48);
  expect(COURSE_LESSONS.map(({ unit, order }) => [unit, order])).toEqual(expectedPairs);
});

it('gives each lesson its own id', () => {
  expect(new Set(COURSE_LESSONS.map(({ id }) => id)).size).toBe(COURSE_LESSONS.length);
});

it('uses every exercise type', () => {
  const usedTypes = COURSE_LESSONS.flatMap(({ exercises }) => exercises.map(({ type }) => type));
  expect(new Set(usedTypes)).toEqual(new Set(EXERCISE_TYPE_OPTIONS.map(({ value }) => value)));
});

describe.each(COURSE_LESSONS)('lesson $order, $title', (lesson) => {
  it('satisfies the schema of the builder', () => {
    expect(validateLesson(lesson)).toEqual([]);
  });

  it('has 3 to 5 pages', () => {
    expect([3, 4, 5]).toContain(lesson.pages.length);
  });

  it('has a figure to tap or hear', () => {
    expect(lesson.pages.some(({ figure }) => figure && figure.kind !== 'chart')).toBe(true);
  });

  it('ends with a task', () => {
    expect(lesson.task).not.toBe('');
  });
});

it.each(listFigures('fretboard'))(
  'labels the frets correctly in lesson $order, $title',
  (figure) => {
    expect(figure.markers.filter((marker) => !hasMatchingLabel(marker, figure))).toEqual([]);
  },
);

describe('chord diagrams', () => {
  const symbols = [...new Set(listFigures('chords').flatMap((figure) => figure.symbols))];

  it.each(symbols)('plays exactly the notes of %s', (symbol) => {
    expect(getPitchSet(getPlayedMidiNotes({ chords: symbol }))).toBe(
      getChordPitchSet(formatAccidentals(symbol)),
    );
  });

  it.each(symbols)('has the named bass note lowest in %s', (symbol) => {
    const { root, bass = root } = parseChord(formatAccidentals(symbol));
    expect(wrapOctave(getPlayedMidiNotes({ chords: symbol })[0])).toBe(getPitchClass(bass));
  });
});

it.each(listRowItems().filter(({ caption }) => caption?.includes('·')))(
  'spells $label as $caption',
  ({ label, caption }) => {
    expect(caption.split('·')).toEqual(spellChord(label));
  },
);
