import fc from 'fast-check';
import { BAR_MS, createTestChart, TEST_TRACK } from '../../../tests/support/playerFixtures';
import { findRunBar, getRunState, planRun } from './planRun';
import { DEFAULT_PLAYER_OPTIONS } from './playerOptions';

const createPlan = (options, start) =>
  planRun(
    { ...DEFAULT_PLAYER_OPTIONS, bars: createTestChart().bars, ...options },
    { positionMs: null, ...start },
  );

it('visits the bars of a loop in order at any tempo and speed', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 2000, max: 40000 }),
      fc.integer({ min: 50, max: 125 }),
      (centiBpm, percent) => {
        const { bars } = createTestChart({ bpm: centiBpm / 100 });
        const plan = createPlan({ bars, speed: percent / 100, loop: { startBar: 9, endBar: 11 } });
        let bar = findRunBar(plan, 0);
        for (let count = 1; count <= 300; count += 1) {
          bar = findRunBar(plan, bar.endElapsedMs);
          if (bar.barIndex !== 8 + (count % 3)) return false;
        }
        return true;
      },
    ),
  );
});

it('starts a counted-in run at the beginning of its bar', () => {
  expect(createPlan({}, { positionMs: 1.7 * BAR_MS, hasCountIn: true }).startMs).toBe(BAR_MS);
});

it('counts in over the last bar of an intro', () => {
  const plan = createPlan({ track: { ...TEST_TRACK, offsetMs: 5000 } }, { hasCountIn: true });
  const beats = [2999, 3000, 4999, 5000].map(
    (elapsedMs) => getRunState(plan, elapsedMs).state.countInBeat,
  );
  expect(beats).toEqual([null, 1, 4, null]);
});

it('starts at the loop from a position past it', () => {
  expect(createPlan({ loop: { startBar: 2, endBar: 3 } }, { positionMs: 9 * BAR_MS }).startMs).toBe(
    BAR_MS,
  );
});
