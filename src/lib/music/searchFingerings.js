import { createRange } from '../numbers';
import { getFingeringDifficulty, MUTED, OPEN_STRING_NOTES } from './fingeringMetrics';
import { wrapSemitones } from './notes';

const BASS_STRING_INDEXES = [0, 1, 2];
const FRET_SPAN = 4;
const FINGER_COUNT = 4;
const MIN_SOUNDED_STRING_COUNT = 3;
const MAX_INNER_MUTE_COUNT = 1;

const getPitchClassAt = (stringIndex, fret) => wrapSemitones(OPEN_STRING_NOTES[stringIndex] + fret);

// Returns every way to continue `frets` up to the high E string within one hand's span.
function completeFrets(frets, pitchClasses) {
  const stringIndex = frets.length;
  if (stringIndex === OPEN_STRING_NOTES.length) return [frets];
  const heldFrets = frets.filter((fret) => fret > 0);
  const lowestFret = Math.max(1, ...heldFrets.map((fret) => fret - FRET_SPAN + 1));
  const highestFret = heldFrets.length > 0 ? Math.min(...heldFrets) + FRET_SPAN - 1 : FRET_SPAN + 1;
  const bassNote = Math.min(
    ...frets.map((fret, index) => (fret === MUTED ? Infinity : OPEN_STRING_NOTES[index] + fret)),
  );
  const options = [0, ...createRange(lowestFret, highestFret)].filter(
    (fret) =>
      OPEN_STRING_NOTES[stringIndex] + fret > bassNote &&
      pitchClasses.includes(getPitchClassAt(stringIndex, fret)),
  );
  const muteCount = frets
    .slice(frets.findIndex((fret) => fret !== MUTED))
    .filter((fret) => fret === MUTED).length;
  const isHighString = stringIndex === OPEN_STRING_NOTES.length - 1;
  if (muteCount < MAX_INNER_MUTE_COUNT || isHighString) options.push(MUTED);
  return options.flatMap((fret) => completeFrets([...frets, fret], pitchClasses));
}

// Returns null if `absoluteFrets` need more than four fingers, even with a barre.
function createFingering(absoluteFrets) {
  const heldFrets = absoluteFrets.filter((fret) => fret > 0);
  const lowestFret = Math.min(...heldFrets);
  const needsBarre = heldFrets.length > FINGER_COUNT;
  if (needsBarre) {
    const canBarre = absoluteFrets
      .slice(absoluteFrets.indexOf(lowestFret))
      .every((fret) => fret > 0);
    if (!canBarre || heldFrets.filter((fret) => fret > lowestFret).length >= FINGER_COUNT)
      return null;
  }
  const baseFret = Math.max(...heldFrets) > FRET_SPAN ? lowestFret : 1;
  return {
    frets: absoluteFrets.map((fret) => (fret > 0 ? fret - baseFret + 1 : fret)),
    fingers: [],
    baseFret,
    barres: needsBarre ? [lowestFret - baseFret + 1] : [],
  };
}

/**
 * Returns the easiest fingering, without finger numbers, for each string that can play
 * `bassPitchClass` as the lowest note. It sounds only `pitchClasses`, and all of
 * `essentialPitchClasses`. The result is sorted by difficulty.
 */
export function searchFingerings({ pitchClasses, essentialPitchClasses, bassPitchClass }) {
  const isComplete = (frets) => {
    const sounded = frets.flatMap((fret, index) =>
      fret === MUTED ? [] : [getPitchClassAt(index, fret)],
    );
    return (
      sounded.length >= MIN_SOUNDED_STRING_COUNT &&
      essentialPitchClasses.every((value) => sounded.includes(value))
    );
  };
  const sortByDifficulty = (fingerings) =>
    fingerings
      .map((fingering) => ({ fingering, difficulty: getFingeringDifficulty(fingering) }))
      .sort((a, b) => a.difficulty - b.difficulty)
      .map(({ fingering }) => fingering);

  const easiestByString = BASS_STRING_INDEXES.flatMap((stringIndex) => {
    const bassFret = wrapSemitones(bassPitchClass - OPEN_STRING_NOTES[stringIndex]);
    const candidates = completeFrets([...Array(stringIndex).fill(MUTED), bassFret], pitchClasses);
    return sortByDifficulty(
      candidates.filter(isComplete).map(createFingering).filter(Boolean),
    ).slice(0, 1);
  });
  return sortByDifficulty(easiestByString);
}
