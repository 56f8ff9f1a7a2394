/** The MIDI notes of the open strings in standard tuning, from the low E. */
export const OPEN_STRING_NOTES = [40, 45, 50, 55, 59, 64];
export const MUTED = -1;

const DIFFICULTY_WEIGHTS = {
  barre: 4,
  frettedString: 0.5,
  stretch: 0.6,
  position: 0.5,
  mutedBassString: 0.65,
  innerMute: 1.2,
  thinVoicing: 2.5,
};
const MIN_FULL_STRING_COUNT = 4;

/** Returns the frets of a fingering counted from the nut instead of from its `baseFret`. */
export const getAbsoluteFrets = ({ frets, baseFret }) =>
  frets.map((fret) => (fret > 0 ? fret + baseFret - 1 : fret));

/** Returns the MIDI notes that `fingering` sounds with a capo on fret `capo`, from the low E string. */
export const getFingeringNotes = (fingering, capo = 0) =>
  getAbsoluteFrets(fingering).flatMap((fret, stringIndex) =>
    fret === MUTED ? [] : [OPEN_STRING_NOTES[stringIndex] + fret + capo],
  );

/** Scores how hard `fingering` is to hold: about 2 for Em, 4 for C and 9 for a full F barre. */
export function getFingeringDifficulty(fingering) {
  const frets = getAbsoluteFrets(fingering);
  const heldFrets = frets.filter((fret) => fret > 0);
  if (heldFrets.length === 0) return 0;
  const soundedIndexes = frets.flatMap((fret, index) => (fret === MUTED ? [] : [index]));
  const amounts = {
    barre: fingering.barres.length,
    frettedString: heldFrets.length,
    stretch: Math.max(...heldFrets) - Math.min(...heldFrets),
    position: Math.min(...heldFrets),
    mutedBassString: soundedIndexes[0],
    innerMute: frets.length - soundedIndexes[0] - soundedIndexes.length,
    thinVoicing: Math.max(MIN_FULL_STRING_COUNT - soundedIndexes.length, 0),
  };
  return Object.entries(amounts).reduce(
    (sum, [name, amount]) => sum + amount * DIFFICULTY_WEIGHTS[name],
    0,
  );
}
