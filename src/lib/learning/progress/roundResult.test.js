import { getPassCount, getRoundResult } from './roundResult';

const createOutcomes = (correctCount, questionCount) =>
  Array.from({ length: questionCount }, (_, index) => ({ isCorrect: index < correctCount }));

it.each([
  [8, true],
  [7, false],
])('with %d of 10 correct and passScore 80, hasPassed is %s', (correctCount, expectedHasPassed) => {
  expect(getRoundResult(createOutcomes(correctCount, 10), 80).hasPassed).toBe(expectedHasPassed);
});

it('rounds the pass count up', () => {
  expect(getPassCount(3, 70)).toBe(3);
});
