import { COURSE_LESSONS } from '../../src/constants/curriculum';
import { createPremiumLogin } from '../support/accountFixtures';
import { refuseNextCall, setOffline } from '../support/backendFaults';
import { defineScreenshots } from '../support/defineScreenshots';
import { dismissToast } from '../support/dismissToast';
import { createOwnLessonRecord, createTestLesson } from '../support/lessonFixtures';
import {
  createInviteFields,
  getShiftedDayId,
  getShiftedTimeMs,
  seedTeacher,
} from '../support/seedRoster';
import { createPass } from '../support/teachingFixtures';
import { TeachPage } from '../support/TeachPage';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Cholmondeley of Tuesday’s group';
const DUE_DAY_OFFSETS = [-6, -1, 3];
const OWN_LESSONS = [createTestLesson({ summary: 'Two notes, any key.' })].map(
  createOwnLessonRecord,
);

const createDatedPass = (score, dayOffset) => createPass(score, getShiftedTimeMs(dayOffset));
const createFailure = (bestScore, attempts) => ({
  status: 'in_progress',
  bestScore,
  attempts,
  lastActivityAt: getShiftedTimeMs(-1),
});
const createResults = (...results) =>
  results.map((result, index) => ({ ...result, dueDate: getShiftedDayId(DUE_DAY_OFFSETS[index]) }));

const listStudents = () => [
  {
    displayName: 'Leo',
    assignments: createResults(createDatedPass(80, -11), createFailure(56, 2), {}),
  },
  {
    displayName: 'Priya',
    assignments: createResults(
      createDatedPass(100, -8),
      createDatedPass(90, -3),
      createDatedPass(100, 0),
    ),
  },
  {
    displayName: 'Sam',
    assignments: createResults(
      createDatedPass(90, -8),
      createDatedPass(80, -5),
      createFailure(70, 4),
    ),
  },
  {
    displayName: LONG_NAME,
    assignments: createResults(createDatedPass(90, -13), createDatedPass(80, 0), {}),
  },
  { displayName: 'Ben', ...createInviteFields(14) },
  { displayName: 'Iris', ...createInviteFields(-2) },
  {
    displayName: 'Omar',
    status: 'removed',
    removedBy: 'student',
    assignments: createResults(createDatedPass(90, -9)),
  },
  { displayName: 'Zara' },
];

/** Starts the app on the roster of a new teacher with `students`. */
async function openRoster({ app, launch }, students) {
  const teach = new TeachPage(app);
  const login = await seedTeacher(students);
  await launch({ records: { ownLessons: OWN_LESSONS } });
  await teach.openRoster(login);
  return teach;
}

/** Returns from a details screen. A wide window shows the details beside the list instead. */
async function closeDetails(app) {
  if (await app.getControl('Back').isVisible()) await app.pressControl('Back');
}

defineScreenshots('first student', async ({ app, launch, capture }) => {
  const teach = new TeachPage(app);
  await launch({ tier: 'premium' });
  await app.pressControl('Teach', 'tab');
  await capture('teach-signed-out');
  await app.pressControl('Sign in');
  await teach.account.completeSignIn(await createPremiumLogin());
  await app.getControl('Add a student').waitFor();
  await capture('teach-empty');
  await teach.selectSegment('Assignments');
  await capture('teach-assignments-empty');
  await app.pressControl('Add a student');
  await app.pressControl('Create invite');
  await capture('teach-add-invalid');
  await app.pressInSheet('Close');
  await teach.selectSegment('Students');
  await teach.addStudent('Ben', 'Maya');
  await teach.readInviteCode();
  await capture('teach-invite');
  await app.pressInSheet('Close');
  await setOffline(app, true);
  await teach.addStudent('Noor');
  await app.getText('The code is on its way').waitFor();
  await capture('teach-invite-offline');
  await app.pressInSheet('Close');
  await capture('teach-offline');
});

defineScreenshots('roster', async ({ app, launch, capture }) => {
  const teach = await openRoster({ app, launch }, listStudents());
  await capture('teach-students');
  await teach.pressRow('student-row', 'Leo');
  await capture('teach-student');
  await app.pressControl('Options for Leo');
  await app.pressInSheet('Remove');
  await capture('teach-remove');
  await app.pressInSheet('Cancel');
  await closeDetails(app);
  await app.fillField('Search students', 'ri');
  await capture('teach-search');
  await app.pressControl('Renew for Iris');
  await capture('teach-invite-expired');
  await app.pressInSheet('Close');
  await teach.pressRow('student-row', 'Iris');
  await capture('teach-student-invited');
  await closeDetails(app);
  await app.pressControl('Settings');
  await app.getControl('Export teaching records').scrollIntoViewIfNeeded();
  await capture('teach-settings');
});

defineScreenshots('assigning', async ({ app, launch, capture }) => {
  const teach = await openRoster({ app, launch }, listStudents());
  await teach.selectSegment('Assignments');
  await capture('teach-assignments');
  await teach.pressRow('lesson-group-row', COURSE_LESSONS[1].title);
  await capture('teach-lesson-results');
  await app.pressControl('Change the due date');
  await capture('teach-due-date');
  await app.pressInSheet('Close');
  await closeDetails(app);
  await app.pressControl('Assign a lesson');
  await capture('teach-choose-lesson');
  await teach.pressRow('lesson-row', 'Power chords');
  await app.pressControl('Select all');
  await capture('teach-assign');
  await teach.submitAssignment();
  await dismissToast(app);
  await teach.selectSegment('Lessons');
  await capture('teach-lessons');
  await teach.pressRow('lesson-row', 'Power chords');
  await app.pressInSheet('Delete');
  await capture('teach-delete-lesson');
});

defineScreenshots('roster without a connection', async ({ app, launch, capture }) => {
  const teach = new TeachPage(app);
  await launch({ tier: 'premium' });
  await teach.account.signInFromSettings(await createPremiumLogin());
  await app.pressControl('Back');
  await setOffline(app, true);
  await app.pressControl('Teach', 'tab');
  await app.getText('Connect to the internet').waitFor({ timeout: 30000 });
  await capture('teach-offline-empty');
});

defineScreenshots('refused student', async ({ app, launch, capture }) => {
  const teach = await openRoster({ app, launch }, [{ displayName: 'Zara' }]);
  await refuseNextCall(app, 'addStudent', {
    status: 403,
    error: { status: 'PERMISSION_DENIED', message: 'addStudent was refused' },
  });
  await app.pressControl('Add student');
  await app.fillField('Student’s name', 'Ben');
  await app.pressInSheet('Create invite');
  await app.getText('Not saved').waitFor();
  await teach.getStudent('Ben').waitFor({ state: 'hidden' });
  await capture('teach-refused');
});
