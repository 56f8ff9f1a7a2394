import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteField, serverTimestamp } from 'firebase/firestore';
import {
  BUILT_IN_LESSON_ID,
  createLesson,
  createStudent,
  STUDENT_ID,
} from '../support/documentFixtures';
import { LOCKED_PLANS, omitField, PREMIUM_PLANS, setUpRules } from '../support/setUpRules';

const STUDENT_PATH = `students/${STUDENT_ID}`;
const PATH = `assignments/${STUDENT_ID}_${BUILT_IN_LESSON_ID}`;
const ASSIGNMENT = {
  teacherId: 'ann',
  studentId: STUDENT_ID,
  lessonId: BUILT_IN_LESSON_ID,
  dueDate: null,
  createdAt: serverTimestamp(),
};
const STORED_ASSIGNMENT = { ...ASSIGNMENT, createdAt: new Date(0) };
const SERVER_FIELDS = [
  { status: 'completed' },
  { bestScore: 100 },
  { attempts: 1 },
  { completedAt: 1 },
  { lastActivityAt: 1 },
  { studentUserId: 'cat' },
];
const MALFORMED_DUE_DATES = [
  '',
  'tomorrow',
  '2027-1-5',
  '2027-13-01',
  '2027-02-29',
  '2027-04-31',
  '2027-01-05T00:00',
  20270105,
];

const rules = setUpRules();

function createAssignment(client, overrides) {
  const assignment = { ...ASSIGNMENT, ...overrides };
  return client.set(`assignments/${assignment.studentId}_${assignment.lessonId}`, assignment);
}

beforeEach(() =>
  Promise.all([
    rules.setPlan('ann', 'premium'),
    rules.setPlan('cat', 'premium'),
    rules.seedDocuments({ [STUDENT_PATH]: createStudent() }),
  ]),
);

describe('creating', () => {
  it.each(PREMIUM_PLANS)('allows a teacher with plan %s', async (plan) => {
    await rules.setPlan('ann', plan);
    await assertSucceeds(rules.ann.sendWrite('set', PATH, { initialFields: ASSIGNMENT }));
  });

  it.each(LOCKED_PLANS)('denies a teacher with plan %s', async (plan) => {
    await rules.setPlan('ann', plan);
    await assertFails(createAssignment(rules.ann));
  });

  it('denies a get of the missing document when signed out', () =>
    assertFails(rules.visitor.get(PATH)));

  it('allows an invited student', async () => {
    await rules.seedDocuments({
      [STUDENT_PATH]: createStudent({ status: 'invited', userId: null }),
    });
    await assertSucceeds(createAssignment(rules.ann));
  });

  it('denies a removed student', async () => {
    await rules.seedDocuments({
      [STUDENT_PATH]: createStudent({ status: 'removed', userId: null }),
    });
    await assertFails(createAssignment(rules.ann));
  });

  it('denies a missing student', () =>
    assertFails(createAssignment(rules.ann, { studentId: 'missing' })));

  it("denies another teacher's student", () =>
    assertFails(createAssignment(rules.cat, { teacherId: 'cat' })));

  it("denies another user's teacherId", () =>
    assertFails(createAssignment(rules.ann, { teacherId: 'cat' })));

  it("allows the teacher's own lesson", async () => {
    await rules.seedDocuments({ 'lessons/ann_1': createLesson() });
    await assertSucceeds(createAssignment(rules.ann, { lessonId: 'ann_1' }));
  });

  it("denies another author's lesson, even one that the teacher can read", async () => {
    await rules.seedDocuments({
      'lessons/cat_1': createLesson({ authorId: 'cat', readerIds: ['ann'] }),
    });
    await assertFails(createAssignment(rules.ann, { lessonId: 'cat_1' }));
  });

  it('denies an unpublished lesson', () =>
    assertFails(createAssignment(rules.ann, { lessonId: 'ann_1' })));

  it('denies a document id that is not studentId_lessonId', () =>
    assertFails(rules.ann.set('assignments/other', ASSIGNMENT)));

  it.each(['2027-01-31', '2028-02-29'])('allows dueDate %s', (dueDate) =>
    assertSucceeds(createAssignment(rules.ann, { dueDate })),
  );

  it.each(MALFORMED_DUE_DATES)('denies dueDate %j', (dueDate) =>
    assertFails(createAssignment(rules.ann, { dueDate })),
  );

  it.each([...SERVER_FIELDS, { createdAt: new Date(0) }])('denies %j', (fields) =>
    assertFails(createAssignment(rules.ann, fields)),
  );

  it.each(Object.keys(ASSIGNMENT))('denies a document without %s', (fieldName) =>
    assertFails(rules.ann.set(PATH, omitField(ASSIGNMENT, fieldName))),
  );
});

describe('before its trigger has run', () => {
  beforeEach(() => rules.seedDocuments({ [PATH]: STORED_ASSIGNMENT }));

  it('allows the teacher a get', () => assertSucceeds(rules.ann.get(PATH)));

  it('denies another user a get', () => assertFails(rules.cat.get(PATH)));
});

describe('a stored assignment', () => {
  beforeEach(() =>
    rules.seedDocuments({
      [PATH]: { ...STORED_ASSIGNMENT, studentUserId: 'bob', status: 'assigned' },
    }),
  );

  it.each(['premium', ...LOCKED_PLANS])('is listed by its teacher with plan %s', async (plan) => {
    await rules.setPlan('ann', plan);
    expect((await rules.ann.list('assignments', ['teacherId', '==', 'ann'])).size).toBe(1);
  });

  it('is listed by its student without a plan', async () => {
    expect((await rules.bob.list('assignments', ['studentUserId', '==', 'bob'])).size).toBe(1);
  });

  it.each([
    ['teacherId', 'ann'],
    ['studentUserId', 'bob'],
    ['studentUserId', null],
    ['studentId', STUDENT_ID],
  ])('denies another user a list by %s %s', (field, value) =>
    assertFails(rules.cat.list('assignments', [field, '==', value])),
  );

  it.each(['cat', 'visitor'])('denies %s a get', (name) => assertFails(rules[name].get(PATH)));

  it('denies a removed student a get', async () => {
    await rules.seedDocuments({ [PATH]: { ...STORED_ASSIGNMENT, studentUserId: null } });
    await assertFails(rules.bob.get(PATH));
  });

  it("denies the teacher the student's own progress", () =>
    assertFails(rules.ann.list('lessonProgress', ['userId', '==', 'bob'])));

  it('allows the teacher to assign it again with a new dueDate', () =>
    assertSucceeds(
      rules.ann.sendWrite('set', PATH, {
        fields: { dueDate: '2027-03-01' },
        initialFields: ASSIGNMENT,
      }),
    ));

  it.each(LOCKED_PLANS)('denies a new dueDate with plan %s', async (plan) => {
    await rules.setPlan('ann', plan);
    await assertFails(rules.ann.update(PATH, { dueDate: '2027-03-01' }));
  });

  it.each(['bob', 'cat'])('denies %s a new dueDate', (name) =>
    assertFails(rules[name].update(PATH, { dueDate: '2027-03-01' })),
  );

  it.each([
    ...SERVER_FIELDS,
    { teacherId: 'cat' },
    { studentId: 'other' },
    { lessonId: 'other' },
    { dueDate: 'tomorrow' },
    { dueDate: deleteField() },
  ])('denies the teacher %j', (fields) => assertFails(rules.ann.update(PATH, fields)));

  it.each(SERVER_FIELDS)('denies the student %j', (fields) =>
    assertFails(rules.bob.update(PATH, fields)),
  );

  it('allows deletion by a teacher whose plan expired', async () => {
    await rules.setPlan('ann', 'expired');
    await assertSucceeds(rules.ann.sendWrite('delete', PATH));
  });

  it.each(['bob', 'cat'])('denies deletion by %s', (name) => assertFails(rules[name].delete(PATH)));
});
