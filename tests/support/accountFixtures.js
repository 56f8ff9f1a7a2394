import { randomInt, randomUUID } from 'node:crypto';
import { createAccountWithPlan } from '../../dev/backend/seedTestLogins';

const PASSWORD = 'correct-horse';

/** The emulators keep their data between tests, so each test uses new destinations. */
export const createEmail = () => `player-${randomUUID().slice(0, 8)}@strumcue.test`;
export const createPhoneNumber = () => `+1555${randomInt(1000000, 9999999)}`;
export const createCredentials = () => ({ email: createEmail(), password: PASSWORD });

/** Creates a password account, with the plan `options.productId`, and returns `{ uid, email, password }`. */
export async function createLogin(options) {
  const credentials = createCredentials();
  return { ...credentials, uid: await createAccountWithPlan({ ...credentials, ...options }) };
}

/** Returns a purchase for the fake store's `storePurchases`. */
export const createStorePurchase = (productId) => ({
  purchaseId: randomUUID(),
  productId,
  purchasedAt: Date.now(),
  isPending: false,
  isFinished: true,
});

export const createPremiumLogin = () => createLogin({ productId: 'strumcue_lifetime' });

export const createProgress = (id, bestScore) => ({
  id,
  bestScore,
  attempts: 1,
  completedAt: 1000,
  pageIndex: 0,
  updatedAt: 1000,
});

/** Returns a code that differs from `code` in its first digit. */
export const alterCode = (code) => `${(Number(code[0]) + 1) % 10}${code.slice(1)}`;
