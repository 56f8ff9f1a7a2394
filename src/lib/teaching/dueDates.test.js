import { execFileSync } from 'node:child_process';
import { describeDueDate, isDueDate, isOverdue } from './dueDates';

const TODAY_ID = '2027-01-11';

it.each([
  [null, 'No due date'],
  ['2027-01-11', 'Due today'],
  ['2027-01-12', 'Due tomorrow'],
  ['2027-01-10', 'Was due yesterday'],
  ['2027-01-15', 'Due Fri 15 Jan'],
  ['2028-01-15', 'Due 15 Jan 2028'],
])('describes %s as "%s"', (dueDate, expectedText) => {
  expect(describeDueDate(dueDate, TODAY_ID)).toBe(expectedText);
});

it.each([
  ['2027-01-10', 'in_progress', true],
  ['2027-01-11', 'assigned', false],
  ['2027-01-10', 'completed', false],
  [null, 'assigned', false],
])('isOverdue for %s and status %s is %s', (dueDate, status, expected) => {
  expect(isOverdue({ dueDate, status }, TODAY_ID)).toBe(expected);
});

it('rejects a day that the month lacks', () => {
  expect(isDueDate('2027-02-31')).toBe(false);
});

// Jest's process.env does not reach the time zone of Date, so each zone needs a process.
// Santiago has no midnight on 5 September 2027.
it.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago', 'Asia/Kathmandu', 'America/Santiago'])(
  'chooses and shows the same day in %s',
  (timeZone) => {
    const script = `
    const { describeDueDate } = require('./dueDates');
    const { getDefaultDueDate, listMonthWeeks } = require('./calendar');
    const dueDate = getDefaultDueDate('2027-08-29');
    console.log(dueDate, listMonthWeeks('2027-09-01')[0][6], describeDueDate(dueDate, '2027-08-29'));`;
    const output = execFileSync(process.execPath, ['-r', 'esbuild-register', '-e', script], {
      cwd: 'src/lib/teaching',
      env: { ...process.env, TZ: timeZone },
      encoding: 'utf8',
    });
    expect(output.trim()).toBe('2027-09-05 2027-09-05 Due Sun 5 Sep');
  },
);
