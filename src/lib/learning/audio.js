import { Note } from 'tonal';
import { getPitchClass, wrapSemitones } from '../music/notes';
import { getMidiNote, listChordPositions } from './fretboard';
import { getCellDurationMs, isCompoundMeter, isOnset, listRhythmBars } from './rhythm';
import { splitWords } from './text';
import { getSemitoneCount } from './theory/intervals';

const MELODY_STEP_MS = 520;
const CHORD_STEP_MS = 1100;
const STRUM_INTERVAL_MS = 30;
const RHYTHM_STRUM_INTERVAL_MS = 8;
const DECAY_MS = 900;
const LOWEST_ROOT_MIDI_NOTE = 45;
// An open Em chord. An upstroke reaches only the four highest strings.
const DOWNSTROKE_MIDI_NOTES = [40, 47, 52, 55, 59, 64];
const UPSTROKE_MIDI_NOTES = [64, 59, 55, 52];

/** Plays each array of MIDI notes in `steps`, one every `stepMs`. */
export function createStepAudio(steps, stepMs = MELODY_STEP_MS, intervalMs = 0) {
  return {
    strums: steps.map((midiNotes, index) => ({ atMs: index * stepMs, midiNotes, intervalMs })),
    clicks: null,
    durationMs: (steps.length - 1) * stepMs + DECAY_MS,
  };
}

export const createMelodyAudio = (midiNotes) =>
  createStepAudio(midiNotes.map((midiNote) => [midiNote]));

export const createChordsAudio = (symbols) =>
  createStepAudio(
    symbols.map((symbol) => listChordPositions(symbol).map(getMidiNote)),
    CHORD_STEP_MS,
    STRUM_INTERVAL_MS,
  );

/** Returns the MIDI notes at `intervals` above `root`, which lies in the octave from A2. */
export function listMidiNotes(root, intervals) {
  const rootMidiNote =
    LOWEST_ROOT_MIDI_NOTE + wrapSemitones(getPitchClass(root) - LOWEST_ROOT_MIDI_NOTE);
  return intervals.map((interval) => rootMidiNote + getSemitoneCount(interval));
}

/** Plays a scale from `root` up to its octave. */
export const createScaleAudio = (root, intervals) =>
  createMelodyAudio(listMidiNotes(root, [...intervals, '8P']));

/** Plays the notes of a chord in turn and then together. */
export function createArpeggioAudio({ root, intervals }) {
  const midiNotes = listMidiNotes(root, intervals);
  return createStepAudio([...midiNotes.map((midiNote) => [midiNote]), midiNotes]);
}

/** Returns clicks for the beats of `rhythm`. In 6/8 every eighth note clicks and each beat is accented. */
export function getRhythmClicks(rhythm) {
  const isCompound = isCompoundMeter(rhythm.timeSignature);
  const cells = listRhythmBars(rhythm)
    .flat()
    .filter((cell) => isCompound || cell.isBeat);
  const isAccented = (cell) => (isCompound ? cell.isBeat : cell.count === '1');
  return {
    timesMs: cells.map((cell) => cell.atMs),
    accentIndexes: cells.flatMap((cell, index) => (isAccented(cell) ? [index] : [])),
  };
}

/** Returns the strums of `rhythm` over its clicks. Each strum ends at the next onset or rest. */
export function getRhythmAudio(rhythm) {
  const cells = listRhythmBars(rhythm).flat();
  const durationMs = Math.round(cells.length * getCellDurationMs(rhythm));
  const strums = cells.filter(isOnset).map(({ action, atMs }) => {
    const endCell = cells.find((cell) => cell.atMs > atMs && cell.action !== 'hold');
    return {
      atMs,
      midiNotes: action === 'up' ? UPSTROKE_MIDI_NOTES : DOWNSTROKE_MIDI_NOTES,
      intervalMs: RHYTHM_STRUM_INTERVAL_MS,
      durationMs: (endCell?.atMs ?? durationMs) - atMs,
    };
  });
  return { strums, clicks: getRhythmClicks(rhythm), durationMs };
}

/** Returns the audio of `{ notes }`, `{ chords }` or `{ rhythm }`, or null if `sound` has none of them. */
export function getSoundAudio({ notes, chords, rhythm }) {
  if (notes)
    return createStepAudio(splitWords(notes).map((step) => step.split('+').map(Note.midi)));
  if (chords) return createChordsAudio(splitWords(chords));
  return rhythm ? getRhythmAudio(rhythm) : null;
}
