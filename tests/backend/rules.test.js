import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
} from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  setLogLevel,
  updateDoc,
  where,
} from 'firebase/firestore';
import { readFileSync } from 'node:fs';
import { createProgress } from './support/serverFixtures';

const PROGRESS_PATH = 'lessonProgress/ann_lesson-01';
const ENTITLEMENT_PATH = 'entitlements/ann';

let environment;
let owner;
let otherUser;
let visitor;

const seedDocument = (path, data) =>
  environment.withSecurityRulesDisabled((context) => setDoc(doc(context.firestore(), path), data));
const writeProgress = (firestore, overrides) =>
  setDoc(doc(firestore, PROGRESS_PATH), createProgress('ann', overrides));
const listProgress = (firestore) =>
  getDocs(query(collection(firestore, 'lessonProgress'), where('userId', '==', 'ann')));

beforeAll(async () => {
  // The SDK logs a warning for each denied write.
  setLogLevel('error');
  environment = await initializeTestEnvironment({
    projectId: 'demo-rules',
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });
  owner = environment.authenticatedContext('ann').firestore();
  otherUser = environment.authenticatedContext('bob').firestore();
  visitor = environment.unauthenticatedContext().firestore();
});
beforeEach(() => environment.clearFirestore());
afterAll(() => environment.cleanup());

describe('entitlements', () => {
  it('allows the owner to read', async () => {
    await seedDocument(ENTITLEMENT_PATH, { tier: 'pro' });
    const snapshot = await assertSucceeds(getDoc(doc(owner, ENTITLEMENT_PATH)));
    expect(snapshot.data()).toEqual({ tier: 'pro' });
  });

  it('denies a read by another user', () => assertFails(getDoc(doc(otherUser, ENTITLEMENT_PATH))));

  it('denies a read when signed out', () => assertFails(getDoc(doc(visitor, ENTITLEMENT_PATH))));

  it('denies listing', () => assertFails(getDocs(collection(owner, 'entitlements'))));

  it('denies creation by the owner', () =>
    assertFails(setDoc(doc(owner, ENTITLEMENT_PATH), { tier: 'lifetime', expiresAt: null })));

  it('denies an update by the owner', async () => {
    await seedDocument(ENTITLEMENT_PATH, { tier: 'pro' });
    await assertFails(updateDoc(doc(owner, ENTITLEMENT_PATH), { tier: 'premium' }));
  });

  it('denies deletion by the owner', () => assertFails(deleteDoc(doc(owner, ENTITLEMENT_PATH))));
});

describe('creating lessonProgress', () => {
  it('allows the owner', () => assertSucceeds(writeProgress(owner)));

  it('allows an unfinished lesson', () =>
    assertSucceeds(writeProgress(owner, { completedAt: null })));

  it('allows the owner to get the missing document first', () =>
    assertSucceeds(getDoc(doc(owner, PROGRESS_PATH))));

  it('denies another user a get of the missing document', () =>
    assertFails(getDoc(doc(otherUser, PROGRESS_PATH))));

  it('denies another user', () => assertFails(writeProgress(otherUser)));

  it("denies another user their own userId under the owner's document id", () =>
    assertFails(writeProgress(otherUser, { userId: 'bob' })));

  it('denies a signed-out client', () => assertFails(writeProgress(visitor)));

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
  ])('denies %j', (overrides) => assertFails(writeProgress(owner, overrides)));

  it.each(Object.keys(createProgress('ann')))('denies a document without %s', (fieldName) => {
    const progress = createProgress('ann');
    delete progress[fieldName];
    return assertFails(setDoc(doc(owner, PROGRESS_PATH), progress));
  });

  it('denies a lessonId of 101 characters', () => {
    const lessonId = 'a'.repeat(101);
    return assertFails(
      setDoc(doc(owner, `lessonProgress/ann_${lessonId}`), createProgress('ann', { lessonId })),
    );
  });
});

describe('stored lessonProgress', () => {
  beforeEach(() => seedDocument(PROGRESS_PATH, createProgress('ann')));

  it('allows the owner to get it', () => assertSucceeds(getDoc(doc(owner, PROGRESS_PATH))));

  it('denies a get by another user', () => assertFails(getDoc(doc(otherUser, PROGRESS_PATH))));

  it('allows the owner to list it', async () => {
    expect((await assertSucceeds(listProgress(owner))).size).toBe(1);
  });

  it('denies a list by another user', () => assertFails(listProgress(otherUser)));

  it('denies a list without a userId filter', () =>
    assertFails(getDocs(collection(owner, 'lessonProgress'))));

  it.each([80, 100])('allows an update to bestScore %i', (bestScore) =>
    assertSucceeds(writeProgress(owner, { bestScore, attempts: 2 })),
  );

  it('denies a lower bestScore', () => assertFails(writeProgress(owner, { bestScore: 79 })));

  it('denies clearing completedAt', () => assertFails(writeProgress(owner, { completedAt: null })));

  it('denies an update that adds points', () => assertFails(writeProgress(owner, { points: 10 })));

  it('denies a change of userId', () => assertFails(writeProgress(owner, { userId: 'bob' })));

  it('denies an update by another user', () =>
    assertFails(writeProgress(otherUser, { bestScore: 100 })));

  it('denies deletion, which would reset bestScore', () =>
    assertFails(deleteDoc(doc(owner, PROGRESS_PATH))));
});

describe('the ID token of a deleted account', () => {
  beforeEach(() => seedDocument('deletedAccounts/ann', {}));

  it('cannot write progress', () => assertFails(writeProgress(owner)));

  it('cannot read the Entitlement', () => assertFails(getDoc(doc(owner, ENTITLEMENT_PATH))));

  it('cannot remove the marker', () => assertFails(deleteDoc(doc(owner, 'deletedAccounts/ann'))));
});

describe.each([
  'signInCodes',
  'passkeys',
  'passkeyChallenges',
  'purchases',
  'rateLimits',
  'deletedAccounts',
])('the server-only collection %s', (name) => {
  it('denies a get', async () => {
    await seedDocument(`${name}/record`, { userId: 'ann' });
    await assertFails(getDoc(doc(owner, name, 'record')));
  });

  it('denies a list', () =>
    assertFails(getDocs(query(collection(owner, name), where('userId', '==', 'ann')))));

  it('denies a write', () => assertFails(setDoc(doc(owner, name, 'ann'), { userId: 'ann' })));
});

it.each([{ points: 1000 }, { role: 'teacher' }, { tier: 'premium' }])(
  'denies a profile with %j',
  (profile) => assertFails(setDoc(doc(owner, 'profiles/ann'), profile)),
);
