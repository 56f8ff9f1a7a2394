import { createCancelledError } from './archiveErrors';

const MAX_BLOCKING_MS = 50;

/**
 * Returns `advanceProgress(amount)`, which rejects once `signal` is aborted. It also yields to the
 * event loop: file access is synchronous on the phone, so a tap on Cancel would never be handled.
 * `onProgress` receives the completed share of `totalAmount`, from 0 to 1.
 */
export function createProgressTracker({ clock, totalAmount, signal, onProgress }) {
  let completedAmount = 0;
  let lastYieldMs = clock.getMonotonicMs();
  return async (amount) => {
    completedAmount += amount;
    if (clock.getMonotonicMs() - lastYieldMs >= MAX_BLOCKING_MS) {
      onProgress?.(totalAmount > 0 ? Math.min(completedAmount / totalAmount, 1) : 1);
      await new Promise((resolve) => setTimeout(resolve, 0));
      lastYieldMs = clock.getMonotonicMs();
    }
    if (signal?.aborted) throw createCancelledError();
  };
}
