import { useMemo } from 'react';
import { useServices } from '../../../contexts/ServicesContext';
import { useTeachingRecords } from '../../../hooks/useTeachingRecords';
import { useTodayId } from '../../../hooks/useTodayId';
import { buildDashboard } from '../../../lib/teaching/dashboard';

/** Returns the query `results` and the live `dashboard` (buildDashboard), which is null without data. */
export function useDashboard() {
  const { clock } = useServices();
  const { results, records } = useTeachingRecords();
  const todayId = useTodayId();
  const dashboard = useMemo(
    () => records && buildDashboard(records, { todayId, nowMs: clock.getTimestampMs() }),
    [records, todayId, clock],
  );
  return { results, dashboard };
}
