import { createTestSong } from '../../../tests/support/songFixtures';
import { buildChart } from '../chart/buildChart';
import { getMarkSymbols } from '../chart/chartChords';
import { createChordFormatter, formatNashvilleNumber } from './chordNotation';

const MODULATING_SONG = createTestSong({
  chordPro: '[G]one [D/F#]two\n{key: A}\n[A]three [F#m]four',
  originalKey: 'G',
  capo: 2,
});

function listLabels(notation) {
  const formatChord = createChordFormatter(notation, MODULATING_SONG.capo);
  return buildChart(MODULATING_SONG).lines.flatMap((line) =>
    getMarkSymbols(line.marks).map((symbol) => formatChord(symbol, line.shapeKey)),
  );
}

describe('formatNashvilleNumber', () => {
  it.each([
    ['G', 'G', '1'],
    ['Em7', 'G', '6m7'],
    ['D7/F#', 'G', '5⁷/7'],
    ['F', 'G', 'b7'],
    ['C6/9', 'G', '4⁶⁹'],
    ['E/G#', 'C', '3/#5'],
    ['F#dim', 'C', '#4dim'],
    ['A#', 'F', '4'],
    ['Am', 'Am', '1m'],
    ['C', 'Am', 'b3'],
  ])('writes %s in %s as %s', (symbol, key, expectedLabel) => {
    expect(formatNashvilleNumber(symbol, key)).toBe(expectedLabel);
  });
});

describe('createChordFormatter', () => {
  it.each([
    ['shapes', ['F', 'C/E', 'G', 'Em']],
    ['concert', ['G', 'D/F#', 'A', 'F#m']],
    ['nashville', ['1', '5/7', '1', '6m']],
    ['hidden', ['', '', '', '']],
  ])('shows a song with a capo and a key change in the notation %s', (notation, expectedLabels) => {
    expect(listLabels(notation)).toEqual(expectedLabels);
  });
});
