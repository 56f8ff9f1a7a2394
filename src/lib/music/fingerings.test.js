import { MAJOR_KEYS } from '../../constants/music';
import { getChordTones } from './chordTones';
import { getAbsoluteFrets, getFingeringNotes } from './fingeringMetrics';
import { describeFingering, getChartFingerings, getFingerings } from './fingerings';
import { getPitchClass, wrapSemitones } from './notes';

const SUFFIXES = [
  '',
  'm',
  '5',
  '6',
  '7',
  'm7',
  'maj7',
  'sus2',
  'sus4',
  '7sus4',
  'add9',
  'add4',
  '9',
  '11',
  '13',
  'dim',
  'dim7',
  'm7b5',
  'aug',
  '7sus2',
  '9sus4',
];
const PLAIN_SYMBOLS = MAJOR_KEYS.flatMap((root) => SUFFIXES.map((suffix) => root + suffix));
const SLASH_SYMBOLS = MAJOR_KEYS.flatMap((root) =>
  MAJOR_KEYS.flatMap((bass) => ['', 'm', '7'].map((suffix) => `${root}${suffix}/${bass}`)),
);
const ALL_SYMBOLS = [...PLAIN_SYMBOLS, ...SLASH_SYMBOLS];

const formatFrets = (fingering) => getAbsoluteFrets(fingering).join('').replaceAll('-1', 'x');
const listSymbolsWith = (symbols, isFaulty) =>
  symbols.filter((symbol) =>
    getFingerings(symbol).some((fingering) => isFaulty(fingering, symbol)),
  );

describe('getFingerings', () => {
  it.each([
    ['C', 'x32010'],
    ['G', '320003'],
    ['F', '133211'],
    ['Bm', 'x24432'],
    ['C#m', 'x46654'],
    ['Gm', '355333'],
    ['Ab', '466544'],
    ['Cmaj7', 'x32000'],
    ['A#', 'x13331'],
    ['E5', '022xxx'],
    ['C5', 'x355xx'],
    ['D/F#', '200232'],
    ['G/B', 'x20003'],
    ['C/G', '332010'],
    ['C/B', 'x22010'],
    ['D7/F#', '200212'],
  ])('returns first for %s the shape %s', (symbol, expectedFrets) => {
    expect(formatFrets(getFingerings(symbol)[0])).toBe(expectedFrets);
  });

  it('has a fingering for each common chord type on every root', () => {
    expect(PLAIN_SYMBOLS.filter((symbol) => getFingerings(symbol).length === 0)).toEqual([]);
  });

  it('has a fingering for each triad and seventh over every bass', () => {
    expect(SLASH_SYMBOLS.filter((symbol) => getFingerings(symbol).length === 0)).toEqual([]);
  });

  it('sounds only tones of the chord', () => {
    const hasForeignNote = (fingering, symbol) =>
      getFingeringNotes(fingering).some(
        (note) =>
          !getChordTones(symbol).some(({ pitchClass }) => pitchClass === wrapSemitones(note)),
      );
    expect(listSymbolsWith(ALL_SYMBOLS, hasForeignNote)).toEqual([]);
  });

  it('puts the bass of a slash chord lowest', () => {
    const hasOtherBass = (fingering, symbol) =>
      wrapSemitones(Math.min(...getFingeringNotes(fingering))) !==
      getPitchClass(symbol.split('/')[1]);
    expect(listSymbolsWith(SLASH_SYMBOLS, hasOtherBass)).toEqual([]);
  });

  it('never needs more than four fingers', () => {
    const countFingers = ({ frets, barres }) =>
      barres.length + frets.filter((fret) => fret > 0 && !barres.includes(fret)).length;
    expect(
      listSymbolsWith(
        SLASH_SYMBOLS,
        (fingering) => fingering.fingers.length === 0 && countFingers(fingering) > 4,
      ),
    ).toEqual([]);
  });

  it('returns [] for text that is not a chord', () => {
    expect(getFingerings('Chorus')).toEqual([]);
  });
});

describe('getChartFingerings', () => {
  it('puts the fingering that the chart defines first', () => {
    const fingering = { frets: [3, 2, 0, 0, 3, 3], fingers: [], baseFret: 1, barres: [] };
    const chart = { definedFingerings: new Map([['G', fingering]]) };
    expect(getChartFingerings(chart, 'G')).toEqual([fingering, ...getFingerings('G')]);
  });
});

describe('getFingeringNotes', () => {
  it('raises every sounded string by the capo', () => {
    expect(getFingeringNotes(getFingerings('C')[0], 2)).toEqual([50, 54, 57, 62, 66]);
  });
});

describe('describeFingering', () => {
  it('counts frets from the nut', () => {
    expect(describeFingering({ frets: [-1, 0, 1, 3, 3, 1], baseFret: 5 })).toBe(
      'From the low E string: muted, open, 5, 7, 7, 5',
    );
  });
});
