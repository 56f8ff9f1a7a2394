import { readFile } from 'node:fs/promises';
import { getAdminFirestore } from '../../dev/backend/adminFirestore';
import { COURSE_LESSONS } from '../../src/constants/curriculum';
import { createLogin, createPremiumLogin } from '../support/accountFixtures';
import { test as appTest, expect } from '../support/AppPage';
import { setOffline } from '../support/backendFaults';
import { createOwnLessonRecord, createTestLesson } from '../support/lessonFixtures';
import {
  createInviteFields,
  expirePremium,
  getShiftedDayId,
  seedTeacher,
} from '../support/seedRoster';
import { provideStudentDevice } from '../support/StudentPage';
import { createPass } from '../support/teachingFixtures';
import { TeachPage } from '../support/TeachPage';

const [FIRST_LESSON] = COURSE_LESSONS;
// The emulator runs every test's triggers in one queue.
const SERVER_TIMEOUT = { timeout: 30000 };

const test = appTest.extend({
  teach: ({ app }, provideFixture) => provideFixture(new TeachPage(app)),
  student: provideStudentDevice,
});

/** Signs a new teacher in, and lets `student` join as Ben on the second device. */
async function inviteAndJoin({ teach, student }) {
  await Promise.all([teach.openRoster(await createPremiumLogin()), student.app.launch()]);
  await teach.addStudent('Ben', 'Maya');
  await student.joinTeacher(await teach.readInviteCode(), await createLogin());
  await teach.app.pressInSheet('Done');
}

async function readAssignments({ uid }) {
  const { docs } = await getAdminFirestore()
    .collection('assignments')
    .where('teacherId', '==', uid)
    .get();
  return docs.map((document) => document.data());
}

test.describe('with a student on a second device', () => {
  test.slow();

  test('acceptance check 9: a student joins, and a completed assignment shows 100%', async ({
    app,
    teach,
    student,
  }) => {
    await app.launch();
    await inviteAndJoin({ teach, student });
    await expect(teach.getStudent('Ben')).toContainText('Joined today');
    await teach.chooseLesson(FIRST_LESSON.title);
    await teach.submitAssignment();
    await expect(teach.getStudent('Ben')).toContainText('0%');
    await student.getAssignment(FIRST_LESSON.title).waitFor(SERVER_TIMEOUT);
    await student.takeAssignment(FIRST_LESSON);
    await expect(app.getControl('Completed 100%', 'group')).toBeVisible(SERVER_TIMEOUT);
    await expect(
      app.getControl(/^Ben, Practised today, 100% done, average score 100%$/),
    ).toBeVisible();
  });

  test('an own lesson reaches the student, and so does its edit', async ({
    app,
    teach,
    student,
  }) => {
    await app.launch({ records: { ownLessons: [createOwnLessonRecord(createTestLesson())] } });
    await inviteAndJoin({ teach, student });
    await teach.selectSegment('Lessons');
    await app.pressControl('Assign Power chords');
    await teach.submitAssignment();
    await expect(student.getAssignment('Power chords')).toBeVisible(SERVER_TIMEOUT);
    await teach.pressRow('lesson-row', 'Power chords');
    await app.pressInSheet('Edit');
    await app.fillField('Lesson title', 'Rock chords');
    await app.pressControl('Save lesson');
    await expect(student.getAssignment('Rock chords')).toBeVisible(SERVER_TIMEOUT);
  });

  test('a removed student loses the assignment', async ({ app, teach, student }) => {
    await app.launch();
    await inviteAndJoin({ teach, student });
    await teach.chooseLesson(FIRST_LESSON.title);
    await teach.submitAssignment();
    await student.getAssignment(FIRST_LESSON.title).waitFor(SERVER_TIMEOUT);
    await teach.removeStudent('Ben');
    await expect(student.getAssignment(FIRST_LESSON.title)).toBeHidden(SERVER_TIMEOUT);
    await expect(app.getControl('Show 1 former student')).toBeVisible();
  });
});

test('a student and an assignment added offline are sent after reconnecting', async ({
  app,
  teach,
}) => {
  test.slow();
  const login = await createPremiumLogin();
  await app.launch();
  await teach.openRoster(login);
  await setOffline(app, true);
  await teach.addStudent('Ben', 'Maya');
  await app.pressInSheet('Close');
  await teach.chooseLesson(FIRST_LESSON.title);
  await teach.submitAssignment();
  await expect(app.getText('2 changes will be sent')).toBeVisible(SERVER_TIMEOUT);
  await setOffline(app, false);
  await expect(teach.getStudent('Ben')).toContainText('14 days left', SERVER_TIMEOUT);
  await expect.poll(() => readAssignments(login), SERVER_TIMEOUT).toHaveLength(1);
});

test.describe('sending an invite', () => {
  test.beforeEach(async ({ app, teach }) => {
    await app.launch();
    await teach.openRoster(await seedTeacher([{ displayName: 'Ben', ...createInviteFields(14) }]));
    await app.pressControl('Show code for Ben');
  });

  test('Copy link writes the invite URL to the clipboard', async ({ app, context, page }) => {
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    await app.pressControl('Copy link');
    await expect
      .poll(() => page.evaluate(() => navigator.clipboard.readText()))
      .toMatch(/\/join\/K7MQ4XRD$/);
  });

  test('Share link sends the invite URL and the code', async ({ app, page }) => {
    // The browser's stand-in for the share sheet is a prompt.
    const sharedTexts = [];
    page.on('dialog', (dialog) => {
      sharedTexts.push(dialog.defaultValue());
      return dialog.dismiss();
    });
    await app.pressControl('Share link');
    await expect
      .poll(() => sharedTexts)
      .toEqual([expect.stringMatching(/\/join\/K7MQ4XRD .*K7MQ 4XRD/)]);
  });
});

test('an expired invite gets a new code', async ({ app, teach }) => {
  await app.launch();
  await teach.openRoster(await seedTeacher([{ displayName: 'Iris', ...createInviteFields(-1) }]));
  await app.pressControl('Renew for Iris');
  await app.pressControl('Make a new code');
  await expect(app.getText('Expires in 14 days')).toBeVisible(SERVER_TIMEOUT);
});

test('a new due date applies to the unfinished assignments only', async ({ app, teach }) => {
  const dueDate = getShiftedDayId(-2);
  const login = await seedTeacher([
    { displayName: 'Leo', assignments: [{ dueDate }] },
    { displayName: 'Sam', assignments: [{ dueDate, ...createPass(90) }] },
  ]);
  await app.launch();
  await teach.openRoster(login);
  await teach.selectSegment('Assignments');
  await teach.pressRow('lesson-group-row', '1 of 2 passed · 1 overdue');
  await app.pressControl('Change the due date');
  await app.pressInSheet('No due date', 'radio');
  await expect
    .poll(async () =>
      Object.fromEntries((await readAssignments(login)).map((item) => [item.status, item.dueDate])),
    )
    .toEqual({ assigned: null, completed: dueDate });
});

test('a renamed student keeps the name after a restart', async ({ app, teach }) => {
  await app.launch();
  await teach.openRoster(await seedTeacher([{ displayName: 'Leo' }]));
  await teach.pressRow('student-row', 'Leo');
  await app.pressControl('Options for Leo');
  await app.pressInSheet('Rename');
  await app.fillField('Student’s name', 'Leonard');
  await app.pressInSheet('Save name');
  await app.restart();
  await app.pressControl('Teach', 'tab');
  await expect(teach.getStudent('Leonard')).toBeVisible();
});

test('a lesson that is too large for the server cannot be assigned', async ({ app, teach }) => {
  // JSON escapes a control character as six characters.
  const pages = new Array(12).fill({ title: 'Page', text: '\u0001'.repeat(2000), figure: null });
  await app.launch({
    records: { ownLessons: [createOwnLessonRecord(createTestLesson({ pages }))] },
  });
  await teach.openRoster(await seedTeacher([{ displayName: 'Leo' }]));
  await teach.chooseLesson('Power chords');
  await expect(app.getText('too large to send')).toBeVisible();
  await expect(app.getControl('Assign to 1 student')).toBeDisabled();
});

test('a teacher whose plan lapsed exports the records from Settings', async ({
  app,
  teach,
  page,
}) => {
  const login = await seedTeacher([{ displayName: '=Leo', assignments: [createPass(90)] }]);
  await expirePremium(login);
  await app.launch();
  await teach.account.signInFromSettings(login);
  const downloadPromise = page.waitForEvent('download');
  await app.pressControl('Export teaching records');
  const text = await readFile(await (await downloadPromise).path(), 'utf8');
  expect(text).toMatch(/"'=Leo","Joined",.*"Passed","No",90,1,/);
  await app.pressControl('Back');
  await expect(app.getControl('Teach, needs Premium', 'tab')).toBeVisible();
});
