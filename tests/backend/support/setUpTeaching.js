import { randomUUID } from 'node:crypto';
import { acceptInvite } from '../../../functions/teaching/joining';
import { addStudent } from '../../../functions/teaching/roster';
import { copyLessonResult, syncAssignment } from '../../../functions/teaching/triggers';
import { BUILT_IN_LESSON_ID, createLesson } from './documentFixtures';
import { createProgress } from './serverFixtures';
import { setUpServer } from './setUpServer';

/** Extends setUpServer with a new Premium `teacher` and a new `learner` without a plan for each test. */
export function setUpTeaching() {
  const server = setUpServer();
  const getReference = (path) => server.services.firestore.doc(path);

  const teaching = {
    server,
    teacher: null,
    learner: null,
    setPlan: ({ uid }, entitlement) => getReference(`entitlements/${uid}`).set(entitlement),
    async createTeacher(properties) {
      const caller = await server.createCaller(properties);
      await teaching.setPlan(caller, { tier: 'lifetime', expiresAt: null });
      return caller;
    },
    readStudent: (studentId) => server.readDocument(`students/${studentId}`),
    readAssignment: ({ studentId, lessonId }) =>
      server.readDocument(`assignments/${studentId}_${lessonId}`),
    readReaderIds: async (lessonId) =>
      (await server.readDocument(`lessons/${lessonId}`)).readerIds ?? [],

    async inviteStudent(caller = teaching.teacher) {
      const studentId = randomUUID();
      await server.call(addStudent, {
        caller,
        data: { studentId, displayName: 'Leo', teacherName: 'Maya' },
      });
      return { studentId, code: (await teaching.readStudent(studentId)).inviteCode };
    },
    acceptCode: (code, caller = teaching.learner) =>
      server.call(acceptInvite, { caller, data: { code } }),
    async enrolStudent({ teacher, learner } = {}) {
      const invite = await teaching.inviteStudent(teacher);
      await teaching.acceptCode(invite.code, learner);
      return invite;
    },
    async publishLesson({ uid } = teaching.teacher) {
      const lessonId = `${uid}_1`;
      await getReference(`lessons/${lessonId}`).set(createLesson({ authorId: uid }));
      return lessonId;
    },

    /** Writes an assignment as the app does. Its trigger does not run. */
    async writeAssignment(studentId, lessonId = BUILT_IN_LESSON_ID) {
      const { teacherId } = await teaching.readStudent(studentId);
      const assignment = { teacherId, studentId, lessonId, dueDate: null, createdAt: new Date() };
      await getReference(`assignments/${studentId}_${lessonId}`).set(assignment);
      return assignment;
    },
    async assignLesson(studentId, lessonId) {
      const assignment = await teaching.writeAssignment(studentId, lessonId);
      await syncAssignment({ after: assignment }, server.services);
      return assignment;
    },
    /** Writes the learner's progress and runs its trigger. */
    async recordProgress(overrides) {
      const progress = createProgress(teaching.learner.uid, {
        lessonId: BUILT_IN_LESSON_ID,
        ...overrides,
      });
      await getReference(`lessonProgress/${progress.userId}_${progress.lessonId}`).set(progress);
      await copyLessonResult({ after: progress }, server.services);
      return progress;
    },
  };

  beforeEach(async () => {
    [teaching.teacher, teaching.learner] = await Promise.all([
      teaching.createTeacher(),
      server.createCaller(),
    ]);
  });
  return teaching;
}
