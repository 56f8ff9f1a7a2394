import { randomUUID } from 'node:crypto';
import {
  awardAssignmentPoints,
  awardLessonPoints,
} from '../../../../functions/members/lessonPoints';
import { createMemberFixtures } from '../../support/createMemberFixtures';
import { BUILT_IN_LESSON_ID } from '../../support/documentFixtures';
import { setUpServer } from '../../support/setUpServer';

const server = setUpServer();
const {
  createMember,
  createPremiumCaller,
  deleteDocument,
  readProfile,
  requestHandle,
  storeDocument,
  storeProgress,
} = createMemberFixtures(server);

const readPoints = async (caller) => (await readProfile(caller)).points;
const deliverProgress = (progress) => awardLessonPoints({ after: progress }, server.services);
const recordAttempt = async (caller, fields) =>
  deliverProgress(await storeProgress(caller, fields));

async function storeLesson({ authorId = 'teacher', passScore = 60 } = {}) {
  const lessonId = `${authorId}_${randomUUID()}`;
  await storeDocument(`lessons/${lessonId}`, { authorId, passScore });
  return lessonId;
}

async function assignLesson({ uid }, lessonId) {
  const assignment = await storeDocument(`assignments/${uid}_${lessonId}`, {
    studentUserId: uid,
    lessonId,
  });
  await awardAssignmentPoints({ after: assignment }, server.services);
}

describe('a built-in lesson', () => {
  it.each([
    [79, 0],
    [80, 10],
  ])('with bestScore %i earns %i points', async (bestScore, expectedPoints) => {
    const member = await createMember();
    await recordAttempt(member, { bestScore });
    expect(await readPoints(member)).toBe(expectedPoints);
  });

  it('earns nothing for a retry', async () => {
    const member = await createMember();
    await recordAttempt(member);
    await recordAttempt(member, { bestScore: 100, attempts: 2 });
    expect(await readPoints(member)).toBe(10);
  });

  it('earns once for concurrent deliveries of one event', async () => {
    const member = await createMember();
    const progress = await storeProgress(member);
    await Promise.all([deliverProgress(progress), deliverProgress(progress)]);
    expect(await readPoints(member)).toBe(10);
  });

  it('earns once if it is also assigned', async () => {
    const member = await createMember();
    await recordAttempt(member);
    await assignLesson(member, BUILT_IN_LESSON_ID);
    expect(await readPoints(member)).toBe(10);
  });
});

describe('a custom lesson', () => {
  it.each([
    [59, 0],
    [60, 10],
  ])('with passScore 60 and bestScore %i earns %i points', async (bestScore, expectedPoints) => {
    const [member, lessonId] = [await createMember(), await storeLesson()];
    await assignLesson(member, lessonId);
    await recordAttempt(member, { lessonId, bestScore });
    expect(await readPoints(member)).toBe(expectedPoints);
  });

  it('earns nothing without an assignment', async () => {
    const member = await createMember();
    await recordAttempt(member, { lessonId: await storeLesson() });
    expect(await readPoints(member)).toBe(0);
  });

  it('earns when the assignment arrives after the pass', async () => {
    const [member, lessonId] = [await createMember(), await storeLesson()];
    await recordAttempt(member, { lessonId });
    await assignLesson(member, lessonId);
    expect(await readPoints(member)).toBe(10);
  });

  it('earns its author nothing', async () => {
    const member = await createMember();
    const lessonId = await storeLesson({ authorId: member.uid });
    await recordAttempt(member, { lessonId });
    await assignLesson(member, lessonId);
    expect(await readPoints(member)).toBe(0);
  });

  it('earns nothing before an attempt if passScore is 0', async () => {
    const [member, lessonId] = [await createMember(), await storeLesson({ passScore: 0 })];
    await recordAttempt(member, { lessonId, bestScore: 0, attempts: 0 });
    await assignLesson(member, lessonId);
    expect(await readPoints(member)).toBe(0);
  });
});

describe('before a handle is claimed', () => {
  it('creates no profile', async () => {
    const caller = await createPremiumCaller();
    await recordAttempt(caller);
    expect(await readProfile(caller)).toBeUndefined();
  });

  it('keeps an award whose assignment is deleted afterwards', async () => {
    const [caller, lessonId] = [await createPremiumCaller(), await storeLesson()];
    await assignLesson(caller, lessonId);
    await recordAttempt(caller, { lessonId });
    await deleteDocument(`assignments/${caller.uid}_${lessonId}`);
    await requestHandle(caller);
    expect(await readPoints(caller)).toBe(10);
  });

  it('counts all 48 lessons whose progress no trigger has seen', async () => {
    const caller = await createPremiumCaller();
    const lessonIds = Array.from(
      { length: 48 },
      (_, index) => BUILT_IN_LESSON_ID.slice(0, -2) + String(index + 1).padStart(2, '0'),
    );
    await Promise.all(lessonIds.map((lessonId) => storeProgress(caller, { lessonId })));
    await requestHandle(caller);
    expect(await readPoints(caller)).toBe(480);
  });

  it('counts once a pass whose trigger runs during the claim', async () => {
    const caller = await createPremiumCaller();
    const progress = await storeProgress(caller);
    await Promise.all([requestHandle(caller), deliverProgress(progress)]);
    expect(await readPoints(caller)).toBe(10);
  });
});
