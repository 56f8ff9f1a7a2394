// Half of a frame at 60 Hz.
const SLICE_MS = 8;

const waitForEventLoop = () => new Promise((resolve) => setTimeout(resolve, 0));

function runSlice(steps) {
  const endMs = performance.now() + SLICE_MS;
  let step = steps.next();
  while (!step.done && performance.now() < endMs) step = steps.next();
  return step;
}

/**
 * Resolves to the return value of the generator `steps`, which yields after each short step. The
 * event loop runs every SLICE_MS, so a long computation does not delay a frame or a touch.
 */
export async function runInSlices(steps) {
  let step = runSlice(steps);
  if (step.done) return step.value;
  while (!step.done) {
    await waitForEventLoop();
    step = runSlice(steps);
  }
  // Otherwise the caller's next computation would share a frame with this last slice.
  await waitForEventLoop();
  return step.value;
}
