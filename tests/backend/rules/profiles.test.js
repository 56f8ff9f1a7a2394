import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { createProfile, MALFORMED_NAMES } from '../support/documentFixtures';
import { LOCKED_PLANS, PREMIUM_PLANS, setUpRules } from '../support/setUpRules';

const PATH = 'profiles/ann';

const rules = setUpRules();

beforeEach(() =>
  Promise.all([
    rules.setPlan('ann', 'premium'),
    rules.setPlan('bob', 'premium'),
    rules.seedDocuments({ [PATH]: createProfile('ann') }),
  ]),
);

describe.each(PREMIUM_PLANS)('with plan %s', (plan) => {
  beforeEach(() => Promise.all([rules.setPlan('ann', plan), rules.setPlan('bob', plan)]));

  it('allows another user a get', () => assertSucceeds(rules.bob.get(PATH)));

  it('allows a list', () => assertSucceeds(rules.bob.list('profiles', ['points', '>', 0])));

  it('allows the owner an edit', () =>
    assertSucceeds(
      rules.ann.sendWrite('update', PATH, {
        fields: { displayName: 'Ann Lee', bio: 'Folk\nBlues' },
      }),
    ));
});

describe.each(LOCKED_PLANS)('with plan %s', (plan) => {
  beforeEach(() => Promise.all([rules.setPlan('ann', plan), rules.setPlan('bob', plan)]));

  it('allows the owner a get', () => assertSucceeds(rules.ann.get(PATH)));

  it('allows the owner a get of a missing profile', () =>
    assertSucceeds(rules.bob.get('profiles/bob')));

  it('denies another user a get', () => assertFails(rules.bob.get(PATH)));

  it('denies a list', () => assertFails(rules.bob.list('profiles')));

  it('denies the owner an edit', () => assertFails(rules.ann.update(PATH, { bio: 'Folk' })));
});

it('denies a get when signed out', () => assertFails(rules.visitor.get(PATH)));

it('denies an edit by another user', () => assertFails(rules.bob.update(PATH, { bio: 'Folk' })));

it('denies creation, which would bypass claimHandle', () =>
  assertFails(rules.bob.set('profiles/bob', { displayName: 'Bob', bio: '' })));

it('denies deletion, which would leave the handle taken', () =>
  assertFails(rules.ann.delete(PATH)));

it.each([
  { points: 1000 },
  { followers: 1000 },
  { handle: 'other' },
  { role: 'teacher' },
  { tier: 'lifetime' },
  { bio: null },
])('denies the owner %j', (fields) => assertFails(rules.ann.update(PATH, fields)));

it.each(MALFORMED_NAMES.map((name) => [name]))('denies the displayName %j', (displayName) =>
  assertFails(rules.ann.update(PATH, { displayName })),
);

describe.each([
  ['displayName', 40],
  ['bio', 160],
])('%s', (field, maxLength) => {
  it(`allows ${maxLength} code points`, () =>
    assertSucceeds(rules.ann.update(PATH, { [field]: '🎸'.repeat(maxLength) })));

  it(`denies ${maxLength + 1} code points`, () =>
    assertFails(rules.ann.update(PATH, { [field]: 'a'.repeat(maxLength + 1) })));
});
