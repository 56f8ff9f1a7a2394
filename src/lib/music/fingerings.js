import { memoize } from '../memoize';
import { parseChord } from './chordSymbols';
import { listDatabaseFingerings, listSlashFingerings } from './chordDatabase';
import { getChordTones, getEssentialTones } from './chordTones';
import { getAbsoluteFrets, getFingeringDifficulty, getFingeringNotes } from './fingeringMetrics';
import { getPitchClass, wrapSemitones } from './notes';
import { searchFingerings } from './searchFingerings';
import { normalizeSuffix } from './suffixes';

const MAX_FINGERING_COUNT = 4;
const LOW_E_PITCH_CLASS = 4;
const A_PITCH_CLASS = 9;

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
  if (chord.bass) return findSlashFingerings(listSlashFingerings(chord.root, suffix), voicing);
  const correctFingerings = listDatabaseFingerings(chord.root, suffix).filter((fingering) =>
    isCorrectVoicing(fingering, voicing),
  );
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
