import { z } from 'zod';

/** `id` is the lesson's id. `pageIndex` is the page at which the lesson reopens. */
export const lessonProgressSchema = z.object({
  id: z.string().min(1).max(100),
  bestScore: z.int().min(0).max(100),
  attempts: z.int().nonnegative(),
  completedAt: z.number().nullable(),
  pageIndex: z.int().nonnegative().default(0),
  updatedAt: z.number(),
});

export const EMPTY_PROGRESS = { bestScore: 0, attempts: 0, completedAt: null, pageIndex: 0 };

export const isLessonDone = (progress) => (progress?.completedAt ?? null) !== null;

/** Returns `progress` after one more attempt. Neither `bestScore` nor completion can regress. */
export function applyAttempt(progress, { score, hasPassed }, nowMs) {
  return {
    ...progress,
    bestScore: Math.max(progress.bestScore, score),
    attempts: progress.attempts + 1,
    completedAt: progress.completedAt ?? (hasPassed ? nowMs : null),
    pageIndex: 0,
    updatedAt: nowMs,
  };
}

/** Combines two records of one lesson into the best of both. `local` may be undefined. */
export function mergeProgress(local, incoming) {
  if (!local) return incoming;
  const completionTimes = [local, incoming]
    .filter(isLessonDone)
    .map(({ completedAt }) => completedAt);
  return {
    ...(incoming.updatedAt > local.updatedAt ? incoming : local),
    bestScore: Math.max(local.bestScore, incoming.bestScore),
    attempts: Math.max(local.attempts, incoming.attempts),
    completedAt: completionTimes.length > 0 ? Math.min(...completionTimes) : null,
  };
}

function getLessonState(index, openIndex) {
  if (openIndex === -1 || index < openIndex) return 'done';
  return index === openIndex ? 'open' : 'locked';
}

/**
 * Returns `{ lesson, number, state, progress }` for each of the ordered `lessons`. `number` starts at
 * 1, and `state` is "locked", "open" or "done". A lesson that was passed out of order, as an
 * assignment, stays locked until every earlier one is done.
 */
export function listCourseEntries(lessons, progressById) {
  const openIndex = lessons.findIndex(({ id }) => !isLessonDone(progressById.get(id)));
  return lessons.map((lesson, index) => {
    const progress = progressById.get(lesson.id) ?? EMPTY_PROGRESS;
    return { lesson, number: index + 1, state: getLessonState(index, openIndex), progress };
  });
}

/** Returns the first of the course `entries` after `lesson` that has not been passed, if any. */
export const findNextEntry = (entries, lesson) =>
  entries.find((entry) => entry.number > lesson.order && !isLessonDone(entry.progress));

/** Returns the totals of course `entries`. `averageScore` covers done lessons and is null without any. */
export function summarizeEntries(entries) {
  const doneEntries = entries.filter(({ state }) => state === 'done');
  const scoreSum = doneEntries.reduce((sum, { progress }) => sum + progress.bestScore, 0);
  return {
    lessonCount: entries.length,
    doneCount: doneEntries.length,
    attemptCount: entries.reduce((sum, { progress }) => sum + progress.attempts, 0),
    averageScore: doneEntries.length > 0 ? Math.round(scoreSum / doneEntries.length) : null,
  };
}

export const listUnitEntries = (unit, entries) =>
  entries.filter(({ lesson }) => lesson.unit === unit.number);

/** Returns the rows of the map: for each of `units`, an item of type "unit" and then its "lesson" items. */
export function listMapItems(units, entries) {
  return units.flatMap((unit) => {
    const unitEntries = listUnitEntries(unit, entries);
    return [
      { type: 'unit', key: `unit-${unit.number}`, unit, summary: summarizeEntries(unitEntries) },
      ...unitEntries.map((entry, index) => ({
        type: 'lesson',
        key: entry.lesson.id,
        entry,
        isFirst: index === 0,
        isLast: index === unitEntries.length - 1,
      })),
    ];
  });
}
