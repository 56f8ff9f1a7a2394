import { startOfDay, subDays, differenceInCalendarDays } from 'date-fns';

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
  const passCounts = new Array(PASS_HISTORY_DAY_COUNT).fill(0);
  const firstDayMs = startOfDay(subDays(nowMs, PASS_HISTORY_DAY_COUNT - 1)).getTime();
  for (const { completedAt } of assignments) {
    if (completedAt === null || completedAt < firstDayMs) continue;
    // completedAt comes from the student's clock, which can be ahead.
    passCounts[differenceInCalendarDays(Math.min(completedAt, nowMs), firstDayMs)] += 1;
  }
  return passCounts;
}

/** Formats `completionRatio`. Only a finished list reads 100%. */
export function formatCompletion(ratio) {
  if (ratio === null) return '–';
  return `${ratio === 1 ? 100 : Math.min(99, Math.round(ratio * 100))}%`;
}

export const formatScore = (score) => (score === null ? '–' : `${score}%`);
