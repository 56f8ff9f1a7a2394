import fc from 'fast-check';
import { chartTextArbitrary, keyArbitrary } from '../../../tests/support/chartHelpers';
import { COMMON_TIME_SIGNATURES } from '../../constants/music';
import { getSongFormValues, songFormSchema } from '../library/songForm';
import { BLANK_DRAFT } from '../library/songs';
import { importCharts } from './importCharts';
import { formatSongFile } from './songFile';

const nameArbitrary = fc.oneof(fc.string({ unit: 'grapheme' }), chartTextArbitrary);
const capoArbitrary = fc.integer({ min: 0, max: 11 });
const formValuesArbitrary = fc.record({
  title: nameArbitrary,
  artist: nameArbitrary,
  chordPro: fc.oneof(chartTextArbitrary, fc.string({ unit: 'binary' })),
  originalKey: keyArbitrary,
  bpm: fc.oneof(
    fc.constant(''),
    fc.integer({ min: 2000, max: 40000 }).map((hundredths) => String(hundredths / 100)),
  ),
  timeSig: fc.constantFrom(...COMMON_TIME_SIGNATURES),
  capo: capoArbitrary,
  writtenCapo: capoArbitrary,
});

it('reimports any song that the editor accepts, unchanged', () => {
  fc.assert(
    fc.property(formValuesArbitrary, fc.integer({ min: -6, max: 6 }), (values, transpose) => {
      const { success, data } = songFormSchema.safeParse(values);
      fc.pre(success);
      const song = { ...data, transpose };
      expect(importCharts(formatSongFile(song))).toEqual([song]);
    }),
    { numRuns: 600 },
  );
});

it('writes the capo of the written chords as the standard directive', () => {
  const song = {
    ...BLANK_DRAFT,
    title: 'Gate',
    originalKey: 'G',
    writtenCapo: 2,
    capo: 4,
    chordPro: '[G]La',
  };
  expect(formatSongFile(song)).toBe(
    '{title: Gate}\n{key: G}\n{time: 4/4}\n{capo: 2}\n{x_capo: 4}\n{x_transpose: 0}\n\n[G]La\n',
  );
});

it('keeps the settings if another editor reordered the header', () => {
  const text =
    '{x_transpose: -1}\n{x_capo: 4}\n{capo: 3}\n{key: Bb}\n{title: Gate}\n[G]La [C]la [D]la';
  expect(getSongFormValues(importCharts(text)[0])).toMatchObject({
    originalKey: 'Bb',
    writtenCapo: 3,
    capo: 4,
  });
});
