// Usage: node -r esbuild-register scripts/simulateSync.js SCHEDULE_COUNT [FIRST_SEED]
import { simulateSchedule } from '../tests/support/sync/simulateSchedule';
import { reportFigure } from './benchmarks/measure';

async function runSchedules(scheduleCount, firstSeed = 1) {
  const totalCounts = {};
  let failedCount = 0;
  for (let seed = firstSeed; seed < firstSeed + scheduleCount; seed += 1) {
    const { violations, eventCounts } = await simulateSchedule(seed);
    for (const [name, count] of Object.entries(eventCounts))
      totalCounts[name] = (totalCounts[name] ?? 0) + count;
    if (violations.length === 0) continue;
    failedCount += 1;
    console.log(`  seed ${seed}: ${violations.join('; ')}`);
  }
  reportFigure(`Failed schedules of ${scheduleCount}`, failedCount, 'schedules', 0);
  for (const name of Object.keys(totalCounts).sort())
    reportFigure(`  ${name}`, totalCounts[name], 'events');
}

runSchedules(...process.argv.slice(2).map(Number));
