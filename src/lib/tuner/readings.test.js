import { Midi, Note } from 'tonal';
import { TUNINGS } from '../../constants/tunings';
import { describePitch } from './createPitchTracker';
import {
  advanceProgress,
  createReading,
  describeOffset,
  getAdvice,
  INITIAL_PROGRESS,
} from './readings';

const STANDARD = TUNINGS.standard.notes;

const readNote = (midiNote, chosenIndex = null, notes = STANDARD) =>
  createReading(describePitch(Midi.midiToFreq(midiNote)), notes, chosenIndex);
const advanceFrames = (progress, reading, frameCount) =>
  Array(frameCount).fill(reading).reduce(advanceProgress, progress);

describe('createReading', () => {
  it.each(Object.keys(TUNINGS))('finds each string of the tuning %s', (tuningId) => {
    const { notes } = TUNINGS[tuningId];
    const readings = notes.map((note) => readNote(Note.midi(note), null, notes));
    expect(readings).toMatchObject(
      notes.map((note, stringIndex) => ({ note, stringIndex, isInTune: true })),
    );
  });

  it('measures from the nearest string and names the note heard', () => {
    expect(readNote(43.9)).toMatchObject({
      note: 'G#2',
      stringIndex: 1,
      cents: -110,
      isInTune: false,
    });
  });

  it('measures from the chosen string when another is nearer', () => {
    expect(readNote(44, 0)).toMatchObject({ stringIndex: 0, cents: 400 });
  });

  it('names a note that is near no string without assigning one', () => {
    expect(readNote(72)).toMatchObject({ note: 'C5', stringIndex: null, cents: 0 });
  });
});

describe('getAdvice', () => {
  it.each([
    [45.05, null, 'In tune'],
    [44.92, null, 'Tune up a little'],
    [45.06, null, 'Tune down a little'],
    [44, null, 'Tune up to A'],
    [72, null, 'Play an open string'],
    [59, 5, 'Play the open E string'],
  ])(
    'answers MIDI note %d with chosenIndex %s with "%s"',
    (midiNote, chosenIndex, expectedLabel) => {
      expect(getAdvice(readNote(midiNote, chosenIndex), STANDARD, chosenIndex).label).toBe(
        expectedLabel,
      );
    },
  );
});

describe('describeOffset', () => {
  it.each([
    [0, 'spot on'],
    [-8, '8 cents flat'],
    [1, '1 cent sharp'],
    [-205, '2 semitones flat'],
  ])('describes %d cents as "%s"', (cents, expectedText) => {
    expect(describeOffset(cents)).toBe(expectedText);
  });
});

describe('advanceProgress', () => {
  it('marks a string that stays in tune', () => {
    expect(advanceFrames(INITIAL_PROGRESS, readNote(45), 10).tunedIndexes).toEqual([1]);
  });

  it('does not mark a string that passes through its note', () => {
    const progress = advanceFrames(INITIAL_PROGRESS, readNote(45), 4);
    expect(advanceFrames(progress, readNote(45.2), 20).tunedIndexes).toEqual([]);
  });

  it('unmarks a string that goes out of tune', () => {
    const progress = advanceFrames(INITIAL_PROGRESS, readNote(45), 10);
    expect(advanceFrames(progress, readNote(44.7), 10).tunedIndexes).toEqual([]);
  });

  it('keeps the marks during silence', () => {
    const progress = advanceFrames(INITIAL_PROGRESS, readNote(45), 10);
    expect(advanceFrames(progress, null, 50).tunedIndexes).toEqual([1]);
  });
});
