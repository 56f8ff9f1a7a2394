import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { createStudent, MALFORMED_NAMES, STUDENT_ID } from '../support/documentFixtures';
import { LOCKED_PLANS, PREMIUM_PLANS, setUpRules } from '../support/setUpRules';

const PATH = `students/${STUDENT_ID}`;

const rules = setUpRules();

const renameStudent = (client, displayName = 'Robert') =>
  client.sendWrite('update', PATH, { fields: { displayName } });

beforeEach(() =>
  Promise.all([
    rules.setPlan('ann', 'premium'),
    rules.setPlan('cat', 'premium'),
    rules.seedDocuments({ [PATH]: createStudent() }),
  ]),
);

describe('reading', () => {
  it.each([...PREMIUM_PLANS, ...LOCKED_PLANS])(
    'allows a teacher with plan %s to list the roster',
    async (plan) => {
      await rules.setPlan('ann', plan);
      expect((await rules.ann.list('students', ['teacherId', '==', 'ann'])).size).toBe(1);
    },
  );

  it('allows a student without a plan to list their teachers', async () => {
    expect((await rules.bob.list('students', ['userId', '==', 'bob'])).size).toBe(1);
  });

  it('allows the student a get', () => assertSucceeds(rules.bob.get(PATH)));

  it.each(['cat', 'visitor'])('denies %s a get', (name) => assertFails(rules[name].get(PATH)));

  it("denies a student their teacher's roster", () =>
    assertFails(rules.bob.list('students', ['teacherId', '==', 'ann'])));

  it('denies a search by inviteCode', () =>
    assertFails(rules.cat.list('students', ['inviteCode', '==', 'K7MQ4XRD'])));

  it.each(['cat', 'visitor'])('denies %s the invited students, whose userId is null', (name) =>
    assertFails(rules[name].list('students', ['userId', '==', null])),
  );

  it('denies a removed student', async () => {
    await rules.seedDocuments({ [PATH]: createStudent({ status: 'removed', userId: null }) });
    await assertFails(rules.bob.get(PATH));
  });

  it('allows a get of a missing student', () => assertSucceeds(rules.ann.get('students/missing')));

  it('denies a get of a missing student when signed out', () =>
    assertFails(rules.visitor.get('students/missing')));
});

describe('renaming', () => {
  it.each(PREMIUM_PLANS)('allows a teacher with plan %s', async (plan) => {
    await rules.setPlan('ann', plan);
    await assertSucceeds(renameStudent(rules.ann));
  });

  it.each(LOCKED_PLANS)('denies a teacher with plan %s', async (plan) => {
    await rules.setPlan('ann', plan);
    await assertFails(renameStudent(rules.ann));
  });

  it.each(['bob', 'cat', 'visitor'])('denies %s', (name) =>
    assertFails(rules[name].update(PATH, { displayName: 'Robert' })),
  );

  it.each(['Zoë O’Neil', '李明', 'نور', '👩‍🎤 Mia'])('allows the name %s', (name) =>
    assertSucceeds(renameStudent(rules.ann, name)),
  );

  it('allows 60 code points of two UTF-16 units each, as the form does', () =>
    assertSucceeds(renameStudent(rules.ann, '🎸'.repeat(60))));

  it('denies 61 characters', () => assertFails(renameStudent(rules.ann, 'a'.repeat(61))));

  it.each([...MALFORMED_NAMES, null].map((name) => [name]))('denies the name %j', (name) =>
    assertFails(renameStudent(rules.ann, name)),
  );
});

describe.each([
  ['teacher', 'ann'],
  ['student', 'bob'],
])('the %s', (role, name) => {
  it.each([
    { status: 'removed' },
    { userId: 'cat' },
    { teacherId: 'cat' },
    { teacherName: 'Cat' },
    { inviteCode: 'AAAAAAAA' },
    { inviteExpiresAt: 1 },
  ])('cannot write %j', (fields) => assertFails(rules[name].update(PATH, fields)));

  it('cannot create a student', () =>
    assertFails(rules[name].set('students/new', createStudent())));

  it('cannot delete the student', () => assertFails(rules[name].delete(PATH)));
});
