import { explainPosition } from './explainPosition';

it.each([
  [3, '', 'Count along the low E string: E open, F at 1, then **G at fret 3**.'],
  [8, '', 'Count back along the low E string: E at 12, D at 10, then **C at fret 8**.'],
  [12, '', 'Fret 12 is an octave above the open low E string, so it is **E** again.'],
  [2, '', 'Fret 2 of the low E string lies between F and G, so it is **F♯ / G♭**.'],
  [6, 'Bb', '**B♭** is a half step below B, so it is at fret 6 of the low E string.'],
])('explains fret %i of string 6 spelled as "%s"', (fret, note, expectedText) => {
  expect(explainPosition({ string: 6, fret }, note)).toBe(expectedText);
});
