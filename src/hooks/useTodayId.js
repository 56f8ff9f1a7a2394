import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../contexts/ServicesContext';
import { getDayId } from '../lib/learning/progress/practiceDays';

const REFRESH_INTERVAL_MS = 60 * 1000;

/** Returns the id of the local day, and renders again when that day changes. */
export function useTodayId() {
  const { clock } = useServices();
  const todayId = getDayId(clock.getTimestampMs());
  const [, setObservedDayId] = useState(todayId);
  useEffect(() => {
    const observeDay = () => setObservedDayId(getDayId(clock.getTimestampMs()));
    const timerId = setInterval(observeDay, REFRESH_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', observeDay);
    return () => {
      clearInterval(timerId);
      subscription.remove();
    };
  }, [clock]);
  return todayId;
}
