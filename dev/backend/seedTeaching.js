import { addDays, format } from 'date-fns';
import { randomUUID } from 'node:crypto';
import { COURSE_LESSONS } from '../../src/constants/curriculum';
import { getAdminFirestore } from './adminFirestore';
import { callFunction, signInWithPassword } from './backendClient';
import { TEST_LOGINS } from './testLogins';

const TEACHER_NAME = 'Maya';
const JOIN_DAY_OFFSET = -21;
const ASSIGNMENT_DURATION_DAYS = 10;
// A day offset counts from today. These are the due dates of the first five lessons of the course.
const DUE_DAY_OFFSETS = [-10, -5, -1, 3, 7];

// One `[bestScore, attempts, dayOffset]` for each lesson that the student has attempted.
const SAMPLE_RESULTS_BY_NAME = {
  Leo: [
    [80, 3, -11],
    [80, 2, -6],
    [56, 2, -3],
  ],
  Priya: [
    [100, 1, -13],
    [90, 1, -10],
    [100, 1, -5],
    [90, 2, -2],
    [100, 1, 0],
  ],
  Sam: [
    [90, 1, -10],
    [80, 2, -5],
    [100, 1, -2],
    [82, 3, 0],
  ],
  Noor: [
    [80, 2, -8],
    [90, 1, -3],
    [82, 2, -1],
  ],
};

const getTimeMs = (dayOffset) => addDays(Date.now(), dayOffset).getTime();

function createResult([bestScore, attempts, dayOffset], { passScore }) {
  const lastActivityAt = getTimeMs(dayOffset);
  const hasPassed = bestScore >= passScore;
  return {
    status: hasPassed ? 'completed' : 'in_progress',
    bestScore,
    attempts,
    completedAt: hasPassed ? lastActivityAt : null,
    lastActivityAt,
  };
}

/** Assigns the first lessons of the course. The trigger fills in whatever `results` omits. */
function seedAssignments({ teacherId, studentId, dueDayOffsets, results = [] }) {
  const firestore = getAdminFirestore();
  const batch = firestore.batch();
  dueDayOffsets.forEach((dayOffset, index) => {
    const lesson = COURSE_LESSONS[index];
    batch.set(firestore.doc(`assignments/${studentId}_${lesson.id}`), {
      teacherId,
      studentId,
      lessonId: lesson.id,
      dueDate: format(getTimeMs(dayOffset), 'yyyy-MM-dd'),
      createdAt: new Date(getTimeMs(dayOffset - ASSIGNMENT_DURATION_DAYS)),
      ...(results[index] && createResult(results[index], lesson)),
    });
  });
  return batch.commit();
}

/** Writes a joined student who has results but no account. */
async function seedSampleStudent(teacherId, [displayName, results]) {
  const studentId = randomUUID();
  const joinedAt = getTimeMs(JOIN_DAY_OFFSET);
  await getAdminFirestore()
    .doc(`students/${studentId}`)
    .set({
      teacherId,
      teacherName: TEACHER_NAME,
      displayName,
      status: 'joined',
      userId: `sample${displayName}`,
      inviteCode: null,
      inviteExpiresAt: null,
      createdAt: new Date(joinedAt),
      joinedAt,
      removedBy: null,
    });
  await seedAssignments({ teacherId, studentId, dueDayOffsets: DUE_DAY_OFFSETS, results });
}

async function inviteStudent(displayName, idToken) {
  const studentId = randomUUID();
  await callFunction('addStudent', { studentId, displayName, teacherName: TEACHER_NAME }, idToken);
  return getAdminFirestore().doc(`students/${studentId}`).get();
}

const signInAs = (email) => signInWithPassword(TEST_LOGINS.find((login) => login.email === email));

/** Gives the Premium login a roster, on which the Free login is a student with two lessons to do. */
export async function seedTeaching() {
  const [teacherToken, learnerToken] = await Promise.all(
    ['premium@strumcue.test', 'free@strumcue.test'].map(signInAs),
  );
  await inviteStudent('Ben', teacherToken);
  const student = await inviteStudent('Alex', teacherToken);
  const { teacherId, inviteCode } = student.data();
  await callFunction('acceptInvite', { code: inviteCode }, learnerToken);
  await Promise.all([
    seedAssignments({ teacherId, studentId: student.id, dueDayOffsets: [2, 9] }),
    ...Object.entries(SAMPLE_RESULTS_BY_NAME).map((entry) => seedSampleStudent(teacherId, entry)),
  ]);
}
