import { isTappingSteady } from './tapSteadiness';

describe('isTappingSteady', () => {
  it.each([
    [[0, 510, 990, 1500], true],
    [[0, 500, 1000], false],
    [[0, 500, 1000, 1800], false],
  ])('for taps at %j ms returns %s', (tapTimesMs, isExpectedSteady) => {
    expect(isTappingSteady(tapTimesMs)).toBe(isExpectedSteady);
  });
});
