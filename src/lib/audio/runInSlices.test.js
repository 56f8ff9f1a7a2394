import { runInSlices } from './runInSlices';

function* countSteps(stepCount, stepMs, onStep) {
  for (let index = 0; index < stepCount; index += 1) {
    jest.advanceTimersByTime(stepMs);
    onStep();
    yield;
  }
  return stepCount;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('finishes short work without a timer', async () => {
  expect(await runInSlices(countSteps(3, 1, jest.fn()))).toBe(3);
});

it('waits for the event loop once a slice has elapsed', async () => {
  const onStep = jest.fn();
  const promise = runInSlices(countSteps(5, 4, onStep));
  expect(onStep).toHaveBeenCalledTimes(2);
  await jest.runAllTimersAsync();
  expect(await promise).toBe(5);
});
