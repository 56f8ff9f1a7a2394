import fc from 'fast-check';
import { chordArbitrary, keyArbitrary } from '../../../tests/support/chartHelpers';
import { parseChord } from './chordSymbols';
import { transposeKey } from './keys';
import { getPitchClass, wrapSemitones } from './notes';
import { createChordTransposer } from './transposeChord';

const semitonesArbitrary = fc.integer({ min: -17, max: 17 });

function describeSound(symbol, semitones = 0) {
  const { root, suffix, bass } = parseChord(symbol);
  const [rootPitch, bassPitch] = [root, bass].map(
    (note) => note && wrapSemitones(getPitchClass(note) + semitones),
  );
  return { rootPitch, suffix, bassPitch };
}

it.each([
  ['a borrowed sixth as a flat in a sharp key', 'Ab', 'C', 2, 'Bb'],
  ['a misspelled flat seventh by the signature', 'A#', 'C', 5, 'Eb'],
  ['a raised fourth as a sharp in a flat key', 'F#m', 'C', 3, 'Am'],
  ['a passing diminished chord as a sharp', 'C#dim', 'C', 5, 'F#dim'],
  ['a chromatic bass as a chord tone', 'E/G#', 'Am', 5, 'A/C#'],
  ['a double flat as a natural', 'Ab', 'C', 1, 'A'],
  ['an unchanged chord as written', 'A♯m', 'F', 12, 'A♯m'],
])('spells %s', (_, symbol, key, semitones, expectedSymbol) => {
  expect(createChordTransposer(key, semitones)(symbol)).toBe(expectedSymbol);
});

it('shifts the root and the bass by the interval and keeps the suffix', () => {
  fc.assert(
    fc.property(chordArbitrary, keyArbitrary, semitonesArbitrary, (symbol, key, semitones) => {
      expect(describeSound(createChordTransposer(key, semitones)(symbol))).toEqual(
        describeSound(symbol, semitones),
      );
    }),
    { numRuns: 2000 },
  );
});

it('returns the same sound after transposing by n and back', () => {
  fc.assert(
    fc.property(chordArbitrary, keyArbitrary, semitonesArbitrary, (symbol, key, semitones) => {
      const shiftedSymbol = createChordTransposer(key, semitones)(symbol);
      const restoredSymbol = createChordTransposer(
        transposeKey(key, semitones),
        -semitones,
      )(shiftedSymbol);
      expect(describeSound(restoredSymbol)).toEqual(describeSound(symbol));
    }),
    { numRuns: 2000 },
  );
});

it('returns the same key after transposing by n and back', () => {
  fc.assert(
    fc.property(
      keyArbitrary,
      semitonesArbitrary,
      (key, semitones) => transposeKey(transposeKey(key, semitones), -semitones) === key,
    ),
  );
});
