import { useEffect, useEffectEvent, useState } from 'react';

/** Returns the index of the last of `timesMs` that has elapsed since `isRunning` became true, or -1. */
export function useTimedIndex(timesMs, isRunning) {
  const [index, setIndex] = useState(-1);
  const startTimers = useEffectEvent(() =>
    timesMs.map((timeMs, timeIndex) => setTimeout(() => setIndex(timeIndex), timeMs)),
  );
  useEffect(() => {
    if (!isRunning) return undefined;
    const timerIds = startTimers();
    return () => {
      timerIds.forEach((timerId) => clearTimeout(timerId));
      setIndex(-1);
    };
  }, [isRunning]);
  return index;
}
