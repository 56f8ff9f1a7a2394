import { createTestSong } from '../../../tests/support/songFixtures';
import { buildChart } from '../chart/buildChart';
import { rankCapoPositions } from './rankCapoPositions';

function rankChords(chords, originalKey, capo = 0) {
  const chordPro = chords.map((symbol) => `[${symbol}]la`).join(' ');
  return rankCapoPositions(buildChart(createTestSong({ chordPro, originalKey, capo })), capo);
}

describe('rankCapoPositions', () => {
  it.each([
    ['G', ['G', 'C', 'D', 'Em'], { capo: 0, shapeKey: 'G', barreCount: 0 }],
    ['Ab', ['Ab', 'Db', 'Eb', 'Fm'], { capo: 1, shapeKey: 'G', symbols: ['G', 'C', 'D', 'Em'] }],
    ['B', ['B', 'E', 'F#', 'G#m'], { capo: 4, shapeKey: 'G', barreCount: 0 }],
    ['Cm', ['Cm', 'Fm', 'G7'], { capo: 3, shapeKey: 'Am', barreCount: 0 }],
  ])('ranks open shapes first in the key %s', (key, chords, expectedPosition) => {
    expect(rankChords(chords, key)[0]).toMatchObject(expectedPosition);
  });

  it('counts the distinct chords that need a barre', () => {
    const positions = rankChords(['D', 'Bm', 'F#m', 'Bm', 'A'], 'D');
    expect(positions.find(({ capo }) => capo === 0).barreCount).toBe(2);
  });

  it('gives the same ranking for any current capo', () => {
    const chords = ['Eb', 'Bb/D', 'Cm', 'Ab'];
    expect(rankChords(chords, 'Eb', 5)).toEqual(rankChords(chords, 'Eb', 0));
  });

  it('returns [] for a chart without chords', () => {
    expect(rankChords([], 'C')).toEqual([]);
  });
});
