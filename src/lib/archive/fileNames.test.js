import fc from 'fast-check';
import { createPathAllocator, getSafeStem, splitExtension } from './fileNames';

it.each([
  ['../a', 'a'],
  ['AC/DC: Live?', 'AC DC Live'],
  ['Home [live] ^2', 'Home (live) 2'],
  ['..', 'Untitled'],
  ['.hidden', 'hidden'],
  ['con', 'con_'],
  ['Concerto', 'Concerto'],
  ['The end. ', 'The end'],
  ['Für Elise 🎸', 'Für Elise 🎸'],
])('converts the title %j to %j', (title, expectedStem) => {
  expect(getSafeStem(title)).toBe(expectedStem);
});

it('numbers titles that differ only in case, past a title that has such a number', () => {
  const allocatePath = createPathAllocator('songs');
  expect(['Home', 'Home (2)', 'home'].map((title) => allocatePath(title, '.cho'))).toEqual([
    'songs/Home.cho',
    'songs/Home (2).cho',
    'songs/home (3).cho',
  ]);
});

it('returns one portable path segment of at most 255 bytes for any title', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 200, size: 'max' }), (title) => {
      const name = createPathAllocator('songs')(title, '.cho').slice('songs/'.length);
      expect(name).toMatch(/^[^.<>:"/\\|?*][^<>:"/\\|?*]*\.cho$/);
      expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
    }),
  );
});

it('splits off an extension in lower case', () => {
  expect(splitExtension('Take 2.MP3')).toEqual({ stem: 'Take 2', extension: '.mp3' });
});
