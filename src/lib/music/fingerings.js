import guitarChords from '@tombatossals/chords-db/lib/guitar.json';
import { memoize } from '../memoize';
import { parseChord } from './chordSymbols';
import { getChordTones, getEssentialTones } from './chordTones';
import {
  getAbsoluteFrets,
  getFingeringDifficulty,
  getFingeringNotes,
  MUTED,
} from './fingeringMetrics';
import { getPitchClass, wrapSemitones } from './notes';
import { searchFingerings } from './searchFingerings';
import { normalizeSuffix } from './suffixes';

const DATABASE_ROOTS = 'C Csharp D Eb E F Fsharp G Ab A Bb B'.split(' ');
const DATABASE_SUFFIXES = { '': 'major', m: 'minor', add2: 'add9', madd2: 'madd9', '7#5': 'aug7' };
const MAX_FINGERING_COUNT = 4;
const LOW_E_PITCH_CLASS = 4;
const A_PITCH_CLASS = 9;

function listDatabaseFingerings(root, suffix) {
  const chords = guitarChords.chords[DATABASE_ROOTS[getPitchClass(root)]];
  const listPositions = (isMatch) => chords.filter(isMatch).flatMap(({ positions }) => positions);
  return {
    plain: listPositions((chord) => chord.suffix === (DATABASE_SUFFIXES[suffix] ?? suffix)),
    slashed: listPositions((chord) => chord.suffix.startsWith(`${suffix}/`)),
  };
}

// The database has no power chords. Both movable shapes are the root, its fifth and its octave.
function createPowerChords(root) {
  return [LOW_E_PITCH_CLASS, A_PITCH_CLASS]
    .map((openPitchClass, stringIndex) => {
      const rootFret = (getPitchClass(root) - openPitchClass + 12) % 12;
      const baseFret = rootFret > 2 ? rootFret : 1;
      const padStrings = (values, filler) => [
        ...Array(stringIndex).fill(filler),
        ...values,
        ...Array(3 - stringIndex).fill(filler),
      ];
      const frets = [rootFret, rootFret + 2, rootFret + 2].map((fret) => fret - baseFret + 1);
      const fingers = rootFret === 0 ? [0, 1, 2] : [1, 3, 4];
      return {
        frets: padStrings(frets, -1),
        fingers: padStrings(fingers, 0),
        baseFret,
        barres: [],
        rootFret,
      };
    })
    .sort((a, b) => a.rootFret - b.rootFret);
}

const getPitchClasses = (tones) => tones.map(({ pitchClass }) => pitchClass);

// Some database entries sound a foreign note or lack an essential one.
function isCorrectVoicing(fingering, { pitchClasses, essentialPitchClasses }) {
  const sounded = getFingeringNotes(fingering).map(wrapSemitones);
  return (
    sounded.every((pitchClass) => pitchClasses.includes(pitchClass)) &&
    essentialPitchClasses.every((pitchClass) => sounded.includes(pitchClass))
  );
}

const getBassPitchClass = (fingering) => wrapSemitones(Math.min(...getFingeringNotes(fingering)));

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

function findSlashFingerings(databaseFingerings, voicing) {
  const candidates = [
    ...databaseFingerings.filter(
      (fingering) =>
        isCorrectVoicing(fingering, voicing) &&
        getBassPitchClass(fingering) === voicing.bassPitchClass,
    ),
    ...searchFingerings(voicing),
  ];
  const getKey = (fingering) => getAbsoluteFrets(fingering).join();
  return candidates
    .filter(
      (fingering, index) =>
        candidates.findIndex((other) => getKey(other) === getKey(fingering)) === index,
    )
    .sort((a, b) => getFingeringDifficulty(a) - getFingeringDifficulty(b))
    .slice(0, MAX_FINGERING_COUNT);
}

/**
 * Returns the fingerings of a chord symbol, the most common first, or [] if none is playable. The
 * lowest note of a slash chord's fingering is always its bass. A fingering is
 * `{ frets, fingers, baseFret, barres }` from the low E string; see parseChordDefinition.
 */
export const getFingerings = memoize((symbol) => {
  const chord = parseChord(symbol);
  if (!chord) return [];
  const suffix = normalizeSuffix(chord.suffix);
  if (suffix === '5' && !chord.bass) return createPowerChords(chord.root);
  const tones = getChordTones(symbol);
  const voicing = {
    pitchClasses: getPitchClasses(tones),
    essentialPitchClasses: getPitchClasses(getEssentialTones(tones)),
    bassPitchClass: getPitchClass(chord.bass ?? chord.root),
  };
  const { plain, slashed } = listDatabaseFingerings(chord.root, suffix);
  if (chord.bass) return findSlashFingerings([...slashed, ...plain], voicing);
  const correctFingerings = plain
    .map((fingering) => muteBelowRoot(fingering, voicing.bassPitchClass))
    .filter((fingering) => isCorrectVoicing(fingering, voicing));
  return correctFingerings.length > 0 ? correctFingerings : searchFingerings(voicing);
});

/** Returns the fingerings of `symbol`, preceded by the one that `chart` defines for it, if any. */
export function getChartFingerings(chart, symbol) {
  const definedFingering = chart.definedFingerings.get(symbol);
  return definedFingering ? [definedFingering, ...getFingerings(symbol)] : getFingerings(symbol);
}

/** Describes a fingering for a screen reader: "From the low E string: muted, 3, 2, open, 1, open". */
export function describeFingering(fingering) {
  const describeFret = (fret) => ({ 0: 'open', '-1': 'muted' })[fret] ?? fret;
  return `From the low E string: ${getAbsoluteFrets(fingering).map(describeFret).join(', ')}`;
}
