import { leaveTeacher, removeStudent } from '../../../../functions/teaching/removal';
import { syncAssignment } from '../../../../functions/teaching/triggers';
import { getOutcome } from '../../support/serverFixtures';
import { setUpTeaching } from '../../support/setUpTeaching';

const teaching = setUpTeaching();
const { server, acceptCode, readAssignment, readReaderIds, readStudent } = teaching;
let studentId;
let code;
let lessonId;

const requestRemoval = () =>
  server.call(removeStudent, { caller: teaching.teacher, data: { studentId } });
const requestLeaving = () =>
  server.call(leaveTeacher, { caller: teaching.learner, data: { studentId } });

async function expectNoAccess() {
  expect(await readStudent(studentId)).toMatchObject({ status: 'removed', userId: null });
  expect(await readAssignment({ studentId, lessonId })).toMatchObject({ studentUserId: null });
  expect(await readReaderIds(lessonId)).toEqual([]);
}

beforeEach(async () => {
  ({ studentId, code } = await teaching.inviteStudent());
  lessonId = await teaching.publishLesson();
});

describe.each([
  ['teacher', requestRemoval],
  ['student', requestLeaving],
])('removal by the %s', (role, endAccess) => {
  beforeEach(async () => {
    await acceptCode(code);
    await teaching.assignLesson(studentId, lessonId);
  });

  it('ends access without a trigger', async () => {
    await endAccess();
    await expectNoAccess();
  });

  it('writes the student, the assignment and the lesson in one commit', async () => {
    await endAccess();
    const { firestore } = server.services;
    const paths = [
      `students/${studentId}`,
      `assignments/${studentId}_${lessonId}`,
      `lessons/${lessonId}`,
    ];
    const snapshots = await firestore.getAll(...paths.map((path) => firestore.doc(path)));
    expect(new Set(snapshots.map(({ updateTime }) => updateTime.valueOf())).size).toBe(1);
  });

  it('keeps removedBy through later requests', async () => {
    await endAccess();
    await requestRemoval();
    await requestLeaving();
    expect(await readStudent(studentId)).toMatchObject({ removedBy: role });
  });

  it('keeps earlier results and copies no later one', async () => {
    await teaching.recordProgress({ lessonId, bestScore: 80 });
    await endAccess();
    await teaching.recordProgress({ lessonId, bestScore: 100 });
    expect(await readAssignment({ studentId, lessonId })).toMatchObject({ bestScore: 80 });
  });

  it("keeps access to another teacher's lesson", async () => {
    const teacher = await teaching.createTeacher();
    const otherLessonId = await teaching.publishLesson(teacher);
    await teaching.assignLesson(
      (await teaching.enrolStudent({ teacher })).studentId,
      otherLessonId,
    );
    await endAccess();
    expect(await readReaderIds(otherLessonId)).toEqual([teaching.learner.uid]);
  });

  it('refuses the used code afterwards', async () => {
    await endAccess();
    expect(await getOutcome(acceptCode(code))).toBe('invite-used');
  });

  it('allows a join with a new invite', async () => {
    await endAccess();
    expect(await getOutcome(teaching.enrolStudent())).toBe('accepted');
  });
});

it('allows a teacher whose plan expired', async () => {
  await teaching.setPlan(teaching.teacher, { tier: 'premium', expiresAt: 1000 });
  await requestRemoval();
  expect(await readStudent(studentId)).toMatchObject({ status: 'removed' });
});

it("expires an invited student's code", async () => {
  await requestRemoval();
  expect(await getOutcome(acceptCode(code))).toBe('invite-expired');
});

it.each([
  ['removeStudent', removeStudent],
  ['leaveTeacher', leaveTeacher],
])('ignores %s from another user', async (name, handleCall) => {
  await acceptCode(code);
  await server.call(handleCall, { caller: await teaching.createTeacher(), data: { studentId } });
  expect(await readStudent(studentId)).toMatchObject({ status: 'joined' });
});

it('ends access to a lesson whose deletion event is still pending', async () => {
  await acceptCode(code);
  await teaching.assignLesson(studentId, lessonId);
  await server.services.firestore.doc(`assignments/${studentId}_${lessonId}`).delete();
  await requestRemoval();
  expect(await readReaderIds(lessonId)).toEqual([]);
});

it('is not undone by a late trigger', async () => {
  await acceptCode(code);
  const assignment = await teaching.writeAssignment(studentId, lessonId);
  await requestRemoval();
  await syncAssignment({ after: assignment }, server.services);
  await expectNoAccess();
});

it('ends access when it races with a trigger', async () => {
  await acceptCode(code);
  const assignment = await teaching.writeAssignment(studentId, lessonId);
  await Promise.all([requestRemoval(), syncAssignment({ after: assignment }, server.services)]);
  await expectNoAccess();
});

it('ends access when it races with a join', async () => {
  await teaching.assignLesson(studentId, lessonId);
  await Promise.all([getOutcome(acceptCode(code)), requestRemoval()]);
  await expectNoAccess();
});
