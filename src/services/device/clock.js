export const clock = {
  /** Wall-clock time in milliseconds since the Unix epoch, for stored timestamps. */
  getTimestampMs: () => Date.now(),
  /** Time that never jumps, for playback and tap tempo. */
  getMonotonicMs: () => performance.now(),
};
