import {
  copyLessonResult,
  restoreLessonReaders,
  syncAssignment,
} from '../../../../functions/teaching/triggers';
import { SECOND_LESSON_ID } from '../../support/documentFixtures';
import { setUpTeaching } from '../../support/setUpTeaching';

const teaching = setUpTeaching();
const { server, assignLesson, readAssignment, readReaderIds, recordProgress } = teaching;
let studentId;

const getReference = ({ lessonId }) =>
  server.services.firestore.doc(`assignments/${studentId}_${lessonId}`);

beforeEach(async () => {
  ({ studentId } = await teaching.enrolStudent());
});

describe('a new assignment', () => {
  it('starts as assigned to the joined user', async () => {
    expect(await readAssignment(await assignLesson(studentId))).toMatchObject({
      studentUserId: teaching.learner.uid,
      status: 'assigned',
      bestScore: null,
      attempts: 0,
      completedAt: null,
      lastActivityAt: null,
    });
  });

  it('has no user while its student is invited', async () => {
    const invite = await teaching.inviteStudent();
    expect(await readAssignment(await assignLesson(invite.studentId))).toMatchObject({
      studentUserId: null,
      status: 'assigned',
    });
  });

  it('counts an earlier pass', async () => {
    await recordProgress({ bestScore: 90 });
    expect(await readAssignment(await assignLesson(studentId))).toMatchObject({
      status: 'completed',
      bestScore: 90,
    });
  });

  it('gets a result that arrived before its own trigger', async () => {
    const assignment = await teaching.writeAssignment(studentId);
    await recordProgress();
    await syncAssignment({ after: assignment }, server.services);
    expect(await readAssignment(assignment)).toMatchObject({ status: 'completed' });
  });
});

describe('a result', () => {
  let assignment;
  beforeEach(async () => {
    assignment = await assignLesson(studentId);
  });

  it.each([
    [
      'an opened lesson',
      { bestScore: 0, attempts: 0, completedAt: null },
      { status: 'in_progress', bestScore: null },
    ],
    [
      'a failed attempt',
      { bestScore: 0, attempts: 1, completedAt: null },
      { status: 'in_progress', bestScore: 0, attempts: 1 },
    ],
    [
      'a pass that arrives late',
      { bestScore: 90, attempts: 2, completedAt: 5000, updatedAt: 6000 },
      { status: 'completed', bestScore: 90, attempts: 2, completedAt: 5000, lastActivityAt: 6000 },
    ],
  ])('is copied for %s', async (description, progress, expectedFields) => {
    await recordProgress(progress);
    expect(await readAssignment(assignment)).toMatchObject(expectedFields);
  });

  it.each([NaN, Infinity, -1, 4e12])("has the server's time in place of %d", async (timeMs) => {
    await recordProgress({ completedAt: timeMs });
    const { completedAt } = await readAssignment(assignment);
    expect(completedAt).toBeGreaterThanOrEqual(server.services.getNowMs());
    expect(completedAt).toBeLessThanOrEqual(Date.now());
  });

  it('reaches each teacher who assigned the lesson', async () => {
    const other = await teaching.enrolStudent({ teacher: await teaching.createTeacher() });
    const otherAssignment = await assignLesson(other.studentId);
    await recordProgress();
    expect(await Promise.all([assignment, otherAssignment].map(readAssignment))).toMatchObject([
      { status: 'completed' },
      { status: 'completed' },
    ]);
  });

  it('changes nothing that the teacher reads if its lesson is not assigned', async () => {
    const readRecords = () =>
      Promise.all([teaching.readStudent(studentId), server.readCollection('assignments')]);
    const expectedRecords = await readRecords();
    await recordProgress({ lessonId: SECOND_LESSON_ID });
    expect(await readRecords()).toEqual(expectedRecords);
  });

  it('is unchanged by repeated and outdated events', async () => {
    const outdatedProgress = await recordProgress({ bestScore: 40, completedAt: null });
    await recordProgress({ bestScore: 90, attempts: 2 });
    const { updateTime } = await getReference(assignment).get();
    await copyLessonResult({ after: outdatedProgress }, server.services);
    await syncAssignment({ after: assignment }, server.services);
    expect((await getReference(assignment).get()).updateTime).toEqual(updateTime);
  });
});

describe("the readers of a teacher's lesson", () => {
  let lessonId;
  let assignment;
  beforeEach(async () => {
    lessonId = await teaching.publishLesson();
    assignment = await assignLesson(studentId, lessonId);
  });

  async function withdrawAssignment() {
    await getReference(assignment).delete();
    await syncAssignment({ before: assignment }, server.services);
  }

  it('include every student of a class whose triggers run at once', async () => {
    const learners = await Promise.all(Array.from({ length: 5 }, () => server.createCaller()));
    const assignments = [];
    for (const learner of learners)
      assignments.push(
        await teaching.writeAssignment(
          (await teaching.enrolStudent({ learner })).studentId,
          lessonId,
        ),
      );
    await Promise.all(assignments.map((after) => syncAssignment({ after }, server.services)));
    expect(new Set(await readReaderIds(lessonId))).toEqual(
      new Set([teaching.learner, ...learners].map(({ uid }) => uid)),
    );
  });

  it('lose a student whose assignment is deleted', async () => {
    await withdrawAssignment();
    expect(await readReaderIds(lessonId)).toEqual([]);
  });

  it('ignore a creation event that arrives after the deletion', async () => {
    await withdrawAssignment();
    await syncAssignment({ after: assignment }, server.services);
    expect(await readReaderIds(lessonId)).toEqual([]);
    expect(await readAssignment(assignment)).toBeUndefined();
  });

  it('ignore a deletion event that arrives after the lesson is assigned again', async () => {
    await syncAssignment({ before: assignment }, server.services);
    expect(await readReaderIds(lessonId)).toEqual([teaching.learner.uid]);
  });

  it('are restored when the lesson is deleted and published again', async () => {
    await teaching.publishLesson();
    await restoreLessonReaders({ id: lessonId }, server.services);
    expect(await readReaderIds(lessonId)).toEqual([teaching.learner.uid]);
  });

  it('do not recreate a deleted lesson', async () => {
    await server.services.firestore.doc(`lessons/${lessonId}`).delete();
    await restoreLessonReaders({ id: lessonId }, server.services);
    await withdrawAssignment();
    expect(await server.readDocument(`lessons/${lessonId}`)).toBeUndefined();
  });
});
