import { Note } from 'tonal';
import { formatCount } from '../format';
import { formatAccidentals } from '../music/notes';
import { CENTS_PER_SEMITONE } from './createPitchTracker';

export const IN_TUNE_CENTS = 5;
const SMALL_CORRECTION_CENTS = 20;
// Beyond these distances the note is not the string's, and tuning towards it could break the string.
const MAX_AUTOMATIC_CENTS = 300;
const MAX_CHOSEN_CENTS = 450;
const CONFIRMATION_FRAME_COUNT = 10;

export const formatNoteLetter = (note) => formatAccidentals(Note.pitchClass(note));

function findNearestIndex(offsetsCents) {
  const distances = offsetsCents.map(Math.abs);
  return distances.indexOf(Math.min(...distances));
}

/**
 * Compares `pitch` with the string `chosenIndex` of `notes`, or with the nearest string if that is
 * null. Returns `{ note, frequencyHz, stringIndex, cents, isInTune }`; `note` is the note heard.
 * If no string is near, `stringIndex` is null and `cents` is relative to `note`.
 */
export function createReading({ frequencyHz, midiNote, cents }, notes, chosenIndex) {
  const offsetsCents = notes.map(
    (note) => (midiNote - Note.midi(note)) * CENTS_PER_SEMITONE + cents,
  );
  const stringIndex = chosenIndex ?? findNearestIndex(offsetsCents);
  const offsetCents = offsetsCents[stringIndex];
  const note = notes.find((name) => Note.midi(name) === midiNote) ?? Note.fromMidiSharps(midiNote);
  if (Math.abs(offsetCents) > (chosenIndex === null ? MAX_AUTOMATIC_CENTS : MAX_CHOSEN_CENTS))
    return { note, frequencyHz, stringIndex: null, cents, isInTune: false };
  const isInTune = Math.abs(offsetCents) <= IN_TUNE_CENTS;
  return { note, frequencyHz, stringIndex, cents: offsetCents, isInTune };
}

/** Returns "8 cents flat", or "2 semitones sharp" for a large offset. */
export function describeOffset(cents) {
  if (cents === 0) return 'spot on';
  const distance = Math.abs(cents);
  const amount =
    distance < CENTS_PER_SEMITONE
      ? formatCount(distance, 'cent')
      : formatCount(Math.round(distance / CENTS_PER_SEMITONE), 'semitone');
  return `${amount} ${cents < 0 ? 'flat' : 'sharp'}`;
}

/** Returns `{ kind, label }` for a `reading` or null. `kind` is play, up, down or inTune. */
export function getAdvice(reading, notes, chosenIndex) {
  if (!reading || reading.stringIndex === null) {
    const target =
      chosenIndex === null ? 'an open' : `the open ${formatNoteLetter(notes[chosenIndex])}`;
    return { kind: 'play', label: `Play ${target} string` };
  }
  if (reading.isInTune) return { kind: 'inTune', label: 'In tune' };
  const kind = reading.cents < 0 ? 'up' : 'down';
  const isSmall = Math.abs(reading.cents) <= SMALL_CORRECTION_CENTS;
  const extent = isSmall ? 'a little' : `to ${formatNoteLetter(notes[reading.stringIndex])}`;
  return { kind, label: `Tune ${kind} ${extent}` };
}

export const INITIAL_PROGRESS = {
  tunedIndexes: [],
  stringIndex: null,
  isInTune: false,
  frameCount: 0,
};

/**
 * Returns `progress` after one frame. A string joins or leaves `tunedIndexes` only after
 * CONFIRMATION_FRAME_COUNT equal results, so a string that passes through its note is not marked.
 */
export function advanceProgress(progress, reading) {
  const stringIndex = reading?.stringIndex ?? null;
  if (stringIndex === null)
    return progress.frameCount === 0 ? progress : { ...progress, frameCount: 0 };
  const { isInTune } = reading;
  const isSameResult = stringIndex === progress.stringIndex && isInTune === progress.isInTune;
  const frameCount = isSameResult ? progress.frameCount + 1 : 1;
  let { tunedIndexes } = progress;
  if (frameCount === CONFIRMATION_FRAME_COUNT) {
    const otherIndexes = tunedIndexes.filter((index) => index !== stringIndex);
    tunedIndexes = isInTune ? [...otherIndexes, stringIndex] : otherIndexes;
  }
  return { tunedIndexes, stringIndex, isInTune, frameCount };
}
