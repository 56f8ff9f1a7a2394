import { createTestLesson } from '../../../tests/support/lessonFixtures';
import { COURSE_LESSONS } from '../../constants/curriculum';
import { applyAttempt, EMPTY_PROGRESS } from '../learning/progress/lessonProgress';
import { assignmentSchema } from '../teaching/schemas';
import { createLessonFields } from '../teaching/sharedLessons';
import { applyLocalProgress, resolveAssignments, sortByDueDate } from './assignments';
import { describeDeadline, describeStatus, describeWorkload } from './describeAssignments';

const TODAY = '2027-01-14';
const ENROLLMENT = { id: 'student', teacherName: 'Maya' };
const LESSON_DOCUMENT = { id: 'maya_1', ...createLessonFields(createTestLesson()) };
const PASSED = applyAttempt(EMPTY_PROGRESS, { score: 90, hasPassed: true }, 1);
const FAILED = applyAttempt(EMPTY_PROGRESS, { score: 60, hasPassed: false }, 1);

const createAssignment = (fields) =>
  assignmentSchema.parse({
    id: 'a',
    teacherId: 'maya',
    studentId: 'student',
    lessonId: 'maya_1',
    ...fields,
  });

const resolveAssignment = (fields, lessonDocuments = []) =>
  resolveAssignments({
    enrollments: [ENROLLMENT],
    assignments: [createAssignment(fields)],
    lessonDocuments,
  })[0];

describe('resolveAssignments', () => {
  it('resolves a built-in lesson', () => {
    expect(resolveAssignment({ lessonId: COURSE_LESSONS[20].id }).lesson).toBe(COURSE_LESSONS[20]);
  });

  it('parses a shared lesson under the id of its document', () => {
    expect(resolveAssignment({}, [LESSON_DOCUMENT]).lesson).toMatchObject({
      id: 'maya_1',
      title: 'Power chords',
    });
  });

  it('keeps the title of a malformed lesson', () => {
    expect(resolveAssignment({}, [{ ...LESSON_DOCUMENT, pages: '[{]' }])).toMatchObject({
      lesson: null,
      title: 'Power chords',
      isLessonMalformed: true,
    });
  });

  it('does not report a missing lesson as malformed', () => {
    expect(resolveAssignment()).toMatchObject({ lesson: null, isLessonMalformed: false });
  });

  it('omits an assignment without an enrollment', () => {
    expect(resolveAssignment({ studentId: 'removed' })).toBeUndefined();
  });
});

it('sorts an assignment without a due date last', () => {
  const assignments = [null, '2027-02-01', '2027-01-20'].map((dueDate) =>
    createAssignment({ dueDate }),
  );
  expect(sortByDueDate(assignments).map(({ dueDate }) => dueDate)).toEqual([
    '2027-01-20',
    '2027-02-01',
    null,
  ]);
});

it.each([
  ['Not started', {}, undefined],
  ['Started', {}, { ...EMPTY_PROGRESS, pageIndex: 1 }],
  ['Best so far 60% · Not sent yet', {}, FAILED],
  ['Passed with 90% · Not sent yet', {}, PASSED],
  ['Passed with 90%', { status: 'completed', bestScore: 90, attempts: 1 }, PASSED],
  ['Passed with 100%', { status: 'completed', bestScore: 100, attempts: 2 }, FAILED],
])('describes a status as "%s"', (expectedText, fields, progress) => {
  expect(describeStatus(applyLocalProgress(createAssignment(fields), progress))).toBe(expectedText);
});

it('describes a late assignment as done after a local pass', () => {
  const assignment = applyLocalProgress(createAssignment({ dueDate: '2027-01-01' }), PASSED);
  expect(describeDeadline(assignment, TODAY)).toBe('Done');
});

it.each([
  ['No assignments yet', []],
  ['All done', [{ status: 'completed', dueDate: '2027-01-01' }]],
  ['2 to do · 1 overdue', [{ dueDate: '2027-01-13' }, { dueDate: TODAY }]],
])('describes a workload as "%s"', (expectedText, fieldsList) => {
  expect(describeWorkload(fieldsList.map(createAssignment), TODAY)).toBe(expectedText);
});
