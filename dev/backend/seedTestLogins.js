import { callFunction, createAccount, signInWithPassword } from './backendClient';
import { TEST_LOGINS } from './testLogins';

const SUBSCRIPTION_DURATION_MS = 30 * 24 * 60 * 60 * 1000;

function createProof({ email, productId }) {
  const expiresAt =
    productId === 'strumcue_lifetime' ? null : Date.now() + SUBSCRIPTION_DURATION_MS;
  return {
    store: 'fake',
    productId,
    token: JSON.stringify({ purchaseId: email, status: 'active', expiresAt }),
  };
}

/** Creates an account, grants it `login.productId` through the purchase function, and returns its uid. */
export async function createAccountWithPlan(login) {
  const uid = await createAccount(login);
  if (login.productId) {
    const proofs = [createProof(login)];
    await callFunction('verifyPurchases', { proofs }, await signInWithPassword(login));
  }
  return uid;
}

/** Returns the uids of the test logins by e-mail address. */
export async function seedTestLogins() {
  const userIdsByEmail = {};
  for (const login of TEST_LOGINS) userIdsByEmail[login.email] = await createAccountWithPlan(login);
  return userIdsByEmail;
}
