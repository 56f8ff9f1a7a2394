import { getChordTones, getEssentialTones } from './chordTones';

const listNotes = (tones) => tones.map(({ note }) => note).join(' ');

describe('getChordTones', () => {
  it.each([
    ['C', 'C E G'],
    ['F#m', 'F# A C#'],
    ['Bb7', 'Bb D F Ab'],
    ['Hm', 'B D F#'],
    ['D2', 'D E A'],
    ['Asus', 'A D E'],
    ['Cdim7', 'C Eb Gb A'],
    ['Am(maj7)', 'A C E G#'],
    ['Cmaj11', 'C E G B D F'],
    ['A7sus2', 'A B E G'],
    ['Dadd11', 'D F# A G'],
    ['Em(b13)', 'E G B C'],
    ['D/F#', 'D F# A'],
    ['F/G', 'G F A C'],
    ['Chorus', ''],
  ])('spells %s as "%s"', (symbol, expectedNotes) => {
    expect(listNotes(getChordTones(symbol))).toBe(expectedNotes);
  });

  it('names the degree of each tone', () => {
    expect(getChordTones('Bm7b5/E').map(({ degree }) => degree)).toEqual([
      'bass',
      '1',
      'b3',
      'b5',
      'b7',
    ]);
  });
});

describe('getEssentialTones', () => {
  it.each([
    ['C', 'C E G'],
    ['C7', 'C E Bb'],
    ['C7b5', 'C E Gb Bb'],
    ['C13', 'E Bb A'],
  ])('requires of %s "%s"', (symbol, expectedNotes) => {
    expect(listNotes(getEssentialTones(getChordTones(symbol)))).toBe(expectedNotes);
  });
});
