import { randomUUID } from 'node:crypto';
import { createGooglePlayVerifier } from '../../../functions/purchases/createGooglePlayVerifier';
import { verifyPurchases } from '../../../functions/purchases/verifyPurchases';
import { DAY_MS } from '../../../functions/shared/durations';
import { LIFETIME, PREMIUM, PRO } from '../support/serverFixtures';
import { setUpServer } from '../support/setUpServer';
import { setUpStoreApi } from '../support/setUpStoreApi';

jest.mock('firebase-functions/logger');

const PURCHASES_PATH = '/androidpublisher/v3/applications/com.strumcue.app/purchases';
const EXPIRES_AT = Date.now() + 30 * DAY_MS;

const server = setUpServer();
const storeApi = setUpStoreApi();

function publishSubscription({
  state = 'ACTIVE',
  productId = PRO,
  expiresAt = EXPIRES_AT,
  linkedPurchaseToken,
} = {}) {
  const token = randomUUID();
  storeApi.setResponse(`${PURCHASES_PATH}/subscriptionsv2/tokens/${token}`, {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    lineItems: [{ productId, expiryTime: new Date(expiresAt).toISOString() }],
    linkedPurchaseToken,
  });
  return token;
}

async function submitToken(token, { productId = PRO, caller } = {}) {
  const proofs = [{ store: 'google-play', productId, token }];
  const { entitlement, results } = await server.call(verifyPurchases, { data: { proofs }, caller });
  return { ...entitlement, status: results[0].status };
}

beforeEach(() => {
  const verifyProof = createGooglePlayVerifier({
    packageName: 'com.strumcue.app',
    baseUrl: storeApi.url,
    getAccessToken: async () => 'access-token',
  });
  server.services.storeVerifiers.set('google-play', verifyProof);
});

it.each(['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'])(
  'grants a subscription in state %s until its expiry',
  async (state) => {
    expect(await submitToken(publishSubscription({ state }))).toEqual({
      status: 'active',
      tier: 'pro',
      expiresAt: EXPIRES_AT,
    });
  },
);

it.each([
  ['EXPIRED', 'expired'],
  ['ON_HOLD', 'expired'],
  ['PAUSED', 'expired'],
  ['PENDING', 'pending'],
])('grants nothing in state %s', async (state, status) => {
  expect(await submitToken(publishSubscription({ state }))).toMatchObject({ status, tier: 'free' });
});

it('grants nothing for a cancelled subscription past its expiry', async () => {
  expect(
    await submitToken(publishSubscription({ state: 'CANCELED', expiresAt: 1000 })),
  ).toMatchObject({ status: 'expired', tier: 'free' });
});

it("takes the tier from the store's product and not from the claimed one", async () => {
  expect(
    await submitToken(publishSubscription({ productId: PRO }), { productId: PREMIUM }),
  ).toMatchObject({ tier: 'pro' });
});

it.each([
  [0, 'active', 'lifetime'],
  [1, 'refunded', 'free'],
  [2, 'pending', 'free'],
])('reports Lifetime with purchaseState %i as %s', async (purchaseState, status, tier) => {
  const token = randomUUID();
  storeApi.setResponse(`${PURCHASES_PATH}/products/${LIFETIME}/tokens/${token}`, { purchaseState });
  expect(await submitToken(token, { productId: LIFETIME })).toEqual({
    status,
    tier,
    expiresAt: null,
  });
});

it('refuses a token that the store does not know', async () => {
  expect(await submitToken('forged')).toMatchObject({ status: 'invalid', tier: 'free' });
});

it('sends the token as one path segment, with the access token', async () => {
  await submitToken('../a?b');
  expect(storeApi.requests).toEqual([
    {
      url: `${PURCHASES_PATH}/subscriptionsv2/tokens/..%2Fa%3Fb`,
      authorization: 'Bearer access-token',
    },
  ]);
});

it('sends no request for a token that is a dot segment', async () => {
  await submitToken('..');
  expect(storeApi.requests).toEqual([]);
});

it.each([401, 429, 503])('reports unavailable for status %i', async (statusCode) => {
  storeApi.setResponse(`${PURCHASES_PATH}/subscriptionsv2/tokens/token`, {}, statusCode);
  expect(await submitToken('token')).toMatchObject({ status: 'unavailable' });
});

describe('after a plan change', () => {
  let caller;
  let previousToken;
  const submitUpgrade = (state) =>
    submitToken(
      publishSubscription({ state, productId: PREMIUM, linkedPurchaseToken: previousToken }),
    );

  beforeEach(async () => {
    caller = await server.createCaller();
    previousToken = publishSubscription();
  });

  it('ends the plan that the linked token gave', async () => {
    await submitToken(previousToken, { caller });
    await submitUpgrade('ACTIVE');
    expect(await server.readDocument(`entitlements/${caller.uid}`)).toMatchObject({ tier: 'free' });
  });

  it('refuses the linked token although the store reports it as active', async () => {
    await submitUpgrade('ACTIVE');
    expect(await submitToken(previousToken, { caller })).toMatchObject({
      status: 'expired',
      tier: 'free',
    });
  });

  it.each(['PENDING', 'PENDING_PURCHASE_CANCELED'])(
    'keeps the linked token while the new one is %s',
    async (state) => {
      await submitUpgrade(state);
      expect(await submitToken(previousToken, { caller })).toMatchObject({
        status: 'active',
        tier: 'pro',
      });
    },
  );
});
