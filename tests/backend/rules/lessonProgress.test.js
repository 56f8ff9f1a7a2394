import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { createProgress } from '../support/serverFixtures';
import { setUpRules } from '../support/setUpRules';

const PROGRESS_PATH = 'lessonProgress/ann_lesson-01';

const rules = setUpRules();

const writeProgress = (client, overrides) =>
  client.set(PROGRESS_PATH, createProgress('ann', overrides));
const listProgress = (client) => client.list('lessonProgress', ['userId', '==', 'ann']);

describe('creating lessonProgress', () => {
  it('allows the owner', () => assertSucceeds(writeProgress(rules.ann)));

  it('allows an unfinished lesson', () =>
    assertSucceeds(writeProgress(rules.ann, { completedAt: null })));

  it('allows the owner to get the missing document first', () =>
    assertSucceeds(rules.ann.get(PROGRESS_PATH)));

  it('denies another user a get of the missing document', () =>
    assertFails(rules.bob.get(PROGRESS_PATH)));

  it('denies another user', () => assertFails(writeProgress(rules.bob)));

  it("denies another user their own userId under the owner's document id", () =>
    assertFails(writeProgress(rules.bob, { userId: 'bob' })));

  it('denies a signed-out client', () => assertFails(writeProgress(rules.visitor)));

  it.each([
    { lessonId: 'lesson-02' },
    { bestScore: 101 },
    { bestScore: -1 },
    { bestScore: 80.5 },
    { bestScore: '80' },
    { attempts: -1 },
    { pageIndex: -1 },
    { completedAt: 'today' },
    { updatedAt: null },
    { points: 10 },
    { role: 'teacher' },
    { tier: 'lifetime' },
  ])('denies %j', (overrides) => assertFails(writeProgress(rules.ann, overrides)));

  it.each(Object.keys(createProgress('ann')))('denies a document without %s', (fieldName) => {
    const progress = createProgress('ann');
    delete progress[fieldName];
    return assertFails(rules.ann.set(PROGRESS_PATH, progress));
  });

  it('denies a lessonId of 101 characters', () => {
    const lessonId = 'a'.repeat(101);
    return assertFails(
      rules.ann.set(`lessonProgress/ann_${lessonId}`, createProgress('ann', { lessonId })),
    );
  });
});

describe('stored lessonProgress', () => {
  beforeEach(() => rules.seedDocuments({ [PROGRESS_PATH]: createProgress('ann') }));

  it('allows the owner to get it', () => assertSucceeds(rules.ann.get(PROGRESS_PATH)));

  it('denies a get by another user', () => assertFails(rules.bob.get(PROGRESS_PATH)));

  it('allows the owner to list it', async () => {
    expect((await assertSucceeds(listProgress(rules.ann))).size).toBe(1);
  });

  it('denies a list by another user', () => assertFails(listProgress(rules.bob)));

  it('denies a list without a userId filter', () => assertFails(rules.ann.list('lessonProgress')));

  it.each([80, 100])('allows an update to bestScore %i', (bestScore) =>
    assertSucceeds(writeProgress(rules.ann, { bestScore, attempts: 2 })),
  );

  it('denies a lower bestScore', () => assertFails(writeProgress(rules.ann, { bestScore: 79 })));

  it('denies clearing completedAt', () =>
    assertFails(writeProgress(rules.ann, { completedAt: null })));

  it('denies an update that adds points', () =>
    assertFails(writeProgress(rules.ann, { points: 10 })));

  it('denies a change of userId', () => assertFails(writeProgress(rules.ann, { userId: 'bob' })));

  it('denies an update by another user', () =>
    assertFails(writeProgress(rules.bob, { bestScore: 100 })));

  it('denies deletion, which would reset bestScore', () =>
    assertFails(rules.ann.delete(PROGRESS_PATH)));
});
