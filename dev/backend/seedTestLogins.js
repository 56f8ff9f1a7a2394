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

/** Creates the test logins, and grants each its plan through the purchase function. */
export async function seedTestLogins() {
  for (const login of TEST_LOGINS) {
    await createAccount(login);
    const proofs = login.productId ? [createProof(login)] : [];
    await callFunction('verifyPurchases', { proofs }, await signInWithPassword(login));
  }
}
