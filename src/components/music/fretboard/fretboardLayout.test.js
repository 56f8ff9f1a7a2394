import { createNeckLayout } from './fretboardLayout';

const createLayout = (options) =>
  createNeckLayout({ lastFret: 12, viewportWidth: 308, isMirrored: false, ...options });

it.each([244, 314, 600])('keeps frets at least 44 wide in a viewport of %d', (viewportWidth) => {
  expect(createLayout({ viewportWidth }).fretWidth).toBeGreaterThanOrEqual(44);
});

it('covers every fret with its pages', () => {
  const { pages } = createLayout({ viewportWidth: 244 });
  expect(pages.map(({ lowFret, highFret }) => [lowFret, highFret])).toEqual([
    [1, 5],
    [5, 9],
    [8, 12],
  ]);
});

it('centres the target frets', () => {
  expect(createLayout().getOffsetForFrets([5, 7])).toBe(2 * 44);
});

it('keeps the first target fret in view if not all fit', () => {
  expect(createLayout().getOffsetForFrets([12, 1])).toBe(5 * 44);
});

it('starts a mirrored neck at its right end', () => {
  expect(createLayout({ isMirrored: true }).getOffsetForFrets([])).toBe(5 * 44);
});
