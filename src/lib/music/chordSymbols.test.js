import { parseChord } from './chordSymbols';

it.each(['Chorus', 'Bad', 'Add', 'Dad', 'Amen', 'Bridge', 'Face', 'E31', 'am', ''])(
  'rejects "%s"',
  (text) => {
    expect(parseChord(text)).toBeNull();
  },
);

it.each([
  ['C6/9', { root: 'C', suffix: '6/9', bass: null }],
  ['B♭m7/A♭', { root: 'Bb', suffix: 'm7', bass: 'Ab' }],
  ['H7', { root: 'B', suffix: '7' }],
  ['Cmaj7', { quality: 'major' }],
  ['Cma7', { quality: 'major' }],
  ['Cmadd9', { quality: 'minor' }],
  ['C-7', { quality: 'minor' }],
  ['Cm7b5', { quality: 'diminished' }],
  ['C7sus4', { quality: 'suspended' }],
])('parses %s', (symbol, expectedFields) => {
  expect(parseChord(symbol)).toMatchObject(expectedFields);
});
