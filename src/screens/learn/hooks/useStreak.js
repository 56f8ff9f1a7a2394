import { useMemo } from 'react';
import { useAppStore } from '../../../contexts/StoresContext';
import { getCurrentStreak } from '../../../lib/learning/progress/practiceDays';
import { useTodayId } from '../../../hooks/useTodayId';

/** Returns the length of the current streak in days. */
export function useStreak() {
  const dayIds = useAppStore('practiceDays', (state) => state.dayIds);
  const todayId = useTodayId();
  return useMemo(() => getCurrentStreak(dayIds, todayId), [dayIds, todayId]);
}
