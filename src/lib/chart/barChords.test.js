import { buildTestChart } from '../../../tests/support/chartHelpers';
import { getBarSymbols } from './barChords';

it('returns the chords written in a bar', () => {
  expect(getBarSymbols(buildTestChart(['| [G] | [C] [D] |']), 1)).toEqual(['C', 'D']);
});

it('holds the previous chord through a bar without one', () => {
  expect(getBarSymbols(buildTestChart(['| [G] [C] | % |']), 1)).toEqual(['C']);
});

it('holds the last chord of the previous line', () => {
  expect(getBarSymbols(buildTestChart(['| [G] | [C] |', '| and then | [D]home']), 2)).toEqual([
    'C',
  ]);
});
