import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { serverTimestamp } from 'firebase/firestore';
import { createProfile } from '../support/documentFixtures';
import { LOCKED_PLANS, omitField, PREMIUM_PLANS, setUpRules } from '../support/setUpRules';

const ID = '22222222-2222-4222-8222-222222222222';
const PATH = `arrangements/${ID}`;
const MAX_TEXT_BYTES = 200 * 1024;
const ARRANGEMENT = {
  ownerId: 'ann',
  title: 'Red River Valley',
  artist: null,
  chordPro: 'From this [G]valley',
  key: 'G',
  capo: 0,
  bpm: null,
  timeSig: '4/4',
  hasLyrics: true,
  searchTerms: ['red', 'river'],
  createdAt: serverTimestamp(),
};
const INVALID_FIELDS = Object.entries({
  'an empty title': { title: '' },
  'an oversized title': { title: 'a'.repeat(201) },
  'a title with a direction override': { title: 'Red\u202ERiver' },
  'an oversized artist': { artist: 'a'.repeat(201) },
  'an empty chordPro': { chordPro: '' },
  'a chordPro that is not a string': { chordPro: ['G'] },
  'a chordPro over the limit in bytes only': { chordPro: 'é'.repeat(MAX_TEXT_BYTES / 2 + 1) },
  'an unknown key': { key: 'X' },
  'capo 12': { capo: 12 },
  'bpm 401': { bpm: 401 },
  'bpm NaN': { bpm: NaN },
  'a bpm that is not a number': { bpm: '120' },
  'a malformed timeSig': { timeSig: '4/0' },
  'a hasLyrics that is not a boolean': { hasLyrics: 'yes' },
  'searchTerms that are not a list': { searchTerms: 'red' },
  'too many searchTerms': { searchTerms: Array(201).fill('a') },
  'an oversized search term': { searchTerms: ['a'.repeat(4001)] },
  'an oversized map in searchTerms': { searchTerms: [{ text: 'a'.repeat(4001) }] },
  "another user's ownerId": { ownerId: 'bob' },
  'a chosen createdAt': { createdAt: new Date(Date.UTC(2100, 0)) },
  copies: { copies: 1000 },
});

const rules = setUpRules();

beforeEach(() =>
  Promise.all([
    rules.setPlan('ann', 'premium'),
    rules.setPlan('bob', 'premium'),
    rules.seedDocuments({ 'profiles/ann': createProfile('ann') }),
  ]),
);

describe('sharing', () => {
  it.each(PREMIUM_PLANS)('allows plan %s', async (plan) => {
    await rules.setPlan('ann', plan);
    await assertSucceeds(rules.ann.sendWrite('set', PATH, { initialFields: ARRANGEMENT }));
  });

  it.each(LOCKED_PLANS)('denies plan %s', async (plan) => {
    await rules.setPlan('ann', plan);
    await assertFails(rules.ann.set(PATH, ARRANGEMENT));
  });

  it('allows the largest values', () =>
    assertSucceeds(
      rules.ann.set(PATH, {
        ...ARRANGEMENT,
        title: '🎸'.repeat(200),
        artist: '🎸'.repeat(200),
        chordPro: 'a'.repeat(MAX_TEXT_BYTES),
        key: 'F#m',
        capo: 11,
        bpm: 399.99,
        timeSig: '12/8',
        searchTerms: Array(200).fill('a'.repeat(20)),
      }),
    ));

  it('allows no searchTerms', () =>
    assertSucceeds(rules.ann.set(PATH, { ...ARRANGEMENT, searchTerms: [] })));

  it('denies a user without a handle', () =>
    assertFails(rules.bob.set(PATH, { ...ARRANGEMENT, ownerId: 'bob' })));

  it('denies a document id that is not a UUID', () =>
    assertFails(rules.ann.set('arrangements/first', ARRANGEMENT)));

  it('allows an id that is reserved for the user', async () => {
    await rules.seedDocuments({ [`arrangementIds/${ID}`]: { ownerId: 'ann' } });
    await assertSucceeds(rules.ann.sendWrite('set', PATH, { initialFields: ARRANGEMENT }));
  });

  it('denies an id that is reserved for another user', async () => {
    await rules.seedDocuments({ [`arrangementIds/${ID}`]: { ownerId: 'bob' } });
    await assertFails(rules.ann.set(PATH, ARRANGEMENT));
  });

  it('allows a repeated unsharing after the plan expired', async () => {
    await rules.setPlan('ann', 'expired');
    await assertSucceeds(rules.ann.sendWrite('delete', PATH));
  });

  it('denies a get of the missing document when signed out', () =>
    assertFails(rules.visitor.get(PATH)));

  it.each(INVALID_FIELDS)('denies %s', (description, fields) =>
    assertFails(rules.ann.set(PATH, { ...ARRANGEMENT, ...fields })),
  );

  it.each(Object.keys(ARRANGEMENT))('denies a document without %s', (fieldName) =>
    assertFails(rules.ann.set(PATH, omitField(ARRANGEMENT, fieldName))),
  );
});

describe('a shared arrangement', () => {
  beforeEach(() =>
    rules.seedDocuments({ [PATH]: { ...ARRANGEMENT, createdAt: new Date(0), copies: 3 } }),
  );

  it('allows another Premium user a get', () => assertSucceeds(rules.bob.get(PATH)));

  it('is found by a search', async () => {
    expect(
      (await rules.bob.list('arrangements', ['searchTerms', 'array-contains', 'red'])).size,
    ).toBe(1);
  });

  it('denies a get when signed out', () => assertFails(rules.visitor.get(PATH)));

  it('allows its owner an edit', () =>
    assertSucceeds(rules.ann.sendWrite('set', PATH, { fields: { capo: 2 } })));

  it.each(INVALID_FIELDS)('denies its owner an edit to %s', (description, fields) =>
    assertFails(rules.ann.update(PATH, fields)),
  );

  it.each([{ capo: 2 }, { copies: 4 }, { ownerId: 'bob' }])('denies another user %j', (fields) =>
    assertFails(rules.bob.update(PATH, fields)),
  );

  it('denies deletion by another user', () => assertFails(rules.bob.delete(PATH)));

  describe.each(LOCKED_PLANS)('with plan %s', (plan) => {
    beforeEach(() => Promise.all([rules.setPlan('ann', plan), rules.setPlan('bob', plan)]));

    it('is listed by its owner', () =>
      assertSucceeds(rules.ann.list('arrangements', ['ownerId', '==', 'ann'])));

    it('allows deletion by its owner', () => assertSucceeds(rules.ann.sendWrite('delete', PATH)));

    it('denies its owner an edit', () => assertFails(rules.ann.update(PATH, { capo: 2 })));

    it('denies another user a get', () => assertFails(rules.bob.get(PATH)));

    it('denies the feed', () => assertFails(rules.bob.list('arrangements')));
  });
});
