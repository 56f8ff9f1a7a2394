import { claimEmailAccount } from '../../../../functions/accounts/claimAccount';
import { deleteAccount } from '../../../../functions/accounts/deleteAccount';
import { leaveTeacher } from '../../../../functions/teaching/removal';
import { syncAssignment } from '../../../../functions/teaching/triggers';
import { createEmail, getOutcome } from '../../support/serverFixtures';
import { setUpTeaching } from '../../support/setUpTeaching';

const COLLECTION_NAMES = ['students', 'invites', 'assignments', 'lessons'];

const teaching = setUpTeaching();
const { server, readAssignment, readStudent } = teaching;
let assignment;

async function listDocumentsWithUid({ uid }) {
  const collections = await Promise.all(COLLECTION_NAMES.map(server.readCollection));
  return collections.flat().filter((document) => Object.values(document).flat().includes(uid));
}

async function assignAndPassLesson() {
  const { studentId } = await teaching.enrolStudent();
  assignment = await teaching.assignLesson(studentId, await teaching.publishLesson());
  await teaching.recordProgress({ lessonId: assignment.lessonId });
}

describe("deleting a teacher's account", () => {
  const deleteTeacher = () => server.call(deleteAccount, { caller: teaching.teacher });
  beforeEach(assignAndPassLesson);

  it('leaves no teaching document, also after a late trigger', async () => {
    await deleteTeacher();
    await syncAssignment({ after: assignment }, server.services);
    expect(await listDocumentsWithUid(teaching.teacher)).toEqual([]);
  });

  it('makes an open invite unknown', async () => {
    const { code } = await teaching.inviteStudent();
    await deleteTeacher();
    expect(await getOutcome(teaching.acceptCode(code))).toBe('invite-unknown');
  });

  it("keeps the student's other teacher", async () => {
    const { studentId } = await teaching.enrolStudent({ teacher: await teaching.createTeacher() });
    await deleteTeacher();
    expect(await readStudent(studentId)).toMatchObject({ status: 'joined' });
  });
});

describe("deleting a student's account", () => {
  const deleteLearner = () => server.call(deleteAccount, { caller: teaching.learner });
  beforeEach(assignAndPassLesson);

  it('leaves no teaching document with their uid', async () => {
    await deleteLearner();
    expect(await listDocumentsWithUid(teaching.learner)).toEqual([]);
  });

  it('shows the teacher that they left, without their results', async () => {
    await deleteLearner();
    expect(await readStudent(assignment.studentId)).toMatchObject({
      status: 'removed',
      removedBy: 'student',
    });
    expect(await readAssignment(assignment)).toBeUndefined();
  });

  it('deletes the results that a previous teacher holds', async () => {
    await server.call(leaveTeacher, {
      caller: teaching.learner,
      data: { studentId: assignment.studentId },
    });
    await deleteLearner();
    expect(await readAssignment(assignment)).toBeUndefined();
  });
});

describe('replacing an unverified account', () => {
  const claimAccount = ({ email }) => claimEmailAccount(email, null, server.services);

  it("moves a teacher's roster to the new uid", async () => {
    teaching.teacher = await teaching.createTeacher({ email: createEmail() });
    await assignAndPassLesson();
    expect(await listDocumentsWithUid(await claimAccount(teaching.teacher))).toHaveLength(
      COLLECTION_NAMES.length,
    );
  });

  it('keeps the roster when it is repeated after a failure', async () => {
    teaching.teacher = await teaching.createTeacher({ email: createEmail() });
    await assignAndPassLesson();
    jest.spyOn(server.services.auth, 'deleteUser').mockRejectedValueOnce(new Error('unavailable'));
    await expect(claimAccount(teaching.teacher)).rejects.toThrow('unavailable');
    const { uid } = await claimAccount(teaching.teacher);
    expect(await readStudent(assignment.studentId)).toMatchObject({
      teacherId: uid,
      status: 'joined',
    });
  });

  it('does not join the new uid to the teacher of the previous one', async () => {
    teaching.learner = await server.createCaller({ email: createEmail() });
    await assignAndPassLesson();
    await claimAccount(teaching.learner);
    expect(await readStudent(assignment.studentId)).toMatchObject({
      status: 'removed',
      userId: null,
    });
  });
});
