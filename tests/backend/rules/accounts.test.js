import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { createProgress } from '../support/serverFixtures';
import { setUpRules } from '../support/setUpRules';

const ENTITLEMENT_PATH = 'entitlements/ann';

const rules = setUpRules();

describe('entitlements', () => {
  it('allows the owner to read', async () => {
    await rules.seedDocuments({ [ENTITLEMENT_PATH]: { tier: 'pro' } });
    const snapshot = await assertSucceeds(rules.ann.get(ENTITLEMENT_PATH));
    expect(snapshot.data()).toEqual({ tier: 'pro' });
  });

  it('denies a read by another user', () => assertFails(rules.bob.get(ENTITLEMENT_PATH)));

  it('denies a read when signed out', () => assertFails(rules.visitor.get(ENTITLEMENT_PATH)));

  it('denies listing', () => assertFails(rules.ann.list('entitlements')));

  it('denies creation by the owner', () =>
    assertFails(rules.ann.set(ENTITLEMENT_PATH, { tier: 'lifetime', expiresAt: null })));

  it('denies an update by the owner', async () => {
    await rules.seedDocuments({ [ENTITLEMENT_PATH]: { tier: 'pro' } });
    await assertFails(rules.ann.update(ENTITLEMENT_PATH, { tier: 'premium' }));
  });

  it('denies deletion by the owner', () => assertFails(rules.ann.delete(ENTITLEMENT_PATH)));
});

describe('the ID token of a deleted account', () => {
  beforeEach(() => rules.seedDocuments({ 'deletedAccounts/ann': {} }));

  it('cannot write progress', () =>
    assertFails(rules.ann.set('lessonProgress/ann_lesson-01', createProgress('ann'))));

  it('cannot read the Entitlement', () => assertFails(rules.ann.get(ENTITLEMENT_PATH)));

  it('cannot use its Premium plan', async () => {
    await rules.setPlan('ann', 'premium');
    await assertFails(rules.ann.list('arrangements'));
  });

  it('cannot read its roster', () =>
    assertFails(rules.ann.list('students', ['teacherId', '==', 'ann'])));

  it('cannot remove the marker', () => assertFails(rules.ann.delete('deletedAccounts/ann')));
});

describe.each([
  'signInCodes',
  'passkeys',
  'passkeyChallenges',
  'purchases',
  'rateLimits',
  'deletedAccounts',
  'invites',
  'handles',
  'pointAwards',
  'reports',
  'arrangementCopies',
  'arrangementIds',
])('the server-only collection %s', (name) => {
  it('denies a get', async () => {
    await rules.seedDocuments({ [`${name}/record`]: { userId: 'ann' } });
    await assertFails(rules.ann.get(`${name}/record`));
  });

  it('denies a list', () => assertFails(rules.ann.list(name, ['userId', '==', 'ann'])));

  it('denies a write', () => assertFails(rules.ann.set(`${name}/ann`, { userId: 'ann' })));
});
