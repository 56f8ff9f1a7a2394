import { callFunction, signInWithPassword } from '../../dev/backend/backendClient';
import { COURSE_LESSONS } from '../../src/constants/curriculum';
import { formatInviteMessage } from '../../src/lib/teaching/invites';
import { createCredentials, createLogin, createPremiumLogin } from '../support/accountFixtures';
import { test as appTest, expect } from '../support/AppPage';
import { restartOffline } from '../support/backendFaults';
import { GigPage } from '../support/GigPage';
import { createTestLesson } from '../support/lessonFixtures';
import { createInvitingTeacher } from '../support/studentFixtures';
import { StudentPage } from '../support/StudentPage';

const LOCKED_LESSON = COURSE_LESSONS[2];
// A trigger, or Firestore's reconnection with its backoff, precedes these assertions.
const SERVER_TIMEOUT = { timeout: 30000 };

const test = appTest.extend({
  student: ({ app }, provideFixture) => provideFixture(new StudentPage(app)),
});
test.describe.configure({ timeout: 120000 });

async function joinNewTeacher(student) {
  const [teacher, login] = await Promise.all([createInvitingTeacher(), createLogin()]);
  await student.app.launch();
  await student.joinTeacher(teacher.code, login);
  return { teacher, login };
}

async function receiveOwnLesson(student, teacher, fields) {
  const lesson = await teacher.assignOwnLesson(createTestLesson(), fields);
  await expect(student.getAssignment(lesson.title)).toBeVisible(SERVER_TIMEOUT);
  return lesson;
}

test.describe('joining', () => {
  test('a link at the first launch survives a restart and a new account', async ({
    app,
    page,
    student,
  }) => {
    const teacher = await createInvitingTeacher();
    await page.goto(`/join/${teacher.code}`);
    await app.getControl('You have an invite', 'heading').waitFor();
    await app.restart();
    await app.pressControl('Create an account');
    await student.account.fillCredentials(createCredentials());
    await app.pressControl('Create account');
    await expect(app.getControl('Learn with Maya Okafor', 'heading')).toBeVisible(SERVER_TIMEOUT);
    await student.acceptInvite();
    await expect(app.getControl('Maya Okafor')).toContainText('Your teacher');
  });

  test('a link waits until the gig has ended', async ({ app, student }) => {
    const gig = new GigPage(app);
    await gig.startGig();
    await student.openInviteLink('K7M2QX9P');
    await expect.poll(() => app.readRecords('pendingInvite')).toHaveLength(1);
    await expect(gig.title).toBeVisible();
    await app.pressControl('Leave gig mode');
    await app.pressInSheet('Leave');
    await expect(app.getText('K7M2 QX9P')).toBeVisible();
  });

  test('Paste finds the code in the teacher’s whole message', async ({
    app,
    context,
    page,
    student,
  }) => {
    const message = formatInviteMessage({
      teacherName: 'Maya',
      url: 'https://strumcue.test/join/K7M2QX9P',
      formattedCode: 'K7M2 QX9P',
    });
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    await app.launch();
    await student.openJoin();
    await page.evaluate((text) => navigator.clipboard.writeText(text), message);
    await app.pressControl('Paste');
    await expect(app.getText(/^K7M2 QX9P$/)).toBeVisible();
  });

  test('each unusable code has its own message', async ({ app, context, student }) => {
    const [ownTeacher, expiredTeacher, usedTeacher] = await Promise.all(
      ['Own', 'Expired', 'Used'].map(createInvitingTeacher),
    );
    await expiredTeacher.expireInvite();
    await usedTeacher.acceptInviteAs(expiredTeacher.login);
    await app.launch();
    await student.openJoin();
    await student.submitCode(ownTeacher.code.toLowerCase());
    await student.signIn(ownTeacher.login);
    await expect(app.getText('That is your own invite')).toBeVisible(SERVER_TIMEOUT);

    for (const [text, expectedMessage] of [
      [`https://strumcue.test/join/${expiredTeacher.code}`, 'That code has expired'],
      [usedTeacher.code, 'That code has already been used'],
      ['ZZZZ-ZZZZ', 'We don’t know that code'],
      ['ZZZ', 'A code has 8 letters and numbers'],
    ]) {
      await student.submitCode(text);
      await expect(app.getText(expectedMessage)).toBeVisible(SERVER_TIMEOUT);
    }
    await context.setOffline(true);
    await student.submitCode(usedTeacher.code);
    await expect(app.getText('could not reach the server')).toBeVisible();
  });
});

test.describe('assignments', () => {
  test('a locked lesson is passed without changing the map’s locks', async ({ app, student }) => {
    const { teacher } = await joinNewTeacher(student);
    await teacher.assignLesson(LOCKED_LESSON.id, 1);
    await expect(student.getAssignment(LOCKED_LESSON.title)).toContainText(
      'Due tomorrow',
      SERVER_TIMEOUT,
    );
    await student.takeAssignment(LOCKED_LESSON);
    await expect(app.getText('Maya Okafor has your result')).toBeVisible(SERVER_TIMEOUT);
    await app.pressControl('Done');
    await expect(student.learn.getLessonRow(3, 'locked')).toBeVisible();
    await expect(student.learn.getLessonRow(4, 'locked')).toBeVisible();
  });

  test('a result earned offline shows at once and reaches the teacher later', async ({
    app,
    context,
    student,
  }) => {
    const { teacher } = await joinNewTeacher(student);
    const lesson = await receiveOwnLesson(student, teacher);
    await context.setOffline(true);
    await student.takeAssignment(lesson);
    await app.pressControl('Done');
    await app.pressControl('Maya Okafor');
    await expect(student.getAssignment(lesson.title)).toContainText(
      'Passed with 100% · Not sent yet',
    );
    await context.setOffline(false);
    await expect
      .poll(() => teacher.readAssignment(lesson.id), SERVER_TIMEOUT)
      .toMatchObject({ status: 'completed', bestScore: 100 });
  });

  test('a teacher’s lesson opens after a restart without the server', async ({ app, student }) => {
    const { teacher, login } = await joinNewTeacher(student);
    const lesson = await receiveOwnLesson(student, teacher);
    await expect
      .poll(() => app.readRecords(`queryCache/${login.uid}/receivedLessons`))
      .toContainEqual(expect.objectContaining({ id: lesson.id }));
    await restartOffline(app);
    await student.learn.openMap();
    await student.getAssignment(lesson.title).click();
    await expect(app.getControl(lesson.pages[0].title, 'heading')).toBeVisible();
  });

  test('a first pass shows its points to a member', async ({ app, student }) => {
    const [teacher, login] = await Promise.all([createInvitingTeacher(), createPremiumLogin()]);
    const profile = { handle: `sam_${teacher.code.toLowerCase()}`, displayName: 'Sam' };
    await callFunction('claimHandle', profile, await signInWithPassword(login));
    await app.launch();
    await student.joinTeacher(teacher.code, login);
    await student.takeAssignment(await receiveOwnLesson(student, teacher));
    await expect(app.page.getByLabel('Points: +10')).toBeVisible();
    await app.pressControl('Done');
    await app.pressControl('Progress');
    await expect(app.page.getByLabel('Points: 10')).toBeVisible(SERVER_TIMEOUT);
  });

  test('a malformed lesson explains itself', async ({ app, student }) => {
    const { teacher } = await joinNewTeacher(student);
    const lesson = await receiveOwnLesson(student, teacher, { exercises: '[{"type":7}]' });
    await student.getAssignment(lesson.title).click();
    await expect(app.getControl('This lesson can’t be opened', 'heading')).toBeVisible();
  });
});

test.describe('losing access', () => {
  test('removal closes an open lesson and empties the review and the cache', async ({
    app,
    student,
  }) => {
    const { teacher, login } = await joinNewTeacher(student);
    const lesson = await receiveOwnLesson(student, teacher);
    await student.takeAssignment(lesson, 0);
    await app.pressControl('Try again');
    await teacher.removeStudent();
    await expect(app.getText('no longer assigned to you')).toBeVisible(SERVER_TIMEOUT);
    await app.pressControl('Go back');
    await expect(app.getText(/Maya Okafor|Daily review/)).toBeHidden();
    await expect
      .poll(async () => JSON.stringify(await app.readRecords(`queryCache/${login.uid}`)))
      .not.toContain(teacher.login.uid);
  });

  test('leaving one teacher keeps the other', async ({ app, student }) => {
    const { teacher, login } = await joinNewTeacher(student);
    await (await createInvitingTeacher('Jon Reyes')).acceptInviteAs(login);
    await app.pressControl('Jon Reyes');
    await app.pressControl('Leave Maya Okafor');
    await app.pressInSheet('Leave this teacher');
    await expect(app.getControl('Leave Maya Okafor')).toBeHidden();
    await expect(app.getControl('Leave Jon Reyes')).toBeVisible();
    await expect
      .poll(teacher.readStudent, SERVER_TIMEOUT)
      .toMatchObject({ status: 'removed', removedBy: 'student' });
  });
});
