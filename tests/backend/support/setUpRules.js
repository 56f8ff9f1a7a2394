import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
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
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createDocumentAdapter } from '../../../src/services/account/firebase/createDocumentAdapter';

const FUTURE_MS = Date.UTC(2100, 0);

const ENTITLEMENTS_BY_PLAN = {
  free: { tier: 'free', expiresAt: null },
  pro: { tier: 'pro', expiresAt: FUTURE_MS },
  expired: { tier: 'premium', expiresAt: 1000 },
  premium: { tier: 'premium', expiresAt: FUTURE_MS },
  lifetime: { tier: 'lifetime', expiresAt: null },
};

/** "none" has no Entitlement document. */
export const LOCKED_PLANS = ['none', 'free', 'pro', 'expired'];
export const PREMIUM_PLANS = ['premium', 'lifetime'];

function createClient(context) {
  const firestore = context.firestore();
  const { sendWrite } = createDocumentAdapter({ firestore });
  return {
    get: (path) => getDoc(doc(firestore, path)),
    /** Each filter is `[field, operator, value]`. */
    list: (name, ...filters) =>
      getDocs(query(collection(firestore, name), ...filters.map((filter) => where(...filter)))),
    set: (path, data) => setDoc(doc(firestore, path), data),
    update: (path, fields) => updateDoc(doc(firestore, path), fields),
    delete: (path) => deleteDoc(doc(firestore, path)),
    /** Writes as the app does, in a transaction that first reads the document. */
    sendWrite(type, path, { fields = {}, initialFields = {} } = {}) {
      const [collectionName, id] = path.split('/');
      return sendWrite({ type, collection: collectionName, id, fields, initialFields });
    },
  };
}

/**
 * Loads firestore.rules into a project of the test file's own, which is emptied before each test.
 * Returns the clients of the uids "ann", "bob" and "cat", and a signed-out `visitor`.
 */
export function setUpRules() {
  const projectId = `demo-${randomUUID().slice(0, 8)}`;
  const adminFirestore = getFirestore(initializeApp({ projectId }, projectId));
  let environment;
  const rules = {
    /** Writes `{ [path]: data }` as the server does, without the rules. */
    async seedDocuments(dataByPath) {
      const batch = adminFirestore.batch();
      Object.entries(dataByPath).forEach(([path, data]) =>
        batch.set(adminFirestore.doc(path), data),
      );
      await batch.commit();
    },
    deleteDocument: (path) => adminFirestore.doc(path).delete(),
    setPlan: (userId, plan) =>
      plan === 'none'
        ? rules.deleteDocument(`entitlements/${userId}`)
        : rules.seedDocuments({ [`entitlements/${userId}`]: ENTITLEMENTS_BY_PLAN[plan] }),
  };

  beforeAll(async () => {
    // The SDK logs a warning for each denied write.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId,
      firestore: { rules: readFileSync('firestore.rules', 'utf8') },
    });
    for (const userId of ['ann', 'bob', 'cat'])
      rules[userId] = createClient(environment.authenticatedContext(userId));
    rules.visitor = createClient(environment.unauthenticatedContext());
  });
  beforeEach(() => environment.clearFirestore());
  afterAll(() => Promise.all([environment.cleanup(), adminFirestore.terminate()]));
  return rules;
}

export const omitField = (data, fieldName) =>
  Object.fromEntries(Object.entries(data).filter(([name]) => name !== fieldName));
