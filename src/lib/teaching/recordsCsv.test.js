import {
  createAssignment,
  createDashboard,
  createPass,
  createStudent,
} from '../../../tests/support/teachingFixtures';
import { formatRecordsCsv } from './recordsCsv';

const listRows = (students, assignments) =>
  formatRecordsCsv(createDashboard(students, assignments)).split('\r\n').slice(1, -1);

it('writes an assignment with its result', () => {
  const assignment = createAssignment('Leo', 0, { ...createPass(90), dueDate: '2027-01-15' });
  expect(listRows([createStudent('Leo')], [assignment])).toEqual([
    '"Leo","Joined","2027-01-11","Six open strings","2027-01-11","2027-01-15","Passed","No",90,1,"2027-01-11"',
  ]);
});

it('includes a former student without assignments', () => {
  expect(listRows([createStudent('Omar', { status: 'removed', removedBy: 'student' })])).toEqual([
    '"Omar","Left","2027-01-11",,,,,,,,',
  ]);
});

it.each([
  ['=1+1', `"'=1+1"`],
  ['+1', `"'+1"`],
  ['-1', `"'-1"`],
  ['@SUM(A1)', `"'@SUM(A1)"`],
  [' =1', `"' =1"`],
  ['Leo;=1', `"Leo;'=1"`],
  ['Anne-Marie', '"Anne-Marie"'],
  ['Leo "Lion", Jr', '"Leo ""Lion"", Jr"'],
])('keeps the name %s as text', (name, expectedCell) => {
  expect(listRows([createStudent(name)])[0].split(',"Joined"')[0]).toBe(expectedCell);
});

it('starts with a byte order mark', () => {
  expect(formatRecordsCsv(createDashboard([]))[0]).toBe('\uFEFF');
});
