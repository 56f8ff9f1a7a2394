import { AppStoreServerAPIClient, Status } from '@apple/app-store-server-library';
import { generateKeyPairSync, randomInt } from 'node:crypto';
import { createAppStoreVerifier } from '../../../functions/purchases/createAppStoreVerifier';
import { verifyPurchases } from '../../../functions/purchases/verifyPurchases';
import { DAY_MS } from '../../../functions/shared/durations';
import { createAppStoreSigner } from '../support/createAppStoreSigner';
import { LIFETIME, PREMIUM, PRO } from '../support/serverFixtures';
import { setUpServer } from '../support/setUpServer';
import { setUpStoreApi } from '../support/setUpStoreApi';

jest.mock('firebase-functions/logger');

const BUNDLE_ID = 'com.strumcue.app';
const EXPIRES_AT = Date.now() + 30 * DAY_MS;
const API_KEY = generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey.export({
  type: 'pkcs8',
  format: 'pem',
});

const server = setUpServer();
const storeApi = setUpStoreApi();
let signer;

/** Apple's client, sending its requests to `/<environment>/...` on the local server. */
class LocalApiClient extends AppStoreServerAPIClient {
  constructor(environment) {
    super(API_KEY, 'key-id', 'issuer-id', BUNDLE_ID, environment);
    this.localUrl = `${storeApi.url}/${environment}`;
  }

  makeFetchRequest(path, queryParameters, method, body, headers) {
    return fetch(this.localUrl + path, { method, body, headers });
  }
}

function createTransaction(overrides) {
  const transactionId = String(randomInt(2 ** 40));
  return {
    transactionId,
    originalTransactionId: transactionId,
    bundleId: BUNDLE_ID,
    environment: 'Production',
    type: 'Auto-Renewable Subscription',
    productId: PRO,
    expiresDate: EXPIRES_AT,
    signedDate: Date.now(),
    ...overrides,
  };
}

const createLifetimeTransaction = () =>
  createTransaction({ type: 'Non-Consumable', productId: LIFETIME, expiresDate: undefined });

function publishSubscription(transaction, status = Status.ACTIVE, renewal = {}) {
  const { environment, originalTransactionId, signedDate } = transaction;
  const latest = {
    originalTransactionId,
    status,
    signedTransactionInfo: signer.signPayload(transaction),
    signedRenewalInfo: signer.signPayload({ environment, signedDate, ...renewal }),
  };
  storeApi.setResponse(`/${environment}/inApps/v1/subscriptions/${originalTransactionId}`, {
    data: [{ lastTransactions: [latest] }],
  });
}

function publishOneTimePurchase(transaction) {
  storeApi.setResponse(`/Production/inApps/v1/transactions/${transaction.transactionId}`, {
    signedTransactionInfo: signer.signPayload(transaction),
  });
}

async function submitToken(token, caller) {
  // The claimed productId must have no effect on the tier.
  const proofs = [{ store: 'app-store', productId: LIFETIME, token }];
  const { entitlement, results } = await server.call(verifyPurchases, { data: { proofs }, caller });
  return { ...entitlement, status: results[0].status };
}

const submitTransaction = (transaction, caller) =>
  submitToken(signer.signPayload(transaction), caller);

beforeAll(async () => {
  signer = await createAppStoreSigner();
});
beforeEach(() => {
  const verifyProof = createAppStoreVerifier({
    bundleId: BUNDLE_ID,
    appAppleId: 1234,
    rootCertificates: [signer.rootCertificate],
    createApiClient: (environment) => new LocalApiClient(environment),
  });
  server.services.storeVerifiers.set('app-store', verifyProof);
});

it.each(['Production', 'Sandbox'])(
  'grants the signed product of a %s subscription',
  async (environment) => {
    const transaction = createTransaction({ environment });
    publishSubscription(transaction);
    expect(await submitTransaction(transaction)).toEqual({
      status: 'active',
      tier: 'pro',
      expiresAt: EXPIRES_AT,
    });
  },
);

it('grants Lifetime without an expiry', async () => {
  const transaction = createLifetimeTransaction();
  publishOneTimePurchase(transaction);
  expect(await submitTransaction(transaction)).toEqual({
    status: 'active',
    tier: 'lifetime',
    expiresAt: null,
  });
});

it('grants the current product and expiry for an earlier transaction', async () => {
  const transaction = createTransaction({ expiresDate: 1000 });
  publishSubscription({
    ...transaction,
    transactionId: '2',
    productId: PREMIUM,
    expiresDate: EXPIRES_AT,
  });
  expect(await submitTransaction(transaction)).toEqual({
    status: 'active',
    tier: 'premium',
    expiresAt: EXPIRES_AT,
  });
});

it('grants until the end of a grace period', async () => {
  const transaction = createTransaction({ expiresDate: 1000 });
  publishSubscription(transaction, Status.BILLING_GRACE_PERIOD, {
    gracePeriodExpiresDate: EXPIRES_AT,
  });
  expect(await submitTransaction(transaction)).toEqual({
    status: 'active',
    tier: 'pro',
    expiresAt: EXPIRES_AT,
  });
});

it.each([
  ['EXPIRED', 'expired'],
  ['BILLING_RETRY', 'expired'],
  ['REVOKED', 'refunded'],
])('grants nothing for the subscription status %s', async (statusName, status) => {
  const transaction = createTransaction();
  publishSubscription(transaction, Status[statusName]);
  expect(await submitTransaction(transaction)).toMatchObject({ status, tier: 'free' });
});

it('refuses a Lifetime transaction that was signed before its refund', async () => {
  const transaction = createLifetimeTransaction();
  publishOneTimePurchase({ ...transaction, revocationDate: Date.now() });
  expect(await submitTransaction(transaction)).toMatchObject({ status: 'refunded', tier: 'free' });
});

it('refuses a renewal of a subscription that is bound to another account', async () => {
  const transaction = createTransaction();
  publishSubscription(transaction);
  await submitTransaction(transaction, await server.createCaller());
  expect(
    await submitTransaction({ ...transaction, transactionId: '2' }, await server.createCaller()),
  ).toMatchObject({ status: 'bound-elsewhere', tier: 'free' });
});

it('refuses a transaction signed under another root', async () => {
  const transaction = createTransaction();
  publishSubscription(transaction);
  const otherSigner = await createAppStoreSigner();
  expect(await submitToken(otherSigner.signPayload(transaction))).toMatchObject({
    status: 'invalid',
    tier: 'free',
  });
});

it('refuses an altered payload', async () => {
  const transaction = createTransaction();
  publishSubscription(transaction);
  const [header, , signature] = signer.signPayload(createTransaction()).split('.');
  const [, payload] = signer.signPayload(transaction).split('.');
  expect(await submitToken([header, payload, signature].join('.'))).toMatchObject({
    status: 'invalid',
    tier: 'free',
  });
});

it.each([{ bundleId: 'com.other.app' }, { environment: 'Xcode' }, { environment: 'LocalTesting' }])(
  'refuses a transaction with %j',
  async (overrides) => {
    const transaction = createTransaction(overrides);
    publishSubscription(transaction);
    expect(await submitTransaction(transaction)).toMatchObject({ status: 'invalid', tier: 'free' });
  },
);

it('refuses a token that is not a JWS', async () => {
  expect(await submitToken('forged')).toMatchObject({ status: 'invalid', tier: 'free' });
});

it('reports unavailable when the API fails', async () => {
  const transaction = createTransaction();
  storeApi.setResponse(`/Production/inApps/v1/subscriptions/${transaction.transactionId}`, {}, 500);
  expect(await submitTransaction(transaction)).toMatchObject({
    status: 'unavailable',
    tier: 'free',
  });
});
