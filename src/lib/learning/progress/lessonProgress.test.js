import {
  applyAttempt,
  EMPTY_PROGRESS,
  findNextEntry,
  listCourseEntries,
  mergeProgress,
  summarizeEntries,
} from './lessonProgress';

const LESSONS = [{ id: 'a' }, { id: 'b' }, { id: 'c' }];
const PASSED = applyAttempt(EMPTY_PROGRESS, { score: 80, hasPassed: true }, 100);
const FAILED = applyAttempt(EMPTY_PROGRESS, { score: 70, hasPassed: false }, 200);

const listEntries = (progressById) =>
  listCourseEntries(LESSONS, new Map(Object.entries(progressById)));
const listStates = (progressById) => listEntries(progressById).map(({ state }) => state);

it('opens only the first lesson without progress', () => {
  expect(listStates({})).toEqual(['open', 'locked', 'locked']);
});

it('opens the next lesson after a pass', () => {
  expect(listStates({ a: PASSED })).toEqual(['done', 'open', 'locked']);
});

it('keeps the next lesson locked after a fail', () => {
  expect(listStates({ a: FAILED })).toEqual(['open', 'locked', 'locked']);
});

it('changes no lock when a lesson is passed out of order', () => {
  expect(listStates({ b: PASSED })).toEqual(['open', 'locked', 'locked']);
});

it('counts an earlier pass once the course reaches its lesson', () => {
  expect(listStates({ a: PASSED, b: PASSED })).toEqual(['done', 'done', 'open']);
});

it('skips a passed lesson when finding the next entry', () => {
  expect(findNextEntry(listEntries({ b: PASSED }), { order: 1 }).number).toBe(3);
});

it('keeps bestScore and completedAt after a worse attempt', () => {
  expect(applyAttempt(PASSED, { score: 20, hasPassed: false }, 300)).toMatchObject({
    bestScore: 80,
    completedAt: 100,
    attempts: 2,
  });
});

it('keeps an older pass when merged with a newer fail', () => {
  expect(mergeProgress(PASSED, FAILED)).toMatchObject({ bestScore: 80, completedAt: 100 });
});

it('averages the scores of done lessons only', () => {
  expect(summarizeEntries(listEntries({ a: PASSED, b: FAILED }))).toEqual({
    lessonCount: 3,
    doneCount: 1,
    attemptCount: 2,
    averageScore: 80,
  });
});
