import { DAY_MS, HOUR_MS } from '../../../../functions/shared/durations';
import { acceptInvite, previewInvite } from '../../../../functions/teaching/joining';
import { getOutcome } from '../../support/serverFixtures';
import { setUpTeaching } from '../../support/setUpTeaching';

const UNKNOWN_CODE = 'AAAAAAAA';

const teaching = setUpTeaching();
const { server, acceptCode, readStudent } = teaching;
let studentId;
let code;

beforeEach(async () => {
  ({ studentId, code } = await teaching.inviteStudent());
});

it('previews the two names without joining', async () => {
  expect(await server.call(previewInvite, { caller: teaching.learner, data: { code } })).toEqual({
    teacherName: 'Maya',
    studentName: 'Leo',
  });
  expect(await readStudent(studentId)).toMatchObject({ status: 'invited' });
});

it('joins a user without a plan and clears the code', async () => {
  expect(await acceptCode(code)).toEqual({ studentId, teacherName: 'Maya' });
  expect(await readStudent(studentId)).toMatchObject({
    status: 'joined',
    userId: teaching.learner.uid,
    joinedAt: server.services.getNowMs(),
    inviteCode: null,
  });
});

it('grants the lessons that were assigned before the join', async () => {
  const assignment = await teaching.assignLesson(studentId, await teaching.publishLesson());
  await acceptCode(code);
  expect(await teaching.readAssignment(assignment)).toMatchObject({
    studentUserId: teaching.learner.uid,
  });
  expect(await teaching.readReaderIds(assignment.lessonId)).toEqual([teaching.learner.uid]);
});

it('counts a pass from before the join', async () => {
  const assignment = await teaching.assignLesson(studentId);
  await teaching.recordProgress({ bestScore: 90 });
  await acceptCode(code);
  expect(await teaching.readAssignment(assignment)).toMatchObject({
    status: 'completed',
    bestScore: 90,
  });
});

it('gives one join to two users who redeem one code at once', async () => {
  const callers = [teaching.learner, await server.createCaller()];
  const outcomes = await Promise.all(callers.map((caller) => getOutcome(acceptCode(code, caller))));
  expect([...outcomes].sort()).toEqual(['accepted', 'invite-used']);
  expect(await readStudent(studentId)).toMatchObject({
    userId: callers[outcomes.indexOf('accepted')].uid,
  });
});

it('gives one join to a user who redeems two codes of one teacher at once', async () => {
  const codes = [code, (await teaching.inviteStudent()).code];
  const outcomes = await Promise.all(codes.map((candidate) => getOutcome(acceptCode(candidate))));
  expect(outcomes.sort()).toEqual(['accepted', 'already-joined']);
});

describe.each([
  ['previewInvite', previewInvite],
  ['acceptInvite', acceptInvite],
])('%s', (name, handleCall) => {
  const submitCode = (submittedCode, request) =>
    getOutcome(
      server.call(handleCall, {
        caller: teaching.learner,
        data: { code: submittedCode },
        ...request,
      }),
    );

  it('accepts lower case', async () => {
    expect(await submitCode(code.toLowerCase())).toBe('accepted');
  });

  it('accepts a repeat by the user who joined', async () => {
    await acceptCode(code);
    expect(await submitCode(code)).toBe('accepted');
  });

  it('accepts a student of another teacher', async () => {
    await teaching.enrolStudent({ teacher: await teaching.createTeacher() });
    expect(await submitCode(code)).toBe('accepted');
  });

  it.each([UNKNOWN_CODE, '', 'AAAA/AAA'])('refuses %j as unknown', async (unknownCode) => {
    expect(await submitCode(unknownCode)).toBe('invite-unknown');
  });

  it('refuses a code after 14 days', async () => {
    server.advanceClock(14 * DAY_MS);
    expect(await submitCode(code)).toBe('invite-expired');
  });

  it('refuses a code that another user has used', async () => {
    await acceptCode(code, await server.createCaller());
    expect(await submitCode(code)).toBe('invite-used');
  });

  it('refuses the teacher', async () => {
    expect(await submitCode(code, { caller: teaching.teacher })).toBe('invite-own');
  });

  it('refuses a student of the same teacher', async () => {
    await teaching.enrolStudent();
    expect(await submitCode(code)).toBe('already-joined');
  });

  it('refuses a signed-out caller', async () => {
    expect(await submitCode(code, { caller: null })).toBe('sign-in-required');
  });

  describe.each([
    ['inviteGuessesPerUser', () => ({ ipAddress: '192.0.2.2' })],
    ['inviteGuessesPerAddress', async () => ({ caller: await server.createCaller() })],
  ])('with %s at 1', (limitName, createOtherRequest) => {
    beforeEach(() => {
      server.services.rateLimits[limitName] = { maxCount: 1, windowMs: HOUR_MS };
    });

    it('refuses a valid code after a wrong guess', async () => {
      await submitCode(UNKNOWN_CODE, await createOtherRequest());
      expect(await submitCode(code)).toBe('rate-limited');
    });

    it('accepts it again after the window', async () => {
      await submitCode(UNKNOWN_CODE);
      server.advanceClock(HOUR_MS);
      expect(await submitCode(code)).toBe('accepted');
    });

    it('does not count a valid code', async () => {
      await submitCode(code);
      expect(await submitCode(code)).toBe('accepted');
    });
  });
});

it('counts wrong guesses that arrive at once', async () => {
  server.services.rateLimits.inviteGuessesPerUser = { maxCount: 1, windowMs: HOUR_MS };
  const outcomes = await Promise.all(
    [UNKNOWN_CODE, 'BBBBBBBB'].map((guess) => getOutcome(acceptCode(guess))),
  );
  expect(outcomes.sort()).toEqual(['invite-unknown', 'rate-limited']);
});
