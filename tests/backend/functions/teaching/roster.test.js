import { randomUUID } from 'node:crypto';
import { DAY_MS } from '../../../../functions/shared/durations';
import { removeStudent } from '../../../../functions/teaching/removal';
import { addStudent, MAX_STUDENT_COUNT, renewInvite } from '../../../../functions/teaching/roster';
import { createStudent } from '../../support/documentFixtures';
import { getOutcome } from '../../support/serverFixtures';
import { setUpTeaching } from '../../support/setUpTeaching';

const LOCKED_ENTITLEMENTS = [
  { tier: 'free', expiresAt: null },
  { tier: 'pro', expiresAt: 4e12 },
  { tier: 'premium', expiresAt: 1000 },
];

const teaching = setUpTeaching();
const { server, inviteStudent, readStudent, acceptCode } = teaching;

const requestAddition = (overrides, caller = teaching.teacher) =>
  server.call(addStudent, {
    caller,
    data: { studentId: randomUUID(), displayName: 'Leo', teacherName: 'Maya', ...overrides },
  });
const requestRenewal = (studentId, caller = teaching.teacher) =>
  server.call(renewInvite, { caller, data: { studentId } });
const requestRemoval = (studentId) =>
  server.call(removeStudent, { caller: teaching.teacher, data: { studentId } });

describe('addStudent', () => {
  it('creates an invited student with a code that lasts 14 days', async () => {
    const { studentId } = await inviteStudent();
    expect(await readStudent(studentId)).toMatchObject({
      teacherId: teaching.teacher.uid,
      teacherName: 'Maya',
      displayName: 'Leo',
      status: 'invited',
      userId: null,
      inviteCode: expect.stringMatching(/^[A-HJ-NP-Z2-9]{8}$/),
      inviteExpiresAt: server.services.getNowMs() + 14 * DAY_MS,
    });
  });

  it('keeps the code when it is repeated', async () => {
    const { studentId, code } = await inviteStudent();
    await requestAddition({ studentId });
    expect(await readStudent(studentId)).toMatchObject({ inviteCode: code });
  });

  it('does not restore a removed student when it is repeated', async () => {
    const { studentId } = await inviteStudent();
    await requestRemoval(studentId);
    await requestAddition({ studentId });
    expect(await readStudent(studentId)).toMatchObject({ status: 'removed' });
  });

  it("refuses the id of another teacher's student", async () => {
    const { studentId } = await inviteStudent(await teaching.createTeacher());
    expect(await getOutcome(requestAddition({ studentId }))).toBe('student-unknown');
  });

  it.each(LOCKED_ENTITLEMENTS)('refuses the Entitlement %j', async (entitlement) => {
    await teaching.setPlan(teaching.teacher, entitlement);
    expect(await getOutcome(requestAddition())).toBe('premium-required');
  });

  it.each([
    { studentId: 'a/b' },
    { displayName: ' ' },
    { displayName: 'a'.repeat(61) },
    { teacherName: 'Maya\u202E' },
    { teacherName: null },
  ])('refuses %j', async (overrides) => {
    expect(await getOutcome(requestAddition(overrides))).toBe('invalid-request');
  });

  it('refuses a full roster until a student is removed', async () => {
    const { studentId } = await inviteStudent();
    const { firestore } = server.services;
    const batch = firestore.batch();
    for (let index = 1; index < MAX_STUDENT_COUNT; index += 1)
      batch.set(
        firestore.collection('students').doc(),
        createStudent({ teacherId: teaching.teacher.uid }),
      );
    await batch.commit();
    expect(await getOutcome(requestAddition())).toBe('roster-full');
    await requestRemoval(studentId);
    expect(await getOutcome(requestAddition())).toBe('accepted');
  });
});

describe('renewInvite', () => {
  it('replaces an expired code with one that lasts 14 days', async () => {
    const { studentId } = await inviteStudent();
    server.advanceClock(20 * DAY_MS);
    const { inviteCode } = await requestRenewal(studentId);
    server.advanceClock(14 * DAY_MS - 1);
    expect(await acceptCode(inviteCode)).toMatchObject({ studentId });
  });

  it('expires the previous code', async () => {
    const { studentId, code } = await inviteStudent();
    await requestRenewal(studentId);
    expect(await getOutcome(acceptCode(code))).toBe('invite-expired');
  });

  it('refuses a joined student', async () => {
    const { studentId } = await teaching.enrolStudent();
    expect(await getOutcome(requestRenewal(studentId))).toBe('already-joined');
  });

  it('refuses a removed student', async () => {
    const { studentId } = await inviteStudent();
    await requestRemoval(studentId);
    expect(await getOutcome(requestRenewal(studentId))).toBe('student-unknown');
  });

  it('refuses another teacher', async () => {
    const { studentId } = await inviteStudent();
    expect(await getOutcome(requestRenewal(studentId, await teaching.createTeacher()))).toBe(
      'student-unknown',
    );
  });

  it.each(LOCKED_ENTITLEMENTS)('refuses the Entitlement %j', async (entitlement) => {
    const { studentId } = await inviteStudent();
    await teaching.setPlan(teaching.teacher, entitlement);
    expect(await getOutcome(requestRenewal(studentId))).toBe('premium-required');
  });
});
