import { createProgressTracker } from './createProgressTracker';

function createSlowClock() {
  let nowMs = 0;
  return { getMonotonicMs: () => (nowMs += 100) };
}

it('reports the completed share', async () => {
  const onProgress = jest.fn();
  await createProgressTracker({ clock: createSlowClock(), totalAmount: 8, onProgress })(2);
  expect(onProgress).toHaveBeenCalledWith(0.25);
});

it('lets a pending event abort the work', async () => {
  const controller = new AbortController();
  const advanceProgress = createProgressTracker({
    clock: createSlowClock(),
    totalAmount: 8,
    signal: controller.signal,
  });
  setTimeout(() => controller.abort(), 0);
  await expect(advanceProgress(1)).rejects.toMatchObject({ code: 'cancelled' });
});
