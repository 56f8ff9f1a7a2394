import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { serverTimestamp } from 'firebase/firestore';
import { LOCKED_PLANS, omitField, PREMIUM_PLANS, setUpRules } from '../support/setUpRules';

const PATH = 'blocks/ann_bob';
const BLOCK = { userId: 'ann', blockedId: 'bob', createdAt: serverTimestamp() };

const rules = setUpRules();

beforeEach(() => Promise.all([rules.setPlan('ann', 'premium'), rules.setPlan('bob', 'premium')]));

describe('blocking', () => {
  it.each(PREMIUM_PLANS)('allows plan %s', async (plan) => {
    await rules.setPlan('ann', plan);
    await assertSucceeds(rules.ann.sendWrite('set', PATH, { initialFields: BLOCK }));
  });

  it.each(LOCKED_PLANS)('denies plan %s', async (plan) => {
    await rules.setPlan('ann', plan);
    await assertFails(rules.ann.set(PATH, BLOCK));
  });

  it("denies a block in another user's name", () => assertFails(rules.bob.set(PATH, BLOCK)));

  it.each([
    ['oneself', 'ann'],
    ['an empty blockedId', ''],
    ['an oversized blockedId', 'a'.repeat(129)],
  ])('denies %s', (description, blockedId) =>
    assertFails(rules.ann.set(`blocks/ann_${blockedId}`, { ...BLOCK, blockedId })),
  );

  it.each([{ blockedId: 'cat' }, { createdAt: new Date(0) }, { reason: 'spam' }])(
    'denies %j',
    (fields) => assertFails(rules.ann.set(PATH, { ...BLOCK, ...fields })),
  );

  it.each(Object.keys(BLOCK))('denies a document without %s', (fieldName) =>
    assertFails(rules.ann.set(PATH, omitField(BLOCK, fieldName))),
  );

  it('denies the other user a get of the missing document', () => assertFails(rules.bob.get(PATH)));
});

describe('a stored block', () => {
  beforeEach(() =>
    Promise.all([
      rules.setPlan('ann', 'expired'),
      rules.seedDocuments({ [PATH]: { ...BLOCK, createdAt: new Date(0) } }),
    ]),
  );

  it('is listed by an owner whose plan expired', () =>
    assertSucceeds(rules.ann.list('blocks', ['userId', '==', 'ann'])));

  it('allows deletion by an owner whose plan expired', () =>
    assertSucceeds(rules.ann.sendWrite('delete', PATH)));

  it('denies the blocked user a get', () => assertFails(rules.bob.get(PATH)));

  it('denies the blocked user a list', () =>
    assertFails(rules.bob.list('blocks', ['blockedId', '==', 'bob'])));

  it('denies deletion by the blocked user', () => assertFails(rules.bob.delete(PATH)));

  it('denies an update', async () => {
    await rules.setPlan('ann', 'premium');
    await assertFails(rules.ann.update(PATH, { blockedId: 'cat' }));
  });
});
