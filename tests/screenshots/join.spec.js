import { COURSE_LESSONS } from '../../src/constants/curriculum';
import { createLogin } from '../support/accountFixtures';
import { test } from '../support/AppPage';
import { defineScreenshots } from '../support/defineScreenshots';
import { dismissToast } from '../support/dismissToast';
import { createTestLesson } from '../support/lessonFixtures';
import { createInvitingTeacher, exhaustInviteGuesses } from '../support/studentFixtures';
import { StudentPage } from '../support/StudentPage';

test.describe.configure({ timeout: 180000 });

defineScreenshots('joining a teacher', async ({ app, launch, capture }) => {
  const student = new StudentPage(app);
  const [teacher, login] = await Promise.all([createInvitingTeacher(), createLogin()]);
  await launch();
  await student.learn.openMap();
  await app.pressControl('Teachers');
  await capture('join-teachers-signed-out');
  await app.pressControl('Join a teacher');
  await capture('join-code');
  await student.submitCode(teacher.code);
  await capture('join-sign-in');
  await student.signIn(login);
  await app.getControl('Accept and join').waitFor();
  await capture('join-accept');
  await student.acceptInvite();
  await app.pressControl('Maya Okafor');
  await dismissToast(app);
  await capture('join-teachers-empty');
  await app.pressControl('Join another teacher');
  await exhaustInviteGuesses(login);
  await student.submitCode('ZZZZZZZZ');
  await app.getText('Too many tries').waitFor();
  await capture('join-code-rate-limited');
  await app.page.context().setOffline(true);
  await student.submitCode(teacher.code);
  await app.getText('could not reach the server').waitFor();
  await capture('join-code-error');
});

defineScreenshots('assignments', async ({ app, launch, capture }) => {
  const student = new StudentPage(app);
  const [teacher, secondTeacher, login] = await Promise.all([
    createInvitingTeacher(),
    createInvitingTeacher('Bartholomew Featherstonehaugh-Reyes'),
    createLogin(),
  ]);
  const lesson = await teacher.assignOwnLesson(
    createTestLesson({ title: 'Clean G to C changes' }),
    { dueInDays: 1 },
  );
  await teacher.assignLesson(COURSE_LESSONS[13].id, -2);
  await teacher.assignLesson(COURSE_LESSONS[30].id, 9);
  await secondTeacher.assignOwnLesson(
    createTestLesson({ title: 'Every chord in the songs for Saturday’s set' }),
    { pages: '[{]' },
  );
  await launch();
  await student.joinTeacher(teacher.code, login);
  await student.getAssignment(lesson.title).waitFor();
  await dismissToast(app);
  await capture('join-map');
  await student.takeAssignment(lesson);
  await app.getText('has your result').waitFor({ timeout: 60000 });
  await capture('join-result');
  await app.pressControl('Done');
  await secondTeacher.acceptInviteAs(login);
  await app.pressControl('Maya Okafor');
  await student.getAssignment('Every chord').waitFor();
  await capture('join-teachers');
  await app.pressControl('Leave Maya Okafor');
  await capture('join-leave');
  await app.pressInSheet('Stay');
  await student.getAssignment('Every chord').click();
  await capture('join-lesson-malformed');
  await secondTeacher.removeStudent();
  await app.getText('no longer assigned').waitFor();
  await capture('join-lesson-withdrawn');
  await app.pressControl('Go back');
  await app.page.context().setOffline(true);
  await app.getText('You’re offline').waitFor({ timeout: 60000 });
  await capture('join-teachers-offline');
});
