import { DEBOUNCE_INTERVAL_MS, formatKeyName, isBounce, unbindAction } from './pedals';

it.each([
  ['Space', DEBOUNCE_INTERVAL_MS - 1, true],
  ['Space', DEBOUNCE_INTERVAL_MS, false],
  ['Enter', 1, false],
])('returns for %s, %i ms after Space, isBounce %s', (key, timeMs, expected) => {
  expect(isBounce({ key, timeMs }, { key: 'Space', timeMs: 0 })).toBe(expected);
});

it.each([
  ['PageDown', 'Page Down'],
  ['KeyB', 'B'],
  ['ArrowLeft', 'Left'],
  ['F5', 'F5'],
  ['231', 'Key 231'],
])('formats the key %s as %s', (key, expectedName) => {
  expect(formatKeyName(key)).toBe(expectedName);
});

it('unbinds only the keys of one action', () => {
  expect(
    unbindAction({ Space: 'nextLine', Enter: 'nextLine', KeyB: 'nextSong' }, 'nextLine'),
  ).toEqual({ KeyB: 'nextSong' });
});
