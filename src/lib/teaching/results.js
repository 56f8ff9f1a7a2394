import { addDays, startOfDay } from 'date-fns';
import { createRange, findFloorIndex } from '../numbers';

const PASS_HISTORY_DAY_COUNT = 14;

export const isCompleted = ({ status }) => status === 'completed';

export const listUnfinished = (assignments) =>
  assignments.filter((assignment) => !isCompleted(assignment));

/**
 * Totals the dashboard's `assignments`. `completionRatio` is null without assignments, and
 * `averageScore`, the mean of the best scores, is null before the first attempt.
 */
export function summarizeResults(assignments) {
  const scores = assignments.map(({ bestScore }) => bestScore).filter((score) => score !== null);
  const scoreSum = scores.reduce((sum, score) => sum + score, 0);
  const completedCount = assignments.filter(isCompleted).length;
  return {
    assignmentCount: assignments.length,
    completedCount,
    completionRatio: assignments.length > 0 ? completedCount / assignments.length : null,
    averageScore: scores.length > 0 ? Math.round(scoreSum / scores.length) : null,
    overdueCount: assignments.filter(({ isOverdue }) => isOverdue).length,
  };
}

/** Returns the number of passes on each of the last 14 local days, oldest first. */
export function countDailyPasses(assignments, nowMs) {
  const dayStartsMs = createRange(1 - PASS_HISTORY_DAY_COUNT, 0).map((dayOffset) =>
    startOfDay(addDays(nowMs, dayOffset)).getTime(),
  );
  const passCounts = dayStartsMs.map(() => 0);
  for (const { completedAt } of assignments) {
    if (completedAt !== null && completedAt >= dayStartsMs[0])
      passCounts[findFloorIndex(dayStartsMs, completedAt, Number)] += 1;
  }
  return passCounts;
}

/** Formats `completionRatio`. Only a finished list reads 100%. */
export function formatCompletion(ratio) {
  if (ratio === null) return '–';
  return `${ratio === 1 ? 100 : Math.min(99, Math.round(ratio * 100))}%`;
}

export const formatScore = (score) => (score === null ? '–' : `${score}%`);
