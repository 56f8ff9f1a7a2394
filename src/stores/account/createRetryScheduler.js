const FIRST_DELAY_MS = 5000;
const MAX_DELAY_MS = 5 * 60 * 1000;

/** Calls `retry` once for each scheduling, at the first of the events that it waits for. */
export function createRetryScheduler({ network, appState }, retry) {
  let delayMs = FIRST_DELAY_MS;
  let cancelFunctions = [];

  function cancelPendingRetry() {
    for (const cancel of cancelFunctions) cancel();
    cancelFunctions = [];
  }

  function runRetry() {
    cancelPendingRetry();
    retry();
  }

  /** Waits for a connection or a return to the foreground. */
  function scheduleOnReconnect() {
    cancelPendingRetry();
    cancelFunctions = [
      network.observeConnection((isConnected) => isConnected && runRetry()),
      appState.observeForeground(runRetry),
    ];
  }

  return {
    scheduleOnReconnect,
    /** Also waits for a delay, which doubles with each call until `reset`. */
    scheduleWithBackoff() {
      scheduleOnReconnect();
      const timerId = setTimeout(runRetry, delayMs);
      cancelFunctions.push(() => clearTimeout(timerId));
      delayMs = Math.min(2 * delayMs, MAX_DELAY_MS);
    },
    reset() {
      cancelPendingRetry();
      delayMs = FIRST_DELAY_MS;
    },
  };
}
