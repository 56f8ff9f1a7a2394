// Half of a frame at 60 Hz.
const SLICE_MS = 8;

/**
 * Resolves to the return value of the generator `steps`, which yields after each short step. The
 * event loop runs every SLICE_MS, so a long computation does not delay a frame or a touch.
 */
export async function runInSlices(steps) {
  let sliceStartMs = performance.now();
  let step = steps.next();
  while (!step.done) {
    if (performance.now() - sliceStartMs >= SLICE_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartMs = performance.now();
    }
    step = steps.next();
  }
  return step.value;
}
