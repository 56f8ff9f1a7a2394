import { advanceRenderRange } from './renderRange';

const createRange = (first, last) => ({ first, last });

it('starts with only the visible lines', () => {
  expect(advanceRenderRange(null, createRange(0, 10), createRange(0, 20))).toEqual(
    createRange(0, 10),
  );
});

it('adds at most two lines while the visible lines are rendered', () => {
  expect(advanceRenderRange(createRange(0, 30), createRange(12, 22), createRange(4, 35))).toEqual(
    createRange(4, 32),
  );
});

it('jumps to the preferred range if a visible line is not rendered', () => {
  expect(
    advanceRenderRange(createRange(0, 30), createRange(100, 110), createRange(90, 120)),
  ).toEqual(createRange(90, 120));
});

it('returns the same object if nothing changes', () => {
  const current = createRange(0, 30);
  expect(advanceRenderRange(current, createRange(5, 15), createRange(0, 30))).toBe(current);
});
