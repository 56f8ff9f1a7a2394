const MIN_STEADY_TAP_COUNT = 4;
const MAX_DEVIATION_RATIO = 0.12;

/** Returns whether there are enough `tapTimesMs` and every interval is close to their mean. */
export function isTappingSteady(tapTimesMs) {
  if (tapTimesMs.length < MIN_STEADY_TAP_COUNT) return false;
  const intervalsMs = tapTimesMs.slice(1).map((timeMs, index) => timeMs - tapTimesMs[index]);
  const meanMs = (tapTimesMs.at(-1) - tapTimesMs[0]) / intervalsMs.length;
  return intervalsMs.every(
    (intervalMs) => Math.abs(intervalMs / meanMs - 1) <= MAX_DEVIATION_RATIO,
  );
}
