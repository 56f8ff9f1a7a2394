import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { serverTimestamp } from 'firebase/firestore';
import { createProfile } from '../support/documentFixtures';
import { LOCKED_PLANS, omitField, PREMIUM_PLANS, setUpRules } from '../support/setUpRules';

const PATH = 'follows/ann_bob';
const FOLLOW = { followerId: 'ann', followeeId: 'bob', createdAt: serverTimestamp() };

const rules = setUpRules();

beforeEach(() =>
  Promise.all([
    rules.setPlan('ann', 'premium'),
    rules.setPlan('bob', 'premium'),
    rules.seedDocuments({
      'profiles/ann': createProfile('ann'),
      'profiles/bob': createProfile('bob'),
    }),
  ]),
);

describe('following', () => {
  it.each(PREMIUM_PLANS)('allows plan %s', async (plan) => {
    await rules.setPlan('ann', plan);
    await assertSucceeds(rules.ann.sendWrite('set', PATH, { initialFields: FOLLOW }));
  });

  it.each(LOCKED_PLANS)('denies plan %s', async (plan) => {
    await rules.setPlan('ann', plan);
    await assertFails(rules.ann.set(PATH, FOLLOW));
  });

  it("denies a follow in another user's name", () => assertFails(rules.bob.set(PATH, FOLLOW)));

  it('denies following oneself', () =>
    assertFails(rules.ann.set('follows/ann_ann', { ...FOLLOW, followeeId: 'ann' })));

  it('denies a second document for one followee', () =>
    assertFails(rules.ann.set('follows/ann_bob2', FOLLOW)));

  it.each(['profiles/ann', 'profiles/bob'])('denies a follow without %s', async (path) => {
    await rules.deleteDocument(path);
    await assertFails(rules.ann.set(PATH, FOLLOW));
  });

  it.each(['blocks/ann_bob', 'blocks/bob_ann'])('denies a follow with %s', async (path) => {
    await rules.seedDocuments({ [path]: {} });
    await assertFails(rules.ann.set(PATH, FOLLOW));
  });

  it.each([{ createdAt: new Date(0) }, { followers: 5 }])('denies %j', (fields) =>
    assertFails(rules.ann.set(PATH, { ...FOLLOW, ...fields })),
  );

  it.each(Object.keys(FOLLOW))('denies a document without %s', (fieldName) =>
    assertFails(rules.ann.set(PATH, omitField(FOLLOW, fieldName))),
  );
});

describe('a stored follow', () => {
  beforeEach(() => rules.seedDocuments({ [PATH]: { ...FOLLOW, createdAt: new Date(0) } }));

  it('allows a repeat of the write that created it', () =>
    assertSucceeds(rules.ann.sendWrite('set', PATH, { initialFields: FOLLOW })));

  it('is listed by another Premium user', () =>
    assertSucceeds(rules.bob.list('follows', ['followeeId', '==', 'bob'])));

  it('denies an update', () => assertFails(rules.ann.update(PATH, { followeeId: 'cat' })));

  it('denies deletion by the followee', () => assertFails(rules.bob.delete(PATH)));

  describe.each(LOCKED_PLANS)('with plan %s', (plan) => {
    beforeEach(() => Promise.all([rules.setPlan('ann', plan), rules.setPlan('bob', plan)]));

    it('is listed by the follower', () =>
      assertSucceeds(rules.ann.list('follows', ['followerId', '==', 'ann'])));

    it('allows deletion by the follower', () =>
      assertSucceeds(rules.ann.sendWrite('delete', PATH)));

    it('denies another user a get', () => assertFails(rules.bob.get(PATH)));

    it('denies another user a list', () =>
      assertFails(rules.bob.list('follows', ['followerId', '==', 'ann'])));
  });
});
