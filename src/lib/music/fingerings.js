import guitarChords from '@tombatossals/chords-db/lib/guitar.json';
import { memoize } from '../memoize';
import { parseChord } from './chordSymbols';
import { getPitchClass } from './notes';
import { normalizeSuffix } from './suffixes';

const DATABASE_ROOTS = 'C Csharp D Eb E F Fsharp G Ab A Bb B'.split(' ');
const DATABASE_SUFFIXES = { '': 'major', m: 'minor', add2: 'add9', madd2: 'madd9', '7#5': 'aug7' };
const LOW_E_PITCH_CLASS = 4;
const A_PITCH_CLASS = 9;

function findPositions(root, suffix) {
  const chords = guitarChords.chords[DATABASE_ROOTS[getPitchClass(root)]];
  return chords.find((chord) => chord.suffix === suffix)?.positions;
}

function findSlashPositions({ root, bass }, suffix) {
  const chords = guitarChords.chords[DATABASE_ROOTS[getPitchClass(root)]];
  return chords.find((chord) => {
    const [chordSuffix, chordBass] = chord.suffix.split('/');
    return chordBass && chordSuffix === suffix && getPitchClass(chordBass) === getPitchClass(bass);
  })?.positions;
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

/**
 * Returns the fingerings of a chord symbol, the most common first, or [] if none is known. A slash
 * chord without its own entry gets those of the chord above the bass. A fingering is
 * `{ frets, fingers, baseFret, barres }` from the low E string; see parseChordDefinition.
 */
export const getFingerings = memoize((symbol) => {
  const chord = parseChord(symbol);
  if (!chord) return [];
  const suffix = normalizeSuffix(chord.suffix);
  if (suffix === '5') return createPowerChords(chord.root);
  const slashPositions = chord.bass ? findSlashPositions(chord, suffix) : undefined;
  return slashPositions ?? findPositions(chord.root, DATABASE_SUFFIXES[suffix] ?? suffix) ?? [];
});

/** Returns the fingerings of `symbol`, preceded by the one that `chart` defines for it, if any. */
export function getChartFingerings(chart, symbol) {
  const definedFingering = chart.definedFingerings.get(symbol);
  return definedFingering ? [definedFingering, ...getFingerings(symbol)] : getFingerings(symbol);
}

/** Describes a fingering for a screen reader: "From the low E string: muted, 3, 2, open, 1, open". */
export function describeFingering({ frets, baseFret }) {
  const describeFret = (fret) =>
    fret > 0 ? fret + baseFret - 1 : { 0: 'open', '-1': 'muted' }[fret];
  return `From the low E string: ${frets.map(describeFret).join(', ')}`;
}
