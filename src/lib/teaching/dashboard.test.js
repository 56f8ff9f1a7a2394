import { subDays } from 'date-fns';
import {
  createAssignment,
  createDashboard,
  createPass,
  createStudent,
  NOW_MS,
} from '../../../tests/support/teachingFixtures';
import { splitRecipients } from './recipients';
import { formatCompletion } from './results';

const OVERDUE = { dueDate: '2027-01-10' };
const getPastMs = (dayCount) => subDays(NOW_MS, dayCount).getTime();
const listIds = (summaries) => summaries.map(({ id }) => id);

describe('results', () => {
  const { results, passCounts } = createDashboard(
    [createStudent('Leo')],
    [
      createAssignment('Leo', 0, createPass(100, getPastMs(14))),
      createAssignment('Leo', 1, createPass(90, getPastMs(13))),
      createAssignment('Leo', 2, { ...OVERDUE, status: 'in_progress', bestScore: 50 }),
      createAssignment('Leo', 3),
    ],
  );

  it('divides the passed assignments by all', () => expect(results.completionRatio).toBe(0.5));
  it('averages the attempted assignments only', () => expect(results.averageScore).toBe(80));
  it('counts overdue assignments', () => expect(results.overdueCount).toBe(1));
  it('counts the passes of the last 14 days', () =>
    expect(passCounts.join('')).toBe('10000000000000'));
});

it('counts a pass from a clock that is ahead as today', () => {
  const assignments = [createAssignment('Leo', 0, createPass(90, getPastMs(-30)))];
  expect(createDashboard([createStudent('Leo')], assignments).passCounts.at(-1)).toBe(1);
});

it.each(['invited', 'removed'])('leaves a student with status %s out of the totals', (status) => {
  const { results } = createDashboard(
    [createStudent('Ben', { status })],
    [createAssignment('Ben', 0, OVERDUE)],
  );
  expect(results).toMatchObject({ completionRatio: null, overdueCount: 0 });
});

it('never rounds an unfinished list up to 100%', () => {
  expect(formatCompletion(0.999)).toBe('99%');
});

it('lists those who need attention first and invited students last', () => {
  const { currentSummaries } = createDashboard(
    [
      createStudent('Ann', { status: 'invited' }),
      ...['Bo', 'Cy', 'Di'].map((name) => createStudent(name)),
    ],
    [createAssignment('Cy', 0, { attempts: 3 }), createAssignment('Di', 0, OVERDUE)],
  );
  expect(listIds(currentSummaries)).toEqual(['Di', 'Cy', 'Bo', 'Ann']);
});

it.each([
  ['Joined today', {}, []],
  ['Needs a first lesson', { joinedAt: getPastMs(1) }, []],
  ['Joined 30 days ago', { joinedAt: getPastMs(30) }, [{}]],
  ['Joined today', {}, [createPass(90, getPastMs(40))]],
  ['Practised yesterday', { joinedAt: getPastMs(30) }, [createPass(90, getPastMs(1))]],
  ['No practice for 9 days', { joinedAt: getPastMs(30) }, [{ createdAt: getPastMs(9) }]],
  ['Stuck after 4 tries', {}, [{ status: 'in_progress', attempts: 4 }]],
  ['2 lessons overdue', {}, [OVERDUE, OVERDUE]],
  ['Waiting for a code', { status: 'invited' }, []],
  [
    'Invited · 14 days left',
    { status: 'invited', inviteCode: 'K7MQ4XRD', inviteExpiresAt: getPastMs(-14) + 5000 },
    [],
  ],
  ['Invite expired', { status: 'invited', inviteCode: 'K7MQ4XRD', inviteExpiresAt: NOW_MS }, []],
  ['Left your class', { status: 'removed', removedBy: 'student' }, []],
])('gives the status "%s"', (expectedText, studentFields, assignmentFields) => {
  const assignments = assignmentFields.map((fields, index) =>
    createAssignment('Leo', index, fields),
  );
  const { summariesById } = createDashboard([createStudent('Leo', studentFields)], assignments);
  expect(summariesById.get('Leo').status.text).toBe(expectedText);
});

it('orders lessons by their earliest open due date, with finished ones last', () => {
  const assignments = [createPass(90), {}, { dueDate: '2027-02-01' }, OVERDUE].map(
    (fields, index) => createAssignment('Leo', index, fields),
  );
  const { lessonGroups } = createDashboard([createStudent('Leo')], assignments);
  expect(listIds(lessonGroups)).toEqual(assignments.map(({ lessonId }) => lessonId).reverse());
});

it('returns the teacherName of the newest student', () => {
  const students = [
    createStudent('Leo'),
    createStudent('Sam', { teacherName: 'Ms Reyes', createdAt: NOW_MS + 1 }),
  ];
  expect(createDashboard(students).teacherName).toBe('Ms Reyes');
});

it('offers a lesson only to current students who do not have it', () => {
  const assignment = createAssignment('Leo', 0);
  const dashboard = createDashboard(
    [createStudent('Leo'), createStudent('Sam'), createStudent('Omar', { status: 'removed' })],
    [assignment],
  );
  expect(listIds(splitRecipients(dashboard, assignment.lessonId).available)).toEqual(['Sam']);
});

it('lists the student for whom the form was opened first', () => {
  const dashboard = createDashboard(['Ava', 'Ben', 'Omar'].map((name) => createStudent(name)));
  expect(listIds(splitRecipients(dashboard, 'lesson', 'Omar').available)).toEqual([
    'Omar',
    'Ava',
    'Ben',
  ]);
});

it('ignores a completion time that no Date can hold', () => {
  expect(createAssignment('Leo', 0, createPass(90, 1e300)).completedAt).toBeNull();
});
