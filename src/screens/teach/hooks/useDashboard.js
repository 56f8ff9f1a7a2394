import { useMemo } from 'react';
import { useServices } from '../../../contexts/ServicesContext';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useTeachingRecords } from '../../../hooks/useTeachingRecords';
import { useTodayId } from '../../../hooks/useTodayId';
import { buildDashboard } from '../../../lib/teaching/dashboard';

// Assigning a lesson yields two snapshots for each student.
const SNAPSHOT_MERGE_MS = 30;

/** Returns the query `results` and the live `dashboard` (buildDashboard), which is null without data. */
export function useDashboard() {
  const { clock } = useServices();
  const { results, records: latestRecords } = useTeachingRecords();
  const settledRecords = useDebouncedValue(latestRecords, SNAPSHOT_MERGE_MS);
  const records = latestRecords && (settledRecords ?? latestRecords);
  const todayId = useTodayId();
  const dashboard = useMemo(
    () => records && buildDashboard(records, { todayId, nowMs: clock.getTimestampMs() }),
    [records, todayId, clock],
  );
  return { results, dashboard };
}
