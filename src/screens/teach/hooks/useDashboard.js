import { useDeferredValue, useMemo } from 'react';
import { useServices } from '../../../contexts/ServicesContext';
import { useTeachingRecords } from '../../../hooks/useTeachingRecords';
import { useTodayId } from '../../../hooks/useTodayId';
import { buildDashboard } from '../../../lib/teaching/dashboard';

/** Returns the query `results` and the live `dashboard` (buildDashboard), which is null without data. */
export function useDashboard() {
  const { clock } = useServices();
  const { results, records: latestRecords } = useTeachingRecords();
  // Assigning a lesson yields two snapshots for each student. Deferring merges them and lets touches go first.
  const deferredRecords = useDeferredValue(latestRecords);
  const records = latestRecords && (deferredRecords ?? latestRecords);
  const todayId = useTodayId();
  const dashboard = useMemo(
    () => records && buildDashboard(records, { todayId, nowMs: clock.getTimestampMs() }),
    [records, todayId, clock],
  );
  return { results, dashboard };
}
