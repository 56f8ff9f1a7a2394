import guitarChords from '@tombatossals/chords-db/lib/guitar.json';
import { getFingeringNotes, MUTED } from './fingeringMetrics';
import { getPitchClass, wrapSemitones } from './notes';

const DATABASE_ROOTS = 'C Csharp D Eb E F Fsharp G Ab A Bb B'.split(' ');
const DATABASE_SUFFIXES = { '': 'major', m: 'minor', add2: 'add9', madd2: 'madd9', '7#5': 'aug7' };
// By suffix, the roots that have a usual open shape. The other roots are usually barre chords.
const OPEN_CHORD_ROOTS = {
  '': ['C', 'D', 'E', 'G', 'A'],
  m: ['D', 'E', 'A'],
  7: ['C', 'D', 'E', 'G', 'A', 'B'],
  m7: ['D', 'E', 'A'],
};

function listPositions(root, isMatchingSuffix) {
  return guitarChords.chords[DATABASE_ROOTS[getPitchClass(root)]]
    .filter(({ suffix }) => isMatchingSuffix(suffix))
    .flatMap(({ positions }) => positions);
}

const listPlainPositions = (root, suffix) =>
  listPositions(root, (name) => name === (DATABASE_SUFFIXES[suffix] ?? suffix));

// The database sounds the fifth below a root on the A string. Chord books mute it: Bm is x24432.
function muteBelowRoot(fingering, rootPitchClass) {
  const [lowNote, nextNote] = getFingeringNotes(fingering).map(wrapSemitones);
  const [lowFret, nextFret] = fingering.frets;
  if (
    lowFret === MUTED ||
    nextFret === MUTED ||
    lowNote === rootPitchClass ||
    nextNote !== rootPitchClass
  )
    return fingering;
  return {
    ...fingering,
    frets: [MUTED, ...fingering.frets.slice(1)],
    fingers: [0, ...fingering.fingers.slice(1)],
  };
}

// An E shape or an A shape: the barre holds the root on one of the two lowest strings.
function isRootBarre(fingering, rootPitchClass) {
  const bassIndex = fingering.frets.findIndex((fret) => fret !== MUTED);
  return (
    bassIndex <= 1 &&
    fingering.barres.includes(fingering.frets[bassIndex]) &&
    wrapSemitones(getFingeringNotes(fingering)[0]) === rootPitchClass
  );
}

/** Returns the database's fingerings for `root` and a normalized `suffix`, the usual one first. */
export function listDatabaseFingerings(root, suffix) {
  const rootPitchClass = getPitchClass(root);
  const fingerings = listPlainPositions(root, suffix).map((fingering) =>
    muteBelowRoot(fingering, rootPitchClass),
  );
  // The database sorts by position, which puts unusual shapes such as x4212x for C#m first.
  const isBarreChord = OPEN_CHORD_ROOTS[suffix]?.includes(DATABASE_ROOTS[rootPitchClass]) === false;
  const usualFingering =
    isBarreChord && fingerings.find((fingering) => isRootBarre(fingering, rootPitchClass));
  return usualFingering
    ? [usualFingering, ...fingerings.filter((fingering) => fingering !== usualFingering)]
    : fingerings;
}

/** Returns the database's fingerings for `root` and a normalized `suffix` over any bass note. */
export const listSlashFingerings = (root, suffix) => [
  ...listPositions(root, (name) => name.startsWith(`${suffix}/`)),
  ...listPlainPositions(root, suffix),
];
