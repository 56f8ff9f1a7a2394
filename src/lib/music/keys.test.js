import { inferKey } from './inferKey';
import { parseKey } from './keys';
import { changeTranspose } from './songKeys';

it.each([
  ['bb', 'Bb'],
  ['F♯ minor', 'F#m'],
  ['[G]', 'G'],
  ['E flat major', 'Eb'],
  ['AM', 'A'],
  ['Hm', 'Bm'],
  ['G (capo 2)', 'G'],
  ['Good', null],
])('parses the key "%s" as %s', (text, expectedKey) => {
  expect(parseKey(text)).toBe(expectedKey);
});

it.each([
  ['G C D G', 'G'],
  ['Am F C G Am E7 Am', 'Am'],
  ['Eb Bb7 Ab Eb', 'Eb'],
  ['Em C G D G C D G', 'G'],
  ['A7 D7 A7 E7 D7 A7', 'A'],
])('infers the key of %s as %s', (symbols, expectedKey) => {
  expect(inferKey(symbols.split(' '))).toBe(expectedKey);
});

describe('changeTranspose', () => {
  it('does not change the capo by default', () => {
    expect(changeTranspose({ transpose: 0, capo: 2 }, 3, false)).toEqual({ transpose: 3, capo: 2 });
  });

  it('moves the capo with the key, modulo 12, to keep the shapes', () => {
    expect(changeTranspose({ transpose: 0, capo: 0 }, -1, true)).toEqual({
      transpose: -1,
      capo: 11,
    });
  });

  it('clamps the key and the capo at the limit of the key shift', () => {
    expect(changeTranspose({ transpose: 6, capo: 6 }, 7, true)).toEqual({ transpose: 6, capo: 6 });
  });
});
